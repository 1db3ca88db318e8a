import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { ownershipConfirmed } from '../actions';

export type PurchaseOperation = 'purchase' | 'restore';

export type PurchaseOutcome =
  | 'purchased'
  | 'alreadyOwned'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'unavailable'
  | 'restored'
  | 'nothingToRestore';

type PurchaseState = {
  operation: PurchaseOperation | null;
  /** The store reports a purchase that awaits payment. */
  isPending: boolean;
  /** A purchase awaits Ask to Buy approval. The store never reports a refusal. */
  isDeferred: boolean;
  /** Whether the first ownership check since launch has ended, with any result. */
  isOwnershipChecked: boolean;
  /** Counts confirmations, so that the result of an older, slower query can be discarded. */
  ownershipRevision: number;
};

const initialState: PurchaseState = {
  operation: null,
  isPending: false,
  isDeferred: false,
  isOwnershipChecked: false,
  ownershipRevision: 0,
};

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    purchaseOperationChanged(state, { payload }: PayloadAction<PurchaseOperation | null>) {
      state.operation = payload;
    },
    purchaseDeferred(state) {
      state.isDeferred = true;
    },
    ownershipChecked(state) {
      state.isOwnershipChecked = true;
    },
  },
  extraReducers(builder) {
    builder.addCase(ownershipConfirmed, (state, { payload: status }) => {
      state.isPending = status === 'pending';
      if (status === 'owned') state.isDeferred = false;
      state.ownershipRevision += 1;
    });
  },
  selectors: {
    selectPurchaseOperation: (state) => state.operation,
    selectIsPurchasePending: (state) => state.isPending || state.isDeferred,
    selectIsOwnershipChecked: (state) => state.isOwnershipChecked,
    selectOwnershipRevision: (state) => state.ownershipRevision,
  },
});

export const { purchaseOperationChanged, purchaseDeferred, ownershipChecked } =
  purchaseSlice.actions;
export const {
  selectPurchaseOperation,
  selectIsPurchasePending,
  selectIsOwnershipChecked,
  selectOwnershipRevision,
} = purchaseSlice.selectors;
