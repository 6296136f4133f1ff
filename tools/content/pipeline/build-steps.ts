import type { Sharp } from 'sharp';

import type { PhotoRegion } from '@/domain/content';

import { convertImage, decodeImage } from '../images/convert-image';
import { encodeBundledMarker, generateMarkerMaster } from '../markers/marker-image';
import { getMatcapPath, renderSwatch, type Material } from '../rendering/render-images';
import type { SourceSculpture, SourceSurface } from '../source/content-source';
import type { BuildStep } from './build-cache';

const PHOTO_QUALITY = 78;
const PHOTO_SIDE_PX = 960;
const CLOSE_UP_SIDE_PX = 900;
const PLAN_SIDE_PX = 1600;
const LOGO_SIDE_PX = 600;
export const TEXTURE_SIDE_PX = 512;
const MIN_PHOTO_SIDE_PX = 100;
const MIN_GRAPHIC_SIDE_PX = 16;
// 300 dpi across the widest marker that fits on A4.
const MARKER_PRINT_SIDE_PX = 2200;

export function createPhotoStep({ photoPath }: Pick<SourceSculpture, 'photoPath'>): BuildStep {
  return {
    name: 'photo',
    inputPaths: [photoPath],
    run: () =>
      convertImage(photoPath, PHOTO_SIDE_PX, (image) => image.webp({ quality: PHOTO_QUALITY }), {
        minSidePx: MIN_PHOTO_SIDE_PX,
      }),
  };
}

export function createCloseUpStep(
  { photoPath }: SourceSculpture,
  cropRegion: PhotoRegion,
): BuildStep {
  return {
    name: 'close-up',
    inputPaths: [photoPath],
    parameters: cropRegion,
    run: () =>
      convertImage(photoPath, CLOSE_UP_SIDE_PX, (image) => image.webp({ quality: PHOTO_QUALITY }), {
        cropRegion,
      }),
  };
}

export function createPlanStep(planPath: string): BuildStep {
  return createGraphicStep('plan', planPath, PLAN_SIDE_PX);
}

export function createLogoStep(logoPath: string): BuildStep {
  return createGraphicStep('logo', logoPath, LOGO_SIDE_PX);
}

/** For line art, which needs a higher quality than a photo and may be transparent. */
function createGraphicStep(name: string, path: string, maxSidePx: number): BuildStep {
  return {
    name,
    inputPaths: [path],
    run: () =>
      convertImage(path, maxSidePx, (image) => image.webp({ quality: 90, smartSubsample: true }), {
        keepsTransparency: true,
        minSidePx: MIN_GRAPHIC_SIDE_PX,
      }),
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

export function encodeTexture(image: Sharp): Sharp {
  return image.jpeg({ quality: 80, mozjpeg: true });
}

export function createTextureStep({ texturePath }: SourceSurface): BuildStep {
  return {
    name: 'texture',
    inputPaths: [texturePath],
    run: () => convertImage(texturePath, TEXTURE_SIDE_PX, encodeTexture),
  };
}

export function createSwatchStep(surface: SourceSurface): BuildStep {
  return {
    name: 'swatch',
    inputPaths: [surface.texturePath, getMatcapPath(surface.finish)],
    run: async () => renderSwatch(await readMaterial(surface)),
  };
}

export async function readMaterial({ texturePath, finish }: SourceSurface): Promise<Material> {
  return { texture: await decodeImage(texturePath, TEXTURE_SIDE_PX), finish };
}
