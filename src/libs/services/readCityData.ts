import { fetch } from 'expo/fetch';
import { Asset } from 'expo-asset';

/** In a release build, `downloadAsync` only resolves the asset to a file on the device. */
export async function readCityData(): Promise<string> {
  const asset = await Asset.fromModule(require('../../../assets/data/cities.txt')).downloadAsync();
  const response = await fetch(asset.localUri ?? asset.uri);
  return response.text();
}
