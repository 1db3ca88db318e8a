import type { SoundName } from '../../types/sound';

/** The files of assets/sounds, which app.config.ts copies into the native projects by name. */
export const SOUND_FILE_NAMES: Record<SoundName, string> = {
  cowbell: 'alarm_cowbell.wav',
  marimba: 'alarm_marimba.wav',
  kitchenBell: 'alarm_kitchen_bell.wav',
  birdsong: 'alarm_birdsong.wav',
  addEgg: 'add_egg.wav',
  chime: 'chime.wav',
};
