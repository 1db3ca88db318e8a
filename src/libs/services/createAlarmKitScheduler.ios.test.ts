import { createAlarmKitScheduler } from './createAlarmKitScheduler';
import {
  createFakeAlarmKitModule,
  type FakeAlarmKitModule,
} from '../../../test/fakes/createFakeAlarmKitModule';
import {
  createFakeAlarmScheduler,
  type FakeAlarmScheduler,
} from '../../../test/fakes/createFakeAlarmScheduler';
import type { AlarmKind, AlarmRequest, AlarmScheduler } from '../../types/alarm';

const FIRE_AT_MS = 425_000;

let alarmKit: FakeAlarmKitModule;
let notifications: FakeAlarmScheduler;
let scheduler: AlarmScheduler;

/** The id and the title default to `kind`. */
function scheduleAlarm(kind: AlarmKind, overrides: Partial<AlarmRequest> = {}) {
  return scheduler.scheduleAlarm({
    id: kind,
    kind,
    title: kind,
    fireAtMs: FIRE_AT_MS,
    body: 'Move it to cold water.',
    channelName: 'Alarm',
    isVibrationEnabled: true,
    sound: 'cowbell',
    stopLabel: 'Stop',
    ...overrides,
  });
}

function getAlarmTitles() {
  return {
    alarmKit: [...alarmKit.alarms.values()].map(({ title }) => title),
    notifications: notifications.getScheduledAlarms().map(({ title }) => title),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  alarmKit = createFakeAlarmKitModule();
  notifications = createFakeAlarmScheduler();
  scheduler = createAlarmKitScheduler(alarmKit, notifications);
});

afterEach(() => jest.useRealTimers());

it('is the notification scheduler when the native module is missing', () => {
  expect(createAlarmKitScheduler(null, notifications)).toBe(notifications);
});

it('forwards notification responses', () => {
  const listener = jest.fn();
  scheduler.addResponseListener(listener);
  notifications.sendResponse({ id: 'chime', kind: 'chime', action: 'open' });
  expect(listener).toHaveBeenCalledWith({ id: 'chime', kind: 'chime', action: 'open' });
});

describe('scheduling with authorization', () => {
  it.each([
    ['finish', { alarmKit: ['finish'], notifications: [] }],
    ['addIn', { alarmKit: ['addIn'], notifications: [] }],
    ['test', { alarmKit: ['test'], notifications: [] }],
    ['chime', { alarmKit: [], notifications: ['chime'] }],
    ['repeat', { alarmKit: [], notifications: [] }],
  ] as const)('routes %s to %j', async (kind, expectedTitles) => {
    expect(await scheduleAlarm(kind)).toBe('scheduled');
    expect(getAlarmTitles()).toEqual(expectedTitles);
  });

  it('converts the request to AlarmKit options', async () => {
    await scheduleAlarm('finish', {
      id: 'cook 1/finish',
      title: 'Listo',
      stopLabel: 'Parar',
      sound: 'kitchenBell',
    });
    expect([...alarmKit.alarms.values()]).toEqual([
      {
        uuid: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
        fireAtMs: 425_000,
        title: 'Listo',
        stopLabel: 'Parar',
        soundFileName: 'alarm_kitchen_bell.wav',
      },
    ]);
  });

  it('labels the stop button OK when the request has no label', async () => {
    await scheduleAlarm('addIn', { stopLabel: null });
    expect([...alarmKit.alarms.values()]).toMatchObject([{ stopLabel: 'OK' }]);
  });

  it('replaces the alarm that an earlier process scheduled with the same id', async () => {
    await scheduleAlarm('finish');
    scheduler = createAlarmKitScheduler(alarmKit, notifications);
    await scheduleAlarm('finish', { fireAtMs: 500_000 });
    expect([...alarmKit.alarms.values()]).toMatchObject([{ fireAtMs: 500_000 }]);
  });

  it('does not need the notification permission', async () => {
    notifications.behaviour.permission = 'denied';
    expect(await scheduleAlarm('finish')).toBe('scheduled');
  });
});

