import { SECOND_MS } from './time';
import type { Alarm, AlarmKind } from '../types/alarm';
import type { ActiveEgg, CookSession } from '../types/cook';
import type { Settings } from '../types/settings';

export const CHIME_LEAD_SECONDS = 20;
const REPEAT_DELAYS_SECONDS = [30, 60, 90];

/** iOS rejects a date that is no longer in the future when the request reaches it. */
const MIN_SCHEDULING_LEAD_MS = 2 * SECOND_MS;

/** The id contains `fireAtMs`, so that a moved alarm is cancelled even if it cannot be replaced. */
export function createAlarm(
  ownerId: string,
  kind: AlarmKind,
  fireAtMs: number,
  eggs: ActiveEgg[],
): Alarm {
  return { id: `${ownerId}-${kind}-${fireAtMs}`, kind, fireAtMs, eggs };
}

function getAddInAlarms(cook: CookSession): Alarm[] {
  const eggs = cook.eggs.filter((egg) => egg.state === 'waiting' || egg.state === 'due');
  const addInTimes = new Set(eggs.map((egg) => egg.addAt));
  return [...addInTimes].map((addAt) =>
    createAlarm(
      cook.id,
      'addIn',
      Date.parse(addAt),
      eggs.filter((egg) => egg.addAt === addAt),
    ),
  );
}

/**
 * Every alarm that the cook requires. An alarm stays in the list after it fires, until the user
 * answers it, so that cancelling the unlisted alarms never races a delivery.
 */
export function getCookAlarms(
  cook: CookSession | null,
  { isChimeEnabled }: Pick<Settings, 'isChimeEnabled'>,
): Alarm[] {
  if (cook === null || cook.state === 'paused' || cook.alarmStoppedAt !== null) return [];

  const createOffsetAlarm = (kind: AlarmKind, offsetSeconds: number): Alarm =>
    createAlarm(cook.id, kind, Date.parse(cook.endsAt) + offsetSeconds * SECOND_MS, cook.eggs);

  return [
    ...getAddInAlarms(cook),
    ...(isChimeEnabled ? [createOffsetAlarm('chime', -CHIME_LEAD_SECONDS)] : []),
    createOffsetAlarm('finish', 0),
    ...REPEAT_DELAYS_SECONDS.map((delaySeconds) => createOffsetAlarm('repeat', delaySeconds)),
  ];
}

/** The alarms that are far enough ahead for the system to accept. */
export function getPendingAlarms(alarms: Alarm[], nowMs: number): Alarm[] {
  return alarms.filter((alarm) => alarm.fireAtMs - nowMs >= MIN_SCHEDULING_LEAD_MS);
}
