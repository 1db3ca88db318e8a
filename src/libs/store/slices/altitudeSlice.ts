import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { AltitudeReading, AltitudeSetting } from '../../../types/altitude';
import { DAY_MS, formatTimestamp } from '../../../utils/time';

const RECHECK_INTERVAL_MS = 7 * DAY_MS;

export const altitudeSlice = createSlice({
  name: 'altitude',
  initialState: null as AltitudeSetting | null,
  reducers: {
    altitudeSaved: (
      _state,
      { payload }: PayloadAction<{ reading: AltitudeReading; nowMs: number }>,
    ) => ({
      ...payload.reading,
      updatedAt: formatTimestamp(payload.nowMs),
      recheckDismissedAt: null,
    }),
    altitudeRecheckDismissed(state, { payload: nowMs }: PayloadAction<number>) {
      if (state) state.recheckDismissedAt = formatTimestamp(nowMs);
    },
  },
  selectors: {
    selectAltitude: (state) => state,
    selectAltitudeM: (state) => state?.altitudeM ?? 0,
    selectIsFirstRun: (state) => state === null,
    selectIsAltitudeStale: (state, nowMs: number) =>
      state?.source === 'gps' &&
      nowMs - Date.parse(state.recheckDismissedAt ?? state.updatedAt) > RECHECK_INTERVAL_MS,
  },
});

export const { altitudeSaved, altitudeRecheckDismissed } = altitudeSlice.actions;
export const { selectAltitude, selectAltitudeM, selectIsFirstRun, selectIsAltitudeStale } =
  altitudeSlice.selectors;
