import { fetch } from 'expo/fetch';
import { Asset } from 'expo-asset';

import { readCityData } from './readCityData';

// Metro replaces an asset with its numeric id.
jest.mock('../../../assets/data/cities.txt', () => 7);
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

beforeEach(() => {
  const asset = { uri: 'assets_data_cities', localUri: 'file:///cache/cities.txt' };
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync: async () => asset });
  jest.mocked(fetch).mockResolvedValue({ text: async () => 'Peru|Perú|PE' });
});

test('reads the local file of the asset', async () => {
  await readCityData();

  expect(Asset.fromModule).toHaveBeenCalledWith(7);
  expect(fetch).toHaveBeenCalledWith('file:///cache/cities.txt');
});

test('resolves to the text of the file', async () => {
  await expect(readCityData()).resolves.toBe('Peru|Perú|PE');
});
