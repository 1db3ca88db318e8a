export type QuantityError = 'empty' | 'tooLong' | 'notANumber' | 'unknownUnit';

type QuantityResult<Unit> =
  { error: null; value: number; unit: Unit | null } | { error: QuantityError };

const MAX_INPUT_LENGTH = 40;

/** Sign, digits with separators, unit. */
const QUANTITY_PATTERN = /^([+-]?) ?([\d., ']*\d)[.,]? ?(\D*?)\.?$/;
/** A separator before exactly three digits groups thousands. The decimal mark must differ. */
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([., ']|, )\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const PLAIN_NUMBER_PATTERN = /^\d*[.,]?\d+$/;

function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[‘’′]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

function parseNumber(text: string): number | null {
  const [, groupedDigits, , fractionDigits = '0'] = GROUPED_NUMBER_PATTERN.exec(text) ?? [];
  if (groupedDigits) return Number(`${groupedDigits.replace(/\D/g, '')}.${fractionDigits}`);
  return PLAIN_NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Parses a number in any locale's notation, followed by an optional unit from `unitPatterns`. */
export function parseQuantity<Unit>(
  text: string,
  unitPatterns: [Unit, RegExp][],
): QuantityResult<Unit> {
  if (text.trim().length > MAX_INPUT_LENGTH) return { error: 'tooLong' };

  const input = normalizeInput(text);
  if (input === '') return { error: 'empty' };

  const [, sign, numberText = '', unitText = ''] = QUANTITY_PATTERN.exec(input) ?? [];
  const magnitude = parseNumber(numberText);
  if (magnitude === null) return { error: 'notANumber' };

  const unit = unitPatterns.find(([, pattern]) => pattern.test(unitText))?.[0] ?? null;
  if (unit === null && unitText !== '') return { error: 'unknownUnit' };

  return { error: null, value: sign === '-' && magnitude > 0 ? -magnitude : magnitude, unit };
}
