import type { Notification } from 'expo-notifications';
import * as v from 'valibot';

import { ALARM_KINDS } from '../../types/alarm';

const notificationDataSchema = v.object({ kind: v.picklist([...ALARM_KINDS, 'cookStatus']) });

/** The `content.data` of every notification that the app creates. */
export type NotificationData = v.InferOutput<typeof notificationDataSchema>;

/** Null for a notification that the system created, such as an Android group summary. */
export function getNotificationKind(notification: Notification): NotificationData['kind'] | null {
  const { data } = notification.request.content;
  return v.is(notificationDataSchema, data) ? data.kind : null;
}

export function isAlarmNotification(notification: Notification): boolean {
  const kind = getNotificationKind(notification);
  return kind !== null && kind !== 'cookStatus';
}
