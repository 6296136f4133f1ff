import { Mesh, SphereGeometry, type BufferGeometry } from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import glossyMatcap from '@/assets/matcaps/matcap_glossy.png';
import matteMatcap from '@/assets/matcaps/matcap_matte.png';
import metalMatcap from '@/assets/matcaps/matcap_metal.png';
import { NEUTRAL_SHAPE_RADIUS_M } from '@/constants/layout';
import type { CollectibleObject, ContentPackage, Surface } from '@/domain/content';
import { getModelShape } from '@/domain/figure/model-shape';
import type { AssetReader } from '@/services/asset-reader';
import type { ModelLibrary, ModelLibraryLoader, SurfaceAppearance } from '@/services/model-library';

export function createModelLibraryLoader(
  content: ContentPackage,
  assetReader: AssetReader,
): ModelLibraryLoader {
  let libraryPromise: Promise<ModelLibrary> | null = null;

  return () => {
    libraryPromise ??= loadModelLibrary(content, assetReader).catch((error: unknown) => {
      libraryPromise = null;
      throw error;
    });
    return libraryPromise;
  };
}

async function loadModelLibrary(
  { objects, surfaces }: ContentPackage,
  assetReader: AssetReader,
): Promise<ModelLibrary> {
  const [geometries, objectAppearances, surfaceAppearances, matte, glossy, metal] =
    await Promise.all([
      loadById(objects, (object) => loadGeometry(object, assetReader)),
      loadById(objects, (object) => loadAppearance(object, assetReader)),
      loadById(surfaces, (surface) => loadAppearance(surface, assetReader)),
      assetReader.readImage(matteMatcap),
      assetReader.readImage(glossyMatcap),
      assetReader.readImage(metalMatcap),
    ]);
  const neutralGeometry = new SphereGeometry(NEUTRAL_SHAPE_RADIUS_M);

  return {
    getGeometry: (objectId) => geometries.get(objectId) ?? neutralGeometry,
    findAppearance: (objectId, surfaceId) =>
      surfaceId === null ? objectAppearances.get(objectId) : surfaceAppearances.get(surfaceId),
    matcapImages: { matte, glossy, metal },
  };
}

async function loadById<Entity extends { id: string }, Value>(
  entities: readonly Entity[],
  loadValue: (entity: Entity) => Promise<Value>,
): Promise<Map<string, Value>> {
  const entries = entities.map(async (entity) => [entity.id, await loadValue(entity)] as const);
  return new Map(await Promise.all(entries));
}

async function loadGeometry(
  { id, model }: CollectibleObject,
  assetReader: AssetReader,
): Promise<BufferGeometry> {
  const { scene } = await new GLTFLoader().parseAsync(await assetReader.readBytes(model), '');
  const mesh = scene.getObjectByProperty('isMesh', true);
  if (!(mesh instanceof Mesh)) {
    throw new Error(`The model of object "${id}" contains no mesh`);
  }
  // Indexed here, one model for each finished read, so that no touch has to wait for it.
  getModelShape(mesh.geometry);
  return mesh.geometry;
}

async function loadAppearance(
  { texture, finish }: CollectibleObject | Surface,
  assetReader: AssetReader,
): Promise<SurfaceAppearance> {
  return { image: await assetReader.readImage(texture), finish };
}
