import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.yolkpeak';
const LIGHT_BACKGROUND_COLOR = '#FFF9F0';
const DARK_BACKGROUND_COLOR = '#14161F';
const ACCENT_COLOR = '#C96A04';

/** The text of the iOS permission prompts, by language and Info.plist key. */
const PURPOSE_STRINGS = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Yolkpeak reads your altitude to work out how long your eggs need. It never saves or shares where you are.',
    ExpoLocationFullAccuracy:
      'Your altitude needs a precise location. Yolkpeak keeps only the altitude.',
    NSAlarmKitUsageDescription:
      'Yolkpeak rings when your eggs are ready, even if your phone is locked or on silent.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Yolkpeak mide tu altitud para calcular cuánto tiempo necesitan los huevos. Nunca guarda ni comparte dónde estás.',
    ExpoLocationFullAccuracy:
      'Para medir tu altitud hace falta la ubicación exacta. Yolkpeak solo guarda la altitud.',
    NSAlarmKitUsageDescription:
      'Yolkpeak suena cuando los huevos están listos, aunque el teléfono esté bloqueado o en silencio.',
  },
};

/** Permissions that Android's manifest merger would add for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's app template and expo-file-system
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Play Install Referrer, through expo-application
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Cloud Messaging, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The required-reason APIs that the dependencies' own privacy manifests declare. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['85F4.1', 'E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** `assetDirectory` is the path of assets/ relative to the Expo project root. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const imageDirectory = `${assetDirectory}/images`;
  const soundDirectory = `${assetDirectory}/sounds`;

  return {
    name: 'Yolkpeak',
    slug: 'yolkpeak',
    description: 'Altitude egg timer',
    version: '1.0.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: `${imageDirectory}/icon.png`,
    locales: { en: { ios: PURPOSE_STRINGS.en }, es: { ios: PURPOSE_STRINGS.es } },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: false,
      icon: {
        light: `${imageDirectory}/icon.png`,
        dark: `${imageDirectory}/icon-dark.png`,
        tinted: `${imageDirectory}/icon-tinted.png`,
      },
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: { NSAlarmKitUsageDescription: PURPOSE_STRINGS.en.NSAlarmKitUsageDescription },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon-foreground.png`,
        backgroundImage: `${imageDirectory}/adaptive-icon-background.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon-monochrome.png`,
      },
      permissions: [
        'android.permission.USE_EXACT_ALARM',
        // For Android 12, which does not have USE_EXACT_ALARM.
        'android.permission.SCHEDULE_EXACT_ALARM',
      ],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PURPOSE_STRINGS.en.NSLocationWhenInUseUsageDescription,
          locationFullAccuracyPermission: PURPOSE_STRINGS.en.ExpoLocationFullAccuracy,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        {
          enableRemoteNotifications: false,
          icon: `${imageDirectory}/notification-icon.png`,
          color: ACCENT_COLOR,
          sounds: [
            `${soundDirectory}/alarm_cowbell.wav`,
            `${soundDirectory}/alarm_marimba.wav`,
            `${soundDirectory}/alarm_kitchen_bell.wav`,
            `${soundDirectory}/alarm_birdsong.wav`,
            `${soundDirectory}/add_egg.wav`,
            `${soundDirectory}/chime.wav`,
          ],
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash-light.png`,
          imageWidth: 180,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: {
            image: `${imageDirectory}/splash-dark.png`,
            backgroundColor: DARK_BACKGROUND_COLOR,
          },
        },
      ],
    ],
  };
}

export default createAppConfig('./assets');
