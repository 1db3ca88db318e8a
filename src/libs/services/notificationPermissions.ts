import {
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { hasMutedAlarmChannel } from './notificationChannels';
import type { AlarmBlocker, AlarmPermissionStatus } from '../../types/alarm';

// The Do Not Disturb modes of android.app.NotificationManager that can silence the alarm stream.
const INTERRUPTION_FILTER_PRIORITY = 2;
const INTERRUPTION_FILTER_NONE = 3;

/** Reads `status`, because on Android `granted` can be true while notifications are disabled. */
export function areNotificationsEnabled(permission: NotificationPermissionsStatus): boolean {
  return permission.status === 'granted';
}

export async function getPermissionStatus(): Promise<AlarmPermissionStatus> {
  const [permission, exactAlarmPermission, isChannelMuted] = await Promise.all([
    getPermissionsAsync(),
    getExactAlarmPermissionsAsync(),
    hasMutedAlarmChannel(),
  ]);
  const interruptionFilter = permission.android?.interruptionFilter;

  const blockers: AlarmBlocker[] = [];
  if (!areNotificationsEnabled(permission)) {
    blockers.push('notificationsOff');
  } else if (permission.ios?.allowsSound === false || isChannelMuted) {
    blockers.push('soundsOff');
  }
  if (!exactAlarmPermission.granted) {
    blockers.push('exactAlarmsOff');
  }
  if (
    interruptionFilter === INTERRUPTION_FILTER_PRIORITY ||
    interruptionFilter === INTERRUPTION_FILTER_NONE
  ) {
    blockers.push('doNotDisturb');
  }

  return {
    delivery: Platform.OS === 'android' ? 'alarmChannel' : 'notification',
    // Android reports the status `denied`, not `undetermined`, before its first prompt.
    canRequestPermission: !permission.granted && permission.canAskAgain,
    blockers,
  };
}

export async function requestPermission(): Promise<void> {
  await requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
    android: {},
  });
}

export async function openBlockerSettings(blocker: AlarmBlocker): Promise<void> {
  switch (blocker) {
    case 'notificationsOff':
    case 'soundsOff':
      await Linking.openSettings();
      break;
    case 'exactAlarmsOff':
      await requestExactAlarmPermissionsAsync();
      break;
    case 'doNotDisturb':
      await Linking.sendIntent('android.settings.ZEN_MODE_PRIORITY_SETTINGS');
      break;
  }
}
