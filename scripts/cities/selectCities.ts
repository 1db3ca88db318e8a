import type { Place } from './parsePlace';
import { isSupportedAltitude } from '../../src/utils/isSupportedAltitude';
import { normalizeSearchText } from '../../src/utils/normalizeSearchText';

export type SelectedCity = Place & { isNameRepeated: boolean };

const HIGH_ELEVATION_M = 500;
const MIN_POPULATION = 15_000;
const MIN_LOW_ELEVATION_POPULATION = 100_000;
/** Historical, abandoned and destroyed places. */
const EXCLUDED_FEATURE_CODES = ['PPLH', 'PPLQ', 'PPLW'];

function isEligible({ elevationM, population }: Place): boolean {
  if (elevationM === null || !isSupportedAltitude(elevationM)) {
    return false;
  }
  return elevationM >= HIGH_ELEVATION_M || population >= MIN_LOW_ELEVATION_POPULATION;
}

function groupByCountryAndName(places: Place[]): Place[][] {
  const groups = new Map<string, Place[]>();
  for (const place of places) {
    const key = `${place.countryCode} ${normalizeSearchText(place.name)}`;
    groups.set(key, [...(groups.get(key) ?? []), place]);
  }
  return [...groups.values()];
}

function compareByPopulation(first: Place, second: Place): number {
  return second.population - first.population;
}

/** Keeps the largest place of each region, because a search result cannot distinguish the others. */
function selectFromGroup(places: Place[]): SelectedCity[] {
  // Ineligible places count too: a user in Lancaster, Pennsylvania must see that the only
  // Lancaster in the results is the one in California.
  const isNameRepeated = new Set(places.map((place) => place.regionCode)).size > 1;
  const eligiblePlaces = places.filter(isEligible).sort(compareByPopulation);
  return eligiblePlaces
    .filter(
      (place) => place === eligiblePlaces.find((other) => other.regionCode === place.regionCode),
    )
    .map((place) => ({ ...place, isNameRepeated }));
}

/** Returns the places that the app ships, largest first. */
export function selectCities(places: Place[]): SelectedCity[] {
  const candidates = places.filter(
    ({ population, featureCode }) =>
      population >= MIN_POPULATION && !EXCLUDED_FEATURE_CODES.includes(featureCode),
  );
  return groupByCountryAndName(candidates).flatMap(selectFromGroup).sort(compareByPopulation);
}
