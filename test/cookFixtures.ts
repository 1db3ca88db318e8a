import { createEggSetup } from '../dev/sampleData';
import type { CookSession } from '../src/types/cook';
import { advanceCook, createCookSession } from '../src/utils/cookSession';

/** The yolk temperatures, with the time of a large fridge egg at 1,600 m. */
export const RUNNY_C = 64; // 390 s
export const JAMMY_C = 68; // 455 s
export const FIRM_C = 80; // 745 s

/** Starts at the Unix epoch by default, so that `nowMs` is also the elapsed time. */
export function createRunningCook(yolkTempsC = [JAMMY_C], startMs = 0): CookSession {
  const conditions = { altitudeM: 1600, adjustmentPercent: 0 };
  return createCookSession('cook', createEggSetup(yolkTempsC).specs, conditions, startMs);
}

/** `cook-1` goes in at 0 s, `cook-2` at 290 s and `cook-3` at 355 s. All finish at 745 s. */
export function createThreeEggCook(nowMs = 0): CookSession {
  return advanceCook(createRunningCook([FIRM_C, JAMMY_C, RUNNY_C]), nowMs);
}

/** Its alarm has not been stopped. */
export function createFinishedCook(yolkTempsC = [JAMMY_C]): CookSession {
  const cook = createRunningCook(yolkTempsC);
  return advanceCook(cook, Date.parse(cook.endsAt));
}
