import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import { createSystemUi } from './createSystemUi';

jest.mock('expo-keep-awake');
jest.mock('expo-splash-screen');
jest.mock('expo-system-ui');

const ASYNC_MOCKS = [
  SplashScreen.preventAutoHideAsync,
  activateKeepAwakeAsync,
  deactivateKeepAwake,
  setBackgroundColorAsync,
  Linking.openSettings,
  Linking.openURL,
  Linking.sendIntent,
] as jest.Mock[];

beforeEach(() => {
  jest.clearAllMocks();
  ASYNC_MOCKS.forEach((mock) => mock.mockResolvedValue(undefined));
});

test('holds the splash screen until hideSplashScreen is called', () => {
  const systemUi = createSystemUi();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  systemUi.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies the colour scheme %s as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createSystemUi().setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenCalledWith(expected);
});

test('sets the window background colour', () => {
  createSystemUi().setWindowBackgroundColor('#14161F');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#14161F');
});

test('releases overlapping keep-awake requests independently', () => {
  const systemUi = createSystemUi();
  const releaseFirstRequest = systemUi.keepScreenAwake();
  systemUi.keepScreenAwake();

  releaseFirstRequest();

  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual([['yolkpeak.1'], ['yolkpeak.2']]);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([['yolkpeak.1']]);
});

test('opens the app settings', () => {
  createSystemUi().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens the location settings on Android and the app settings on iOS', () => {
  createSystemUi().openLocationSettings();

  expect({
    intents: jest.mocked(Linking.sendIntent).mock.calls.flat(),
    appSettingsCount: jest.mocked(Linking.openSettings).mock.calls.length,
  }).toEqual(
    Platform.select({
      android: { intents: ['android.settings.LOCATION_SOURCE_SETTINGS'], appSettingsCount: 0 },
      ios: { intents: [], appSettingsCount: 1 },
    }),
  );
});

test('opens a URL', () => {
  createSystemUi().openUrl('https://example.com/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test('logs each rejected native call', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  ASYNC_MOCKS.forEach((mock) => mock.mockRejectedValue(new Error('No current activity')));

  const systemUi = createSystemUi();
  const releaseScreen = systemUi.keepScreenAwake();
  releaseScreen();
  systemUi.setWindowBackgroundColor('#14161F');
  systemUi.openAppSettings();
  systemUi.openLocationSettings();
  systemUi.openUrl('https://example.com/');
  await Promise.resolve();

  expect(warn).toHaveBeenCalledTimes(7);
});
