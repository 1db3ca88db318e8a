import * as v from 'valibot';

import { altitudeMSchema } from './altitude';
import { eggSpecSchema, MAX_EGG_COUNT } from './egg';
import { adjustmentPercentSchema } from './settings';
import { timestampSchema } from './timestamp';

export const cookSecondsSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));

const activeEggSchema = v.object({
  id: v.string(),
  /** One-based position on Timer Setup, displayed as "Egg 2". */
  eggNumber: v.number(),
  spec: eggSpecSchema,
  /** Whether the altitude lowered `spec.yolkTempC` below the requested value. */
  isCapped: v.boolean(),
  cookSeconds: cookSecondsSchema,
  addAt: timestampSchema,
  /** `due`: `addAt` has passed and the add-in alert has not been dismissed. */
  state: v.picklist(['waiting', 'due', 'cooking', 'done']),
});

export const cookSessionSchema = v.pipe(
  v.object({
    id: v.string(),
    /** Ordered by `addAt`. A cancelled egg is removed. */
    eggs: v.pipe(v.array(activeEggSchema), v.minLength(1), v.maxLength(MAX_EGG_COUNT)),
    state: v.picklist(['running', 'paused', 'finished']),
    endsAt: timestampSchema,
    pausedRemainingSeconds: v.nullable(cookSecondsSchema),
    alarmStoppedAt: v.nullable(timestampSchema),
    altitudeM: altitudeMSchema,
    adjustmentPercent: adjustmentPercentSchema,
  }),
  v.check((cook) => (cook.state === 'paused') === (cook.pausedRemainingSeconds !== null)),
);

export type ActiveEgg = v.InferOutput<typeof activeEggSchema>;
export type CookSession = v.InferOutput<typeof cookSessionSchema>;
