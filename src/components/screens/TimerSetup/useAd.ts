import { useEffect, useState } from 'react';

import { useServices } from '../../../libs/RuntimeContext';
import { selectIsOwnershipChecked } from '../../../libs/store/slices/purchaseSlice';
import { useAppSelector } from '../../../libs/store/storeHooks';
import { AD_TIMEOUT_MS } from '../../../types/ad';
import type { Ad } from '../../../types/ad';

/** Waits for the ownership check, so that a Pro user causes no request even after a reinstall. */
export function useAd(): Ad | 'loading' | null {
  const { adBanner } = useServices();
  const isOwnershipChecked = useAppSelector(selectIsOwnershipChecked);
  const [ad, setAd] = useState<Ad | 'loading' | null>('loading');
  const isLoading = ad === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    const timeout = setTimeout(() => setAd(null), AD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoading]);

  useEffect(() => {
    if (!isLoading || !isOwnershipChecked) return;
    const controller = new AbortController();
    void adBanner.loadAd(controller.signal).then(setAd);
    return () => controller.abort();
  }, [adBanner, isLoading, isOwnershipChecked]);

  return ad;
}
