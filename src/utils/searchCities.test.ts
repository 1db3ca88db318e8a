import * as fc from 'fast-check';

import { parseCityIndex } from './parseCityIndex';
import { searchCities } from './searchCities';
import { CITY_DATA } from '../../test/cityData';
import type { CityIndex } from '../types/city';

const bundledIndex = parseCityIndex(CITY_DATA, 'en');

function createIndex(namesByPopulation: string[]): CityIndex {
  return namesByPopulation.map((name, id) => ({
    city: { id, name, region: null, country: 'Peru', elevationM: 0 },
    searchNames: `| ${name} |`,
    searchArea: ' peru',
  }));
}

function searchNames(index: CityIndex, query: string): string[] {
  return searchCities(index, query).map((city) => city.name);
}

describe('ranking', () => {
  test('orders exact, then prefix, then word-prefix matches', () => {
    const index = createIndex(['new york', 'yorkton', 'york']);

    expect(searchNames(index, 'york')).toEqual(['york', 'yorkton', 'new york']);
  });

  test('ranks a displayed name above a name in another language', () => {
    // Saint Petersburg is larger, and its Spanish name is San Petersburgo.
    expect(searchNames(bundledIndex, 'san')[0]).toBe('Santiago');
  });

  test('keeps the population order among equal matches', () => {
    expect(searchNames(createIndex(['puno', 'piura']), 'p')).toEqual(['puno', 'piura']);
  });

  test('orders a name match before a match of name and country', () => {
    const index = createIndex(['san juan', 'san pedro']);

    expect(searchNames(index, 'san pe')).toEqual(['san pedro', 'san juan']);
  });

  test('does not match inside a word', () => {
    expect(searchNames(createIndex(['colima']), 'lima')).toEqual([]);
  });

  test('requires a complete word before a country', () => {
    expect(searchNames(createIndex(['limatambo', 'lima']), 'lima peru')).toEqual(['lima']);
  });
});

describe('with the bundled data', () => {
  test.each([
    ['bogota', 'Bogotá', 'Colombia'],
    ['  BOGOTÁ ', 'Bogotá', 'Colombia'],
    ['lodz', 'Łódź', 'Poland'],
    ['denver, co', 'Denver', 'United States'],
    ['boulder colorado usa', 'Boulder', 'United States'],
    ['washington d.c.', 'Washington', 'United States'],
    ['calgary ab', 'Calgary', 'Canada'],
    ['la paz bolivia', 'La Paz', 'Bolivia'],
    ['la paz, méx', 'La Paz', 'Mexico'],
    ['guadalajara españa', 'Guadalajara', 'Spain'],
    ['st louis', 'St. Louis', 'United States'],
    ['saint louis', 'St. Louis', 'United States'],
    ['st petersburg', 'Saint Petersburg', 'Russia'],
    ['ft collins', 'Fort Collins', 'United States'],
    ['new york', 'New York City', 'United States'],
    ['ciudad de mexico', 'Mexico City', 'Mexico'],
    ['cdmx', 'Mexico City', 'Mexico'],
  ])('%j finds %s, %s first', (query, name, country) => {
    expect(searchCities(bundledIndex, query)[0]).toMatchObject({ name, country });
  });

  test('a region excludes cities of the same name elsewhere', () => {
    expect(searchCities(bundledIndex, 'aurora il')).toMatchObject([{ region: 'Illinois' }]);
  });

  test('returns at most 30 cities', () => {
    expect(searchCities(bundledIndex, 's')).toHaveLength(30);
  });

  test.each(['', '  ', '.*', '|', '([', '🥚', '\ud800', 'constructor', 'denver france'])(
    'finds nothing for %j',
    (query) => {
      expect(searchCities(bundledIndex, query)).toEqual([]);
    },
  );

  test('finds nothing for a query of a million characters', () => {
    expect(searchCities(bundledIndex, 'zq '.repeat(333_334))).toEqual([]);
  });

  test('returns no duplicates for arbitrary text', () => {
    const queries = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(queries, (query) => {
        const ids = searchCities(bundledIndex, query).map((city) => city.id);

        expect(new Set(ids).size).toBe(ids.length);
      }),
      { seed: 1 },
    );
  });
});
