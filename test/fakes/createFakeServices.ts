import { createFakeAlarmScheduler } from './createFakeAlarmScheduler';
import type { FakeAlarmBehaviour, FakeAlarmScheduler } from './createFakeAlarmScheduler';
import { createFakeAltitudeLocator } from './createFakeAltitudeLocator';
import type { FakeAltitudeLocator, FakeLocationBehaviour } from './createFakeAltitudeLocator';
import { createFakeStorage } from './createFakeStorage';
import type { FakeStorage, FakeStorageBehaviour } from './createFakeStorage';
import * as device from './deviceFakes';
import { createFakeAdBanner } from '../../dev/fakes/createFakeAdBanner';
import type { FakeAdBanner } from '../../dev/fakes/createFakeAdBanner';
import { createFakeBillingModule } from '../../dev/fakes/createFakeBillingModule';
import type {
  FakeBillingBehaviour,
  FakeBillingModule,
} from '../../dev/fakes/createFakeBillingModule';
import { createBilling } from '../../src/libs/services/createBilling';
import type { Ad } from '../../src/types/ad';
import type { DeviceLocale } from '../../src/types/device';
import type { Services } from '../../src/types/services';
import type { StoredState } from '../../src/types/storedState';

/** Initial stored state plus the behaviour of the fakes. */
export type Scenario = {
  storedState?: Partial<StoredState>;
  storage?: Partial<FakeStorageBehaviour>;
  alarms?: Partial<FakeAlarmBehaviour>;
  location?: Partial<FakeLocationBehaviour>;
  billing?: Partial<FakeBillingBehaviour>;
  ad?: Ad | null;
  locale?: Partial<DeviceLocale>;
  cityData?: string;
};

export type FakeServices = Services & {
  adBanner: FakeAdBanner;
  alarmScheduler: FakeAlarmScheduler;
  altitudeLocator: FakeAltitudeLocator;
  appLifecycle: device.FakeAppLifecycle;
  cookStatusNotifier: device.FakeCookStatusNotifier;
  haptics: device.FakeHaptics;
  purchaseTokenStore: device.FakePurchaseTokenStore;
  soundPlayer: device.FakeSoundPlayer;
  storage: FakeStorage;
  systemUi: device.FakeSystemUi;
  /** The native side of `billing`, which is the real adapter. */
  billingModule: FakeBillingModule;
  locale: DeviceLocale;
};

export function createFakeServices(scenario: Scenario = {}): FakeServices {
  const billingModule = createFakeBillingModule(scenario.billing);
  const locale: DeviceLocale = {
    language: 'en',
    formatLocale: 'en-GB',
    regionCode: 'GB',
    usesFeet: false,
    usesFahrenheit: false,
    uses24HourClock: true,
    timeZone: 'UTC',
    ...scenario.locale,
  };
  let idCount = 0;

  return {
    adBanner: createFakeAdBanner(scenario.ad),
    alarmScheduler: createFakeAlarmScheduler(scenario.alarms),
    altitudeLocator: createFakeAltitudeLocator(scenario.location),
    appLifecycle: device.createFakeAppLifecycle(),
    billing: createBilling(billingModule),
    cookStatusNotifier: device.createFakeCookStatusNotifier(),
    haptics: device.createFakeHaptics(),
    purchaseTokenStore: device.createFakePurchaseTokenStore(),
    soundPlayer: device.createFakeSoundPlayer(),
    storage: createFakeStorage(scenario.storedState, scenario.storage),
    systemUi: device.createFakeSystemUi(),
    createId: () => `id${++idCount}`,
    focusScreenReader() {},
    getDeviceLocale: () => ({ ...locale }),
    readCityData: async () => scenario.cityData ?? '',
    billingModule,
    locale,
  };
}
