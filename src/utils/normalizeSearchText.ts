/** Latin letters that Unicode does not decompose into a base letter and a combining mark. */
const ASCII_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ǝ: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  þ: 'th',
};

const NORMALIZED_TEXT = /^[a-z]+(?: [a-z]+)*$/;
const COMBINING_MARKS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻʼ]/g;

/** Reduces `text` to lower-case ASCII words with one space between them. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Most city names take this path, which shortens the time to load the index.
  if (NORMALIZED_TEXT.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS_AND_APOSTROPHES, '')
    .replace(/[^a-z0-9 ]/g, (character) => ASCII_BY_LETTER[character] ?? ' ')
    .replace(/ {2,}/g, ' ')
    .trim();
}
