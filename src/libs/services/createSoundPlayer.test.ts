import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundPlayer } from './createSoundPlayer';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play: jest.fn(), pause: jest.fn(), release: jest.fn() })),
  setAudioModeAsync: jest.fn(async () => {}),
}));
// The preset gives every asset the same id.
jest.mock('../../../assets/sounds/alarm_cowbell.wav', () => 'alarm_cowbell.wav');
jest.mock('../../../assets/sounds/alarm_marimba.wav', () => 'alarm_marimba.wav');
jest.mock('../../../assets/sounds/alarm_kitchen_bell.wav', () => 'alarm_kitchen_bell.wav');
jest.mock('../../../assets/sounds/alarm_birdsong.wav', () => 'alarm_birdsong.wav');
jest.mock('../../../assets/sounds/add_egg.wav', () => 'add_egg.wav');
jest.mock('../../../assets/sounds/chime.wav', () => 'chime.wav');

beforeEach(() => {
  jest.clearAllMocks();
});

function getFirstAudioPlayer() {
  return jest.mocked(createAudioPlayer).mock.results[0]?.value;
}

test.each([
  ['cowbell', 'alarm_cowbell.wav'],
  ['marimba', 'alarm_marimba.wav'],
  ['kitchenBell', 'alarm_kitchen_bell.wav'],
  ['birdsong', 'alarm_birdsong.wav'],
  ['addEgg', 'add_egg.wav'],
  ['chime', 'chime.wav'],
] as const)('plays %s from %s', async (name, expectedSource) => {
  await createSoundPlayer().playSound(name, { shouldLoop: false });

  expect(createAudioPlayer).toHaveBeenCalledWith(expectedSource);
  expect(getFirstAudioPlayer().play).toHaveBeenCalledTimes(1);
});

test.each([true, false])('sets loop to shouldLoop (%s)', async (shouldLoop) => {
  await createSoundPlayer().playSound('cowbell', { shouldLoop });

  expect(getFirstAudioPlayer().loop).toBe(shouldLoop);
});

test('plays in silent mode and ducks other audio', async () => {
  await createSoundPlayer().playSound('cowbell', { shouldLoop: true });

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'duckOthers',
  });
});

test('pauses and releases the player once when stopped twice', async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.playSound('cowbell', { shouldLoop: true });

  soundPlayer.stopSound();
  soundPlayer.stopSound();

  expect(getFirstAudioPlayer().pause).toHaveBeenCalledTimes(1);
  expect(getFirstAudioPlayer().release).toHaveBeenCalledTimes(1);
});

test('stops the current sound when another one is played', async () => {
  const soundPlayer = createSoundPlayer();
  await soundPlayer.playSound('cowbell', { shouldLoop: true });

  await soundPlayer.playSound('marimba', { shouldLoop: false });

  expect(getFirstAudioPlayer().pause).toHaveBeenCalledTimes(1);
});

test('does not start a sound that was stopped while the audio mode was being set', async () => {
  const soundPlayer = createSoundPlayer();
  const playback = soundPlayer.playSound('cowbell', { shouldLoop: true });

  soundPlayer.stopSound();
  await playback;

  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('plays only the last of two concurrent sounds', async () => {
  const soundPlayer = createSoundPlayer();

  await Promise.all([
    soundPlayer.playSound('cowbell', { shouldLoop: true }),
    soundPlayer.playSound('marimba', { shouldLoop: true }),
  ]);

  expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([['alarm_marimba.wav']]);
});

test('rejects when the audio mode cannot be set', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('No audio session'));

  await expect(createSoundPlayer().playSound('chime', { shouldLoop: false })).rejects.toThrow(
    'No audio session',
  );
});
