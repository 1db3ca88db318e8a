export type City = {
  /** Unique within a `CityIndex`. It changes when the data is regenerated, so do not store it. */
  id: number;
  name: string;
  /** Non-null only where `name` repeats within `country`. */
  region: string | null;
  country: string;
  elevationM: number;
};

/** The search fields hold normalised text, delimited so that each test is one substring search. */
export type CityIndexEntry = {
  city: City;
  /** Every name of the city in every language: `| london | londres |`. */
  searchNames: string;
  /** The names and abbreviations of its region and country, with a space before every word. */
  searchArea: string;
};

/** Ordered by population, largest first. */
export type CityIndex = readonly CityIndexEntry[];

/**
 * The content of assets/data/cities.json. Each table is one string with a row a line, `|` between
 * fields and no empty trailing fields. Non-ASCII characters are percent-encoded, because Hermes
 * stores a string that contains one as UTF-16, at twice the size.
 */
export type CityTables = {
  /** `englishName|spanishName|abbreviations` */
  countries: string;
  /** `countryIndex|name|abbreviation` */
  regions: string;
  /** `name|regionIndex|elevationM|isNameRepeated|spanishName|alternateName|...` */
  cities: string;
};
