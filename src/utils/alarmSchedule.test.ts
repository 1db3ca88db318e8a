import { createAlarm, getCookAlarms, getPendingAlarms } from './alarmSchedule';
import { dismissAddInAlert, extendCook, pauseCook, stopFinishAlarm } from './cookSession';
import {
  createFinishedCook,
  createRunningCook,
  createThreeEggCook,
  FIRM_C,
  JAMMY_C,
  RUNNY_C,
} from '../../test/cookFixtures';
import type { AlarmKind } from '../types/alarm';
import type { CookSession } from '../types/cook';

const WITH_CHIME = { isChimeEnabled: true };

function getAlarmsOfKind(cook: CookSession, kind: AlarmKind) {
  return getCookAlarms(cook, WITH_CHIME).filter((alarm) => alarm.kind === kind);
}

function getAlarmIds(cook: CookSession): string[] {
  return getCookAlarms(cook, WITH_CHIME).map((alarm) => alarm.id);
}

describe('getCookAlarms', () => {
  test('one egg has a finish alarm that repeats after 30, 60 and 90 s', () => {
    expect(getCookAlarms(createRunningCook(), { isChimeEnabled: false })).toMatchObject([
      { kind: 'finish', fireAtMs: 455_000 },
      { kind: 'repeat', fireAtMs: 485_000 },
      { kind: 'repeat', fireAtMs: 515_000 },
      { kind: 'repeat', fireAtMs: 545_000 },
    ]);
  });

  test('the chime is 20 s before the finish', () => {
    expect(getAlarmsOfKind(createRunningCook(), 'chime')).toMatchObject([{ fireAtMs: 435_000 }]);
  });

  test('six eggs have one finish alarm', () => {
    const cook = createRunningCook([64, 68, 70, 78, 80, 80]);

    expect(getAlarmsOfKind(cook, 'finish')).toMatchObject([{ fireAtMs: 745_000 }]);
  });

  test('each later egg has an add-in alarm', () => {
    expect(getAlarmsOfKind(createThreeEggCook(), 'addIn')).toMatchObject([
      { fireAtMs: 290_000, eggs: [{ eggNumber: 2 }] },
      { fireAtMs: 355_000, eggs: [{ eggNumber: 3 }] },
    ]);
  });

  test('eggs with the same add-in time share one alarm', () => {
    expect(getAlarmsOfKind(createRunningCook([RUNNY_C, FIRM_C, RUNNY_C]), 'addIn')).toMatchObject([
      { fireAtMs: 355_000, eggs: [{ eggNumber: 1 }, { eggNumber: 3 }] },
    ]);
  });

  test('eggs that go in at Start have no add-in alarm', () => {
    expect(getAlarmsOfKind(createRunningCook([JAMMY_C, JAMMY_C]), 'addIn')).toEqual([]);
  });

  test('an add-in alarm that has fired keeps its id until it is dismissed', () => {
    expect(getAlarmIds(createThreeEggCook(300_000))).toEqual(getAlarmIds(createThreeEggCook()));
  });

  test('a dismissed add-in alert has no alarm', () => {
    const cook = dismissAddInAlert(createThreeEggCook(300_000), ['cook-2']);

    expect(getAlarmsOfKind(cook, 'addIn')).toMatchObject([{ fireAtMs: 355_000 }]);
  });

  test('a finished cook keeps its repeats until Stop', () => {
    expect(getAlarmsOfKind(createFinishedCook(), 'repeat')).toHaveLength(3);
  });

  test.each([
    ['there is no cook', null],
    ['the cook is paused', pauseCook(createThreeEggCook(), 0)],
    ['the alarm is stopped', stopFinishAlarm(createFinishedCook(), 456_000)],
  ])('there is no alarm when %s', (_condition, cook) => {
    expect(getCookAlarms(cook, WITH_CHIME)).toEqual([]);
  });

  test('each of the seven alarms of three eggs has its own id', () => {
    expect(new Set(getAlarmIds(createThreeEggCook())).size).toBe(7);
  });

  test('a moved finish alarm does not keep its id', () => {
    const cook = createRunningCook();
    const [finishAlarm] = getAlarmsOfKind(cook, 'finish');
    const [movedAlarm] = getAlarmsOfKind(extendCook(cook, 0), 'finish');

    expect(movedAlarm?.id).not.toBe(finishAlarm?.id);
  });
});

describe('getPendingAlarms', () => {
  test('keeps only the alarms that are at least 2 s ahead', () => {
    const alarms = [9000, 10_000, 11_999, 12_000].map((fireAtMs) =>
      createAlarm('cook', 'finish', fireAtMs, []),
    );

    expect(getPendingAlarms(alarms, 10_000)).toMatchObject([{ fireAtMs: 12_000 }]);
  });
});
