import { DAY_MS } from './time';
import type { Entitlement } from '../types/entitlement';

/** Null unless the trial is running. */
export function getTrialEndMs({ trialStartedAt, hasTrialEnded }: Entitlement): number | null {
  return trialStartedAt === null || hasTrialEnded ? null : Date.parse(trialStartedAt) + DAY_MS;
}

/** Ends the trial after 24 hours, or when the clock is earlier than its start. */
export function advanceTrial(entitlement: Entitlement, nowMs: number): Entitlement {
  const trialEndMs = getTrialEndMs(entitlement);
  if (trialEndMs === null) return entitlement;
  const isWithinTrial = trialEndMs - DAY_MS <= nowMs && nowMs < trialEndMs;
  return isWithinTrial ? entitlement : { ...entitlement, hasTrialEnded: true };
}

export function isProActive(entitlement: Entitlement): boolean {
  return entitlement.isProPurchased || getTrialEndMs(entitlement) !== null;
}
