import { createSelector } from '@reduxjs/toolkit';

import type { Alarm } from '../../../types/alarm';
import { getRingingAlarm, isSystemRinging } from '../../../utils/alarmRinging';
import { createAlarm, getCookAlarms } from '../../../utils/alarmSchedule';
import { selectAlarmState, selectTestAlarmAtMs } from '../slices/alarmsSlice';
import { selectCook } from '../slices/cookSlice';
import { selectAdvancedAtMs, selectIsForeground } from '../slices/deviceSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { RootState } from '../storeTypes';

export const selectRequiredAlarms = createSelector(
  [selectCook, (state: RootState) => selectSettings(state).isChimeEnabled, selectTestAlarmAtMs],
  (cook, isChimeEnabled, testAlarmAtMs): Alarm[] => [
    ...getCookAlarms(cook, { isChimeEnabled }),
    ...(testAlarmAtMs === null ? [] : [createAlarm('settings', 'test', testAlarmAtMs, [])]),
  ],
);

/** Null in the background, where only the system can ring. */
export function selectRingingAlarm(state: RootState): Alarm | null {
  if (!selectIsForeground(state)) return null;
  return getRingingAlarm(selectRequiredAlarms(state), selectAdvancedAtMs(state));
}

/** The ringing alarm, when the app and not the system must play it. */
export function selectInAppAlarm(state: RootState): Alarm | null {
  const alarm = selectRingingAlarm(state);
  const { permissionStatus, hasSchedulingFailed, scheduledAlarmIds } = selectAlarmState(state);
  if (alarm === null || hasSchedulingFailed || !scheduledAlarmIds.includes(alarm.id)) return alarm;
  if (permissionStatus === null) return null;
  return isSystemRinging(alarm, permissionStatus, selectAdvancedAtMs(state)) ? null : alarm;
}

/** AlarmKit vibrates by itself, and does not tell the app when its own Stop button is used. */
export function selectVibratingAlarm(state: RootState): Alarm | null {
  if (!selectSettings(state).isVibrationEnabled) return null;
  const usesAlarmKit = selectAlarmState(state).permissionStatus?.delivery === 'alarmKit';
  return usesAlarmKit ? selectInAppAlarm(state) : selectRingingAlarm(state);
}

/** Whether a notification that arrives in the foreground is the sound source. */
export function selectShouldNotificationSound(state: RootState): boolean {
  const { permissionStatus, hasSchedulingFailed } = selectAlarmState(state);
  return (
    permissionStatus?.delivery === 'alarmChannel' &&
    permissionStatus.blockers.length === 0 &&
    !hasSchedulingFailed &&
    selectInAppAlarm(state)?.kind !== 'finish'
  );
}
