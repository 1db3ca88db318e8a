import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { MAX_HISTORY_ENTRY_COUNT } from '../../../types/history';
import type { History, HistoryEntry } from '../../../types/history';
import { recordCook } from '../../../utils/history';
import { cookRated, timeAdvanced } from '../actions';

const initialState: History = { entries: [], lastRecordedCookId: null };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    historyEntryDeleted(state, { payload: id }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.id !== id);
    },
    historyEntryRestored(state, { payload }: PayloadAction<{ item: HistoryEntry; index: number }>) {
      if (state.entries.some((entry) => entry.id === payload.item.id)) return;
      // The cook can have been rated through another of its eggs since the deletion.
      const { rating } =
        state.entries.find(({ cookId }) => cookId === payload.item.cookId) ?? payload.item;
      state.entries.splice(payload.index, 0, { ...payload.item, rating });
      state.entries.splice(MAX_HISTORY_ENTRY_COUNT);
    },
  },
  extraReducers(builder) {
    builder
      .addCase(timeAdvanced, (state, { payload: { cook } }) =>
        cook?.state === 'finished' ? recordCook(state, cook) : state,
      )
      .addCase(cookRated, (state, { payload }) => {
        for (const entry of state.entries) {
          if (entry.cookId === payload.cookId) entry.rating = payload.rating;
        }
      });
  },
  selectors: {
    selectHistoryEntries: (state) => state.entries,
    selectCookRating: (state, cookId: string) =>
      state.entries.find((entry) => entry.cookId === cookId)?.rating ?? null,
  },
});

export const { historyEntryDeleted, historyEntryRestored } = historySlice.actions;
export const { selectHistoryEntries, selectCookRating } = historySlice.selectors;
