import type { Step } from './cookModel';
import { createSpec } from '../../dev/sampleData';
import { startRuntime } from '../../src/libs/startRuntime';
import type { AppStore } from '../../src/libs/store/createAppStore';
import { loadStoredState } from '../../src/libs/store/persistence/loadStoredState';
import {
  addInAlertDismissed,
  cookExtended,
  cookPaused,
  cookResumed,
  eggsCancelled,
  finishAlarmStopped,
} from '../../src/libs/store/slices/cookSlice';
import { settingsChanged } from '../../src/libs/store/slices/settingsSlice';
import { startCook } from '../../src/libs/store/thunks/startCook';
import { applyAtCurrentTime } from '../../src/libs/store/thunks/timeThunks';
import type { AlarmScheduler } from '../../src/types/alarm';
import type { ActiveEgg } from '../../src/types/cook';
import type { FakeServices } from '../fakes/createFakeServices';
import { simulateLatency } from '../fakes/simulateLatency';

type AppProcess = { store: AppStore; terminate(): void };

/** Termination drops the scheduler calls that are still in flight. */
async function startProcess(
  services: FakeServices,
  getLatencyMs: () => number,
): Promise<AppProcess> {
  let isTerminated = false;

  async function delayCall<Result>(callScheduler: () => Promise<Result>): Promise<Result> {
    await simulateLatency(getLatencyMs());
    if (isTerminated) await simulateLatency(Infinity);
    return callScheduler();
  }

  const { scheduleAlarm, cancelAllAlarms, getPermissionStatus } = services.alarmScheduler;
  const alarmScheduler: AlarmScheduler = {
    ...services.alarmScheduler,
    scheduleAlarm: (request) => delayCall(() => scheduleAlarm(request)),
    cancelAllAlarms: (options) => delayCall(() => cancelAllAlarms(options)),
    getPermissionStatus: () => delayCall(getPermissionStatus),
  };

  const loadedState = await loadStoredState(services.storage);
  if (loadedState === 'newerVersion') throw new Error('loadedState must not be newerVersion');
  const runtime = startRuntime({ ...services, alarmScheduler }, loadedState);

  return {
    store: runtime.store,
    terminate() {
      isTerminated = true;
      runtime.dispose();
    },
  };
}

/** Dispatches what the screens dispatch for the same control. */
function dispatchUserAction({ dispatch, getState }: AppStore, step: Step): void {
  const { cook, settings } = getState();
  const eggs = cook?.eggs ?? [];

  function cancelEggs(cancelledEggs: ActiveEgg[]): void {
    const eggIds = cancelledEggs.map((egg) => egg.id);
    dispatch(applyAtCurrentTime((nowMs) => eggsCancelled({ eggIds, nowMs })));
  }

  switch (step.type) {
    case 'start': {
      const specs = step.eggs.map(({ yolkTempC }) => createSpec({ yolkTempC }));
      dispatch(startCook(specs, { shouldReplace: true }));
      break;
    }
    case 'pause':
      dispatch(applyAtCurrentTime(cookPaused));
      break;
    case 'resume':
      dispatch(applyAtCurrentTime(cookResumed));
      break;
    case 'extend':
      dispatch(applyAtCurrentTime(cookExtended));
      break;
    case 'cancelEgg':
      cancelEggs(eggs.filter((egg) => egg.eggNumber === step.eggNumber));
      break;
    case 'cancelAll':
      cancelEggs(eggs);
      break;
    case 'dismiss':
      dispatch(addInAlertDismissed(eggs.filter((egg) => egg.state === 'due')));
      break;
    case 'stop':
      dispatch(applyAtCurrentTime(finishAlarmStopped));
      break;
    case 'toggleChime':
      dispatch(settingsChanged({ isChimeEnabled: !settings.isChimeEnabled }));
      break;
  }
}

/** Runs the app without its screens. `getLatencyMs` gives the duration of each scheduler call. */
export async function createAppDriver(
  services: FakeServices,
  getLatencyMs: () => number,
): Promise<{ applyStep(step: Step): Promise<void>; terminate(): void }> {
  let appProcess = await startProcess(services, getLatencyMs);
  let isForeground = true;

  function setForeground(shouldBeForeground: boolean): void {
    if (isForeground !== shouldBeForeground)
      services.appLifecycle.setForeground(shouldBeForeground);
    isForeground = shouldBeForeground;
  }

  async function applyStep(step: Step): Promise<void> {
    if (step.type === 'relaunch') {
      appProcess.terminate();
      await jest.advanceTimersByTimeAsync(step.elapsedMs);
      appProcess = await startProcess(services, getLatencyMs);
      isForeground = true;
    } else if (step.type === 'elapse') {
      // A backgrounded app is suspended: the clock advances and its timeouts do not run.
      if (isForeground) await jest.advanceTimersByTimeAsync(step.elapsedMs);
      else jest.setSystemTime(Date.now() + step.elapsedMs);
    } else if (step.type === 'background') {
      setForeground(false);
    } else {
      setForeground(true);
      dispatchUserAction(appProcess.store, step);
    }
    await jest.advanceTimersByTimeAsync(0);
  }

  return { applyStep, terminate: () => appProcess.terminate() };
}
