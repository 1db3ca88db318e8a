import * as v from 'valibot';

import { storedSliceSchemas } from '../../../types/storedState';
import type { StoredSliceName, StoredState } from '../../../types/storedState';

const FORMAT_VERSION = 1;

const envelopeSchema = v.looseObject({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });

type DecodedSlice =
  { status: 'valid'; data: StoredState[StoredSliceName] } | { status: 'corrupt' | 'newerVersion' };

export function getStorageKey(sliceName: StoredSliceName): string {
  return `yolkpeak.${sliceName}`;
}

export function getBackupKey(sliceName: StoredSliceName): string {
  return `${getStorageKey(sliceName)}.backup`;
}

export function encodeSlice(data: StoredState[StoredSliceName]): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function decodeSlice(sliceName: StoredSliceName, text: string): DecodedSlice {
  const envelope = v.safeParse(v.pipe(v.string(), v.parseJson(), envelopeSchema), text);
  if (!envelope.success) return { status: 'corrupt' };
  if (envelope.output.version > FORMAT_VERSION) return { status: 'newerVersion' };

  const slice = v.safeParse(storedSliceSchemas[sliceName], envelope.output.data);
  return slice.success ? { status: 'valid', data: slice.output } : { status: 'corrupt' };
}
