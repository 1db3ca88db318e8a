import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

export function createId(): string {
  // Without `random`, uuid reads the global `crypto`, which React Native does not define.
  return v4({ random: getRandomBytes(16) });
}
