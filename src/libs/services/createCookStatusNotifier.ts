import {
  AndroidImportance,
  dismissNotificationAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationData } from './notificationData';
import type { CookStatus, CookStatusNotifier } from '../../types/alarm';

const NOTIFICATION_ID = 'cookStatus';
const CHANNEL_ID = 'cookStatus.v1';

async function showStatus({ title, body, channelName }: CookStatus): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    // Lock screens can hide the notifications of a channel with a lower importance.
    importance: AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
  });
  await scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: {
      title,
      body,
      data: { kind: 'cookStatus' } satisfies NotificationData,
      sound: false,
      sticky: true,
      autoDismiss: false,
    },
    trigger: { channelId: CHANNEL_ID },
  });
}

export function createCookStatusNotifier(): CookStatusNotifier {
  if (Platform.OS !== 'android') {
    return { showStatus: async () => {}, dismissStatus: async () => {} };
  }
  return {
    showStatus,
    dismissStatus: () => dismissNotificationAsync(NOTIFICATION_ID),
  };
}
