import { createSerialTask } from '../../../utils/createSerialTask';
import { createCookStatus } from '../../i18n/createCookStatus';
import { selectFormatters } from '../selectors/selectFormatters';
import { selectPermissionStatus } from '../slices/alarmsSlice';
import { selectCookInProgress } from '../slices/cookSlice';
import { selectLocale } from '../slices/deviceSlice';
import type { ListenerContext } from '../storeTypes';
import { createChangePredicate } from './createChangePredicate';

/** Shows the running or paused cook on the lock screen. */
export function addCookStatusListener({
  store,
  services,
  i18n,
  startListening,
}: ListenerContext): void {
  const syncCookStatus = createSerialTask(() => {
    const state = store.getState();
    const cook = selectCookInProgress(state);
    if (cook === null) return services.cookStatusNotifier.dismissStatus();

    const t = i18n.getFixedT(selectLocale(state).language);
    return services.cookStatusNotifier.showStatus(
      createCookStatus(t, selectFormatters(state), cook),
    );
  });

  startListening({
    predicate: createChangePredicate(selectCookInProgress, selectPermissionStatus, selectLocale),
    async effect() {
      // A failure does not affect the alarm, and the next change or foreground retries.
      await Promise.allSettled([syncCookStatus()]);
    },
  });
}
