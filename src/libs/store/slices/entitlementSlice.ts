import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '../../../types/entitlement';
import { advanceTrial, getTrialEndMs, isProActive } from '../../../utils/entitlement';
import { formatTimestamp } from '../../../utils/time';
import { ownershipConfirmed, timeAdvanced } from '../actions';

const initialState: Entitlement = {
  isProPurchased: false,
  trialStartedAt: null,
  hasTrialEnded: false,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    trialStarted(state, { payload: nowMs }: PayloadAction<number>) {
      state.trialStartedAt ??= formatTimestamp(nowMs);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(timeAdvanced, (state, { payload }) => advanceTrial(state, payload.nowMs))
      .addCase(ownershipConfirmed, (state, { payload: status }) => {
        state.isProPurchased = status === 'owned';
      });
  },
  selectors: {
    selectIsProActive: isProActive,
    selectIsProPurchased: (state) => state.isProPurchased,
    selectIsTrialAvailable: (state) => state.trialStartedAt === null,
    selectTrialEndMs: getTrialEndMs,
  },
});

export const { trialStarted } = entitlementSlice.actions;
export const { selectIsProActive, selectIsProPurchased, selectIsTrialAvailable, selectTrialEndMs } =
  entitlementSlice.selectors;
