import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createNotificationScheduler } from './createNotificationScheduler';
import {
  createNotification,
  createPermission,
  FINISH_REQUEST,
  resetNotificationsMock,
} from '../../../test/notificationFixtures';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../../test/notificationFixtures').createNotificationsMock(),
);

const notifications = jest.mocked(Notifications);

beforeEach(resetNotificationsMock);

describe('scheduleAlarm', () => {
  test('schedules the text and sound under the alarm id at the requested time', async () => {
    const result = await createNotificationScheduler().scheduleAlarm(FINISH_REQUEST);

    expect(result).toBe('scheduled');
    expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: 'cook1.finish',
      content: {
        title: 'Your egg is ready',
        body: 'Move it to cold water.',
        sound: 'alarm_kitchen_bell.wav',
        data: { kind: 'finish' },
      },
      trigger: { type: 'date', date: 1_800_000_000_000 },
    });
  });

  test('adds a stop button that opens the app', async () => {
    await createNotificationScheduler().scheduleAlarm({ ...FINISH_REQUEST, stopLabel: 'Detener' });

    expect(notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('finish', [
      { identifier: 'stop', buttonTitle: 'Detener', options: { opensAppToForeground: true } },
    ]);
    expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0]).toHaveProperty(
      'content.categoryIdentifier',
      'finish',
    );
  });

  test('adds no button when stopLabel is null', async () => {
    await createNotificationScheduler().scheduleAlarm({ ...FINISH_REQUEST, stopLabel: null });

    expect(notifications.scheduleNotificationAsync.mock.lastCall?.[0]).not.toHaveProperty(
      'content.categoryIdentifier',
    );
  });

  test('returns denied and schedules nothing without permission', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(
      createPermission({ status: 'denied', granted: false }),
    );

    const result = await createNotificationScheduler().scheduleAlarm(FINISH_REQUEST);

    expect(result).toBe('denied');
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('rejects when scheduling fails', async () => {
    notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

    await expect(createNotificationScheduler().scheduleAlarm(FINISH_REQUEST)).rejects.toThrow(
      'Failed to schedule',
    );
  });
});

test('cancelAlarm removes the alarm whether it is scheduled or delivered', async () => {
  await createNotificationScheduler().cancelAlarm('cook1.finish');

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('cook1.finish');
  expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('cook1.finish');
});

describe('cancelAllAlarms', () => {
  const previousAlarm = createNotification('cook1.finish', 'finish');
  const retainedAlarm = createNotification('cook2.finish', 'finish');

  function cancelAllAlarms() {
    return createNotificationScheduler().cancelAllAlarms({ retainedIds: ['cook2.finish'] });
  }

  test('cancels the scheduled alarms that are not retained', async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      previousAlarm.request,
      retainedAlarm.request,
    ]);

    await cancelAllAlarms();

    expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['cook1.finish']]);
  });

  test('dismisses the delivered alarms that are not retained', async () => {
    notifications.getPresentedNotificationsAsync.mockResolvedValue([previousAlarm, retainedAlarm]);

    await cancelAllAlarms();

    expect(notifications.dismissNotificationAsync.mock.calls).toEqual([['cook1.finish']]);
  });

  test.each([
    ['the cook status', createNotification('cookStatus', 'cookStatus')],
    ['a group summary created by the system', createNotification('summary')],
  ])('does not dismiss %s', async (_, notification) => {
    notifications.getPresentedNotificationsAsync.mockResolvedValue([notification]);

    await cancelAllAlarms();

    expect(notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  });

  test('dismisses an alarm that is delivered during its cancellation', async () => {
    notifications.getAllScheduledNotificationsAsync.mockResolvedValue([previousAlarm.request]);
    notifications.cancelScheduledNotificationAsync.mockImplementation(async () => {
      notifications.getPresentedNotificationsAsync.mockResolvedValue([previousAlarm]);
    });

    await cancelAllAlarms();

    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('cook1.finish');
  });

  test('dismisses delivered alarms even when the cancellation fails', async () => {
    notifications.getAllScheduledNotificationsAsync.mockRejectedValue(new Error('Failed to list'));
    notifications.getPresentedNotificationsAsync.mockResolvedValue([previousAlarm]);

    await expect(cancelAllAlarms()).rejects.toThrow('Failed to list');
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('cook1.finish');
  });
});

