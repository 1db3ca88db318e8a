import { calculateBoilingPointC } from './boilingPoint';

test('water boils at exactly 100 °C at sea level', () => {
  expect(calculateBoilingPointC(0)).toBeCloseTo(100, 6);
});

test('water boils at 94.58 °C at 1,600 m', () => {
  expect(calculateBoilingPointC(1600)).toBeCloseTo(94.58, 2);
});

test('water boils above 100 °C below sea level', () => {
  expect(calculateBoilingPointC(-400)).toBeCloseTo(101.3, 1);
});
