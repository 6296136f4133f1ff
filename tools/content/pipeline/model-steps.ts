import { dirname, join } from 'node:path';

import sharp from 'sharp';
import { BufferGeometryLoader, type BufferGeometry } from 'three';

import { decodeImage } from '../images/convert-image';
import { encodeModel } from '../models/encode-model';
import { listLinkableFiles } from '../models/linked-files';
import { fitGeometry, orientModel } from '../models/orient-model';
import { prepareModel } from '../models/prepare-model';
import { getMatcapPath, renderObjectImage, renderSilhouette } from '../rendering/render-images';
import type { SourceObject, SourceSurface } from '../source/content-source';
import type { BuildCache, BuildStep } from './build-cache';
import { encodeTexture, readMaterial, TEXTURE_SIDE_PX } from './build-steps';

// A scan's texture is fragmented, and bleeds across its pieces when it is reduced further.
const SOURCE_TEXTURE_SIDE_PX = 2048;
const PREVIEW_SIDE_PX = 128;

interface StoredModel {
  geometry: object;
  /** A PNG in base64. */
  bakedTexture: string | null;
}

interface OrientedModel {
  geometry: BufferGeometry;
  texture: Buffer;
}

/** The slow step, on which all others of an object build. */
export function createPreparationStep({ modelPath, texturePath }: SourceObject): BuildStep {
  const linkableFiles = listLinkableFiles(modelPath);
  return {
    name: 'prepared model',
    inputPaths: [
      modelPath,
      ...linkableFiles.map((name) => join(dirname(modelPath), name)),
      ...(texturePath ? [texturePath] : []),
    ],
    parameters: linkableFiles.map((name) => name.normalize('NFC')),
    run: async () => {
      const texture = texturePath ? await decodeImage(texturePath, SOURCE_TEXTURE_SIDE_PX) : null;
      const { geometry, bakedTexture } = await prepareModel(modelPath, texture, TEXTURE_SIDE_PX);
      return JSON.stringify({
        geometry: geometry.toJSON(),
        bakedTexture: bakedTexture && bakedTexture.toString('base64'),
      } satisfies StoredModel);
    },
  };
}

/** A step that converts the prepared model, after orienting it and fitting it to `size`. */
function createDerivedStep(
  name: string,
  object: SourceObject,
  size: number,
  convert: (model: OrientedModel) => Promise<Buffer>,
  extraInputPaths: string[] = [],
): BuildStep {
  const preparation = createPreparationStep(object);
  return {
    name,
    inputPaths: [...preparation.inputPaths, ...extraInputPaths],
    parameters: [preparation.parameters, object.orientation, size],
    run: async (cache: BuildCache) => {
      const stored: StoredModel = JSON.parse((await cache.getResult(preparation)).toString());
      const geometry = new BufferGeometryLoader().parse(stored.geometry);
      return convert({
        geometry: fitGeometry(orientModel(geometry, object.orientation), size),
        texture: stored.bakedTexture
          ? Buffer.from(stored.bakedTexture, 'base64')
          : await decodeImage(object.texturePath, TEXTURE_SIDE_PX),
      });
    },
  };
}

export function createModelStep(object: SourceObject): BuildStep {
  return createDerivedStep('model', object, object.sizeM, ({ geometry }) => encodeModel(geometry));
}

export function createObjectTextureStep(object: SourceObject): BuildStep {
  return createDerivedStep('object texture', object, 1, ({ texture }) =>
    encodeTexture(sharp(texture)).toBuffer(),
  );
}

export function createObjectImageStep(object: SourceObject): BuildStep {
  const { finish } = object;
  return createDerivedStep(
    'image',
    object,
    1,
    ({ geometry, texture }) => renderObjectImage(geometry, { texture, finish }),
    [getMatcapPath(finish)],
  );
}

export function createSilhouetteStep(object: SourceObject): BuildStep {
  return createDerivedStep('silhouette', object, 1, ({ geometry }) => renderSilhouette(geometry));
}

/** A small image for the report, with the object's own texture unless `surface` is given. */
export function createPreviewStep(object: SourceObject, surface?: SourceSurface): BuildStep {
  const { finish } = surface ?? object;
  return createDerivedStep(
    'preview',
    object,
    1,
    async ({ geometry, texture }) => {
      const material = surface ? await readMaterial(surface) : { texture, finish };
      return renderObjectImage(geometry, material, PREVIEW_SIDE_PX);
    },
    [getMatcapPath(finish), ...(surface ? [surface.texturePath] : [])],
  );
}
