import { createChangePredicate } from './createChangePredicate';
import { STORED_SLICE_NAMES } from '../../../types/storedState';
import type { StoredSliceName } from '../../../types/storedState';
import { createSerialTask } from '../../../utils/createSerialTask';
import { encodeSlice, getStorageKey } from '../persistence/storageFormat';
import { noticeRaised } from '../slices/noticeSlice';
import type { ListenerContext, RootState } from '../storeTypes';

const RETRY_DELAY_MS = 5000;

export function addPersistenceListener(
  { store, services, startListening }: ListenerContext,
  corruptSliceNames: StoredSliceName[],
): void {
  const writtenSlices = new Map(STORED_SLICE_NAMES.map((name) => [name, store.getState()[name]]));
  corruptSliceNames.forEach((name) => writtenSlices.delete(name));
  let hasWriteFailed = false;

  const writeChangedSlices = createSerialTask(async () => {
    const state = store.getState();
    const failedSliceNames: StoredSliceName[] = [];

    for (const name of STORED_SLICE_NAMES) {
      if (writtenSlices.get(name) === state[name]) continue;
      // Until history is written, the stored cook is the only record of its eggs.
      if (name === 'cook' && failedSliceNames.includes('history')) continue;
      try {
        await services.storage.setItem(getStorageKey(name), encodeSlice(state[name]));
        writtenSlices.set(name, state[name]);
      } catch {
        failedSliceNames.push(name);
      }
    }

    hasWriteFailed = failedSliceNames.length > 0;
  });

  startListening({
    predicate: createChangePredicate(
      ...STORED_SLICE_NAMES.map((name) => (state: RootState) => state[name]),
    ),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      const hadWriteFailed = hasWriteFailed;
      await writeChangedSlices();
      if (!hasWriteFailed && !hadWriteFailed) return;

      if (hasWriteFailed) store.dispatch(noticeRaised('writeFailed'));
      while (hasWriteFailed) {
        await listener.delay(RETRY_DELAY_MS);
        await writeChangedSlices();
      }
      store.dispatch(noticeRaised('writeRecovered'));
    },
  });
}
