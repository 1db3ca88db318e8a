import { en } from './en';
import { es } from './es';

type TextTree = { [key: string]: string | TextTree };

function listTexts(tree: TextTree, keyPrefix = ''): { key: string; text: string }[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : listTexts(value, `${keyPrefix}${name}.`),
  );
}

const PLACEHOLDER_PATTERN = /\{\{\w+\}\}/g;

function getPlaceholdersByKey(tree: TextTree): Record<string, string[]> {
  return Object.fromEntries(
    listTexts(tree).map(({ key, text }) => [key, (text.match(PLACEHOLDER_PATTERN) ?? []).sort()]),
  );
}

test('English and Spanish use the same placeholders in each key', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

describe.each([
  ['English', listTexts(en)],
  ['Spanish', listTexts(es)],
])('%s', (_language, texts) => {
  test('has no empty text', () => {
    expect(texts.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test('has no malformed placeholder', () => {
    expect(texts.filter(({ text }) => /[{}]/.test(text.replace(PLACEHOLDER_PATTERN, '')))).toEqual(
      [],
    );
  });

  test('has no {{count}}, which makes i18next call Intl.PluralRules', () => {
    expect(texts.filter(({ text }) => text.includes('{{count}}'))).toEqual([]);
  });
});
