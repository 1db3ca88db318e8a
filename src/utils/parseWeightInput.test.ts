import { parseWeightInput } from './parseWeightInput';

test.each(['62', '62g', '62 G', '62 gr', '62 grams', '62 gramos'])('%j is 62 g', (text) => {
  expect(parseWeightInput(text)).toEqual({ error: null, weightG: 62 });
});

test.each(['2oz', '2 ounces', '2 onzas'])('%j is 56.7 g', (text) => {
  expect(parseWeightInput(text)).toEqual({ error: null, weightG: 56.7 });
});

test('rounds to 0.1 g', () => {
  expect(parseWeightInput('62,46')).toEqual({ error: null, weightG: 62.5 });
});

test.each(['35', '90'])('%j is in range', (text) => {
  expect(parseWeightInput(text).error).toBeNull();
});

test.each(['34.9', '90.1', '0', '-62', '62 oz'])('%j is out of range', (text) => {
  expect(parseWeightInput(text)).toEqual({ error: 'outOfRange' });
});

test.each([
  ['', 'empty'],
  ['large', 'notANumber'],
  ['0.06 kg', 'unknownUnit'],
])('%j has the error %s', (text, expectedError) => {
  expect(parseWeightInput(text)).toEqual({ error: expectedError });
});
