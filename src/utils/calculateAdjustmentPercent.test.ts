import { calculateAdjustmentPercent } from './calculateAdjustmentPercent';

test('"Too soft" adds 5 to the adjustment of the rated cook', () => {
  expect(calculateAdjustmentPercent(10, 'tooSoft')).toBe(15);
});

test('"Just right" keeps the adjustment of the rated cook', () => {
  expect(calculateAdjustmentPercent(10, 'justRight')).toBe(10);
});

test('"Too firm" subtracts 5 from the adjustment of the rated cook', () => {
  expect(calculateAdjustmentPercent(0, 'tooFirm')).toBe(-5);
});

test('the adjustment is at most 20', () => {
  expect(calculateAdjustmentPercent(20, 'tooSoft')).toBe(20);
});

test('the adjustment is at least −20', () => {
  expect(calculateAdjustmentPercent(-20, 'tooFirm')).toBe(-20);
});
