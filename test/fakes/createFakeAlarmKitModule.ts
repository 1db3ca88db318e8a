import { simulateLatency } from './simulateLatency';
import type {
  AlarmKitAuthorization,
  AlarmKitModule,
  AlarmKitOptions,
} from '../../modules/yolkpeak-alarm-kit';

type FallibleMethod = Exclude<keyof AlarmKitModule, 'getAuthorization'>;

export type FakeAlarmKitBehaviour = {
  authorization: AlarmKitAuthorization;
  promptAnswer: 'authorized' | 'denied';
  failingMethods: FallibleMethod[];
  latencyMs: number;
};

export type FakeAlarmKitModule = AlarmKitModule & {
  behaviour: FakeAlarmKitBehaviour;
  /** By UUID. An alarm is alerting from its `fireAtMs` until it is removed. */
  alarms: Map<string, AlarmKitOptions>;
};

export function createFakeAlarmKitModule(
  overrides: Partial<FakeAlarmKitBehaviour> = {},
): FakeAlarmKitModule {
  const behaviour: FakeAlarmKitBehaviour = {
    authorization: 'authorized',
    promptAnswer: 'authorized',
    failingMethods: [],
    latencyMs: 0,
    ...overrides,
  };
  const alarms = new Map<string, AlarmKitOptions>();

  async function simulateCall(method: FallibleMethod): Promise<void> {
    await simulateLatency(behaviour.latencyMs);
    if (behaviour.authorization === 'unsupported') throw new Error(`${method} requires iOS 26`);
    if (behaviour.failingMethods.includes(method))
      throw new Error(`${method} is in failingMethods`);
  }

  async function removeAlarm(method: 'cancelAlarm' | 'stopAlarm', uuid: string): Promise<void> {
    await simulateCall(method);
    if (!alarms.delete(uuid)) throw new Error(`No alarm has uuid ${uuid}`);
  }

  return {
    behaviour,
    alarms,
    getAuthorization: async () => behaviour.authorization,
    async requestAuthorization() {
      await simulateCall('requestAuthorization');
      if (behaviour.authorization === 'notDetermined')
        behaviour.authorization = behaviour.promptAnswer;
    },
    async getAlarms() {
      await simulateCall('getAlarms');
      return [...alarms.values()].map(({ uuid, fireAtMs }) => ({
        uuid,
        isAlerting: fireAtMs <= Date.now(),
      }));
    },
    async scheduleAlarm(options) {
      await simulateCall('scheduleAlarm');
      if (behaviour.authorization !== 'authorized') {
        throw new Error(`authorization (${behaviour.authorization}) must be authorized`);
      }
      if (alarms.has(options.uuid)) throw new Error(`uuid (${options.uuid}) is already scheduled`);
      alarms.set(options.uuid, options);
    },
    cancelAlarm: (uuid) => removeAlarm('cancelAlarm', uuid),
    stopAlarm: (uuid) => removeAlarm('stopAlarm', uuid),
  };
}