describe('a notification in the foreground', () => {
  function getBehavior(kind: string) {
    const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
    return handler?.handleNotification(createNotification('id', kind));
  }

  test('sounds and shows a banner by default', async () => {
    createNotificationScheduler();

    expect(await getBehavior('finish')).toEqual({
      shouldPlaySound: true,
      shouldShowBanner: true,
      shouldShowList: true,
      shouldSetBadge: false,
    });
  });

  test('is only listed while the foreground sound is disabled', async () => {
    createNotificationScheduler().setForegroundSoundEnabled(false);

    expect(await getBehavior('finish')).toMatchObject({
      shouldPlaySound: false,
      shouldShowBanner: false,
      shouldShowList: true,
    });
  });

  test('keeps its banner when it is a silenced test alarm', async () => {
    createNotificationScheduler().setForegroundSoundEnabled(false);

    expect(await getBehavior('test')).toMatchObject({
      shouldPlaySound: false,
      shouldShowBanner: true,
    });
  });

  test('is silent when it is the cook status', async () => {
    createNotificationScheduler();

    expect(await getBehavior('cookStatus')).toMatchObject({
      shouldPlaySound: false,
      shouldShowList: true,
    });
  });
});

describe('addResponseListener', () => {
  const DEFAULT_ACTION_ID = 'expo.modules.notifications.actions.DEFAULT';
  const alarm = createNotification('cook1.finish', 'finish');

  function emitResponse(response: Notifications.NotificationResponse) {
    const listener = jest.fn();
    createNotificationScheduler().addResponseListener(listener);
    notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
    return listener;
  }

  test.each([
    { kind: 'addIn', actionIdentifier: DEFAULT_ACTION_ID, action: 'open' },
    { kind: 'cookStatus', actionIdentifier: DEFAULT_ACTION_ID, action: 'open' },
    { kind: 'finish', actionIdentifier: 'stop', action: 'stop' },
  ])('reports $action for a $kind notification', ({ kind, actionIdentifier, action }) => {
    const listener = emitResponse({
      notification: createNotification('id', kind),
      actionIdentifier,
    });

    expect(listener.mock.calls).toEqual([[{ id: 'id', kind, action }]]);
  });

  test('dismisses the notification whose stop button was pressed', () => {
    emitResponse({ notification: alarm, actionIdentifier: 'stop' });

    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith('cook1.finish');
  });

  test('ignores a notification created by the system', () => {
    const notification = createNotification('summary');

    const listener = emitResponse({ notification, actionIdentifier: DEFAULT_ACTION_ID });

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports the response that launched the app once', () => {
    notifications.getLastNotificationResponse.mockReturnValue({
      notification: alarm,
      actionIdentifier: 'stop',
    });
    const scheduler = createNotificationScheduler();
    const listener = jest.fn();

    scheduler.addResponseListener(listener);
    scheduler.addResponseListener(listener);

    expect(listener.mock.calls).toEqual([[{ id: 'cook1.finish', kind: 'finish', action: 'stop' }]]);
  });

  test('removes the subscription on unsubscribe', () => {
    const remove = jest.fn();
    notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createNotificationScheduler().addResponseListener(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test.each(['notificationsOff', 'soundsOff'] as const)(
  'opens the app settings for %s',
  async (blocker) => {
    jest.mocked(Linking.openSettings).mockClear();

    await createNotificationScheduler().openBlockerSettings(blocker);

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  },
);
