import * as Notifications from 'expo-notifications';

import { createNotificationScheduler } from './createNotificationScheduler';
import {
  createPermission,
  FINISH_REQUEST,
  resetNotificationsMock,
} from '../../../test/notificationFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/notificationFixtures').createNotificationsMock(),
);

const notifications = jest.mocked(Notifications);

beforeEach(resetNotificationsMock);

test('schedules an alarm as time-sensitive', async () => {
  await createNotificationScheduler().scheduleAlarm(FINISH_REQUEST);

  expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0]).toHaveProperty(
    'content.interruptionLevel',
    'timeSensitive',
  );
});

test('creates no channel', async () => {
  await createNotificationScheduler().scheduleAlarm(FINISH_REQUEST);

  expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test('requests alerts and sounds, but not badges', async () => {
  await createNotificationScheduler().requestPermission();

  expect(notifications.requestPermissionsAsync.mock.lastCall?.[0]?.ios).toEqual({
    allowAlert: true,
    allowSound: true,
  });
});

test.each([
  {
    condition: 'before the prompt',
    permission: { status: 'undetermined', granted: false, ios: { allowsSound: null } },
    expected: { canRequestPermission: true, blockers: ['notificationsOff'] },
  },
  {
    condition: 'after a denial',
    permission: {
      status: 'denied',
      granted: false,
      canAskAgain: false,
      ios: { allowsSound: false },
    },
    expected: { canRequestPermission: false, blockers: ['notificationsOff'] },
  },
  {
    condition: 'with sounds disabled',
    permission: { ios: { allowsSound: false } },
    expected: { canRequestPermission: false, blockers: ['soundsOff'] },
  },
  {
    condition: 'with sounds enabled',
    permission: { ios: { allowsSound: true } },
    expected: { canRequestPermission: false, blockers: [] },
  },
])('reports the permission status $condition', async ({ permission, expected }) => {
  notifications.getPermissionsAsync.mockResolvedValue(createPermission(permission));

  const status = await createNotificationScheduler().getPermissionStatus();

  expect(status).toEqual({ delivery: 'notification', ...expected });
});
