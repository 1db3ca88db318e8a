import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { ActiveEgg, CookSession } from '../../../types/cook';
import {
  cancelEggs,
  dismissAddInAlert,
  extendCook,
  pauseCook,
  resumeCook,
  stopFinishAlarm,
} from '../../../utils/cookSession';
import { isCookExpired } from '../../../utils/cooling';
import { cookStarted, timeAdvanced } from '../actions';

function removeExpiredCook(cook: CookSession | null, nowMs: number): CookSession | null {
  return cook && isCookExpired(cook, nowMs) ? null : cook;
}

export const cookSlice = createSlice({
  name: 'cook',
  initialState: null as CookSession | null,
  reducers: {
    cookPaused: (cook, { payload: nowMs }: PayloadAction<number>) => cook && pauseCook(cook, nowMs),
    cookResumed: (cook, { payload: nowMs }: PayloadAction<number>) =>
      cook && resumeCook(cook, nowMs),
    cookExtended: (cook, { payload: nowMs }: PayloadAction<number>) =>
      cook && extendCook(cook, nowMs),
    eggsCancelled: (cook, { payload }: PayloadAction<{ eggIds: string[]; nowMs: number }>) =>
      cook && cancelEggs(cook, payload.eggIds, payload.nowMs),
    addInAlertDismissed: (cook, { payload: eggs }: PayloadAction<ActiveEgg[]>) =>
      cook &&
      dismissAddInAlert(
        cook,
        eggs.map((egg) => egg.id),
      ),
    finishAlarmStopped: (cook, { payload: nowMs }: PayloadAction<number>) =>
      cook && removeExpiredCook(stopFinishAlarm(cook, nowMs), nowMs),
    coolingClosed: (cook) => (cook?.alarmStoppedAt ? null : cook),
  },
  extraReducers(builder) {
    builder
      .addCase(cookStarted, (_cook, { payload }) => payload.cook)
      .addCase(timeAdvanced, (_cook, { payload }) =>
        removeExpiredCook(payload.cook, payload.nowMs),
      );
  },
  selectors: {
    selectCook: (cook) => cook,
    /** The running or paused cook. */
    selectCookInProgress: (cook) => (cook?.state === 'finished' ? null : cook),
  },
});

export const {
  cookPaused,
  cookResumed,
  cookExtended,
  eggsCancelled,
  addInAlertDismissed,
  finishAlarmStopped,
  coolingClosed,
} = cookSlice.actions;
export const { selectCook, selectCookInProgress } = cookSlice.selectors;
