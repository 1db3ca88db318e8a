import type * as Notifications from 'expo-notifications';

import type { AlarmRequest } from '../src/types/alarm';

export const FINISH_REQUEST: AlarmRequest = {
  id: 'cook1.finish',
  kind: 'finish',
  fireAtMs: 1_800_000_000_000,
  title: 'Your egg is ready',
  body: 'Move it to cold water.',
  stopLabel: 'Stop',
  sound: 'kitchenBell',
  isVibrationEnabled: true,
  channelName: 'Kitchen bell',
};

/** A granted permission, with `overrides` applied. */
export function createPermission(overrides = {}): Notifications.NotificationPermissionsStatus {
  const permission = { status: 'granted', granted: true, canAskAgain: true, ...overrides };
  return permission as Notifications.NotificationPermissionsStatus;
}

/** Without `kind`, a notification that the system created. */
export function createNotification(identifier: string, kind?: string): Notifications.Notification {
  const data: Record<string, unknown> = kind ? { kind } : {};
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

/** The `jest.mock` factory for expo-notifications, which cannot be imported under Jest. */
export function createNotificationsMock() {
  return {
    AndroidAudioContentType: { SONIFICATION: 4 },
    AndroidAudioUsage: { ALARM: 4 },
    AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 },
    AndroidNotificationPriority: { MAX: 'max' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    addNotificationResponseReceivedListener: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
    getExactAlarmPermissionsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    getNotificationChannelsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(),
    requestExactAlarmPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}

/** Resets the mock to a phone with every permission granted and no notification. */
export function resetNotificationsMock(): void {
  const mock = jest.requireMock<ReturnType<typeof createNotificationsMock>>('expo-notifications');
  Object.values(mock)
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => mockFunction.mockReset());
  mock.dismissNotificationAsync.mockResolvedValue(undefined);
  mock.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  mock.getExactAlarmPermissionsAsync.mockResolvedValue(createPermission());
  mock.getLastNotificationResponse.mockReturnValue(null);
  mock.getNotificationChannelsAsync.mockResolvedValue([]);
  mock.getPermissionsAsync.mockResolvedValue(createPermission());
  mock.getPresentedNotificationsAsync.mockResolvedValue([]);
  mock.clearLastNotificationResponse.mockImplementation(() => {
    mock.getLastNotificationResponse.mockReturnValue(null);
  });
}
