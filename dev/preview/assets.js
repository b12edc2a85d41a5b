import { Asset } from 'expo-asset';

function fetchAsset(assetModule) {
  return fetch(Asset.fromModule(assetModule).uri);
}

export const assets = {
  readBytes: async (assetModule) => new Uint8Array(await (await fetchAsset(assetModule)).arrayBuffer()),
  readText: async (assetModule) => (await fetchAsset(assetModule)).text(),
};
