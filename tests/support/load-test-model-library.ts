import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createModelLibraryLoader } from '@/rendering/three/model-library-loader';
import type { AssetReader } from '@/services/asset-reader';
import collectionJson from '@/tests/fixtures/collection/content.json';
import { testContent } from '@/tests/support/test-content';

const COLLECTION_DIRECTORY = join(__dirname, '../fixtures/collection');

/** Jest gives every asset the id 1, so each model gets its object's index as its id. */
export const contentWithModelIds = {
  ...testContent,
  objects: testContent.objects.map((object, index) => ({ ...object, model: index })),
};

/** Reads the models of `contentWithModelIds` from disk. Images have a size and no pixels. */
export const diskAssetReader: AssetReader = {
  async readBytes(assetId) {
    const file = readFileSync(join(COLLECTION_DIRECTORY, collectionJson.objects[assetId].model));
    // GLTFLoader checks `instanceof ArrayBuffer`, which Node's own buffers fail in Jest's sandbox.
    const bytes = new ArrayBuffer(file.length);
    new Uint8Array(bytes).set(file);
    return bytes;
  },
  readImage: async () => ({ width: 1, height: 1 }),
};

export const loadTestModelLibrary = createModelLibraryLoader(contentWithModelIds, diskAssetReader);
