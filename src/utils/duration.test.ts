import { formatDuration, formatDurationWithUnits, splitDuration } from './duration';

test('splitDuration returns hours, minutes and seconds', () => {
  expect(splitDuration(4055)).toEqual({ hours: 1, minutes: 7, seconds: 35 });
});

test.each([
  [0, '00:00'],
  [59, '00:59'],
  [425, '07:05'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formatDuration formats %d s as %s', (totalSeconds, expectedText) => {
  expect(formatDuration(totalSeconds)).toBe(expectedText);
});

test.each([
  [0, '0\u00A0s'],
  [60, '1\u00A0min'],
  [110, '1\u00A0min 50\u00A0s'],
  [86_340, '23\u00A0h 59\u00A0min'],
  [86_400, '24\u00A0h'],
])('formatDurationWithUnits formats %d s as %s', (totalSeconds, expectedText) => {
  expect(formatDurationWithUnits(totalSeconds)).toBe(expectedText);
});
