import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import type { rootReducer } from './rootReducer';
import type { Services } from '../../types/services';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export type ListenerContext = {
  store: { getState(): RootState; dispatch: AppDispatch };
  services: Services;
  i18n: I18n;
  startListening: TypedStartListening<RootState, AppDispatch>;
};
