import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createNotificationScheduler } from './createNotificationScheduler';
import {
  createPermission,
  FINISH_REQUEST,
  resetNotificationsMock,
} from '../../../test/notificationFixtures';
import type { AlarmRequest } from '../../types/alarm';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/notificationFixtures').createNotificationsMock(),
);

const notifications = jest.mocked(Notifications);

beforeEach(resetNotificationsMock);

describe('scheduleAlarm', () => {
  async function scheduleAlarm(overrides: Partial<AlarmRequest> = {}) {
    const result = await createNotificationScheduler().scheduleAlarm({
      ...FINISH_REQUEST,
      ...overrides,
    });
    const [channelId, channel] = notifications.setNotificationChannelAsync.mock.lastCall ?? [];
    const [notification] = notifications.scheduleNotificationAsync.mock.lastCall ?? [];
    return { result, channelId, channel, notification };
  }

  test('uses alarm-clock delivery', async () => {
    const { notification } = await scheduleAlarm();

    expect(notification).toHaveProperty('trigger.delivery', 'alarmClock');
  });

  test('creates a high-importance channel on the alarm stream', async () => {
    const { channel } = await scheduleAlarm();

    expect(channel).toMatchObject({
      name: 'Kitchen bell',
      importance: notifications.AndroidImportance.HIGH,
      sound: 'alarm_kitchen_bell.wav',
      audioAttributes: { usage: notifications.AndroidAudioUsage.ALARM },
    });
  });

  test.each([
    { sound: 'cowbell', isVibrationEnabled: true, expectedId: 'alarm.v1.cowbell.vibration' },
    { sound: 'cowbell', isVibrationEnabled: false, expectedId: 'alarm.v1.cowbell.noVibration' },
    { sound: 'addEgg', isVibrationEnabled: true, expectedId: 'alarm.v1.addEgg.vibration' },
  ] as const)('posts to the channel $expectedId', async ({ expectedId, ...overrides }) => {
    const { channelId, notification } = await scheduleAlarm(overrides);

    expect(channelId).toBe(expectedId);
    expect(notification).toHaveProperty('trigger.channelId', expectedId);
  });

  test.each([
    { sound: 'marimba', expectedMs: 28_000 },
    { sound: 'addEgg', expectedMs: 3000 },
    { sound: 'chime', expectedMs: 1000 },
  ] as const)('vibrates for $expectedMs ms with $sound', async ({ sound, expectedMs }) => {
    const { channel } = await scheduleAlarm({ sound });

    expect(channel?.enableVibrate).toBe(true);
    expect(channel?.vibrationPattern?.reduce((sum, duration) => sum + duration)).toBe(expectedMs);
  });

  test('does not vibrate when vibration is disabled', async () => {
    const { channel, notification } = await scheduleAlarm({ isVibrationEnabled: false });

    expect(channel?.enableVibrate).toBe(false);
    expect(channel).not.toHaveProperty('vibrationPattern');
    expect(notification).not.toHaveProperty('content.vibrate');
  });

  test('sets the priority and vibration in the content for Android 7', async () => {
    const { notification } = await scheduleAlarm({ sound: 'chime' });

    expect(notification?.content).toMatchObject({ priority: 'max', vibrate: [0, 600, 400] });
  });

  test('creates the channel before permission is granted', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(
      createPermission({ status: 'denied', granted: false }),
    );

    const { channel } = await scheduleAlarm();

    expect(channel?.name).toBe('Kitchen bell');
  });

  test('returns denied when the permission is granted but notifications are disabled', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(createPermission({ status: 'denied' }));

    const { result } = await scheduleAlarm();

    expect(result).toBe('denied');
  });

  test('schedules nothing when the channel cannot be created', async () => {
    notifications.setNotificationChannelAsync.mockRejectedValue(new Error('Invalid channel'));

    await expect(scheduleAlarm()).rejects.toThrow('Invalid channel');
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('getPermissionStatus', () => {
  const { NONE, LOW, DEFAULT, HIGH } = notifications.AndroidImportance;

  async function getBlockers() {
    return (await createNotificationScheduler().getPermissionStatus()).blockers;
  }

  test('reports the alarm channel and no blocker when everything is granted', async () => {
    expect(await createNotificationScheduler().getPermissionStatus()).toEqual({
      delivery: 'alarmChannel',
      canRequestPermission: false,
      blockers: [],
    });
  });

  test.each([true, false])(
    'reports canRequestPermission as canAskAgain (%s) while denied',
    async (canAskAgain) => {
      notifications.getPermissionsAsync.mockResolvedValue(
        createPermission({ status: 'denied', granted: false, canAskAgain }),
      );

      const status = await createNotificationScheduler().getPermissionStatus();

      expect(status.canRequestPermission).toBe(canAskAgain);
    },
  );

  test.each([
    { mode: 'unknown', interruptionFilter: 0, expected: [] },
    { mode: 'off', interruptionFilter: 1, expected: [] },
    { mode: 'priority only', interruptionFilter: 2, expected: ['doNotDisturb'] },
    { mode: 'total silence', interruptionFilter: 3, expected: ['doNotDisturb'] },
    { mode: 'alarms only', interruptionFilter: 4, expected: [] },
  ])('reports $expected when Do Not Disturb is $mode', async ({ interruptionFilter, expected }) => {
    notifications.getPermissionsAsync.mockResolvedValue(
      createPermission({ android: { interruptionFilter } }),
    );

    expect(await getBlockers()).toEqual(expected);
  });

  test.each([
    ['alarm.v1.cowbell.vibration', NONE, 'custom', ['soundsOff']],
    ['alarm.v1.cowbell.vibration', LOW, 'custom', ['soundsOff']],
    ['alarm.v1.cowbell.vibration', HIGH, null, ['soundsOff']],
    ['alarm.v1.cowbell.vibration', DEFAULT, 'custom', []],
    ['alarm.v1.chime.vibration', NONE, 'custom', []],
    ['cookStatus.v1', DEFAULT, null, []],
  ])(
    'for the channel %s with importance %d and sound %s, reports %j',
    async (id, importance, sound, expected) => {
      const channel = { id, importance, sound } as Notifications.NotificationChannel;
      notifications.getNotificationChannelsAsync.mockResolvedValue([channel]);

      expect(await getBlockers()).toEqual(expected);
    },
  );

  test('lists several blockers, most severe first', async () => {
    const denial = createPermission({
      status: 'denied',
      granted: false,
      android: { interruptionFilter: 3 },
    });
    notifications.getPermissionsAsync.mockResolvedValue(denial);
    notifications.getExactAlarmPermissionsAsync.mockResolvedValue(denial);

    expect(await getBlockers()).toEqual(['notificationsOff', 'exactAlarmsOff', 'doNotDisturb']);
  });
});

describe('openBlockerSettings', () => {
  test('opens the exact-alarm settings', async () => {
    await createNotificationScheduler().openBlockerSettings('exactAlarmsOff');

    expect(notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('opens the Do Not Disturb settings', async () => {
    await createNotificationScheduler().openBlockerSettings('doNotDisturb');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.ZEN_MODE_PRIORITY_SETTINGS');
  });
});
