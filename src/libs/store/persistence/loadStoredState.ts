import { decodeSlice, getBackupKey, getStorageKey } from './storageFormat';
import type { KeyValueStorage } from '../../../types/device';
import { STORED_SLICE_NAMES } from '../../../types/storedState';
import type { StoredSliceName, StoredState } from '../../../types/storedState';

export type LoadedState = { slices: Partial<StoredState>; corruptSliceNames: StoredSliceName[] };

/**
 * Reads every slice and copies each corrupt value to its backup key.
 * Rejects when a read or a backup fails; the caller must then not write.
 */
export async function loadStoredState(
  storage: KeyValueStorage,
): Promise<LoadedState | 'newerVersion'> {
  const storedValues = await Promise.all(
    STORED_SLICE_NAMES.map(async (sliceName) => ({
      sliceName,
      text: await storage.getItem(getStorageKey(sliceName)),
    })),
  );

  const slices: Partial<StoredState> = {};
  const corruptValues = new Map<StoredSliceName, string>();
  for (const { sliceName, text } of storedValues) {
    if (text === null) continue;
    const slice = decodeSlice(sliceName, text);
    if (slice.status === 'newerVersion') return 'newerVersion';
    if (slice.status === 'valid') Object.assign(slices, { [sliceName]: slice.data });
    else corruptValues.set(sliceName, text);
  }

  for (const [sliceName, text] of corruptValues) {
    await storage.setItem(getBackupKey(sliceName), text);
  }
  return { slices, corruptSliceNames: [...corruptValues.keys()] };
}