describe.each(['unsupported', 'notDetermined', 'denied'] as const)(
  'when the authorization is %s',
  (authorization) => {
    beforeEach(() => {
      alarmKit.behaviour.authorization = authorization;
    });

    it.each(['finish', 'repeat'] as const)('schedules %s as a notification', async (kind) => {
      await scheduleAlarm(kind);
      expect(getAlarmTitles()).toEqual({ alarmKit: [], notifications: [kind] });
    });

    it('reports a denied notification permission', async () => {
      notifications.behaviour.permission = 'denied';
      expect(await scheduleAlarm('finish')).toBe('denied');
    });

    it('cancels notifications although AlarmKit cannot list its alarms', async () => {
      alarmKit.behaviour.failingMethods = ['getAlarms'];
      await scheduleAlarm('finish');
      await scheduler.cancelAllAlarms({ retainedIds: [] });
      expect(getAlarmTitles().notifications).toEqual([]);
    });
  },
);

describe('a change of authorization during a cook', () => {
  it.each([
    ['denied', 'authorized', { alarmKit: ['finish'], notifications: [] }],
    ['authorized', 'denied', { alarmKit: [], notifications: ['finish', 'repeat'] }],
  ] as const)('moves the alarms from %s to %s', async (first, second, expectedTitles) => {
    for (const authorization of [first, second]) {
      alarmKit.behaviour.authorization = authorization;
      await scheduleAlarm('finish');
      await scheduleAlarm('repeat');
    }
    expect(getAlarmTitles()).toEqual(expectedTitles);
  });

  it('keeps only the notification when it cannot be cancelled', async () => {
    alarmKit.behaviour.authorization = 'denied';
    await scheduleAlarm('finish');
    alarmKit.behaviour.authorization = 'authorized';
    notifications.behaviour.failingMethods = ['cancelAlarm'];

    await expect(scheduleAlarm('finish')).rejects.toThrow('cancelAlarm');
    expect(getAlarmTitles()).toEqual({ alarmKit: [], notifications: ['finish'] });
  });
});

describe('when AlarmKit rejects an alarm', () => {
  beforeEach(async () => {
    await scheduleAlarm('finish');
    alarmKit.behaviour.failingMethods = ['scheduleAlarm'];
    await scheduleAlarm('finish');
  });

  it('falls back to a notification', () => {
    expect(getAlarmTitles()).toEqual({ alarmKit: [], notifications: ['finish'] });
  });

  it('reports notification delivery', async () => {
    expect(await scheduler.getPermissionStatus()).toMatchObject({ delivery: 'notification' });
  });

  it('returns to AlarmKit when a later attempt succeeds', async () => {
    alarmKit.behaviour.failingMethods = [];
    await scheduleAlarm('finish');
    expect(getAlarmTitles()).toEqual({ alarmKit: ['finish'], notifications: [] });
    expect(await scheduler.getPermissionStatus()).toMatchObject({ delivery: 'alarmKit' });
  });

  it.each([
    ['cancelAlarm', () => scheduler.cancelAlarm('finish')],
    ['cancelAllAlarms', () => scheduler.cancelAllAlarms({ retainedIds: [] })],
  ])('reports AlarmKit delivery again after %s', async (_method, cancelFallback) => {
    await cancelFallback();
    expect(await scheduler.getPermissionStatus()).toMatchObject({ delivery: 'alarmKit' });
  });
});

it.each(['getAlarms', 'cancelAlarm'] as const)(
  'adds no notification beside an AlarmKit alarm when %s fails',
  async (method) => {
    await scheduleAlarm('finish');
    alarmKit.behaviour.failingMethods = [method];

    await expect(scheduleAlarm('finish')).rejects.toThrow(method);
    expect(getAlarmTitles()).toEqual({ alarmKit: ['finish'], notifications: [] });
  },
);

