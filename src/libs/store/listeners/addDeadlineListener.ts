import { createChangePredicate } from './createChangePredicate';
import { isLoopingAlarm, NOTIFICATION_RINGING_MS } from '../../../utils/alarmRinging';
import { selectRequiredAlarms } from '../selectors/alarmSelectors';
import { selectAdvancedAtMs } from '../slices/deviceSlice';
import { selectTrialEndMs } from '../slices/entitlementSlice';
import type { ListenerContext, RootState } from '../storeTypes';
import { advanceTime } from '../thunks/timeThunks';

/** Infinity when nothing is ahead. */
function selectNextDeadlineMs(state: RootState): number {
  const deadlinesMs = [selectTrialEndMs(state) ?? Infinity];
  for (const { kind, fireAtMs } of selectRequiredAlarms(state)) {
    if (kind !== 'repeat') deadlinesMs.push(fireAtMs);
    // The app takes over the sound when the notifications have ended.
    if (isLoopingAlarm(kind)) deadlinesMs.push(fireAtMs + NOTIFICATION_RINGING_MS);
  }
  return Math.min(...deadlinesMs.filter((deadlineMs) => deadlineMs > selectAdvancedAtMs(state)));
}

/** Keeps one timeout running, to the next alarm or the end of the trial. */
export function addDeadlineListener({ store, startListening }: ListenerContext): void {
  startListening({
    predicate: createChangePredicate(selectNextDeadlineMs, selectAdvancedAtMs),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      const deadlineMs = selectNextDeadlineMs(store.getState());
      if (deadlineMs === Infinity) return;

      await listener.delay(Math.max(0, deadlineMs - Date.now()));
      store.dispatch(advanceTime());
    },
  });
}
