import { normalizeSearchText } from './normalizeSearchText';
import type { CityIndex, CityIndexEntry } from '../types/city';
import type { Language } from '../types/device';

type Country = { name: string; searchText: string };
type Region = { name: string; countryName: string; searchText: string };

function parseTable<Row>(table: string, parseRow: (fields: string[], index: number) => Row): Row[] {
  return table.split('\n').map((line, index) => parseRow(line.split('|'), index));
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
  const displayName = language === 'es' && spanishName ? spanishName : name;
  const names = new Set([displayName, name, spanishName || name, ...alternateNames]);
  return {
    city: {
      id,
      name: displayName,
      region: isNameRepeated && region.name ? region.name : null,
      country: region.countryName,
      elevationM: Number(elevationM),
    },
    searchNames: `| ${[...names].map(normalizeSearchText).join(' | ')} |`,
    searchArea: region.searchText,
  };
}

/** docs/assets.md describes the format of `text`. Throws when a table is missing. */
export function parseCityIndex(text: string, language: Language): CityIndex {
  const [countryTable, regionTable, cityTable] = text.trimEnd().split('\n\n');
  if (!countryTable || !regionTable || !cityTable) {
    throw new Error(`text (${text.length} characters) must contain three tables`);
  }
  const countries = parseTable(countryTable, (fields) => parseCountry(fields, language));
  const regions = parseTable(regionTable, (fields) => parseRegion(fields, countries));
  return parseTable(cityTable, (fields, id) => parseCity(fields, id, regions, language));
}
