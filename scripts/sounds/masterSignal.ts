import { mixClips, SAMPLE_RATE_HZ, type Signal, toSampleCount } from './signal';

const PEAK_LIMIT_DBFS = -1.5;
const LIMITER_ATTACK_SECONDS = 0.005;
const LIMITER_RELEASE_SECONDS = 0.08;
const FADE_OUT_SECONDS = 0.1;

const REFLECTIONS = [
  { startSeconds: 0.023, gain: 0.16 },
  { startSeconds: 0.041, gain: 0.11 },
  { startSeconds: 0.067, gain: 0.07 },
  { startSeconds: 0.103, gain: 0.04 },
  { startSeconds: 0.149, gain: 0.02 },
];

function toAmplitude(levelDbfs: number): number {
  return 10 ** (levelDbfs / 20);
}

function addReflections(signal: Signal): Signal {
  return mixClips(signal.length / SAMPLE_RATE_HZ, [
    { startSeconds: 0, gain: 1, signal },
    ...REFLECTIONS.map((reflection) => ({ ...reflection, signal })),
  ]);
}

function normalizeRms(signal: Signal, levelDbfs: number): Signal {
  const meanSquare = signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length;
  const gain = toAmplitude(levelDbfs) / Math.sqrt(meanSquare);
  return signal.map((sample) => sample * gain);
}

/** Lowers `gains` so that a rise from 0 to 1 takes at least `durationSeconds`. */
function limitRiseRate(gains: number[], durationSeconds: number): number[] {
  const maxStep = 1 / toSampleCount(durationSeconds);
  let previousGain = 1;
  return gains.map((gain) => {
    previousGain = Math.min(gain, previousGain + maxStep);
    return previousGain;
  });
}

/** A look-ahead limiter: the gain ramps down before each peak, so no sample is clipped. */
function limitPeaks(signal: Signal): Signal {
  const peakLimit = toAmplitude(PEAK_LIMIT_DBFS);
  const maxGains = signal.map((sample) => Math.min(1, peakLimit / Math.abs(sample)));
  const releaseGains = limitRiseRate(maxGains, LIMITER_RELEASE_SECONDS);
  const gains = limitRiseRate(releaseGains.reverse(), LIMITER_ATTACK_SECONDS).reverse();
  return signal.map((sample, index) => sample * (gains[index] ?? 1));
}

function applyFadeOut(signal: Signal): Signal {
  const fadeSampleCount = toSampleCount(FADE_OUT_SECONDS);
  const lastIndex = signal.length - 1;
  return signal.map((sample, index) => sample * Math.min(1, (lastIndex - index) / fadeSampleCount));
}

/** The result ends at zero, so it loops without a click. */
export function masterSignal(signal: Signal, levelDbfs: number): Signal {
  return applyFadeOut(limitPeaks(normalizeRms(addReflections(signal), levelDbfs)));
}
