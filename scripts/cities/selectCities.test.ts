import type { Place } from './parsePlace';
import { selectCities } from './selectCities';

const PLACE: Place = {
  name: 'Lancaster',
  featureCode: 'PPL',
  countryCode: 'US',
  regionCode: 'US.CA',
  population: 160_000,
  elevationM: 719,
};

test.each([
  { population: 100_000, elevationM: -400 },
  { population: 15_000, elevationM: 500 },
])('includes a place with %j', (overrides) => {
  expect(selectCities([{ ...PLACE, ...overrides }])).toHaveLength(1);
});

test.each([
  { population: 99_999, elevationM: 499 },
  { population: 14_999 },
  { elevationM: null },
  { elevationM: -401 },
  { elevationM: 6001 },
  { featureCode: 'PPLQ' },
])('excludes a place with %j', (overrides) => {
  expect(selectCities([{ ...PLACE, ...overrides }])).toEqual([]);
});

test('orders cities by descending population', () => {
  const cities = selectCities([PLACE, { ...PLACE, name: 'Fresno', population: 540_000 }]);

  expect(cities.map((city) => city.name)).toEqual(['Fresno', 'Lancaster']);
});

test('keeps only the largest place of one name in a region', () => {
  const cities = selectCities([{ ...PLACE, population: 20_000 }, PLACE]);

  expect(cities).toMatchObject([{ population: 160_000 }]);
});

test('marks a name as repeated when an excluded place in another region has it', () => {
  const excludedPlace = { ...PLACE, regionCode: 'US.PA', population: 59_000, elevationM: 112 };

  expect(selectCities([PLACE, excludedPlace])).toMatchObject([{ isNameRepeated: true }]);
});
