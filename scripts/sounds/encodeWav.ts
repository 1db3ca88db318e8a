import { SAMPLE_RATE_HZ, type Signal } from './signal';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes `signal` as mono 16-bit linear PCM. */
export function encodeWav(signal: Signal): Buffer {
  const dataByteCount = signal.length * BYTES_PER_SAMPLE;
  const buffer = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);

  buffer.write('RIFF', 0);
  buffer.writeUInt32LE(buffer.length - 8, 4);
  buffer.write('WAVE', 8);

  buffer.write('fmt ', 12);
  buffer.writeUInt32LE(16, 16); // Chunk size
  buffer.writeUInt16LE(1, 20); // Format: linear PCM
  buffer.writeUInt16LE(1, 22); // Channel count
  buffer.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  buffer.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  buffer.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);

  buffer.write('data', 36);
  buffer.writeUInt32LE(dataByteCount, 40);
  signal.forEach((sample, index) => {
    const offset = HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    buffer.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  });
  return buffer;
}
