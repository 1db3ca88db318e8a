import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { DeviceLocale } from '../../../types/device';
import type { Settings } from '../../../types/settings';
import { calculateAdjustmentPercent } from '../../../utils/calculateAdjustmentPercent';
import { cookRated } from '../actions';
import { DEFAULT_LOCALE } from './deviceSlice';

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    temperatureUnit: locale.usesFahrenheit ? 'F' : 'C',
    altitudeUnit: locale.usesFeet ? 'ft' : 'm',
    theme: 'system',
    seasonalTheme: 'auto',
    alarmSound: 'cowbell',
    isVibrationEnabled: true,
    isChimeEnabled: false,
    adjustmentPercent: 0,
  };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createDefaultSettings(DEFAULT_LOCALE),
  reducers: {
    settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(cookRated, (state, { payload }) => {
      state.adjustmentPercent = calculateAdjustmentPercent(
        payload.adjustmentPercent,
        payload.rating,
      );
    });
  },
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
