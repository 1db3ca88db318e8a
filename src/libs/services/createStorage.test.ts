import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStorage } from './createStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

test('reads the value of a key', async () => {
  jest.mocked(AsyncStorage.getItem).mockResolvedValueOnce('{"version":1}');

  expect(await createStorage().getItem('settings')).toBe('{"version":1}');
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('settings');
});

test('writes the value of a key', async () => {
  await createStorage().setItem('history', '[]');

  expect(AsyncStorage.setItem).toHaveBeenCalledWith('history', '[]');
});

test('rejects when a read fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));

  await expect(createStorage().getItem('settings')).rejects.toThrow('Database is locked');
});

test('rejects when a write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));

  await expect(createStorage().setItem('history', '[]')).rejects.toThrow('Disk is full');
});
