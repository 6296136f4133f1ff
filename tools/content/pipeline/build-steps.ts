import { convertImage, decodeImage } from '../images/convert-image';
import { encodeBundledMarker, generateMarkerMaster } from '../markers/marker-image';
import { encodeModel } from '../models/encode-model';
import { readModel } from '../models/read-model';
import {
  getMatcapPath,
  renderObjectImage,
  renderSilhouette,
  renderSwatch,
  type Material,
} from '../rendering/render-images';
import type { SourceObject, SourceSculpture, SourceSurface } from '../source/content-source';
import type { BuildStep } from './build-cache';

const PHOTO_SIDE_PX = 960;
const TEXTURE_SIDE_PX = 512;
// 300 dpi across the widest marker that fits on A4.
const MARKER_PRINT_SIDE_PX = 2200;

export function createPhotoStep({ photoPath }: SourceSculpture): BuildStep {
  return {
    name: 'photo',
    inputPaths: [photoPath],
    run: () => convertImage(photoPath, PHOTO_SIDE_PX, (image) => image.webp({ quality: 78 })),
  };
}

export function createMarkerMasterStep({ id, photoPath }: SourceSculpture): BuildStep {
  return {
    name: 'master',
    inputPaths: [photoPath],
    parameters: id,
    run: async () => generateMarkerMaster(id, await decodeImage(photoPath, PHOTO_SIDE_PX)),
  };
}

export function createMarkerStep(markerPath: string): BuildStep {
  return {
    name: 'marker',
    inputPaths: [markerPath],
    run: async () => encodeBundledMarker(await decodeImage(markerPath, MARKER_PRINT_SIDE_PX)),
  };
}

export function createPrintedMarkerStep(markerPath: string): BuildStep {
  return {
    name: 'printed marker',
    inputPaths: [markerPath],
    run: () =>
      convertImage(markerPath, MARKER_PRINT_SIDE_PX, (image) =>
        image.jpeg({ quality: 97, chromaSubsampling: '4:4:4' }),
      ),
  };
}

export function createTextureStep({ texturePath }: SourceSurface): BuildStep {
  return {
    name: 'texture',
    inputPaths: [texturePath],
    run: () =>
      convertImage(texturePath, TEXTURE_SIDE_PX, (image) =>
        image.jpeg({ quality: 80, mozjpeg: true }),
      ),
  };
}

export function createModelStep({ modelPath, sizeM }: SourceObject): BuildStep {
  return {
    name: 'model',
    inputPaths: [modelPath],
    parameters: sizeM,
    run: async () => encodeModel(await readModel(modelPath, sizeM)),
  };
}

export function createObjectImageStep(object: SourceObject): BuildStep {
  return {
    name: 'image',
    inputPaths: [object.modelPath, object.texturePath, getMatcapPath(object.finish)],
    run: async () =>
      renderObjectImage(await readModel(object.modelPath, 1), await readMaterial(object)),
  };
}

export function createSilhouetteStep({ modelPath }: SourceObject): BuildStep {
  return {
    name: 'silhouette',
    inputPaths: [modelPath],
    run: async () => renderSilhouette(await readModel(modelPath, 1)),
  };
}

export function createSwatchStep(surface: SourceSurface): BuildStep {
  return {
    name: 'swatch',
    inputPaths: [surface.texturePath, getMatcapPath(surface.finish)],
    run: async () => renderSwatch(await readMaterial(surface)),
  };
}

async function readMaterial({ texturePath, finish }: SourceSurface): Promise<Material> {
  return { texture: await decodeImage(texturePath, TEXTURE_SIDE_PX), finish };
}
