import { v5 as uuidV5 } from 'uuid';

import { SOUND_FILE_NAMES } from './soundFiles';
import type { AlarmKitAlarm, AlarmKitModule } from '../../../modules/yolkpeak-alarm-kit';
import type { AlarmKind, AlarmRequest, AlarmScheduler } from '../../types/alarm';

/** AlarmKit accepts only UUIDs. A fixed namespace maps an id to the same UUID in every process. */
const ALARM_UUID_NAMESPACE = '689196a3-3dcd-4874-8e28-88e4166b76e8';

/** An AlarmKit alert always has a stop button. This label is the same in every app language. */
const DEFAULT_STOP_LABEL = 'OK';

function getAlarmUuid(id: string): string {
  return uuidV5(id, ALARM_UUID_NAMESPACE);
}

async function isAuthorized(nativeModule: AlarmKitModule): Promise<boolean> {
  return (await nativeModule.getAuthorization()) === 'authorized';
}

async function getNativeAlarms(nativeModule: AlarmKitModule): Promise<AlarmKitAlarm[]> {
  try {
    return await nativeModule.getAlarms();
  } catch (error) {
    // Without authorization, a rejection is expected and must not block the notifications.
    if (await isAuthorized(nativeModule)) throw error;
    return [];
  }
}

async function removeNativeAlarm(
  nativeModule: AlarmKitModule,
  { uuid, isAlerting }: AlarmKitAlarm,
): Promise<void> {
  try {
    await (isAlerting ? nativeModule.stopAlarm(uuid) : nativeModule.cancelAlarm(uuid));
  } catch (error) {
    // The system's own stop control can delete the alarm after it was listed.
    const alarms = await getNativeAlarms(nativeModule);
    if (alarms.some((alarm) => alarm.uuid === uuid)) throw error;
  }
}

async function cancelNativeAlarm(nativeModule: AlarmKitModule, id: string): Promise<void> {
  const alarms = await getNativeAlarms(nativeModule);
  const alarmUuid = getAlarmUuid(id);
  const alarm = alarms.find(({ uuid }) => uuid === alarmUuid);
  if (alarm) await removeNativeAlarm(nativeModule, alarm);
}

async function cancelAllNativeAlarms(
  nativeModule: AlarmKitModule,
  retainedIds: string[],
): Promise<void> {
  const retainedUuids = retainedIds.map(getAlarmUuid);
  const alarms = await getNativeAlarms(nativeModule);
  const obsoleteAlarms = alarms.filter(({ uuid }) => !retainedUuids.includes(uuid));
  await Promise.all(obsoleteAlarms.map((alarm) => removeNativeAlarm(nativeModule, alarm)));
}

/** Resolves to whether AlarmKit accepted the alarm. */
async function tryScheduleNativeAlarm(
  nativeModule: AlarmKitModule,
  request: AlarmRequest,
): Promise<boolean> {
  try {
    // AlarmKit rejects a UUID that it already holds.
    await cancelNativeAlarm(nativeModule, request.id);
    await nativeModule.scheduleAlarm({
      uuid: getAlarmUuid(request.id),
      fireAtMs: request.fireAtMs,
      title: request.title,
      stopLabel: request.stopLabel ?? DEFAULT_STOP_LABEL,
      soundFileName: SOUND_FILE_NAMES[request.sound],
    });
    return true;
  } catch {
    return false;
  }
}

/**
 * Delivers alarms through AlarmKit where it is authorized, and otherwise through
 * `notificationScheduler`. An id is removed from one before it is added to the other, and
 * `scheduleAlarm` rejects if that removal fails, so that no alarm sounds twice.
 */
export function createAlarmKitScheduler(
  nativeModule: AlarmKitModule | null,
  notificationScheduler: AlarmScheduler,
): AlarmScheduler {
  if (nativeModule === null) return notificationScheduler;

  /** Alarms that AlarmKit rejected although authorized. Silent mode mutes their notifications. */
  const fallbackKindsById = new Map<string, AlarmKind>();

  let finishScheduling: Promise<unknown> = Promise.resolve();

  const routeAlarm: AlarmScheduler['scheduleAlarm'] = async (request) => {
    if (await isAuthorized(nativeModule)) {
      await notificationScheduler.cancelAlarm(request.id);
      // An AlarmKit alarm rings until it is stopped, so only a fallback needs repeats.
      const isCovered =
        request.kind === 'repeat'
          ? ![...fallbackKindsById.values()].includes('finish')
          : await tryScheduleNativeAlarm(nativeModule, request);
      if (isCovered) {
        fallbackKindsById.delete(request.id);
        return 'scheduled';
      }
      fallbackKindsById.set(request.id, request.kind);
    }

    await cancelNativeAlarm(nativeModule, request.id);
    return notificationScheduler.scheduleAlarm(request);
  };

  return {
    ...notificationScheduler,

    async scheduleAlarm(request) {
      if (request.kind === 'chime') return notificationScheduler.scheduleAlarm(request);
      // The route of a repeat depends on that of the finish, which is requested just before it.
      if (request.kind === 'repeat') await Promise.allSettled([finishScheduling]);

      const scheduling = routeAlarm(request);
      if (request.kind === 'finish') finishScheduling = scheduling;
      return scheduling;
    },

    async cancelAlarm(id) {
      fallbackKindsById.delete(id);
      try {
        await cancelNativeAlarm(nativeModule, id);
      } finally {
        await notificationScheduler.cancelAlarm(id);
      }
    },

    async cancelAllAlarms({ retainedIds }) {
      for (const id of fallbackKindsById.keys()) {
        if (!retainedIds.includes(id)) fallbackKindsById.delete(id);
      }
      try {
        await cancelAllNativeAlarms(nativeModule, retainedIds);
      } finally {
        await notificationScheduler.cancelAllAlarms({ retainedIds });
      }
    },

    async getPermissionStatus() {
      const authorization = await nativeModule.getAuthorization();
      const notificationStatus = await notificationScheduler.getPermissionStatus();
      const canRequestPermission =
        authorization === 'notDetermined' || notificationStatus.canRequestPermission;

      // Notification settings and Focus do not affect AlarmKit.
      return authorization === 'authorized' && fallbackKindsById.size === 0
        ? { delivery: 'alarmKit', blockers: [], canRequestPermission }
        : { ...notificationStatus, canRequestPermission };
    },

    async requestPermission() {
      try {
        if ((await nativeModule.getAuthorization()) === 'notDetermined') {
          await nativeModule.requestAuthorization();
        }
      } finally {
        // The chime and the fallback are notifications, whatever the answer was.
        await notificationScheduler.requestPermission();
      }
    },
  };
}
