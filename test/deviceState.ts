import type { FakeServices } from './fakes/createFakeServices';
import type { StoredSliceName, StoredState } from '../src/types/storedState';

/** Parses the stored JSON without the app's decoder. Undefined when the key was never written. */
export function getStoredSlice<Name extends StoredSliceName>(
  { storage }: FakeServices,
  sliceName: Name,
): StoredState[Name] | undefined {
  const text = storage.values.get(`yolkpeak.${sliceName}`);
  return text === undefined ? undefined : JSON.parse(text).data;
}

export function expectNoAlarm(services: FakeServices): void {
  expect(services.alarmScheduler.getScheduledAlarms()).toEqual([]);
  expect(services.alarmScheduler.getDeliveredAlarms()).toEqual([]);
  expect(services.cookStatusNotifier.status).toBeNull();
  expect(services.soundPlayer.sound).toBeNull();
  expect(services.haptics.vibration).toBeNull();
}
