import type { HostInstance } from 'react-native';

import type { AdBanner } from './ad';
import type { AlarmScheduler, CookStatusNotifier } from './alarm';
import type { AltitudeLocator } from './altitude';
import type { Billing, PurchaseTokenStore } from './billing';
import type { AppLifecycle, DeviceLocale, Haptics, KeyValueStorage, SystemUi } from './device';
import type { SoundPlayer } from './sound';

/** Everything that the app needs from the device. An entry point passes it to `<App>`. */
export type Services = {
  adBanner: AdBanner;
  alarmScheduler: AlarmScheduler;
  altitudeLocator: AltitudeLocator;
  appLifecycle: AppLifecycle;
  billing: Billing;
  cookStatusNotifier: CookStatusNotifier;
  haptics: Haptics;
  purchaseTokenStore: PurchaseTokenStore;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  systemUi: SystemUi;
  createId(): string;
  focusScreenReader(element: HostInstance): void;
  getDeviceLocale(): DeviceLocale;
  /** The text of assets/data/cities.txt. */
  readCityData(): Promise<string>;
};
