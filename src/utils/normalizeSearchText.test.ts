import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['DENVER', 'denver'],
  ['Bogotá', 'bogota'],
  ['Bogota\u0301', 'bogota'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['Diyarbakır', 'diyarbakir'],
  ['İzmir', 'izmir'],
  ['Gießen', 'giessen'],
  ['Đà Lạt', 'da lat'],
  ['Xi’an', 'xian'],
  ["St. John's", 'st johns'],
  ['Winston-Salem', 'winston salem'],
  ['  la \t paz,bolivia ', 'la paz bolivia'],
  ['🥚 | *', ''],
])('normalises %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
