import { createAppLifecycle } from '../src/libs/services/createAppLifecycle';
import { createId } from '../src/libs/services/createId';
import { createSoundPlayer } from '../src/libs/services/createSoundPlayer';
import { createStorage } from '../src/libs/services/createStorage';
import { getDeviceLocale } from '../src/libs/services/getDeviceLocale';
import { loadFonts } from '../src/libs/services/loadFonts';
import { readCityData } from '../src/libs/services/readCityData';
import type { Services } from '../src/types/services';
import { createFakeServices } from '../test/fakes/createFakeServices';

/** The real adapters that work in a browser, and fakes for what a browser lacks. */
export function createBrowserServices(): Services {
  const fakes = createFakeServices({ location: { latencyMs: 1200 } });
  return {
    ...fakes,
    appLifecycle: createAppLifecycle(),
    soundPlayer: createSoundPlayer(),
    storage: createStorage(),
    systemUi: { ...fakes.systemUi, loadFonts },
    createId,
    focusScreenReader: (element) => element.focus(),
    getDeviceLocale() {
      const locale = getDeviceLocale();
      // A browser does not report its measurement system.
      return { ...locale, usesFeet: locale.regionCode === 'US' };
    },
    readCityData,
  };
}
