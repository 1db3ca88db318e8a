import { parseFavouriteName } from './parseFavouriteName';

test.each([1, 30])('accepts a name of length %d', (characterCount) => {
  expect(parseFavouriteName('a'.repeat(characterCount)).error).toBeNull();
});

test('rejects 31 characters and reports the count', () => {
  expect(parseFavouriteName('a'.repeat(31))).toMatchObject({
    error: 'tooLong',
    characterCount: 31,
  });
});

test('trims the name before counting', () => {
  expect(parseFavouriteName('  Ramen  ')).toEqual({
    error: null,
    name: 'Ramen',
    characterCount: 5,
  });
});

test('replaces line breaks and control characters with one space', () => {
  expect(parseFavouriteName('Ramen\r\n\u0000 night').name).toBe('Ramen night');
});

test.each([
  ['no text', ''],
  ['white space', ' \t\n\u00A0'],
  ['zero-width characters', '\u200B \u200D'],
])('%s is empty', (_description, text) => {
  expect(parseFavouriteName(text).error).toBe('empty');
});

test('counts an emoji of two UTF-16 code units as one character', () => {
  expect(parseFavouriteName('🥚'.repeat(30))).toMatchObject({ error: null, characterCount: 30 });
});

test('counts a letter with a combining accent as one character', () => {
  expect(parseFavouriteName('Mama\u0301').characterCount).toBe(4);
});

test('keeps the joiner inside an emoji sequence', () => {
  expect(parseFavouriteName('🧑\u200D🍳').name).toBe('🧑\u200D🍳');
});
