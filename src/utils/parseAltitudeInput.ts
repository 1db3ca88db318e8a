import { isSupportedAltitude } from './isSupportedAltitude';
import { parseQuantity } from './parseQuantity';
import type { QuantityError } from './parseQuantity';
import { convertToMetres } from './units';
import type { AltitudeUnit } from '../types/settings';

export type AltitudeInputResult =
  | { error: null; unit: AltitudeUnit; altitudeM: number }
  | { error: QuantityError | 'outOfRange'; unit: AltitudeUnit };

const UNIT_PATTERNS: [AltitudeUnit, RegExp][] = [
  ['m', /^(m|mts?|met(er|re|ro)s?|m ?asl|m\.? ?s\.? ?n\.? ?m)$/],
  ['ft', /^(ft|feet|foot|pies?|')$/],
];

/** A unit typed in `text` overrides `selectedUnit`. */
export function parseAltitudeInput(text: string, selectedUnit: AltitudeUnit): AltitudeInputResult {
  const quantity = parseQuantity(text, UNIT_PATTERNS);
  if (quantity.error) return { error: quantity.error, unit: selectedUnit };

  const unit = quantity.unit ?? selectedUnit;
  const altitudeM = convertToMetres(quantity.value, unit);
  return isSupportedAltitude(altitudeM)
    ? { error: null, unit, altitudeM }
    : { error: 'outOfRange', unit };
}
