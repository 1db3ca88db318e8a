export const SAMPLE_RATE_HZ = 22_050;

/** Mono samples at `SAMPLE_RATE_HZ`. Full scale is ±1. */
export type Signal = number[];

export type Clip = { startSeconds: number; signal: Signal; gain: number };

export function toSampleCount(durationSeconds: number): number {
  return Math.round(durationSeconds * SAMPLE_RATE_HZ);
}

export function createSignal(
  durationSeconds: number,
  getSample: (timeSeconds: number) => number,
): Signal {
  return Array.from({ length: toSampleCount(durationSeconds) }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
}

/** Sums `clips`, truncating each at `durationSeconds`. */
export function mixClips(durationSeconds: number, clips: Clip[]): Signal {
  const output = createSignal(durationSeconds, () => 0);
  for (const { startSeconds, signal, gain } of clips) {
    const offset = toSampleCount(startSeconds);
    signal.slice(0, output.length - offset).forEach((sample, index) => {
      output[offset + index] = (output[offset + index] ?? 0) + sample * gain;
    });
  }
  return output;
}
