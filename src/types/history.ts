import * as v from 'valibot';

import { altitudeMSchema } from './altitude';
import { cookSecondsSchema } from './cook';
import { eggSpecSchema } from './egg';
import { adjustmentPercentSchema } from './settings';
import { timestampSchema } from './timestamp';

export const MAX_HISTORY_ENTRY_COUNT = 100;
export const RATINGS = ['tooSoft', 'justRight', 'tooFirm'] as const;

const historyEntrySchema = v.object({
  id: v.string(),
  cookId: v.string(),
  spec: eggSpecSchema,
  altitudeM: altitudeMSchema,
  adjustmentPercent: adjustmentPercentSchema,
  cookSeconds: cookSecondsSchema,
  finishedAt: timestampSchema,
  /** Equal for all entries with the same `cookId`. */
  rating: v.nullable(v.picklist(RATINGS)),
});

export const historySchema = v.object({
  /** Newest first. */
  entries: v.array(historyEntrySchema),
  /** Prevents recording a cook twice when history was stored and the finished cook was not. */
  lastRecordedCookId: v.nullable(v.string()),
});

export type Rating = (typeof RATINGS)[number];
export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;
export type History = v.InferOutput<typeof historySchema>;
