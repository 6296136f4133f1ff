import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetId } from '@/domain/content';
import type { AssetReader } from '@/services/asset-reader';

/**
 * Returns the asset with a `file://` URI as its `localUri`. In an Android release build,
 * `Asset.fromModule` marks an image as downloaded and sets `localUri` to a drawable name, which
 * expo-gl cannot open. A new `Asset` has no such mark, so it copies the resource to the cache.
 */
function extractAsset(assetId: AssetId): Promise<Asset> {
  const { name, type, hash, uri, width, height } = Asset.fromModule(assetId);
  return new Asset({ name, type, hash, uri, width, height }).downloadAsync();
}

export const deviceAssetReader: AssetReader = {
  async readBytes(assetId) {
    const { localUri } = await extractAsset(assetId);
    return new File(localUri!).arrayBuffer();
  },
  // expo-gl decodes the file at `localUri` when three uploads the texture.
  readImage: extractAsset,
};
