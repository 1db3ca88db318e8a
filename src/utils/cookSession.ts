import { getRemainingSeconds, getTotalSeconds } from './cookProgress';
import { planEgg } from './cookTime';
import { floorToSecond, formatTimestamp, getSecondsUntil, SECOND_MS } from './time';
import type { ActiveEgg, CookSession } from '../types/cook';
import type { CookConditions, EggSpec } from '../types/egg';

export const EXTENSION_SECONDS = 30;

function getTimestampAfter(seconds: number, nowMs: number): string {
  return formatTimestamp(floorToSecond(nowMs) + seconds * SECOND_MS);
}

/** Moves the finish, and with it the add-in time of each waiting egg. */
function setRemainingSeconds(
  cook: CookSession,
  remainingSeconds: number,
  nowMs: number,
): CookSession {
  return {
    ...cook,
    endsAt: getTimestampAfter(remainingSeconds, nowMs),
    pausedRemainingSeconds: cook.state === 'paused' ? remainingSeconds : null,
    eggs: cook.eggs.map((egg) =>
      // Any other egg has a future `addAt` only after the clock has moved back.
      egg.state === 'waiting' || Date.parse(egg.addAt) > nowMs
        ? { ...egg, addAt: getTimestampAfter(remainingSeconds - egg.cookSeconds, nowMs) }
        : egg,
    ),
  };
}

/** Returns `cook` itself when `predicate` matches no egg. */
function setEggState(
  cook: CookSession,
  state: ActiveEgg['state'],
  predicate: (egg: ActiveEgg) => boolean,
): CookSession {
  if (!cook.eggs.some(predicate)) return cook;
  return { ...cook, eggs: cook.eggs.map((egg) => (predicate(egg) ? { ...egg, state } : egg)) };
}

export function createCookSession(
  id: string,
  specs: EggSpec[],
  conditions: CookConditions,
  nowMs: number,
): CookSession {
  const plans = specs.map((spec) => planEgg(spec, conditions));
  const totalSeconds = getTotalSeconds(plans);
  const eggs = plans.map((plan, index): ActiveEgg => ({
    ...plan,
    id: `${id}-${index + 1}`,
    eggNumber: index + 1,
    addAt: getTimestampAfter(totalSeconds - plan.cookSeconds, nowMs),
    state: plan.cookSeconds === totalSeconds ? 'cooking' : 'waiting',
  }));

  return {
    ...conditions,
    id,
    eggs: eggs.sort((first, second) => second.cookSeconds - first.cookSeconds),
    state: 'running',
    endsAt: getTimestampAfter(totalSeconds, nowMs),
    pausedRemainingSeconds: null,
    alarmStoppedAt: null,
  };
}

/** Applies every deadline up to `nowMs`. Returns `cook` itself when nothing changes. */
export function advanceCook(cook: CookSession, nowMs: number): CookSession {
  if (cook.state !== 'running') return cook;

  const remainingSeconds = getRemainingSeconds(cook, nowMs);
  if (remainingSeconds === 0) {
    return { ...setEggState(cook, 'done', () => true), state: 'finished' };
  }

  const hasClockMovedBack = getSecondsUntil(Date.parse(cook.endsAt), nowMs) > remainingSeconds;
  return setEggState(
    hasClockMovedBack ? setRemainingSeconds(cook, remainingSeconds, nowMs) : cook,
    'due',
    (egg) => egg.state === 'waiting' && egg.cookSeconds >= remainingSeconds,
  );
}

export function pauseCook(cook: CookSession, nowMs: number): CookSession {
  if (cook.state !== 'running') return cook;
  return { ...cook, state: 'paused', pausedRemainingSeconds: getRemainingSeconds(cook, nowMs) };
}

export function resumeCook(cook: CookSession, nowMs: number): CookSession {
  if (cook.state !== 'paused') return cook;
  return setRemainingSeconds(
    { ...cook, state: 'running' },
    getRemainingSeconds(cook, nowMs),
    nowMs,
  );
}

/** Eggs in the water cook longer. Waiting eggs go in later and keep their time. */
export function extendCook(cook: CookSession, nowMs: number): CookSession {
  if (cook.state === 'finished') return cook;
  const eggs = cook.eggs.map((egg) =>
    egg.state === 'waiting' ? egg : { ...egg, cookSeconds: egg.cookSeconds + EXTENSION_SECONDS },
  );
  const remainingSeconds = getRemainingSeconds(cook, nowMs) + EXTENSION_SECONDS;
  return setRemainingSeconds({ ...cook, eggs }, remainingSeconds, nowMs);
}

/** Returns null when no egg is left. If no other egg is in the water, the next one is due now. */
export function cancelEggs(cook: CookSession, eggIds: string[], nowMs: number): CookSession | null {
  if (cook.state === 'finished') return cook;

  const eggs = cook.eggs.filter((egg) => !eggIds.includes(egg.id));
  if (eggs.length === 0) return null;
  if (eggs.some((egg) => egg.state !== 'waiting')) return { ...cook, eggs };

  const totalSeconds = getTotalSeconds(eggs);
  const shortenedCook = setRemainingSeconds({ ...cook, eggs }, totalSeconds, nowMs);
  return setEggState(shortenedCook, 'due', (egg) => egg.cookSeconds === totalSeconds);
}

export function dismissAddInAlert(cook: CookSession, eggIds: string[]): CookSession {
  return setEggState(cook, 'cooking', (egg) => egg.state === 'due' && eggIds.includes(egg.id));
}

export function stopFinishAlarm(cook: CookSession, nowMs: number): CookSession {
  if (cook.state !== 'finished' || cook.alarmStoppedAt !== null) return cook;
  return { ...cook, alarmStoppedAt: getTimestampAfter(0, nowMs) };
}
