import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DisplayPrice } from './useDisplayPrice';
import type { Purchase } from '../../../libs/hooks/usePurchase';
import { selectIsTrialAvailable, trialStarted } from '../../../libs/store/slices/entitlementSlice';
import { noticeRaised } from '../../../libs/store/slices/noticeSlice';
import { useAppDispatch, useAppSelector } from '../../../libs/store/storeHooks';
import { applyAtCurrentTime } from '../../../libs/store/thunks/timeThunks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

type PurchaseActionsProps = { purchase: Purchase; price: DisplayPrice; onTrialStart(): void };

export function PurchaseActions({
  purchase,
  price,
  onTrialStart,
}: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isTrialAvailable = useAppSelector(selectIsTrialAvailable);
  const isBusy = purchase.operation !== null;
  const isStoreUnavailable = !price.isLoading && price.text === null;

  function startTrial(): void {
    dispatch(applyAtCurrentTime(trialStarted));
    dispatch(noticeRaised('trialStarted'));
    onTrialStart();
  }

  function retryStore(): void {
    purchase.clearOutcome();
    price.reloadPrice();
  }

  function renderStatus(): ReactElement | null {
    if (purchase.isPending)
      return <Banner variant="warning" icon={Hourglass} message={t('purchase.pending')} />;
    if (purchase.outcome === 'failed')
      return <Banner variant="error" icon={TriangleAlert} message={t('purchase.failed')} />;
    if (purchase.outcome === 'nothingToRestore')
      return <Banner variant="warning" icon={Info} message={t('purchase.nothingToRestore')} />;
    if (purchase.outcome !== 'unavailable' && !isStoreUnavailable) return null;
    return (
      <Banner
        variant="warning"
        icon={Store}
        message={t('purchase.unavailable')}
        action={{ label: t('common.tryAgain'), onPress: retryStore }}
      />
    );
  }

  return (
    <>
      {renderStatus()}
      <Button
        label={t(price.isLoading ? 'pro.loadingPrice' : 'pro.purchase')}
        isLoading={price.isLoading || purchase.operation === 'purchase'}
        disabled={isBusy || isStoreUnavailable || purchase.outcome === 'pending'}
        onPress={() => purchase.startOperation('purchase')}
      />
      {isTrialAvailable && (
        <Button
          variant="secondary"
          label={t('pro.startTrial')}
          disabled={isBusy}
          onPress={startTrial}
        />
      )}
      <Button
        variant="link"
        size="small"
        label={t('pro.restore')}
        isLoading={purchase.operation === 'restore'}
        disabled={isBusy}
        onPress={() => purchase.startOperation('restore')}
      />
    </>
  );
}
