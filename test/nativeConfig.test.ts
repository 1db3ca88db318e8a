import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageLock from '../package-lock.json';
import { SOUND_FILE_NAMES } from '../src/libs/services/soundFiles';
import { LANGUAGES } from '../src/types/device';

const PROJECT_ROOT = path.join(__dirname, '..');

function introspectConfig(): ExpoConfig {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

/** Introspection omits the packages' own manifests, which Gradle merges at build time. */
function readPackagePermissions(): string[] {
  return Object.keys(packageLock.packages)
    .map((directory) => path.join(PROJECT_ROOT, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => xml.match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g) ?? []);
}

const config = introspectConfig();
const { android, ios } = config._internal?.modResults;

describe('Android', () => {
  const { manifest }: AndroidManifest = android.manifest;
  const entries = (manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const blockedPermissions = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);

  test('requests only the permissions that the app uses', () => {
    const permissions = [
      ...entries.map((entry) => entry['android:name']),
      ...readPackagePermissions(),
    ].filter((permission) => !blockedPermissions.includes(permission));

    expect(new Set(permissions)).toEqual(
      new Set([
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.INTERNET',
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.USE_EXACT_ALARM',
        'android.permission.VIBRATE',
      ]),
    );
  });

  test.each([
    'android.permission.READ_APP_BADGE',
    'android.permission.USE_BIOMETRIC',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('blocks %s, which a Gradle dependency declares', (permission) => {
    expect(blockedPermissions).toContain(permission);
  });

  test('disables cloud backup', () => {
    expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  test('has purpose strings for alarms and foreground location only', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSAlarmKitUsageDescription',
      'NSLocationTemporaryUsageDescriptionDictionary',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test("uses no library's default purpose string", () => {
    expect(JSON.stringify(ios.infoPlist)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test.each(LANGUAGES)('has every purpose string in the language %s', (language) => {
    expect(config.locales?.[language]).toEqual({
      ios: {
        ExpoLocationFullAccuracy: expect.stringContaining('Yolkpeak'),
        NSAlarmKitUsageDescription: expect.stringContaining('Yolkpeak'),
        NSLocationWhenInUseUsageDescription: expect.stringContaining('Yolkpeak'),
      },
    });
  });

  test("declares the app's languages", () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('declares no tracking and no collected data', () => {
    expect(config.ios?.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('assets', () => {
  const assetPaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g) ?? [];

  test.each(Object.values(SOUND_FILE_NAMES))('%s is a notification sound', (fileName) => {
    expect(assetPaths).toContain(`./assets/sounds/${fileName}`);
  });

  test('every referenced file exists', () => {
    const missingPaths = assetPaths.filter(
      (assetPath) => !existsSync(path.join(PROJECT_ROOT, assetPath)),
    );

    expect(missingPaths).toEqual([]);
  });
});
