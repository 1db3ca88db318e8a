import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  setNotificationCategoryAsync,
  type NotificationResponse as ExpoNotificationResponse,
} from 'expo-notifications';

import { getNotificationKind } from './notificationData';
import type { NotificationResponse } from '../../types/alarm';
import type { Unsubscribe } from '../../types/device';

const STOP_ACTION_ID = 'stop';

export async function registerStopCategory(categoryId: string, stopLabel: string): Promise<void> {
  await setNotificationCategoryAsync(categoryId, [
    // A terminated app receives the response only if the action opens it.
    { identifier: STOP_ACTION_ID, buttonTitle: stopLabel, options: { opensAppToForeground: true } },
  ]);
}

export function addResponseListener(
  listener: (response: NotificationResponse) => void,
): Unsubscribe {
  function reportResponse(response: ExpoNotificationResponse): void {
    // Otherwise a later listener would receive this response again as the launch response.
    clearLastNotificationResponse();

    const kind = getNotificationKind(response.notification);
    if (kind === null) {
      return;
    }
    const id = response.notification.request.identifier;
    const action = response.actionIdentifier === STOP_ACTION_ID ? 'stop' : 'open';
    if (action === 'stop') {
      // Android does not dismiss a notification when one of its buttons is pressed.
      dismissNotificationAsync(id).catch(console.warn);
    }
    listener({ id, kind, action });
  }

  const subscription = addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) {
    reportResponse(launchResponse);
  }
  return () => subscription.remove();
}
