import { Asset } from 'expo-asset';
import { ImageLoader } from 'three';

import type { AssetReader } from '@/services/asset-reader';

export const browserAssetReader: AssetReader = {
  async readBytes(assetId) {
    const { uri } = Asset.fromModule(assetId);
    const response = await fetch(uri);
    if (!response.ok) {
      throw new Error(`GET ${uri} returned status ${response.status}`);
    }
    return response.arrayBuffer();
  },
  readImage: (assetId) => new ImageLoader().loadAsync(Asset.fromModule(assetId).uri),
};
