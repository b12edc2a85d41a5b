import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

async function getAssetFile(assetModule) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri);
}

/** Reads a bundled asset, given the module that importing its file returns. */
export const assets = {
  readBytes: async (assetModule) => (await getAssetFile(assetModule)).bytes(),
  readText: async (assetModule) => (await getAssetFile(assetModule)).text(),
};
