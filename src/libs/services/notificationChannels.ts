import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { SOUND_FILE_NAMES } from './soundFiles';
import type { AlarmRequest } from '../../types/alarm';
import type { SoundName } from '../../types/sound';

/**
 * Android fixes a channel's sound and vibration at creation. Increment the version after changing
 * either, or existing installations keep the previous values.
 */
const ALARM_CHANNEL_PREFIX = 'alarm.v1';

/** One pulse a second, for about the duration of the sound. */
const VIBRATION_PULSE_COUNTS: Record<SoundName, number> = {
  cowbell: 28,
  marimba: 28,
  kitchenBell: 28,
  birdsong: 28,
  addEgg: 3,
  chime: 1,
};

export function getAlarmChannelId({ sound, isVibrationEnabled }: AlarmRequest): string {
  return `${ALARM_CHANNEL_PREFIX}.${sound}.${isVibrationEnabled ? 'vibration' : 'noVibration'}`;
}

/** Alternating off and on durations in milliseconds. */
export function getVibrationPattern(sound: SoundName): number[] {
  const pulses = Array.from({ length: VIBRATION_PULSE_COUNTS[sound] }, () => [600, 400]);
  return [0, ...pulses.flat()];
}

/** Creates the Android channel of `request`, or updates its name. */
export async function registerAlarmChannel(request: AlarmRequest): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await setNotificationChannelAsync(getAlarmChannelId(request), {
    name: request.channelName,
    importance: AndroidImportance.HIGH,
    sound: SOUND_FILE_NAMES[request.sound],
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: request.isVibrationEnabled,
    ...(request.isVibrationEnabled && { vibrationPattern: getVibrationPattern(request.sound) }),
    showBadge: false,
  });
}

/** Whether the user has muted or blocked an Android alarm channel. The chime is not an alarm. */
export async function hasMutedAlarmChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channels = await getNotificationChannelsAsync();
  return channels
    .filter(({ id }) => id.startsWith(`${ALARM_CHANNEL_PREFIX}.`))
    .filter(({ id }) => !id.startsWith(`${ALARM_CHANNEL_PREFIX}.chime.`))
    .some(({ sound, importance }) => sound === null || importance < AndroidImportance.DEFAULT);
}
