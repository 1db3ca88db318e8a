import type { UnknownAction } from '@reduxjs/toolkit';

import { advanceCook } from '../../../utils/cookSession';
import { timeAdvanced } from '../actions';
import { selectCook } from '../slices/cookSlice';
import type { AppThunk } from '../storeTypes';

export function advanceTime(nowMs = Date.now()): AppThunk {
  return (dispatch, getState) => {
    const cook = selectCook(getState());
    dispatch(timeAdvanced({ nowMs, cook: cook && advanceCook(cook, nowMs) }));
  };
}

/** Applies overdue deadlines first, so that a tap just after the finish cannot pause the cook. */
export function applyAtCurrentTime(createAction: (nowMs: number) => UnknownAction): AppThunk {
  return (dispatch) => {
    const nowMs = Date.now();
    dispatch(advanceTime(nowMs));
    dispatch(createAction(nowMs));
  };
}
