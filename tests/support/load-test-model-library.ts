import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import generatedContent from '@/content/generated/content.json';
import { createModelLibraryLoader } from '@/rendering/three/model-library-loader';
import type { AssetReader } from '@/services/asset-reader';
import { bundledContent } from '@/services/bundled-content';

const GENERATED_DIRECTORY = join(__dirname, '../../content/generated');

/** Jest gives every asset the id 1, so each model gets its object's index as its id. */
export const contentWithModelIds = {
  ...bundledContent,
  objects: bundledContent.objects.map((object, index) => ({ ...object, model: index })),
};

/** Reads the models of `contentWithModelIds` from disk. Images have a size and no pixels. */
export const diskAssetReader: AssetReader = {
  async readBytes(assetId) {
    const file = readFileSync(join(GENERATED_DIRECTORY, generatedContent.objects[assetId].model));
    // GLTFLoader checks `instanceof ArrayBuffer`, which Node's own buffers fail in Jest's sandbox.
    const bytes = new ArrayBuffer(file.length);
    new Uint8Array(bytes).set(file);
    return bytes;
  },
  readImage: async () => ({ width: 1, height: 1 }),
};

export const loadTestModelLibrary = createModelLibraryLoader(contentWithModelIds, diskAssetReader);
