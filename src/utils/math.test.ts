import { clamp, roundToStep } from './math';

test.each([
  [-21, -20],
  [5, 5],
  [21, 20],
])('clamp to ±20 maps %d to %d', (value, expectedValue) => {
  expect(clamp(value, -20, 20)).toBe(expectedValue);
});

test.each([
  [427.4, 425],
  [427.5, 430],
  [430, 430],
])('roundToStep with a step of 5 maps %d to %d', (value, expectedValue) => {
  expect(roundToStep(value, 5)).toBe(expectedValue);
});
