import { clamp } from './math';
import type { Rating } from '../types/history';
import { MAX_ADJUSTMENT_PERCENT } from '../types/settings';

const RATING_STEPS_PERCENT: Record<Rating, number> = { tooSoft: 5, justRight: 0, tooFirm: -5 };

/** Starts from the rated cook's own adjustment, so that rating old cooks does not compound. */
export function calculateAdjustmentPercent(cookAdjustmentPercent: number, rating: Rating): number {
  return clamp(
    cookAdjustmentPercent + RATING_STEPS_PERCENT[rating],
    -MAX_ADJUSTMENT_PERCENT,
    MAX_ADJUSTMENT_PERCENT,
  );
}
