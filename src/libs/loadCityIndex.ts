import type { CityIndex, CityIndexEntry, CityTables } from '../types/city';
import type { Language } from '../types/device';
import { normalizeSearchText } from '../utils/normalizeSearchText';

type Country = { name: string; searchText: string };
type Region = { name: string; countryName: string; searchText: string };

function parseTable<Row>(table: string, parseRow: (fields: string[], index: number) => Row): Row[] {
  return table
    .split('\n')
    .map((line, index) => parseRow(decodeURIComponent(line).split('|'), index));
}

function getRow<Row>(rows: Row[], indexField: string | undefined): Row {
  const row = rows[Number(indexField)];
  if (row === undefined) {
    throw new RangeError(`indexField (${indexField}) must be below the row count (${rows.length})`);
  }
  return row;
}

function parseCountry(fields: string[], language: Language): Country {
  const [en = '', es = ''] = fields;
  return { name: { en, es }[language], searchText: normalizeSearchText(fields.join(' ')) };
}

function parseRegion(fields: string[], countries: Country[]): Region {
  const [countryIndex, name = '', abbreviation = ''] = fields;
  const country = getRow(countries, countryIndex);
  const searchText = normalizeSearchText(`${name} ${abbreviation}`);
  return { name, countryName: country.name, searchText: ` ${searchText} ${country.searchText}` };
}

function parseCity(
  fields: string[],
  id: number,
  regions: Region[],
  language: Language,
): CityIndexEntry {
  const [name = '', regionIndex, elevationM, isNameRepeated, spanishName, ...alternateNames] =
    fields;
  const region = getRow(regions, regionIndex);
  const names = spanishName ? [name, spanishName] : [name];
  return {
    city: {
      id,
      name: language === 'es' && spanishName ? spanishName : name,
      region: isNameRepeated && region.name ? region.name : null,
      country: region.countryName,
      elevationM: Number(elevationM),
    },
    searchNames: `| ${names.concat(alternateNames).map(normalizeSearchText).join(' | ')} |`,
    searchArea: region.searchText,
  };
}

/** Parses the bundled data on every call, so keep the result for as long as search is open. */
export function loadCityIndex(language: Language): CityIndex {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate the data at launch.
  const tables: CityTables = require('../../assets/data/cities.json');
  const countries = parseTable(tables.countries, (fields) => parseCountry(fields, language));
  const regions = parseTable(tables.regions, (fields) => parseRegion(fields, countries));
  return parseTable(tables.cities, (fields, id) => parseCity(fields, id, regions, language));
}
