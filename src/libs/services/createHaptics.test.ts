import { impactAsync, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { createHaptics } from './createHaptics';

jest.mock('expo-haptics');

const vibrate = jest.spyOn(Vibration, 'vibrate');
const cancel = jest.spyOn(Vibration, 'cancel');

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(selectionAsync).mockResolvedValue();
  jest.mocked(impactAsync).mockResolvedValue();
});

test('plays selection feedback', () => {
  createHaptics().playSelectionFeedback();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('plays a medium impact as start feedback', () => {
  createHaptics().playStartFeedback();

  expect(impactAsync).toHaveBeenCalledWith('medium');
});

test('logs a feedback failure', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const error = new Error('No haptic engine');
  jest.mocked(selectionAsync).mockRejectedValue(error);

  createHaptics().playSelectionFeedback();
  await Promise.resolve();

  expect(warn).toHaveBeenCalledWith(error);
});

test.each([true, false])('vibrates once a second with shouldLoop %s', (shouldLoop) => {
  const expectedPattern = Platform.select({
    android: [0, 600, 400, 600, 400, 600, 400],
    ios: [0, 1000, 1000],
  });

  createHaptics().startVibration({ shouldLoop });

  expect(vibrate).toHaveBeenCalledWith(expectedPattern, shouldLoop);
});

test('cancels a running vibration before starting another', () => {
  createHaptics().startVibration({ shouldLoop: true });

  expect(cancel.mock.invocationCallOrder[0]).toBeLessThan(vibrate.mock.invocationCallOrder[0] ?? 0);
});

test('stops the vibration', () => {
  createHaptics().stopVibration();

  expect(cancel).toHaveBeenCalledTimes(1);
});
