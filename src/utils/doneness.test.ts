import { DONENESS_PRESETS_C, getDoneness, getDonenessRatio } from './doneness';
import { DONENESS_LEVELS } from '../types/egg';

test.each([
  [62, 'runny'],
  [65.5, 'runny'],
  [66, 'jammy'],
  [69.5, 'jammy'],
  [70, 'medium'],
  [74.5, 'medium'],
  [75, 'firm'],
  [80, 'firm'],
])('a yolk at %d °C is %s', (yolkTempC, expectedDoneness) => {
  expect(getDoneness(yolkTempC)).toBe(expectedDoneness);
});

test.each(DONENESS_LEVELS)('the %s preset is within the range of its own label', (doneness) => {
  expect(getDoneness(DONENESS_PRESETS_C[doneness])).toBe(doneness);
});

test.each([
  [62, 0],
  [71, 0.5],
  [80, 1],
])('the slider position of %d °C is %d', (yolkTempC, expectedRatio) => {
  expect(getDonenessRatio(yolkTempC)).toBe(expectedRatio);
});
