import { getAlarmSound, getRingingAlarm, isLoopingAlarm, isSystemRinging } from './alarmRinging';
import { ALARM_KINDS } from '../types/alarm';
import type { Alarm, AlarmBlocker, AlarmDelivery, AlarmKind } from '../types/alarm';

function createAlarm(kind: AlarmKind, fireAtMs = 0): Alarm {
  return { id: kind, kind, fireAtMs, eggs: [] };
}

function createStatus(delivery: AlarmDelivery, blockers: AlarmBlocker[] = []) {
  return { delivery, blockers, canRequestPermission: false };
}

test('only the finish and test alarms loop', () => {
  expect(ALARM_KINDS.filter(isLoopingAlarm)).toEqual(['finish', 'test']);
});

test.each<[AlarmKind, string]>([
  ['finish', 'marimba'],
  ['repeat', 'marimba'],
  ['test', 'marimba'],
  ['addIn', 'addEgg'],
  ['chime', 'chime'],
])('with marimba selected, the %s alarm plays %s', (kind, expectedSound) => {
  expect(getAlarmSound(kind, 'marimba')).toBe(expectedSound);
});

describe('getRingingAlarm', () => {
  test.each([0, 300_000])('the finish alarm rings %d ms after it fires', (nowMs) => {
    expect(getRingingAlarm([createAlarm('finish')], nowMs)?.kind).toBe('finish');
  });

  test('no alarm rings before it fires', () => {
    expect(getRingingAlarm([createAlarm('finish', 1000)], 999)).toBeNull();
  });

  test('the finish alarm is silent after 5 minutes', () => {
    expect(getRingingAlarm([createAlarm('finish')], 300_001)).toBeNull();
  });

  test.each<AlarmKind>(['addIn', 'chime'])('the %s alarm is silent after 5 s', (kind) => {
    expect(getRingingAlarm([createAlarm(kind)], 5001)).toBeNull();
  });

  test('a repeat does not replace the finish alarm', () => {
    const alarms = [createAlarm('finish'), createAlarm('repeat', 30_000)];

    expect(getRingingAlarm(alarms, 30_000)?.kind).toBe('finish');
  });

  test('of two alarms, the one that fired last rings', () => {
    const alarms = [createAlarm('test'), createAlarm('addIn', 10_000)];

    expect(getRingingAlarm(alarms, 10_000)?.kind).toBe('addIn');
  });
});

describe('isSystemRinging', () => {
  const finishAlarm = createAlarm('finish');

  test('AlarmKit rings until it is stopped', () => {
    expect(isSystemRinging(finishAlarm, createStatus('alarmKit'), 299_000)).toBe(true);
  });

  test('AlarmKit does not play the chime', () => {
    expect(isSystemRinging(createAlarm('chime'), createStatus('alarmKit'), 0)).toBe(false);
  });

  test('the alarm channel rings through the last repeat', () => {
    expect(isSystemRinging(finishAlarm, createStatus('alarmChannel'), 119_999)).toBe(true);
  });

  test('the alarm channel is silent after the last repeat', () => {
    expect(isSystemRinging(finishAlarm, createStatus('alarmChannel'), 120_000)).toBe(false);
  });

  test('an iOS notification does not count, because silent mode mutes it', () => {
    expect(isSystemRinging(finishAlarm, createStatus('notification'), 0)).toBe(false);
  });

  test.each<AlarmBlocker>(['notificationsOff', 'soundsOff', 'exactAlarmsOff', 'doNotDisturb'])(
    'the alarm channel does not count with the blocker %s',
    (blocker) => {
      expect(isSystemRinging(finishAlarm, createStatus('alarmChannel', [blocker]), 0)).toBe(false);
    },
  );
});
