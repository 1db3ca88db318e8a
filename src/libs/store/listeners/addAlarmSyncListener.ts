import { createChangePredicate } from './createChangePredicate';
import type { Alarm } from '../../../types/alarm';
import { getPendingAlarms } from '../../../utils/alarmSchedule';
import { createSerialTask } from '../../../utils/createSerialTask';
import { waitWithTimeout } from '../../../utils/waitWithTimeout';
import { createAlarmRequest } from '../../i18n/createAlarmRequest';
import { alarmSyncRequested, cookStarted } from '../actions';
import { selectRequiredAlarms } from '../selectors/alarmSelectors';
import {
  alarmsScheduled,
  permissionRequestEnded,
  permissionStatusRead,
  schedulingFailed,
  selectAlarmState,
} from '../slices/alarmsSlice';
import { appForegrounded, selectLocale } from '../slices/deviceSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { ListenerContext } from '../storeTypes';
import { requestAlarmPermission } from '../thunks/alarmThunks';

/** A slower run counts as failed until it completes, so that the app plays the alarm itself. */
const SYNC_TIMEOUT_MS = 5000;
const RETRY_DELAYS_MS = [2000, 5000, 15_000];

/** Keeps the system's alarms equal to those that the state requires. */
export function addAlarmSyncListener({
  store,
  services,
  i18n,
  startListening,
}: ListenerContext): void {
  const { alarmScheduler } = services;
  let shouldRetry = false;

  async function scheduleAlarms(alarms: Alarm[]): Promise<void> {
    const state = store.getState();
    const t = i18n.getFixedT(selectLocale(state).language);
    const scheduledIds = new Set(selectAlarmState(state).scheduledAlarmIds);

    const results = await Promise.allSettled(
      getPendingAlarms(alarms, Date.now()).map(async (alarm) => {
        const request = createAlarmRequest(t, alarm, selectSettings(state));
        if ((await alarmScheduler.scheduleAlarm(request)) === 'scheduled')
          scheduledIds.add(alarm.id);
        else scheduledIds.delete(alarm.id);
      }),
    );

    if (results.some((result) => result.status === 'rejected')) {
      store.dispatch(schedulingFailed());
    } else {
      store.dispatch(
        alarmsScheduled(alarms.map(({ id }) => id).filter((id) => scheduledIds.has(id))),
      );
    }
  }

  async function readPermissionStatus(): Promise<void> {
    store.dispatch(permissionStatusRead(await alarmScheduler.getPermissionStatus()));
  }

  async function applyAlarms(alarms: Alarm[]): Promise<void> {
    // The calls affect different alarms, and a failure of one must not prevent the others.
    const [schedulingResult, cancellationResult] = await Promise.allSettled([
      // Scheduling comes first, because a fallback from AlarmKit changes the reported delivery.
      scheduleAlarms(alarms).then(readPermissionStatus),
      alarmScheduler.cancelAllAlarms({ retainedIds: alarms.map(({ id }) => id) }),
    ]);

    if (schedulingResult.status === 'rejected') store.dispatch(schedulingFailed());
    shouldRetry =
      cancellationResult.status === 'rejected' ||
      selectAlarmState(store.getState()).hasSchedulingFailed;
  }

  const syncAlarms = createSerialTask(async () => {
    const alarms = selectRequiredAlarms(store.getState());
    const run = applyAlarms(alarms);
    if ((await waitWithTimeout(run, SYNC_TIMEOUT_MS)) !== 'timedOut') return;

    store.dispatch(schedulingFailed());
    // The queue moves on, so this run can still overwrite the result of a later one.
    void run.then(() => {
      if (selectRequiredAlarms(store.getState()) !== alarms) store.dispatch(alarmSyncRequested());
    });
  });

  const haveAlarmsChanged = createChangePredicate(
    selectRequiredAlarms,
    (state) => selectSettings(state).alarmSound,
    (state) => selectSettings(state).isVibrationEnabled,
  );

  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      alarmSyncRequested.match(action) ||
      haveAlarmsChanged(action, state, previousState),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      await syncAlarms();
      for (const delayMs of RETRY_DELAYS_MS) {
        if (!shouldRetry) return;
        await listener.delay(delayMs);
        await syncAlarms();
      }
    },
  });

  startListening({
    actionCreator: cookStarted,
    async effect() {
      // Android's prompt needs the channel that the first attempt to schedule creates.
      await syncAlarms();
      await store.dispatch(requestAlarmPermission());
      store.dispatch(permissionRequestEnded());
    },
  });
}
