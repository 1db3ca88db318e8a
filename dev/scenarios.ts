import { createStorePurchase } from './fakes/createFakeBillingModule';
import {
  createAltitude,
  createCook,
  createEggSetup,
  createFavourites,
  createHistory,
  createSettings,
  createSpec,
  createTrial,
} from './sampleData';
import { createFreeScenario, createProScenario } from './scenarioBuilders';
import type { LocationFailure } from '../src/types/altitude';
import type { Season } from '../src/types/settings';
import { pauseCook } from '../src/utils/cookSession';
import { DAY_MS, formatTimestamp } from '../src/utils/time';
import type { Scenario } from '../test/fakes/createFakeServices';

const ONE_EGG = [68];
const THREE_EGGS = [78, 68, 64];
const SIX_EGGS = [72.5, 80, 68, 64, 76, 66];

function createLocationFailureScenario(reason: LocationFailure): Scenario {
  return { location: { result: { status: 'failed', reason } } };
}

function createSeasonScenario(seasonalTheme: Season): Scenario {
  return createProScenario({ settings: createSettings({ seasonalTheme }) });
}

function createAlarmScenario(alarms: Scenario['alarms']): Scenario {
  return createFreeScenario({ cook: createCook(ONE_EGG, 294) }, { alarms });
}

function createBillingScenario(billing: Scenario['billing']): Scenario {
  return createFreeScenario({}, { billing });
}

