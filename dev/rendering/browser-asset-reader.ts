import { Asset } from 'expo-asset';
import { ImageLoader } from 'three';

import type { AssetId } from '@/domain/content';
import type { AssetReader } from '@/services/asset-reader';

async function fetchAsset(assetId: AssetId): Promise<Response> {
  const { uri } = Asset.fromModule(assetId);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response;
}

export const browserAssetReader: AssetReader = {
  readBytes: async (assetId) => (await fetchAsset(assetId)).arrayBuffer(),
  readImage: (assetId) => new ImageLoader().loadAsync(Asset.fromModule(assetId).uri),
};
