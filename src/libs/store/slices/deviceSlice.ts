import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { DeviceLocale } from '../../../types/device';
import { timeAdvanced } from '../actions';

type DeviceState = {
  locale: DeviceLocale;
  isForeground: boolean;
  /** The time of the last launch, foreground, deadline or cook action. It does not tick. */
  advancedAtMs: number;
};

export const DEFAULT_LOCALE: DeviceLocale = {
  language: 'en',
  formatLocale: 'en',
  regionCode: null,
  usesFeet: false,
  usesFahrenheit: false,
  uses24HourClock: null,
  timeZone: null,
};

const initialState: DeviceState = { locale: DEFAULT_LOCALE, isForeground: true, advancedAtMs: 0 };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appForegrounded(state, { payload: locale }: PayloadAction<DeviceLocale>) {
      state.isForeground = true;
      Object.assign(state.locale, locale);
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
  },
  extraReducers(builder) {
    builder.addCase(timeAdvanced, (state, { payload }) => {
      state.advancedAtMs = payload.nowMs;
    });
  },
  selectors: {
    selectLocale: (state) => state.locale,
    selectIsForeground: (state) => state.isForeground,
    selectAdvancedAtMs: (state) => state.advancedAtMs,
  },
});

export const { appForegrounded, appBackgrounded } = deviceSlice.actions;
export const { selectLocale, selectIsForeground, selectAdvancedAtMs } = deviceSlice.selectors;
