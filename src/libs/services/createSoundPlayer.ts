import {
  type AudioPlayer,
  type AudioSource,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import type { SoundName, SoundPlayer } from '../../types/sound';

const SOUND_SOURCES: Record<SoundName, AudioSource> = {
  cowbell: require('../../../assets/sounds/alarm_cowbell.wav'),
  marimba: require('../../../assets/sounds/alarm_marimba.wav'),
  kitchenBell: require('../../../assets/sounds/alarm_kitchen_bell.wav'),
  birdsong: require('../../../assets/sounds/alarm_birdsong.wav'),
  addEgg: require('../../../assets/sounds/add_egg.wav'),
  chime: require('../../../assets/sounds/chime.wav'),
};

export function createSoundPlayer(): SoundPlayer {
  let player: AudioPlayer | null = null;
  let latestCallId = 0;

  function stopSound(): void {
    latestCallId += 1;
    player?.pause();
    player?.release();
    player = null;
  }

  async function playSound(name: SoundName, options: { shouldLoop: boolean }): Promise<void> {
    stopSound();
    const callId = latestCallId;
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    if (callId !== latestCallId) {
      return;
    }
    player = createAudioPlayer(SOUND_SOURCES[name]);
    player.loop = options.shouldLoop;
    player.play();
  }

  return { playSound, stopSound };
}
