import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import { addAlarmSyncListener } from './listeners/addAlarmSyncListener';
import { addCookStatusListener } from './listeners/addCookStatusListener';
import { addDeadlineListener } from './listeners/addDeadlineListener';
import { addPersistenceListener } from './listeners/addPersistenceListener';
import { addRingingListeners } from './listeners/addRingingListeners';
import type { LoadedState } from './persistence/loadStoredState';
import { rootReducer } from './rootReducer';
import { alarmsSlice } from './slices/alarmsSlice';
import { deviceSlice } from './slices/deviceSlice';
import { createDefaultSettings } from './slices/settingsSlice';
import type { AppDispatch, RootState } from './storeTypes';
import type { DeviceLocale, Unsubscribe } from '../../types/device';
import type { Services } from '../../types/services';
import { getCookAlarms } from '../../utils/alarmSchedule';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createPreloadedState(
  { slices, corruptSliceNames }: LoadedState,
  locale: DeviceLocale,
): Partial<RootState> {
  const settings = slices.settings ?? createDefaultSettings(locale);
  // The previous process scheduled the stored cook's alarms, and one may be ringing now.
  const scheduledAlarmIds = getCookAlarms(slices.cook ?? null, settings).map(({ id }) => id);
  return {
    ...slices,
    settings,
    alarms: { ...alarmsSlice.getInitialState(), scheduledAlarmIds },
    device: { ...deviceSlice.getInitialState(), locale },
    notice: corruptSliceNames.length > 0 ? 'dataReset' : null,
  };
}

export function createAppStore(
  services: Services,
  i18n: I18n,
  loadedState: LoadedState,
  locale: DeviceLocale,
): { store: AppStore; removeListeners: Unsubscribe } {
  const { middleware, startListening, clearListeners } = createListenerMiddleware<
    RootState,
    AppDispatch
  >();
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: createPreloadedState(loadedState, locale),
    middleware: (getDefaultMiddleware) =>
      // These development checks traverse all of history on every action.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
        thunk: { extraArgument: services },
      }).prepend(middleware),
  });

  const context = { store, services, i18n, startListening };
  addPersistenceListener(context, loadedState.corruptSliceNames);
  addDeadlineListener(context);
  addAlarmSyncListener(context);
  addRingingListeners(context);
  addCookStatusListener(context);

  return { store, removeListeners: clearListeners };
}
