import * as v from 'valibot';

import { timestampSchema } from './timestamp';

export const MIN_ALTITUDE_M = -400;
export const MAX_ALTITUDE_M = 6000;

export const altitudeMSchema = v.pipe(
  v.number(),
  v.minValue(MIN_ALTITUDE_M),
  v.maxValue(MAX_ALTITUDE_M),
);

export const altitudeSettingSchema = v.object({
  altitudeM: altitudeMSchema,
  source: v.picklist(['gps', 'manual', 'default']),
  /** Vertical accuracy of a GPS altitude. */
  accuracyM: v.nullable(v.number()),
  updatedAt: timestampSchema,
  recheckDismissedAt: v.nullable(timestampSchema),
});

export type AltitudeSetting = v.InferOutput<typeof altitudeSettingSchema>;
export type AltitudeReading = Pick<AltitudeSetting, 'altitudeM' | 'source' | 'accuracyM'>;

export type LocationFailure =
  | 'permissionDenied'
  | 'approximateOnly'
  | 'servicesDisabled'
  | 'timeout'
  | 'noAltitude'
  | 'outOfRange'
  | 'error';

export type AltitudeFix = { altitudeM: number; accuracyM: number | null };

export type LocationResult =
  | { status: 'found'; fix: AltitudeFix }
  | { status: 'failed'; reason: LocationFailure }
  | { status: 'aborted' };

export type AltitudeLocator = {
  /**
   * Requests permission, then waits for a fix that has an altitude. A returned `altitudeM` is
   * rounded to 10 m and within the supported range. Never rejects.
   */
  locateAltitude(signal: AbortSignal): Promise<LocationResult>;
};
