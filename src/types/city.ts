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
  /** Every name of the city in every language, the displayed one first: `| london | londres |`. */
  searchNames: string;
  /** The names and abbreviations of its region and country, with a space before every word. */
  searchArea: string;
};

/** Ordered by population, largest first. */
export type CityIndex = readonly CityIndexEntry[];
