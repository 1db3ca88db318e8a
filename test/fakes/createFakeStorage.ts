import { simulateLatency } from './simulateLatency';
import { encodeSlice, getStorageKey } from '../../src/libs/store/persistence/storageFormat';
import type { KeyValueStorage } from '../../src/types/device';
import { STORED_SLICE_NAMES } from '../../src/types/storedState';
import type { StoredState } from '../../src/types/storedState';

export type FakeStorageBehaviour = {
  /** Raw values by key, which override those of `storedState`. */
  initialValues: Record<string, string>;
  failingReadKeys: string[];
  failingWriteKeys: string[];
  /** Later writes never complete, as when the process is terminated. */
  remainingWriteCount: number;
};

export type FakeStorage = KeyValueStorage & {
  behaviour: FakeStorageBehaviour;
  values: Map<string, string>;
  /** The key of each completed write, in order. */
  writtenKeys: string[];
};

export function createFakeStorage(
  storedState: Partial<StoredState> = {},
  overrides: Partial<FakeStorageBehaviour> = {},
): FakeStorage {
  const behaviour: FakeStorageBehaviour = {
    initialValues: {},
    failingReadKeys: [],
    failingWriteKeys: [],
    remainingWriteCount: Infinity,
    ...overrides,
  };
  const encodedSlices = STORED_SLICE_NAMES.flatMap((name) => {
    const slice = storedState[name];
    return slice === undefined ? [] : [[getStorageKey(name), encodeSlice(slice)] as const];
  });
  const values = new Map([...encodedSlices, ...Object.entries(behaviour.initialValues)]);
  const writtenKeys: string[] = [];

  return {
    behaviour,
    values,
    writtenKeys,
    async getItem(key) {
      if (behaviour.failingReadKeys.includes(key)) throw new Error(`${key} is in failingReadKeys`);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      if (behaviour.failingWriteKeys.includes(key))
        throw new Error(`${key} is in failingWriteKeys`);
      if (behaviour.remainingWriteCount === 0) await simulateLatency(Infinity);
      behaviour.remainingWriteCount -= 1;
      values.set(key, value);
      writtenKeys.push(key);
    },
  };
}
