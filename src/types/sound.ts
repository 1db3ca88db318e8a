export const ALARM_SOUNDS = ['cowbell', 'marimba', 'kitchenBell', 'birdsong'] as const;

export type AlarmSound = (typeof ALARM_SOUNDS)[number];
export type SoundName = AlarmSound | 'addEgg' | 'chime';

export type SoundPlayer = {
  /** Replaces the sound that is playing. The most recent call to either method wins. */
  playSound(name: SoundName, options: { shouldLoop: boolean }): Promise<void>;
  stopSound(): void;
};
