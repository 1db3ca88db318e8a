import { createSelector } from '@reduxjs/toolkit';

import { createFormatters } from '../../../utils/createFormatters';
import { selectLocale } from '../slices/deviceSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { RootState } from '../storeTypes';

export const selectFormatters = createSelector(
  [
    selectLocale,
    (state: RootState) => selectSettings(state).temperatureUnit,
    (state: RootState) => selectSettings(state).altitudeUnit,
  ],
  createFormatters,
);
