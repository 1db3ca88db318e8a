import { clamp } from './math';
import { getSecondsUntil } from './time';
import type { ActiveEgg, CookSession } from '../types/cook';

/** Eggs finish together, so a cook lasts as long as its slowest egg. */
export function getTotalSeconds(eggs: { cookSeconds: number }[]): number {
  return Math.max(...eggs.map((egg) => egg.cookSeconds));
}

export function getRemainingSeconds(cook: CookSession, nowMs: number): number {
  if (cook.state === 'finished') return 0;
  if (cook.pausedRemainingSeconds !== null) return cook.pausedRemainingSeconds;

  // The upper bounds apply only after the device clock has moved backwards.
  return Math.min(
    getSecondsUntil(Date.parse(cook.endsAt), nowMs),
    getTotalSeconds(cook.eggs),
    ...cook.eggs.filter((egg) => egg.state !== 'waiting').map((egg) => egg.cookSeconds),
  );
}

/** 0 until the last `durationSeconds` of the countdown begin, 1 at its end. */
export function getProgress(durationSeconds: number, remainingSeconds: number): number {
  return clamp(1 - remainingSeconds / durationSeconds, 0, 1);
}

export function getDueEggs(cook: CookSession): ActiveEgg[] {
  return cook.eggs.filter((egg) => egg.state === 'due');
}

/** The one-based positions of the eggs that go in at Start. */
export function getFirstEggNumbers(eggs: { cookSeconds: number }[]): number[] {
  const totalSeconds = getTotalSeconds(eggs);
  return eggs.flatMap((egg, index) => (egg.cookSeconds === totalSeconds ? [index + 1] : []));
}