/** Each scenario is created when selected, because its timestamps are relative to the present. */
export const SCENARIOS = {
  // Launch
  'first-run': () => ({}),
  'storage-read-failed': () => ({ storage: { failingReadKeys: ['yolkpeak.settings'] } }),
  'storage-newer-version': () => ({
    storage: { initialValues: { 'yolkpeak.cook': '{"version":99}' } },
  }),
  'storage-corrupt': () =>
    createFreeScenario({}, { storage: { initialValues: { 'yolkpeak.history': '{' } } }),
  'storage-write-failed': () =>
    createFreeScenario({}, { storage: { failingWriteKeys: ['yolkpeak.eggSetup'] } }),
  'unexpected-error': () => createFreeScenario({}, { locale: { formatLocale: 'invalid tag' } }),

  // Altitude
  'location-found': () => ({ location: {} }),
  'location-pending': () => ({ location: { latencyMs: Infinity } }),
  'location-denied': () => createLocationFailureScenario('permissionDenied'),
  'location-approximate': () => createLocationFailureScenario('approximateOnly'),
  'location-services-off': () => createLocationFailureScenario('servicesDisabled'),
  'location-timeout': () => createLocationFailureScenario('timeout'),
  'location-no-altitude': () => createLocationFailureScenario('noAltitude'),
  'location-out-of-range': () => createLocationFailureScenario('outOfRange'),
  'location-error': () => createLocationFailureScenario('error'),
  'city-data-unreadable': () => ({ cityData: '' }),

  // Timer Setup
  free: () => createFreeScenario(),
  pro: () => createProScenario(),
  spanish: () => createProScenario({}, { locale: { language: 'es', formatLocale: 'es-CO' } }),
  'ad-collapsed': () => createFreeScenario({}, { ad: null }),
  'ad-sponsor': () =>
    createFreeScenario(
      {},
      {
        ad: {
          kind: 'sponsor',
          title: 'Sample sponsor',
          text: 'Egg cups for every peak.',
          url: 'https://example.com',
        },
      },
    ),
  'sea-level-assumed': () =>
    createFreeScenario({ altitude: createAltitude({ altitudeM: 0, source: 'default' }) }),
  'capped-slider': () =>
    createFreeScenario({
      altitude: createAltitude({ altitudeM: 6000 }),
      eggSetup: createEggSetup([80]),
    }),
  'stale-altitude': () =>
    createFreeScenario({
      altitude: createAltitude({
        source: 'gps',
        updatedAt: formatTimestamp(Date.now() - 8 * DAY_MS),
      }),
    }),
  'three-eggs': () => createProScenario({ eggSetup: createEggSetup(THREE_EGGS) }),
  'six-eggs': () => createProScenario({ eggSetup: createEggSetup(SIX_EGGS) }),
  'exact-weight': () =>
    createFreeScenario({ eggSetup: { specs: [createSpec({ weightG: 83.5 })], selectedIndex: 0 } }),
  adjusted: () => createFreeScenario({ settings: createSettings({ adjustmentPercent: 10 }) }),
  spring: () => createSeasonScenario('spring'),
  summer: () => createSeasonScenario('summer'),
  autumn: () => createSeasonScenario('autumn'),
  winter: () => createSeasonScenario('winter'),

  // Cooking
  cooking: () => createFreeScenario({ cook: createCook(ONE_EGG, 294), history: createHistory(4) }),
  'cooking-three-eggs': () => createProScenario({ cook: createCook(THREE_EGGS, 100) }),
  'cooking-six-eggs': () => createProScenario({ cook: createCook(SIX_EGGS, 60) }),
  'add-in-alert': () => createProScenario({ cook: createCook(THREE_EGGS, 238) }),
  paused: () => createFreeScenario({ cook: pauseCook(createCook(ONE_EGG, 294), Date.now()) }),
  'almost-done': () => createFreeScenario({ cook: createCook(ONE_EGG, 450) }),
  done: () => createFreeScenario({ cook: createCook(ONE_EGG, 463) }),
  'done-three-eggs': () => createProScenario({ cook: createCook(THREE_EGGS, 693) }),
  'done-six-eggs': () => createProScenario({ cook: createCook(SIX_EGGS, 753) }),
  'done-late': () => createFreeScenario({ cook: createCook(ONE_EGG, 8000) }),

  // Alarm settings of the device
  'alarm-kit': () => createAlarmScenario({ delivery: 'alarmKit' }),
  'alarm-channel': () => createAlarmScenario({ delivery: 'alarmChannel' }),
  'alarm-notification': () => createAlarmScenario({ delivery: 'notification' }),
  'notifications-denied': () => createAlarmScenario({ permission: 'denied' }),
  'sounds-off': () => createAlarmScenario({ blockers: ['soundsOff'] }),
  'exact-alarms-off': () =>
    createAlarmScenario({ delivery: 'alarmChannel', blockers: ['exactAlarmsOff', 'doNotDisturb'] }),
  'do-not-disturb': () =>
    createAlarmScenario({ delivery: 'alarmChannel', blockers: ['doNotDisturb'] }),
  'scheduling-failed': () => createAlarmScenario({ failingMethods: ['scheduleAlarm'] }),

  // History and Favourites
  'saved-eggs': () =>
    createProScenario({ history: createHistory(5), favourites: createFavourites(4) }),
  'full-lists': () =>
    createProScenario({ history: createHistory(100), favourites: createFavourites(100) }),

  // Pro
  trial: () => createFreeScenario({ entitlement: createTrial(6) }),
  'trial-expired': () =>
    createFreeScenario({ entitlement: createTrial(25), favourites: createFavourites(3) }),
  'price-loading': () => createBillingScenario({ latencyMs: Infinity }),
  'purchase-slow': () => createBillingScenario({ sheetLatencyMs: Infinity }),
  'purchase-pending': () =>
    createBillingScenario({ purchases: [createStorePurchase({ state: 'pending' })] }),
  'purchase-cancelled': () => createBillingScenario({ sheetResult: 'cancelled' }),
  'purchase-failed': () => createBillingScenario({ failingMethods: ['requestPurchase'] }),
  'purchase-already-owned': () => createBillingScenario({ sheetResult: 'alreadyOwned' }),
  'purchase-restorable': () =>
    createBillingScenario({ unsyncedPurchases: [createStorePurchase()] }),
  'purchase-refunded': () => createProScenario({}, { billing: {} }),
  'store-unavailable': () =>
    createBillingScenario({ failingMethods: ['getDisplayPrice', 'getPurchases'] }),
} satisfies Record<string, () => Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function createScenario(name: string): Scenario {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`scenario (${name}) must be one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return SCENARIOS[name as ScenarioName]();
}
