import { parseCityIndex } from './parseCityIndex';
import { CITY_DATA } from '../../test/cityData';
import type { City } from '../types/city';

const cities = parseCityIndex(CITY_DATA, 'en').map((entry) => entry.city);

function findCities(name: string): City[] {
  return cities.filter((city) => city.name === name);
}

test.each([
  ['Denver', 1609],
  ['Mexico City', 2240],
  ['Quito', 2854],
  ['Lhasa', 3651],
  ['Baku', -23],
])('%s is at %i m', (name, elevationM) => {
  expect(findCities(name)).toMatchObject([{ elevationM }]);
});

test('every elevation is within the supported range', () => {
  expect(cities.every(({ elevationM }) => elevationM >= -400 && elevationM <= 6000)).toBe(true);
});

test('a name that repeats within its country has a region', () => {
  expect(findCities('Aurora')).toMatchObject([{ region: 'Colorado' }, { region: 'Illinois' }]);
});

test('a name that is unique within its country has no region', () => {
  expect(findCities('Denver')).toMatchObject([{ region: null }]);
});

test('no two cities have the same name, region and country', () => {
  const labels = cities.map(({ name, region, country }) => `${name}, ${region}, ${country}`);

  expect(new Set(labels).size).toBe(cities.length);
});

test('uses Spanish city and country names for Spanish', () => {
  const entry = parseCityIndex(CITY_DATA, 'es').find(({ city }) => city.name === 'Nueva York');

  expect(entry?.city.country).toBe('Estados Unidos');
});

test('rejects text without the three tables', () => {
  expect(() => parseCityIndex('', 'en')).toThrow('text (0 characters) must contain three tables');
});

test('the data is smaller than 250 kB', () => {
  expect(Buffer.byteLength(CITY_DATA)).toBeLessThan(250_000);
});
