import type { ActiveEgg } from './cook';
import type { Unsubscribe } from './device';
import type { SoundName } from './sound';

/** `repeat` follows `finish`, because a notification plays its sound only once. */
export const ALARM_KINDS = ['finish', 'repeat', 'addIn', 'chime', 'test'] as const;

export type AlarmKind = (typeof ALARM_KINDS)[number];

export type Alarm = { id: string; kind: AlarmKind; fireAtMs: number; eggs: ActiveEgg[] };

/** An alarm as passed to the system. All text is already translated. */
export type AlarmRequest = {
  id: string;
  kind: AlarmKind;
  /** A whole second, at least 2 s ahead when the request is made. */
  fireAtMs: number;
  title: string;
  body: string;
  /** Label of the button that stops the alarm, or null for no button. */
  stopLabel: string | null;
  sound: SoundName;
  isVibrationEnabled: boolean;
  /** Name of the Android channel for this combination of `sound` and `isVibrationEnabled`. */
  channelName: string;
};

export type AlarmBlocker = 'notificationsOff' | 'soundsOff' | 'exactAlarmsOff' | 'doNotDisturb';

/**
 * - `alarmKit`: sounds in silent mode and rings until stopped (iOS 26 and later).
 * - `alarmChannel`: a notification on Android's alarm stream; sounds in silent mode, once.
 * - `notification`: an iOS notification; sounds once, and not in silent mode.
 */
export type AlarmDelivery = 'alarmKit' | 'alarmChannel' | 'notification';

export type AlarmPermissionStatus = {
  /** How finish, add-in and test alarms are delivered. A chime is always a notification. */
  delivery: AlarmDelivery;
  /** Whether `requestPermission` would show a system prompt. */
  canRequestPermission: boolean;
  /** The system settings that can silence or delay an alarm, most severe first. */
  blockers: AlarmBlocker[];
};

/** A tap on a notification (`open`) or on its stop button (`stop`). */
export type NotificationResponse = {
  id: string;
  kind: AlarmKind | 'cookStatus';
  action: 'open' | 'stop';
};

/** System alarms. Every asynchronous method can reject. */
export type AlarmScheduler = {
  /** Replaces a scheduled alarm with the same `id`. */
  scheduleAlarm(request: AlarmRequest): Promise<'scheduled' | 'denied'>;
  /** Cancels the alarm whether it is scheduled, ringing or delivered. Ignores an unknown `id`. */
  cancelAlarm(id: string): Promise<void>;
  /** Cancels every alarm not in `retainedIds`, including those of an earlier process. */
  cancelAllAlarms(options: { retainedIds: string[] }): Promise<void>;
  getPermissionStatus(): Promise<AlarmPermissionStatus>;
  /** Shows the system prompts that are still available, and resolves once they are answered. */
  requestPermission(): Promise<void>;
  /** Opens the system settings page on which the user can remove `blocker`. */
  openBlockerSettings(blocker: AlarmBlocker): Promise<void>;
  /** Whether an alarm notification sounds while the app is in the foreground. Initially true. */
  setForegroundSoundEnabled(isEnabled: boolean): void;
  /** Also reports, once, the response that launched the app. */
  addResponseListener(listener: (response: NotificationResponse) => void): Unsubscribe;
};

export type CookStatus = { title: string; body: string; channelName: string };

/** The silent ongoing notification on Android's lock screen. Does nothing on iOS. */
export type CookStatusNotifier = {
  /** Replaces the status that is showing. */
  showStatus(status: CookStatus): Promise<void>;
  dismissStatus(): Promise<void>;
};
