import { createAction } from '@reduxjs/toolkit';

import type { CookSession } from '../../types/cook';
import type { EggSpec } from '../../types/egg';
import type { Rating } from '../../types/history';

// Actions that more than one slice or listener handles.

export const appLaunched = createAction('app/launched');

export const alarmSyncRequested = createAction('alarms/syncRequested');

/** Idempotent. `cook` is the current cook with every deadline up to `nowMs` applied. */
export const timeAdvanced = createAction<{ nowMs: number; cook: CookSession | null }>(
  'app/timeAdvanced',
);

/** `specs` are as requested, before the altitude caps them. */
export const cookStarted = createAction<{ cook: CookSession; specs: EggSpec[] }>('cook/started');

/** `adjustmentPercent` is the value that the rated cook used. */
export const cookRated = createAction<{
  cookId: string;
  adjustmentPercent: number;
  rating: Rating;
}>('cook/rated');

/** The purchase token is left out, so that it reaches only secure storage. */
export const ownershipConfirmed = createAction<'owned' | 'pending' | 'notOwned'>(
  'purchase/ownershipConfirmed',
);
