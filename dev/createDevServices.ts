import { Platform } from 'react-native';

import { createBrowserServices } from './createBrowserServices';
import { createFakeAdBanner } from './fakes/createFakeAdBanner';
import { createPersistentBillingModule } from './fakes/createPersistentBillingModule';
import { createScenario } from './scenarios';
import { createBilling } from '../src/libs/services/createBilling';
import type { Services } from '../src/types/services';
import { createFakeServices } from '../test/fakes/createFakeServices';

function createPlatformServices(): Services {
  if (Platform.OS === 'web') return createBrowserServices();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Some adapters throw on import in a browser.
  return require('../src/libs/services/createDeviceServices').createDeviceServices();
}

/** Billing and ads are always fakes. A scenario runs on storage of its own, in memory. */
export async function createDevServices(scenarioName: string | null): Promise<Services> {
  const services = createPlatformServices();
  if (scenarioName === null) {
    const billing = createBilling(await createPersistentBillingModule(services.storage));
    return { ...services, billing, adBanner: createFakeAdBanner() };
  }

  const scenario = createScenario(scenarioName);
  const fakes = createFakeServices(scenario);
  return {
    ...services,
    adBanner: fakes.adBanner,
    billing: fakes.billing,
    purchaseTokenStore: fakes.purchaseTokenStore,
    storage: fakes.storage,
    alarmScheduler: scenario.alarms ? fakes.alarmScheduler : services.alarmScheduler,
    altitudeLocator: scenario.location ? fakes.altitudeLocator : services.altitudeLocator,
    readCityData: scenario.cityData === undefined ? services.readCityData : fakes.readCityData,
    getDeviceLocale: () => ({ ...services.getDeviceLocale(), ...scenario.locale }),
  };
}
