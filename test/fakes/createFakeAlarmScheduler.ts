import { createEmitter } from './createEmitter';
import { simulateLatency } from './simulateLatency';
import type {
  AlarmBlocker,
  AlarmDelivery,
  AlarmRequest,
  AlarmScheduler,
  NotificationResponse,
} from '../../src/types/alarm';

export type FakeAlarmBehaviour = {
  delivery: AlarmDelivery;
  permission: 'undetermined' | 'granted' | 'denied';
  promptAnswer: 'granted' | 'denied';
  promptLatencyMs: number;
  /** Blockers other than `notificationsOff`, which follows from `permission`. */
  blockers: AlarmBlocker[];
  failingMethods: (keyof AlarmScheduler)[];
  latencyMs: number;
};

export type FakeAlarmScheduler = AlarmScheduler & {
  behaviour: FakeAlarmBehaviour;
  isForegroundSoundEnabled: boolean;
  promptCount: number;
  openedBlockerSettings: AlarmBlocker[];
  /** Alarms that have not fired yet, earliest first. */
  getScheduledAlarms(): AlarmRequest[];
  /** Alarms that have fired and have not been cancelled, earliest first. */
  getDeliveredAlarms(): AlarmRequest[];
  /** With no listener, the response is kept for the next launch. */
  sendResponse(response: NotificationResponse): void;
};

export function createFakeAlarmScheduler(
  overrides: Partial<FakeAlarmBehaviour> = {},
): FakeAlarmScheduler {
  const behaviour: FakeAlarmBehaviour = {
    delivery: 'notification',
    permission: 'granted',
    promptAnswer: 'granted',
    promptLatencyMs: 0,
    blockers: [],
    failingMethods: [],
    latencyMs: 0,
    ...overrides,
  };
  const alarms = new Map<string, AlarmRequest>();
  const responses = createEmitter<NotificationResponse>();
  let launchResponse: NotificationResponse | null = null;

  async function simulateCall(method: keyof AlarmScheduler): Promise<void> {
    await simulateLatency(behaviour.latencyMs);
    if (behaviour.failingMethods.includes(method))
      throw new Error(`${method} is in failingMethods`);
  }

  function getSortedAlarms(): AlarmRequest[] {
    return [...alarms.values()].sort((first, second) => first.fireAtMs - second.fireAtMs);
  }

  const scheduler: FakeAlarmScheduler = {
    behaviour,
    isForegroundSoundEnabled: true,
    promptCount: 0,
    openedBlockerSettings: [],
    async scheduleAlarm(request) {
      await simulateCall('scheduleAlarm');
      if (behaviour.permission !== 'granted') return 'denied';
      alarms.set(request.id, request);
      return 'scheduled';
    },
    async cancelAlarm(id) {
      await simulateCall('cancelAlarm');
      alarms.delete(id);
    },
    async cancelAllAlarms({ retainedIds }) {
      await simulateCall('cancelAllAlarms');
      for (const id of alarms.keys()) {
        if (!retainedIds.includes(id)) alarms.delete(id);
      }
    },
    async getPermissionStatus() {
      await simulateCall('getPermissionStatus');
      const { delivery, permission, blockers } = behaviour;
      return {
        delivery,
        canRequestPermission: permission === 'undetermined',
        blockers: permission === 'granted' ? [...blockers] : ['notificationsOff', ...blockers],
      };
    },
    async requestPermission() {
      await simulateCall('requestPermission');
      if (behaviour.permission !== 'undetermined') return;
      scheduler.promptCount += 1;
      await simulateLatency(behaviour.promptLatencyMs);
      behaviour.permission = behaviour.promptAnswer;
    },
    async openBlockerSettings(blocker) {
      await simulateCall('openBlockerSettings');
      scheduler.openedBlockerSettings.push(blocker);
    },
    setForegroundSoundEnabled(isEnabled) {
      scheduler.isForegroundSoundEnabled = isEnabled;
    },
    addResponseListener(listener) {
      if (launchResponse) listener(launchResponse);
      launchResponse = null;
      return responses.addListener(listener);
    },
    getScheduledAlarms: () => getSortedAlarms().filter((alarm) => alarm.fireAtMs > Date.now()),
    getDeliveredAlarms: () => getSortedAlarms().filter((alarm) => alarm.fireAtMs <= Date.now()),
    sendResponse(response) {
      if (responses.hasListeners()) responses.emitEvent(response);
      else launchResponse = response;
    },
  };
  return scheduler;
}
