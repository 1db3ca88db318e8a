import { parseQuantity } from './parseQuantity';
import type { QuantityError } from './parseQuantity';
import { MAX_WEIGHT_G, MIN_WEIGHT_G } from '../types/egg';

type WeightInputResult = { error: null; weightG: number } | { error: QuantityError | 'outOfRange' };

const GRAMS_PER_OUNCE = 28.3495;

const UNIT_PATTERNS: ['g' | 'oz', RegExp][] = [
  ['g', /^(g|grs?|gram(me|o)?s?)$/],
  ['oz', /^(oz|ounces?|onzas?)$/],
];

/** The result is rounded to 0.1 g. */
export function parseWeightInput(text: string): WeightInputResult {
  const quantity = parseQuantity(text, UNIT_PATTERNS);
  if (quantity.error) return quantity;

  const gramsPerUnit = quantity.unit === 'oz' ? GRAMS_PER_OUNCE : 1;
  const weightG = Math.round(quantity.value * gramsPerUnit * 10) / 10;
  const isInRange = MIN_WEIGHT_G <= weightG && weightG <= MAX_WEIGHT_G;
  return isInRange ? { error: null, weightG } : { error: 'outOfRange' };
}