describe('cancelling', () => {
  beforeEach(async () => {
    await scheduleAlarm('finish');
    await scheduleAlarm('addIn');
    await scheduleAlarm('chime');
  });

  it.each([
    ['finish', { alarmKit: ['addIn'], notifications: ['chime'] }],
    ['chime', { alarmKit: ['finish', 'addIn'], notifications: [] }],
    ['unknown', { alarmKit: ['finish', 'addIn'], notifications: ['chime'] }],
  ])('removes nothing but the id %p', async (id, expectedTitles) => {
    await scheduler.cancelAlarm(id);
    expect(getAlarmTitles()).toEqual(expectedTitles);
  });

  it('uses stopAlarm for an alerting alarm', async () => {
    const stopAlarm = jest.spyOn(alarmKit, 'stopAlarm');
    jest.setSystemTime(FIRE_AT_MS);
    await scheduler.cancelAlarm('finish');
    expect(stopAlarm).toHaveBeenCalledTimes(1);
    expect(getAlarmTitles().alarmKit).toEqual(['addIn']);
  });

  it('succeeds when the system deletes the alarm during the call', async () => {
    alarmKit.behaviour.latencyMs = 100;
    const cancellation = scheduler.cancelAlarm('finish');
    await jest.advanceTimersByTimeAsync(150);
    alarmKit.alarms.clear();
    await jest.runAllTimersAsync();
    await expect(cancellation).resolves.toBeUndefined();
  });

  it('removes the alarms of an earlier process except the retained ones', async () => {
    await createAlarmKitScheduler(alarmKit, notifications).cancelAllAlarms({
      retainedIds: ['finish'],
    });
    expect(getAlarmTitles()).toEqual({ alarmKit: ['finish'], notifications: [] });
  });

  it('leaves a retained alarm ringing', async () => {
    jest.setSystemTime(FIRE_AT_MS);
    await scheduler.cancelAllAlarms({ retainedIds: ['finish'] });
    expect(getAlarmTitles().alarmKit).toEqual(['finish']);
  });

  it('keeps a retained alarm that a slow concurrent call replaces', async () => {
    alarmKit.behaviour.latencyMs = 300;
    notifications.behaviour.latencyMs = 100;
    await Promise.all([
      scheduler.cancelAllAlarms({ retainedIds: ['finish'] }),
      scheduleAlarm('finish', { title: 'replaced' }),
      jest.runAllTimersAsync(),
    ]);
    expect(getAlarmTitles()).toEqual({ alarmKit: ['replaced'], notifications: [] });
  });

  it('cancels the notifications although AlarmKit fails', async () => {
    alarmKit.behaviour.failingMethods = ['cancelAlarm'];
    await expect(scheduler.cancelAllAlarms({ retainedIds: [] })).rejects.toThrow('cancelAlarm');
    expect(getAlarmTitles().notifications).toEqual([]);
  });

  it('cancels the AlarmKit alarms although the notification scheduler fails', async () => {
    notifications.behaviour.failingMethods = ['cancelAllAlarms'];
    await expect(scheduler.cancelAllAlarms({ retainedIds: [] })).rejects.toThrow('cancelAllAlarms');
    expect(getAlarmTitles().alarmKit).toEqual([]);
  });
});

describe('permission', () => {
  it.each([
    ['authorized', { delivery: 'alarmKit', canRequestPermission: false, blockers: [] }],
    [
      'notDetermined',
      { delivery: 'notification', canRequestPermission: true, blockers: ['doNotDisturb'] },
    ],
    [
      'denied',
      { delivery: 'notification', canRequestPermission: false, blockers: ['doNotDisturb'] },
    ],
    [
      'unsupported',
      { delivery: 'notification', canRequestPermission: false, blockers: ['doNotDisturb'] },
    ],
  ] as const)(
    'reports the status for the authorization %s',
    async (authorization, expectedStatus) => {
      alarmKit.behaviour.authorization = authorization;
      notifications.behaviour.blockers = ['doNotDisturb'];
      expect(await scheduler.getPermissionStatus()).toEqual(expectedStatus);
    },
  );

  it('offers the notification prompt after AlarmKit is authorized', async () => {
    notifications.behaviour.permission = 'undetermined';
    expect(await scheduler.getPermissionStatus()).toMatchObject({ canRequestPermission: true });
  });

  it('requests the AlarmKit authorization', async () => {
    alarmKit.behaviour.authorization = 'notDetermined';
    await scheduler.requestPermission();
    expect(await scheduler.getPermissionStatus()).toMatchObject({ delivery: 'alarmKit' });
  });

  it.each(['notDetermined', 'unsupported'] as const)(
    'shows the notification prompt when the authorization is %s',
    async (authorization) => {
      alarmKit.behaviour.authorization = authorization;
      notifications.behaviour.permission = 'undetermined';
      await scheduler.requestPermission();
      expect(notifications.promptCount).toBe(1);
    },
  );

  it('shows the notification prompt although the AlarmKit prompt fails', async () => {
    alarmKit.behaviour.authorization = 'notDetermined';
    alarmKit.behaviour.failingMethods = ['requestAuthorization'];
    notifications.behaviour.permission = 'undetermined';
    await expect(scheduler.requestPermission()).rejects.toThrow('requestAuthorization');
    expect(notifications.promptCount).toBe(1);
  });
});
