import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import { loadFonts } from './loadFonts';
import type { SystemUi } from '../../types/device';

/** Holds the splash screen until `hideSplashScreen`, so call this before the first render. */
export function createSystemUi(): SystemUi {
  let keepAwakeTagCount = 0;

  SplashScreen.preventAutoHideAsync().catch(console.warn);

  return {
    loadFonts,
    hideSplashScreen() {
      SplashScreen.hide();
    },
    setColorScheme(colorScheme) {
      Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
    },
    setWindowBackgroundColor(color) {
      setBackgroundColorAsync(color).catch(console.warn);
    },
    keepScreenAwake() {
      keepAwakeTagCount += 1;
      const tag = `yolkpeak.${keepAwakeTagCount}`;
      activateKeepAwakeAsync(tag).catch(console.warn);
      return () => {
        deactivateKeepAwake(tag).catch(console.warn);
      };
    },
    openAppSettings() {
      Linking.openSettings().catch(console.warn);
    },
    openLocationSettings() {
      if (Platform.OS === 'android') {
        Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(console.warn);
      } else {
        Linking.openSettings().catch(console.warn);
      }
    },
    openUrl(url) {
      Linking.openURL(url).catch(console.warn);
    },
  };
}
