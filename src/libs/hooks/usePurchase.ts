import { useState } from 'react';

import { selectIsProPurchased } from '../store/slices/entitlementSlice';
import { selectIsPurchasePending, selectPurchaseOperation } from '../store/slices/purchaseSlice';
import type { PurchaseOperation, PurchaseOutcome } from '../store/slices/purchaseSlice';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import { runPurchaseOperation } from '../store/thunks/purchaseThunks';

export type Purchase = {
  operation: PurchaseOperation | null;
  /** The result of the last operation that this component started. */
  outcome: PurchaseOutcome | null;
  isProPurchased: boolean;
  isPending: boolean;
  startOperation(operation: PurchaseOperation): Promise<void>;
  clearOutcome(): void;
};

export function usePurchase(): Purchase {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  return {
    operation: useAppSelector(selectPurchaseOperation),
    outcome,
    isProPurchased: useAppSelector(selectIsProPurchased),
    isPending: useAppSelector(selectIsPurchasePending),
    async startOperation(operation) {
      setOutcome(null);
      setOutcome(await dispatch(runPurchaseOperation(operation)));
    },
    clearOutcome: () => setOutcome(null),
  };
}
