import { convertFromCelsius, convertFromMetres, convertToMetres } from './units';

test('5,280 ft is 1,609.344 m', () => {
  expect(convertToMetres(5280, 'ft')).toBeCloseTo(1609.344, 6);
});

test('1,609.344 m is 5,280 ft', () => {
  expect(convertFromMetres(1609.344, 'ft')).toBeCloseTo(5280, 6);
});

test('metres are not converted', () => {
  expect([convertToMetres(1600, 'm'), convertFromMetres(1600, 'm')]).toEqual([1600, 1600]);
});

test.each([
  [100, 212],
  [72.5, 162.5],
])('%d °C is %d °F', (temperatureC, expectedTemperatureF) => {
  expect(convertFromCelsius(temperatureC, 'F')).toBe(expectedTemperatureF);
});

test('Celsius is not converted', () => {
  expect(convertFromCelsius(94.58, 'C')).toBe(94.58);
});
