import { MAX_FAVOURITE_NAME_LENGTH } from '../types/favourite';

type FavouriteNameResult = {
  error: 'empty' | 'tooLong' | null;
  name: string;
  characterCount: number;
};

/** Characters are Unicode code points, because Hermes cannot segment graphemes. */
export function parseFavouriteName(text: string): FavouriteNameResult {
  const name = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const characterCount = [...name].length;

  if (/^[\s\p{Cf}]*$/u.test(name)) return { error: 'empty', name, characterCount };
  if (characterCount > MAX_FAVOURITE_NAME_LENGTH) return { error: 'tooLong', name, characterCount };
  return { error: null, name, characterCount };
}
