import aliases from './aliases.json';
import type { SelectedCity } from './selectCities';

type Field = string | number | null | undefined;

/** The model-written lists. A city's key is its country code and GeoNames name. */
const ALIASES: {
  spanishCityNames: Record<string, string>;
  alternateCityNames: Record<string, string[]>;
  countryAbbreviations: Record<string, string>;
  regionAbbreviations: Record<string, string>;
} = aliases;

const SPELLING_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/\b(Saint|Sankt)[ -]/, 'St '],
  [/\bSt\.? /, 'Saint '],
  [/\bFort /, 'Ft '],
  [/\bMount /, 'Mt '],
  [/\bCiudad /, 'Cd '],
];

function encodeTable(rows: Field[][]): string {
  return rows.map((fields) => fields.join('|').replace(/\|+$/, '')).join('\n');
}

function createCountryRow(countryCode: string): Field[] {
  return [
    new Intl.DisplayNames('en', { type: 'region' }).of(countryCode),
    new Intl.DisplayNames('es', { type: 'region' }).of(countryCode),
    ALIASES.countryAbbreviations[countryCode] ?? countryCode,
  ];
}

function createRegionRow(
  regionCode: string,
  name: string | undefined,
  countryCodes: string[],
): Field[] {
  const [countryCode = '', divisionCode = ''] = regionCode.split('.');
  const letterCode = /^[A-Z]+$/.test(divisionCode) ? divisionCode : null;
  return [
    countryCodes.indexOf(countryCode),
    name,
    ALIASES.regionAbbreviations[regionCode] ?? letterCode,
  ];
}

function createCityRow(city: SelectedCity, regionCodes: string[]): Field[] {
  const aliasKey = `${city.countryCode} ${city.name}`;
  const spellingVariants = SPELLING_VARIANTS.map(([pattern, replacement]) =>
    city.name.replace(pattern, replacement),
  ).filter((variant) => variant !== city.name);
  return [
    city.name,
    regionCodes.indexOf(city.regionCode),
    city.elevationM,
    city.isNameRepeated ? 1 : null,
    ALIASES.spanishCityNames[aliasKey],
    ...(ALIASES.alternateCityNames[aliasKey] ?? []),
    ...spellingVariants,
  ];
}

export function encodeCityTables(cities: SelectedCity[], regionNames: Map<string, string>): string {
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  const regionCodes = [...new Set(cities.map((city) => city.regionCode))];
  const tables = [
    countryCodes.map(createCountryRow),
    regionCodes.map((code) => createRegionRow(code, regionNames.get(code), countryCodes)),
    cities.map((city) => createCityRow(city, regionCodes)),
  ];
  return `${tables.map(encodeTable).join('\n\n')}\n`;
}
