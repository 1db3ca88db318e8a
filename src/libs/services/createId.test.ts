import { getRandomBytes } from 'expo-crypto';

import { createId } from './createId';

jest.mock('expo-crypto');

test('creates a version 4 UUID from the random bytes of expo-crypto', () => {
  jest
    .mocked(getRandomBytes)
    .mockImplementation((byteCount) => new Uint8Array(byteCount).fill(0x11));

  expect(createId()).toBe('11111111-1111-4111-9111-111111111111');
});
