import { useEffect, useState } from 'react';

import { useServices } from '../../../libs/RuntimeContext';

export type DisplayPrice = {
  isLoading: boolean;
  /** Null while loading, and when the store is unavailable. */
  text: string | null;
  reloadPrice(): void;
};

export function useDisplayPrice(): DisplayPrice {
  const { billing } = useServices();
  const [price, setPrice] = useState<Omit<DisplayPrice, 'reloadPrice'>>({
    isLoading: true,
    text: null,
  });

  useEffect(() => {
    if (price.isLoading)
      void billing.getDisplayPrice().then((text) => setPrice({ isLoading: false, text }));
  }, [billing, price.isLoading]);

  return { ...price, reloadPrice: () => setPrice({ isLoading: true, text: null }) };
}
