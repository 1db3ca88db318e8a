import { stopFinishAlarm } from './cookSession';
import { getCoolingSeconds, getRemainingCoolingSeconds, isCookExpired } from './cooling';
import { createFinishedCook, FIRM_C, JAMMY_C } from '../../test/cookFixtures';

/** Finished at 455 s and stopped at 500 s. */
const STOPPED_COOK = stopFinishAlarm(createFinishedCook(), 500_000);

describe('getCoolingSeconds', () => {
  test('is 5 minutes when every egg is firm', () => {
    expect(getCoolingSeconds(createFinishedCook([75, FIRM_C]))).toBe(300);
  });

  test('is 1 minute when any egg is softer', () => {
    expect(getCoolingSeconds(createFinishedCook([FIRM_C, JAMMY_C]))).toBe(60);
  });
});

describe('getRemainingCoolingSeconds', () => {
  test('does not count down before Stop', () => {
    expect(getRemainingCoolingSeconds(createFinishedCook(), 900_000)).toBe(60);
  });

  test('counts from Stop, not from the finish', () => {
    expect(getRemainingCoolingSeconds(STOPPED_COOK, 510_000)).toBe(50);
  });

  test('is never negative', () => {
    expect(getRemainingCoolingSeconds(STOPPED_COOK, 900_000)).toBe(0);
  });

  test('does not exceed the total after the clock moves back', () => {
    expect(getRemainingCoolingSeconds(STOPPED_COOK, 0)).toBe(60);
  });
});

describe('isCookExpired', () => {
  test('is false before Stop, however old the cook is', () => {
    expect(isCookExpired(createFinishedCook(), 86_400_000)).toBe(false);
  });

  test('is false during cooling', () => {
    expect(isCookExpired(STOPPED_COOK, 559_999)).toBe(false);
  });

  test('is true when cooling ends', () => {
    expect(isCookExpired(STOPPED_COOK, 560_000)).toBe(true);
  });

  test('is true at once when Stop comes an hour after the finish', () => {
    const nowMs = 455_000 + 3_600_000;

    expect(isCookExpired(stopFinishAlarm(createFinishedCook(), nowMs), nowMs)).toBe(true);
  });
});
