import { fetch } from 'expo/fetch';

import { createAdBanner } from './createAdBanner';
import { createAlarmKitScheduler } from './createAlarmKitScheduler';
import { createAltitudeLocator } from './createAltitudeLocator';
import { createAppLifecycle } from './createAppLifecycle';
import { createBilling } from './createBilling';
import { createCookStatusNotifier } from './createCookStatusNotifier';
import { createHaptics } from './createHaptics';
import { createId } from './createId';
import { createNotificationScheduler } from './createNotificationScheduler';
import { createPurchaseTokenStore } from './createPurchaseTokenStore';
import { createSoundPlayer } from './createSoundPlayer';
import { createStorage } from './createStorage';
import { createSystemUi } from './createSystemUi';
import { focusScreenReader } from './focusScreenReader';
import { getDeviceLocale } from './getDeviceLocale';
import { readCityData } from './readCityData';
import { getAlarmKitModule } from '../../../modules/yolkpeak-alarm-kit';
import { getBillingModule } from '../../../modules/yolkpeak-billing';
import type { Services } from '../../types/services';

/** The real implementation of every service. */
export function createDeviceServices(): Services {
  return {
    adBanner: createAdBanner({ adUrl: process.env.EXPO_PUBLIC_AD_URL, fetch }),
    alarmScheduler: createAlarmKitScheduler(getAlarmKitModule(), createNotificationScheduler()),
    altitudeLocator: createAltitudeLocator(),
    appLifecycle: createAppLifecycle(),
    billing: createBilling(getBillingModule()),
    cookStatusNotifier: createCookStatusNotifier(),
    haptics: createHaptics(),
    purchaseTokenStore: createPurchaseTokenStore(),
    soundPlayer: createSoundPlayer(),
    storage: createStorage(),
    systemUi: createSystemUi(),
    createId,
    focusScreenReader,
    getDeviceLocale,
    readCityData,
  };
}
