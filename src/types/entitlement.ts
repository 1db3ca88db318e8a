import * as v from 'valibot';

import { timestampSchema } from './timestamp';

export const entitlementSchema = v.object({
  isProPurchased: v.boolean(),
  /** Null until the trial is used. */
  trialStartedAt: v.nullable(timestampSchema),
  /** Never reset, so that a later clock change cannot revive the trial. */
  hasTrialEnded: v.boolean(),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;
