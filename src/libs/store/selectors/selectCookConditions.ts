import { createSelector } from '@reduxjs/toolkit';

import type { CookConditions } from '../../../types/egg';
import { selectAltitudeM } from '../slices/altitudeSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { RootState } from '../storeTypes';

export const selectCookConditions = createSelector(
  [selectAltitudeM, (state: RootState) => selectSettings(state).adjustmentPercent],
  (altitudeM, adjustmentPercent): CookConditions => ({ altitudeM, adjustmentPercent }),
);
