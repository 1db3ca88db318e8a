import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { finishAlarmStopped } from './cookSlice';
import type { AlarmPermissionStatus, NotificationResponse } from '../../../types/alarm';
import type { AlarmSound } from '../../../types/sound';
import { floorToSecond, SECOND_MS } from '../../../utils/time';
import { cookStarted } from '../actions';

export const TEST_ALARM_DELAY_SECONDS = 5;

type AlarmsState = {
  /** Null until the scheduler first reports it. */
  permissionStatus: AlarmPermissionStatus | null;
  isRequestingPermission: boolean;
  hasSchedulingFailed: boolean;
  /** The alarms that the system accepted, including those that have fired since. */
  scheduledAlarmIds: string[];
  testAlarmAtMs: number | null;
  previewSound: AlarmSound | null;
  lastResponse: NotificationResponse | null;
};

const initialState: AlarmsState = {
  permissionStatus: null,
  isRequestingPermission: false,
  hasSchedulingFailed: false,
  scheduledAlarmIds: [],
  testAlarmAtMs: null,
  previewSound: null,
  lastResponse: null,
};

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState,
  reducers: {
    permissionStatusRead(state, { payload }: PayloadAction<AlarmPermissionStatus>) {
      state.permissionStatus = payload;
    },
    permissionRequestEnded(state) {
      state.isRequestingPermission = false;
    },
    alarmsScheduled(state, { payload: alarmIds }: PayloadAction<string[]>) {
      state.scheduledAlarmIds = alarmIds;
      state.hasSchedulingFailed = false;
    },
    schedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
    testAlarmStarted(state, { payload: nowMs }: PayloadAction<number>) {
      state.testAlarmAtMs ??= floorToSecond(nowMs) + TEST_ALARM_DELAY_SECONDS * SECOND_MS;
    },
    testAlarmStopped(state) {
      state.testAlarmAtMs = null;
    },
    responseReceived(state, { payload }: PayloadAction<NotificationResponse>) {
      state.lastResponse = payload;
    },
    previewSoundChanged(state, { payload }: PayloadAction<AlarmSound | null>) {
      state.previewSound = payload;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(cookStarted, (state) => {
        state.isRequestingPermission = state.permissionStatus?.canRequestPermission ?? false;
      })
      .addCase(finishAlarmStopped, (state) => {
        state.testAlarmAtMs = null;
      });
  },
  selectors: {
    selectAlarmState: (state) => state,
    selectPermissionStatus: (state) => state.permissionStatus,
    selectTestAlarmAtMs: (state) => state.testAlarmAtMs,
    selectLastResponse: (state) => state.lastResponse,
    selectPreviewSound: (state) => state.previewSound,
  },
});

export const {
  permissionStatusRead,
  permissionRequestEnded,
  alarmsScheduled,
  schedulingFailed,
  testAlarmStarted,
  testAlarmStopped,
  previewSoundChanged,
  responseReceived,
} = alarmsSlice.actions;
export const {
  selectAlarmState,
  selectPermissionStatus,
  selectTestAlarmAtMs,
  selectPreviewSound,
  selectLastResponse,
} = alarmsSlice.selectors;
