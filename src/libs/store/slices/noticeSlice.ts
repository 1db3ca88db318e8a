import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

/** A short message that can appear over any screen. */
type Notice =
  | 'dataReset'
  | 'writeFailed'
  | 'writeRecovered'
  | 'soundFailed'
  | 'proUnlocked'
  | 'proRevoked'
  | 'trialStarted'
  | 'favouriteSaved'
  | 'favouriteLimit'
  | 'eggLimit';

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null as Notice | null,
  reducers: {
    noticeRaised: (_state, { payload }: PayloadAction<Notice>) => payload,
    noticeDismissed: () => null,
  },
  selectors: {
    selectNotice: (state) => state,
  },
});

export const { noticeRaised, noticeDismissed } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
