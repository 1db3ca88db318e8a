import type { AlarmBlocker, NotificationResponse } from '../../../types/alarm';
import { alarmSyncRequested } from '../actions';
import { selectRequiredAlarms } from '../selectors/alarmSelectors';
import { responseReceived, selectPermissionStatus, testAlarmStopped } from '../slices/alarmsSlice';
import { addInAlertDismissed, finishAlarmStopped } from '../slices/cookSlice';
import type { AppThunk } from '../storeTypes';
import { advanceTime, applyAtCurrentTime } from './timeThunks';

/** A rejection needs no handling: the synchronisation reports whatever still blocks the alarm. */
function syncAlarmsAfter(permissionChange: Promise<void>): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.allSettled([permissionChange]);
    dispatch(alarmSyncRequested());
  };
}

/** Does nothing when the system would show no prompt. */
export function requestAlarmPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { alarmScheduler }) => {
    if (!selectPermissionStatus(getState())?.canRequestPermission) return;
    await dispatch(syncAlarmsAfter(alarmScheduler.requestPermission()));
  };
}

export function openBlockerSettings(blocker: AlarmBlocker): AppThunk<Promise<void>> {
  return (dispatch, _getState, { alarmScheduler }) =>
    dispatch(syncAlarmsAfter(alarmScheduler.openBlockerSettings(blocker)));
}

/** Idempotent. Ignores the stop button of an alarm that is no longer required. */
export function applyNotificationResponse(response: NotificationResponse): AppThunk {
  return (dispatch, getState) => {
    dispatch(advanceTime());
    dispatch(responseReceived(response));
    const alarm = selectRequiredAlarms(getState()).find(({ id }) => id === response.id);
    if (response.action !== 'stop' || alarm === undefined) return;

    if (alarm.kind === 'test') dispatch(testAlarmStopped());
    else if (alarm.kind === 'addIn') dispatch(addInAlertDismissed(alarm.eggs));
    else dispatch(applyAtCurrentTime(finishAlarmStopped));
  };
}
