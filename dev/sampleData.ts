import { DEFAULT_LOCALE } from '../src/libs/store/slices/deviceSlice';
import { DEFAULT_EGG_SPEC } from '../src/libs/store/slices/eggSetupSlice';
import { createDefaultSettings } from '../src/libs/store/slices/settingsSlice';
import type { AltitudeSetting } from '../src/types/altitude';
import type { CookSession } from '../src/types/cook';
import type { EggSetup, EggSpec } from '../src/types/egg';
import type { Entitlement } from '../src/types/entitlement';
import type { Favourite } from '../src/types/favourite';
import type { History } from '../src/types/history';
import type { Settings } from '../src/types/settings';
import { createCookSession } from '../src/utils/cookSession';
import { recordCook } from '../src/utils/history';
import { formatTimestamp, HOUR_MS, SECOND_MS } from '../src/utils/time';

const SAMPLE_ALTITUDE_M = 1600;
const SAMPLE_YOLK_TEMPS_C = [64, 68, 78, 72.5];
const FAVOURITE_NAMES = ['Toast soldiers', 'Ramen night', 'Lunchbox', 'Picnic'];

export function createSpec(overrides: Partial<EggSpec> = {}): EggSpec {
  return { ...DEFAULT_EGG_SPEC, ...overrides };
}

function getSampleYolkTempC(index: number): number {
  return SAMPLE_YOLK_TEMPS_C[index % SAMPLE_YOLK_TEMPS_C.length] ?? DEFAULT_EGG_SPEC.yolkTempC;
}

export function createEggSetup(yolkTempsC: number[]): EggSetup {
  return { specs: yolkTempsC.map((yolkTempC) => createSpec({ yolkTempC })), selectedIndex: 0 };
}

export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createDefaultSettings(DEFAULT_LOCALE), ...overrides };
}

export function createAltitude(overrides: Partial<AltitudeSetting> = {}): AltitudeSetting {
  return {
    altitudeM: SAMPLE_ALTITUDE_M,
    source: 'manual',
    accuracyM: null,
    updatedAt: formatTimestamp(Date.now()),
    recheckDismissedAt: null,
    ...overrides,
  };
}

export function createTrial(elapsedHours: number): Entitlement {
  const trialStartedAt = formatTimestamp(Date.now() - elapsedHours * HOUR_MS);
  return { isProPurchased: false, trialStartedAt, hasTrialEnded: false };
}

/** A cook as stored at Start, `elapsedSeconds` ago. The launch applies the elapsed time. */
export function createCook(yolkTempsC: number[], elapsedSeconds: number): CookSession {
  return createCookSession(
    `cook${elapsedSeconds}`,
    createEggSetup(yolkTempsC).specs,
    { altitudeM: SAMPLE_ALTITUDE_M, adjustmentPercent: 0 },
    Date.now() - elapsedSeconds * SECOND_MS,
  );
}

/** Two cooks a day. The newest started 20 minutes ago. */
export function createHistory(entryCount: number): History {
  let history: History = { entries: [], lastRecordedCookId: null };
  for (let index = entryCount - 1; index >= 0; index -= 1) {
    const elapsedSeconds = Math.floor(index / 2) * 86_400 + (1 + (index % 2)) * 1200;
    history = recordCook(history, createCook([getSampleYolkTempC(index)], elapsedSeconds));
  }
  return history;
}

export function createFavourites(favouriteCount: number): Favourite[] {
  return Array.from({ length: favouriteCount }, (_, index) => ({
    id: `favourite${index + 1}`,
    name: FAVOURITE_NAMES[index] ?? `Breakfast ${index + 1}`,
    spec: createSpec({ yolkTempC: getSampleYolkTempC(index) }),
    createdAt: formatTimestamp(Date.now()),
  }));
}
