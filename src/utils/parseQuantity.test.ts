import { parseQuantity } from './parseQuantity';

function parseMetres(text: string) {
  return parseQuantity(text, [['m', /^m$/]]);
}

test.each([
  '1600',
  '1,600',
  '1.600',
  '1 600',
  '1\u00A0600',
  '1\u202F600',
  "1'600",
  '1’600',
  '1, 600',
])('a separator before exactly three digits groups thousands: %j', (text) => {
  expect(parseMetres(text)).toEqual({ error: null, value: 1600, unit: null });
});

test.each([
  ['1600.5', 1600.5],
  ['1600,5', 1600.5],
  ['1,60', 1.6],
  ['1.6000', 1.6],
  ['0.500', 0.5],
  ['.5', 0.5],
  ['1,600.5', 1600.5],
  ['1.600,5', 1600.5],
  ['1 600,5', 1600.5],
  ['1609.344', 1609.344],
])('a point or comma elsewhere is the decimal mark: %j is %d', (text, expectedValue) => {
  expect(parseMetres(text)).toMatchObject({ value: expectedValue });
});

test.each([
  ['-28', -28],
  ['−28', -28],
  ['–28', -28],
  ['- 28', -28],
  ['+28', 28],
  ['-0', 0],
])('reads the sign: %j is %d', (text, expectedValue) => {
  expect(parseMetres(text)).toMatchObject({ value: expectedValue });
});

test.each([
  ['surrounding white space', ' \t1600\n'],
  ['a trailing point', '1600.'],
  ['leading zeros', '001600'],
  ['pasted direction marks', '\u200E1600\u200F'],
  ['full-width digits', '１６００'],
])('accepts %s', (_description, text) => {
  expect(parseMetres(text)).toMatchObject({ value: 1600 });
});

test.each(['1600m', '1600 m', '1,600 M', '1600 m.'])('reads the unit of %j', (text) => {
  expect(parseMetres(text)).toEqual({ error: null, value: 1600, unit: 'm' });
});

test.each(['', '   ', '\u200B'])('%j is empty', (text) => {
  expect(parseMetres(text)).toEqual({ error: 'empty' });
});

test.each([
  'high',
  'm',
  '-',
  '.',
  '--5',
  '1..6',
  '1,6,0',
  '16 00',
  '1500-1600',
  '1e3',
  '0x10',
  'NaN',
  'Infinity',
  '🥚',
])('%j is not a number', (text) => {
  expect(parseMetres(text)).toEqual({ error: 'notANumber' });
});

test.each(['1.6 km', '1600 mm', '1600%'])('%j has an unknown unit', (text) => {
  expect(parseMetres(text)).toEqual({ error: 'unknownUnit' });
});

test('more than 40 characters are too long', () => {
  expect(parseMetres('1'.repeat(41))).toEqual({ error: 'tooLong' });
});
