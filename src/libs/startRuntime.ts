import type { i18n as I18n } from 'i18next';

import { createSecondClock } from './createSecondClock';
import type { SecondClock } from './createSecondClock';
import type { Services } from '../types/services';
import { createI18n } from './i18n/createI18n';
import { appLaunched } from './store/actions';
import { createAppStore } from './store/createAppStore';
import type { AppStore } from './store/createAppStore';
import type { LoadedState } from './store/persistence/loadStoredState';
import { appBackgrounded, appForegrounded } from './store/slices/deviceSlice';
import { applyNotificationResponse } from './store/thunks/alarmThunks';
import { applyOwnership, loadPurchaseToken, refreshOwnership } from './store/thunks/purchaseThunks';
import { advanceTime } from './store/thunks/timeThunks';

/** The app without its screens. */
export type Runtime = {
  store: AppStore;
  services: Services;
  i18n: I18n;
  secondClock: SecondClock;
  dispose(): void;
};

/** Creates the store, connects it to the device's events and applies the time since the last run. */
export function startRuntime(services: Services, loadedState: LoadedState): Runtime {
  const initialLocale = services.getDeviceLocale();
  const i18n = createI18n(initialLocale.language);
  const { store, removeListeners } = createAppStore(services, i18n, loadedState, initialLocale);

  function enterForeground(): void {
    const locale = services.getDeviceLocale();
    if (locale.language !== i18n.language) void i18n.changeLanguage(locale.language);
    // Time advances first, or an alarm from before the app was backgrounded would sound briefly.
    store.dispatch(advanceTime());
    store.dispatch(appForegrounded(locale));
    void store.dispatch(refreshOwnership());
  }

  const removeForegroundListener = services.appLifecycle.addForegroundListener((isForeground) => {
    if (isForeground) enterForeground();
    else store.dispatch(appBackgrounded());
  });
  const removePurchaseListener = services.billing.addPurchaseListener((ownership) =>
    store.dispatch(applyOwnership(ownership)),
  );

  store.dispatch(appLaunched());
  store.dispatch(advanceTime());
  // A Stop that launched the app is reported synchronously, before any sound can start.
  const removeResponseListener = services.alarmScheduler.addResponseListener((response) =>
    store.dispatch(applyNotificationResponse(response)),
  );
  void store.dispatch(loadPurchaseToken()).then(() => store.dispatch(refreshOwnership()));

  return {
    store,
    services,
    i18n,
    secondClock: createSecondClock({ onClockJump: () => store.dispatch(advanceTime()) }),
    dispose() {
      removeForegroundListener();
      removePurchaseListener();
      removeResponseListener();
      removeListeners();
      // After a render error, only the system can still ring.
      services.alarmScheduler.setForegroundSoundEnabled(true);
      services.soundPlayer.stopSound();
      services.haptics.stopVibration();
    },
  };
}
