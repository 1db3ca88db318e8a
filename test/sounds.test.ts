import { readFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE_HZ = 22_050;
const HEADER_BYTE_COUNT = 44;

const ALARM_FILES = [
  'alarm_cowbell.wav',
  'alarm_marimba.wav',
  'alarm_kitchen_bell.wav',
  'alarm_birdsong.wav',
];

function readSoundFile(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../assets/sounds', fileName));
}

function readSamples(fileName: string): number[] {
  const data = readSoundFile(fileName).subarray(HEADER_BYTE_COUNT);
  return Array.from(
    { length: data.length / 2 },
    (_, index) => data.readInt16LE(index * 2) / 32_768,
  );
}

function calculateRmsDbfs(samples: number[]): number {
  return (
    10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length)
  );
}

describe.each([...ALARM_FILES, 'add_egg.wav', 'chime.wav'])('%s', (fileName) => {
  const samples = readSamples(fileName);

  test('is mono 16-bit linear PCM at 22.05 kHz', () => {
    const file = readSoundFile(fileName);

    expect({
      container: file.toString('ascii', 8, 12),
      formatCode: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRateHz: file.readUInt32LE(24),
      bitsPerSample: file.readUInt16LE(34),
      dataByteCount: file.readUInt32LE(40),
    }).toEqual({
      container: 'WAVE',
      formatCode: 1,
      channelCount: 1,
      sampleRateHz: SAMPLE_RATE_HZ,
      bitsPerSample: 16,
      dataByteCount: file.length - HEADER_BYTE_COUNT,
    });
  });

  test('peaks at least 1 dB below full scale', () => {
    expect(samples.find((sample) => sample > 0.89 || sample < -0.89)).toBeUndefined();
  });

  test('is audible in its first 100 ms', () => {
    expect(calculateRmsDbfs(samples.slice(0, SAMPLE_RATE_HZ / 10))).toBeGreaterThan(-20);
  });

  test('starts and ends at zero, so that it loops without a click', () => {
    expect(samples[0]).toBe(0);
    expect(calculateRmsDbfs(samples.slice(-20))).toBeLessThan(-60);
  });
});

test.each([
  ...ALARM_FILES.map((fileName) => ({ fileName, minSeconds: 27, maxSeconds: 30 })),
  { fileName: 'add_egg.wav', minSeconds: 2, maxSeconds: 4 },
  { fileName: 'chime.wav', minSeconds: 1, maxSeconds: 2 },
])('$fileName lasts $minSeconds to $maxSeconds s', ({ fileName, minSeconds, maxSeconds }) => {
  const durationSeconds = readSamples(fileName).length / SAMPLE_RATE_HZ;

  expect(durationSeconds).toBeGreaterThan(minSeconds);
  expect(durationSeconds).toBeLessThan(maxSeconds);
});

test.each([...ALARM_FILES, 'add_egg.wav'])('%s has an RMS level above −14 dBFS', (fileName) => {
  expect(calculateRmsDbfs(readSamples(fileName))).toBeGreaterThan(-14);
});

test('chime.wav has an RMS level below −18 dBFS', () => {
  expect(calculateRmsDbfs(readSamples('chime.wav'))).toBeLessThan(-18);
});
