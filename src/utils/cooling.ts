import { getDoneness } from './doneness';
import { getSecondsSince } from './time';
import type { CookSession } from '../types/cook';

const COOLING_SECONDS = 60;
const FIRM_COOLING_SECONDS = 300;

/** From this long after the finish, advice about cold water is no longer useful. */
export const STALE_FINISH_SECONDS = 3600;

export function getCoolingSeconds(cook: CookSession): number {
  const isEveryEggFirm = cook.eggs.every((egg) => getDoneness(egg.spec.yolkTempC) === 'firm');
  return isEveryEggFirm ? FIRM_COOLING_SECONDS : COOLING_SECONDS;
}

export function getRemainingCoolingSeconds(cook: CookSession, nowMs: number): number {
  const elapsedSeconds = cook.alarmStoppedAt ? getSecondsSince(cook.alarmStoppedAt, nowMs) : 0;
  return Math.max(0, getCoolingSeconds(cook) - elapsedSeconds);
}

/** Whether the alarm is stopped and there is no cooling left to show. */
export function isCookExpired(cook: CookSession, nowMs: number): boolean {
  return (
    cook.alarmStoppedAt !== null &&
    (getRemainingCoolingSeconds(cook, nowMs) === 0 ||
      getSecondsSince(cook.endsAt, nowMs) >= STALE_FINISH_SECONDS)
  );
}
