import { MAX_YOLK_TEMP_C, MIN_YOLK_TEMP_C } from '../types/egg';
import type { Doneness } from '../types/egg';

export const DONENESS_PRESETS_C: Record<Doneness, number> = {
  runny: 64,
  jammy: 68,
  medium: 72.5,
  firm: 80,
};

export function getDoneness(yolkTempC: number): Doneness {
  if (yolkTempC < 66) return 'runny';
  if (yolkTempC < 70) return 'jammy';
  if (yolkTempC < 75) return 'medium';
  return 'firm';
}

/** The position of `yolkTempC` on the slider: 0 for the runniest yolk, 1 for the firmest. */
export function getDonenessRatio(yolkTempC: number): number {
  return (yolkTempC - MIN_YOLK_TEMP_C) / (MAX_YOLK_TEMP_C - MIN_YOLK_TEMP_C);
}
