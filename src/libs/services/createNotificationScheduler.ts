import {
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type NotificationContentInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
} from 'expo-notifications';

import {
  getAlarmChannelId,
  getVibrationPattern,
  registerAlarmChannel,
} from './notificationChannels';
import {
  getNotificationKind,
  isAlarmNotification,
  type NotificationData,
} from './notificationData';
import {
  areNotificationsEnabled,
  getPermissionStatus,
  openBlockerSettings,
  requestPermission,
} from './notificationPermissions';
import { addResponseListener, registerStopCategory } from './notificationResponses';
import { SOUND_FILE_NAMES } from './soundFiles';
import type { AlarmRequest, AlarmScheduler } from '../../types/alarm';

function createNotificationContent(request: AlarmRequest): NotificationContentInput {
  return {
    title: request.title,
    body: request.body,
    data: { kind: request.kind } satisfies NotificationData,
    sound: SOUND_FILE_NAMES[request.sound],
    // On Android, dismissal by a tap would end the sound before Stop.
    autoDismiss: false,
    interruptionLevel: 'timeSensitive',
    ...(request.stopLabel !== null && { categoryIdentifier: request.kind }),
    // Android 7 has no channels, and reads the priority and vibration from the content.
    priority: AndroidNotificationPriority.MAX,
    ...(request.isVibrationEnabled && { vibrate: getVibrationPattern(request.sound) }),
  };
}

async function scheduleAlarm(request: AlarmRequest): Promise<'scheduled' | 'denied'> {
  // Precedes the permission check, because Android's permission prompt requires a channel.
  await registerAlarmChannel(request);
  if (!areNotificationsEnabled(await getPermissionsAsync())) {
    return 'denied';
  }
  if (request.stopLabel !== null) {
    await registerStopCategory(request.kind, request.stopLabel);
  }
  await scheduleNotificationAsync({
    identifier: request.id,
    content: createNotificationContent(request),
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: request.fireAtMs,
      channelId: getAlarmChannelId(request),
      delivery: 'alarmClock',
    },
  });
  return 'scheduled';
}

async function cancelAlarm(id: string): Promise<void> {
  await cancelScheduledNotificationAsync(id);
  await dismissNotificationAsync(id);
}

async function cancelScheduledAlarms(retainedIds: string[]): Promise<void> {
  const requests = await getAllScheduledNotificationsAsync();
  const ids = requests
    .map(({ identifier }) => identifier)
    .filter((id) => !retainedIds.includes(id));
  await Promise.all(ids.map((id) => cancelScheduledNotificationAsync(id)));
}

async function dismissDeliveredAlarms(retainedIds: string[]): Promise<void> {
  const notifications = await getPresentedNotificationsAsync();
  const ids = notifications
    .filter(isAlarmNotification)
    .map(({ request }) => request.identifier)
    .filter((id) => !retainedIds.includes(id));
  await Promise.all(ids.map((id) => dismissNotificationAsync(id)));
}

async function cancelAllAlarms({ retainedIds }: { retainedIds: string[] }): Promise<void> {
  try {
    await cancelScheduledAlarms(retainedIds);
  } finally {
    // Runs last to include an alarm that was delivered during the cancellation.
    await dismissDeliveredAlarms(retainedIds);
  }
}

/** Alarms as local notifications. Replaces the app's foreground notification handler. */
export function createNotificationScheduler(): AlarmScheduler {
  let isForegroundSoundEnabled = true;

  setNotificationHandler({
    async handleNotification(notification) {
      const shouldPlaySound = isForegroundSoundEnabled && isAlarmNotification(notification);
      return {
        shouldPlaySound,
        // The banner of a silenced cook alarm would only cover the app's own alert.
        shouldShowBanner: shouldPlaySound || getNotificationKind(notification) === 'test',
        // Android cannot stop the sound of a notification that is not in the list.
        shouldShowList: true,
        shouldSetBadge: false,
      };
    },
  });

  return {
    scheduleAlarm,
    cancelAlarm,
    cancelAllAlarms,
    getPermissionStatus,
    requestPermission,
    openBlockerSettings,
    addResponseListener,
    setForegroundSoundEnabled(isEnabled) {
      isForegroundSoundEnabled = isEnabled;
    },
  };
}
