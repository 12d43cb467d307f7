import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import type { AssetBase64 } from './assetBase64.types';

export const assetBase64: AssetBase64 = async (asset) => {
  // In a release build this copies the file out of the app's package, with no network.
  const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
  return new File(localUri ?? uri).base64();
};
