import { createSignal, type Signal } from './signal';

/** A vibration mode. `ratio` multiplies the fundamental; `decaySeconds` is the time constant. */
export type Mode = { ratio: number; gain: number; decaySeconds: number };

export type Chirp = {
  durationSeconds: number;
  startHz: number;
  endHz: number;
  /** Deviation from the linear sweep at the middle of the chirp. */
  bendHz: number;
};

const ATTACK_SECONDS = 0.002;
/** After 8 time constants a mode is 69 dB down, so truncating it is inaudible. */
const TIME_CONSTANT_COUNT = 8;

/** Sheet metal: inharmonic modes that decay quickly. */
export const COWBELL: Mode[] = [
  { ratio: 1, gain: 0.8, decaySeconds: 0.24 },
  { ratio: 1.49, gain: 1, decaySeconds: 0.18 },
  { ratio: 1.505, gain: 0.3, decaySeconds: 0.2 },
  { ratio: 2.09, gain: 0.7, decaySeconds: 0.13 },
  { ratio: 2.72, gain: 0.55, decaySeconds: 0.1 },
  { ratio: 3.43, gain: 0.45, decaySeconds: 0.06 },
  { ratio: 4.61, gain: 0.3, decaySeconds: 0.035 },
  { ratio: 5.87, gain: 0.2, decaySeconds: 0.02 },
];

/** A wooden bar with its first overtone tuned two octaves up. */
export const MARIMBA: Mode[] = [
  { ratio: 1, gain: 1, decaySeconds: 0.17 },
  { ratio: 2.76, gain: 0.2, decaySeconds: 0.008 },
  { ratio: 4, gain: 0.45, decaySeconds: 0.04 },
];

/** A steel dome. Each pair of close modes beats. */
export const KITCHEN_BELL: Mode[] = [
  { ratio: 1, gain: 1, decaySeconds: 0.3 },
  { ratio: 1.004, gain: 0.4, decaySeconds: 0.3 },
  { ratio: 2.32, gain: 0.55, decaySeconds: 0.12 },
  { ratio: 2.329, gain: 0.25, decaySeconds: 0.1 },
  { ratio: 3.1, gain: 0.5, decaySeconds: 0.008 },
  { ratio: 4.07, gain: 0.3, decaySeconds: 0.03 },
];

/** Harmonic modes, unlike every alarm, so that an alert is not mistaken for the finish. */
export const ALERT_TONE: Mode[] = [
  { ratio: 1, gain: 1, decaySeconds: 0.22 },
  { ratio: 2, gain: 0.4, decaySeconds: 0.16 },
  { ratio: 3, gain: 0.15, decaySeconds: 0.1 },
];

export function synthesizeStrike(modes: Mode[], fundamentalHz: number): Signal {
  const maxDecaySeconds = Math.max(...modes.map((mode) => mode.decaySeconds));
  return createSignal(maxDecaySeconds * TIME_CONSTANT_COUNT, (timeSeconds) => {
    const phase = 2 * Math.PI * fundamentalHz * timeSeconds;
    let sample = 0;
    for (const { ratio, gain, decaySeconds } of modes) {
      sample += gain * Math.exp(-timeSeconds / decaySeconds) * Math.sin(ratio * phase);
    }
    return sample * Math.min(1, timeSeconds / ATTACK_SECONDS);
  });
}

export function synthesizeChirp({ durationSeconds, startHz, endHz, bendHz }: Chirp): Signal {
  return createSignal(durationSeconds, (timeSeconds) => {
    const progress = timeSeconds / durationSeconds;
    // Integrals of the two frequency terms: a linear sweep and half a period of a sine.
    const sweepCycles = timeSeconds * (startHz + ((endHz - startHz) * progress) / 2);
    const bendCycles = (bendHz * durationSeconds * (1 - Math.cos(Math.PI * progress))) / Math.PI;
    const phase = 2 * Math.PI * (sweepCycles + bendCycles);
    return Math.sin(Math.PI * progress) * (Math.sin(phase) + 0.06 * Math.sin(2 * phase));
  });
}
