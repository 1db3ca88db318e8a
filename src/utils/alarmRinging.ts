import { MINUTE_MS, SECOND_MS } from './time';
import type { Alarm, AlarmKind, AlarmPermissionStatus } from '../types/alarm';
import type { AlarmSound, SoundName } from '../types/sound';

/** Opening the app later than this after the finish shows Done in silence. */
const FINISH_RINGING_WINDOW_MS = 5 * MINUTE_MS;
const SHORT_RINGING_WINDOW_MS = 5 * SECOND_MS;

/** The last repeat starts 90 s after the finish and plays for less than 30 s. */
export const NOTIFICATION_RINGING_MS = 120 * SECOND_MS;

export function isLoopingAlarm(kind: AlarmKind): boolean {
  return kind === 'finish' || kind === 'test';
}

export function getAlarmSound(kind: AlarmKind, alarmSound: AlarmSound): SoundName {
  if (kind === 'addIn') return 'addEgg';
  if (kind === 'chime') return 'chime';
  return alarmSound;
}

/** The alarm that must be audible at `nowMs`. The one that fired last wins. */
export function getRingingAlarm(alarms: Alarm[], nowMs: number): Alarm | null {
  const ringingAlarms = alarms.filter(({ kind, fireAtMs, eggs }) => {
    const windowMs = isLoopingAlarm(kind) ? FINISH_RINGING_WINDOW_MS : SHORT_RINGING_WINDOW_MS;
    // Moving the clock back must not silence a cook that has finished.
    const hasFired =
      fireAtMs <= nowMs || (kind === 'finish' && eggs.some((egg) => egg.state === 'done'));
    return kind !== 'repeat' && hasFired && nowMs <= fireAtMs + windowMs;
  });
  return ringingAlarms.sort((first, second) => second.fireAtMs - first.fireAtMs)[0] ?? null;
}

/** Whether the system plays a scheduled `alarm` at `nowMs`, even in silent mode. */
export function isSystemRinging(
  alarm: Alarm,
  { delivery, blockers }: AlarmPermissionStatus,
  nowMs: number,
): boolean {
  if (blockers.length > 0 || nowMs < alarm.fireAtMs) return false;
  switch (delivery) {
    case 'alarmKit':
      return alarm.kind !== 'chime';
    case 'alarmChannel':
      return nowMs < alarm.fireAtMs + NOTIFICATION_RINGING_MS;
    case 'notification':
      return false;
  }
}
