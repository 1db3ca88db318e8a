import {
  getDueEggs,
  getFirstEggNumbers,
  getProgress,
  getRemainingSeconds,
  getTotalSeconds,
} from './cookProgress';
import { pauseCook } from './cookSession';
import { createFinishedCook, createRunningCook, createThreeEggCook } from '../../test/cookFixtures';

const EGGS = [{ cookSeconds: 390 }, { cookSeconds: 745 }, { cookSeconds: 745 }];

describe('getRemainingSeconds', () => {
  test.each([
    [0, 455],
    [999, 455],
    [60_000, 395],
    [454_999, 1],
    [455_000, 0],
    [9_000_000, 0],
  ])('%d ms into a cook of 455 s, %d s remain', (nowMs, expectedSeconds) => {
    expect(getRemainingSeconds(createRunningCook(), nowMs)).toBe(expectedSeconds);
  });

  test('does not change during a pause', () => {
    expect(getRemainingSeconds(pauseCook(createRunningCook(), 55_000), 9_000_000)).toBe(400);
  });

  test('does not exceed the total after the clock moves back', () => {
    expect(getRemainingSeconds(createRunningCook(), -3_600_000)).toBe(455);
  });

  test('does not exceed the time of any egg in the water after the clock moves back', () => {
    expect(getRemainingSeconds(createThreeEggCook(300_000), 0)).toBe(455);
  });

  test('stays 0 for a finished cook after the clock moves back', () => {
    expect(getRemainingSeconds(createFinishedCook(), 0)).toBe(0);
  });
});

test.each([
  [500, 0],
  [400, 0],
  [100, 0.75],
  [0, 1],
])('getProgress of a 400 s egg with %d s remaining is %d', (remainingSeconds, expectedProgress) => {
  expect(getProgress(400, remainingSeconds)).toBe(expectedProgress);
});

test('getTotalSeconds is the time of the slowest egg', () => {
  expect(getTotalSeconds(EGGS)).toBe(745);
});

test('getFirstEggNumbers lists every slowest egg, counting from 1', () => {
  expect(getFirstEggNumbers(EGGS)).toEqual([2, 3]);
});

test('getDueEggs excludes cooking and waiting eggs', () => {
  expect(getDueEggs(createThreeEggCook(300_000))).toMatchObject([{ eggNumber: 2 }]);
});
