import * as v from 'valibot';

import { altitudeSettingSchema } from './altitude';
import { cookSessionSchema } from './cook';
import { eggSetupSchema } from './egg';
import { entitlementSchema } from './entitlement';
import { favouriteSchema } from './favourite';
import { historySchema } from './history';
import { settingsSchema } from './settings';

/** In write order. History precedes the cook, so that a crash cannot lose a finished egg. */
export const STORED_SLICE_NAMES = [
  'history',
  'cook',
  'entitlement',
  'altitude',
  'settings',
  'eggSetup',
  'favourites',
] as const;

export const storedSliceSchemas = {
  history: historySchema,
  cook: v.nullable(cookSessionSchema),
  entitlement: entitlementSchema,
  /** Null until the first run is complete. */
  altitude: v.nullable(altitudeSettingSchema),
  settings: settingsSchema,
  eggSetup: eggSetupSchema,
  favourites: v.array(favouriteSchema),
};

export type StoredSliceName = (typeof STORED_SLICE_NAMES)[number];

export type StoredState = {
  [Name in StoredSliceName]: v.InferOutput<(typeof storedSliceSchemas)[Name]>;
};
