import * as v from 'valibot';

import { ALARM_SOUNDS } from './sound';

export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export const ALTITUDE_UNITS = ['m', 'ft'] as const;
export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const SEASONAL_THEMES = ['auto', 'off', ...SEASONS] as const;
export const MAX_ADJUSTMENT_PERCENT = 20;

export const adjustmentPercentSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_ADJUSTMENT_PERCENT),
  v.maxValue(MAX_ADJUSTMENT_PERCENT),
);

export const settingsSchema = v.object({
  temperatureUnit: v.picklist(TEMPERATURE_UNITS),
  altitudeUnit: v.picklist(ALTITUDE_UNITS),
  theme: v.picklist(THEME_PREFERENCES),
  seasonalTheme: v.picklist(SEASONAL_THEMES),
  alarmSound: v.picklist(ALARM_SOUNDS),
  isVibrationEnabled: v.boolean(),
  isChimeEnabled: v.boolean(),
  /** Scales every cook time. Rating a cook sets it. */
  adjustmentPercent: adjustmentPercentSchema,
});

export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type AltitudeUnit = (typeof ALTITUDE_UNITS)[number];
export type Season = (typeof SEASONS)[number];
export type SeasonalTheme = (typeof SEASONAL_THEMES)[number];
export type Settings = v.InferOutput<typeof settingsSchema>;
