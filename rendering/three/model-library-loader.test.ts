import type { AssetReader } from '@/services/asset-reader';
import {
  contentWithModelIds as content,
  diskAssetReader,
  loadTestModelLibrary,
} from '@/tests/support/load-test-model-library';

import { createModelLibraryLoader } from './model-library-loader';
import { getModelSize } from '@/domain/figure/part-bounds';

const [object] = content.objects;
const [surface] = content.surfaces;

function createLoader(readBytes: AssetReader['readBytes']) {
  return createModelLibraryLoader(content, { ...diskAssetReader, readBytes });
}

test.each(content.objects)('loads the model of $id at its sizeM', async ({ id, sizeM }) => {
  const { getGeometry } = await loadTestModelLibrary();

  expect(Math.max(...getModelSize(getGeometry(id)))).toBeCloseTo(sizeM, 4);
});

test('reads each model once for concurrent calls', async () => {
  const readBytes = jest.fn(diskAssetReader.readBytes);
  const loadModelLibrary = createLoader(readBytes);

  await Promise.all([loadModelLibrary(), loadModelLibrary()]);

  expect(readBytes).toHaveBeenCalledTimes(content.objects.length);
});

test('rejects when a model is not a GLB', async () => {
  const loadModelLibrary = createLoader(async () => new ArrayBuffer(16));

  await expect(loadModelLibrary()).rejects.toThrow();
});

test('loads again after a rejection', async () => {
  const readBytes = jest.fn(diskAssetReader.readBytes).mockRejectedValueOnce(new Error('EIO'));
  const loadModelLibrary = createLoader(readBytes);
  await expect(loadModelLibrary()).rejects.toThrow('EIO');

  await expect(loadModelLibrary()).resolves.toHaveProperty('getGeometry');
});

test("uses the object's own finish for a null surfaceId", async () => {
  const { findAppearance } = await loadTestModelLibrary();

  expect(findAppearance(object.id, null)?.finish).toBe(object.finish);
});

test('keeps the surface of a part whose object was removed', async () => {
  const { findAppearance } = await loadTestModelLibrary();

  expect(findAppearance('removed', surface.id)?.finish).toBe(surface.finish);
});

test('returns a visible shape for a removed objectId', async () => {
  const { getGeometry } = await loadTestModelLibrary();

  expect(Math.min(...getModelSize(getGeometry('removed')))).toBeGreaterThan(0.1);
});
