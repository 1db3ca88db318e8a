import { normalizeSearchText } from './normalizeSearchText';
import type { City, CityIndex, CityIndexEntry } from '../types/city';

const MAX_RESULT_COUNT = 30;
/** Bounds the work for pasted text. */
const MAX_QUERY_LENGTH = 100;

/** Lists matches from best to worst. An entry can occur more than once. */
function matchName(entries: CityIndex, prefix: string): CityIndexEntry[] {
  const wholeName = `| ${prefix.trimEnd()} |`;
  const namePrefix = `| ${prefix}`;
  const wordPrefix = ` ${prefix}`;
  const predicates: ((entry: CityIndexEntry) => boolean)[] = [
    ({ searchNames }) => searchNames.includes(wholeName),
    // The displayed name outranks the others.
    ({ searchNames }) => searchNames.startsWith(namePrefix),
    ({ searchNames }) => searchNames.includes(namePrefix),
    ({ searchNames }) => searchNames.includes(wordPrefix),
  ];
  return predicates.flatMap((predicate) => entries.filter(predicate).slice(0, MAX_RESULT_COUNT));
}

/** `nameWords` must be complete words of a name; `areaWords` can be prefixes, as in "denver co". */
function matchNameInArea(
  entries: CityIndex,
  nameWords: string[],
  areaWords: string[],
): CityIndexEntry[] {
  const prefix = `${nameWords.join(' ')} `;
  const areaMatches = entries.filter(
    ({ searchNames, searchArea }) =>
      searchNames.includes(prefix) && areaWords.every((word) => searchArea.includes(` ${word}`)),
  );
  return matchName(areaMatches, prefix);
}

/**
 * Finds cities by name, optionally followed by a region or country. Matches that use more words of
 * `query` as the name rank higher, and equal matches keep the population order of `index`.
 */
export function searchCities(index: CityIndex, query: string): City[] {
  const text = normalizeSearchText(query.trim().slice(0, MAX_QUERY_LENGTH));
  if (text === '') {
    return [];
  }

  // Every match contains the first word, so this is the only pass over the whole index.
  const words = text.split(' ');
  const firstWordPattern = words.length === 1 ? ` ${text}` : ` ${words[0]} `;
  const candidates = index.filter((entry) => entry.searchNames.includes(firstWordPattern));

  const matches = matchName(candidates, text);
  for (let wordCount = words.length - 1; wordCount > 0; wordCount -= 1) {
    matches.push(...matchNameInArea(candidates, words.slice(0, wordCount), words.slice(wordCount)));
  }
  return [...new Set(matches)].slice(0, MAX_RESULT_COUNT).map((entry) => entry.city);
}
