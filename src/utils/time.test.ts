import { floorToSecond, getSecondsSince, getSecondsUntil } from './time';

test('floorToSecond drops the milliseconds', () => {
  expect(floorToSecond(12_999)).toBe(12_000);
});

test('getSecondsUntil counts a partial second as a whole one', () => {
  expect(getSecondsUntil(10_000, 9_999)).toBe(1);
});

test('getSecondsUntil is 0 after the deadline', () => {
  expect(getSecondsUntil(10_000, 20_000)).toBe(0);
});

test('getSecondsSince is 0 for a future timestamp', () => {
  expect(getSecondsSince('1970-01-01T00:01:00.000Z', 0)).toBe(0);
});
