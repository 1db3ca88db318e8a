import * as v from 'valibot';

import { altitudeMSchema } from '../types/altitude';

/** Uses the storage schema, so that an accepted altitude can always be read back. */
export function isSupportedAltitude(altitudeM: number): boolean {
  return v.is(altitudeMSchema, altitudeM);
}
