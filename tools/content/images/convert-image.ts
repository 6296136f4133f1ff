import { readFile } from 'node:fs/promises';

import decodeHeic from 'heic-decode';
import sharp, { type Metadata, type Region, type Sharp } from 'sharp';
import { MathUtils } from 'three';

import type { PhotoRegion } from '@/domain/content';

import { InvalidFileError } from '../problem';

export const MAX_MEGAPIXELS = 100;

// libvips caches by file name, and would return a replaced file's previous pixels.
sharp.cache(false);

function readMetadata(path: string): Promise<Metadata> {
  return sharp(path, { limitInputPixels: false }).metadata();
}

/** Reads only the header. An unreadable file counts as 0: converting it reports the problem. */
export function countMegapixels(path: string): Promise<number> {
  return readMetadata(path).then(
    ({ width, height }) => (width * height) / 1e6,
    () => 0,
  );
}

/** The upright picture's width divided by its height. Reads only the header. */
export async function readAspectRatio(path: string): Promise<number> {
  const { width, height } = (await readMetadata(path)).autoOrient;
  return Math.round((width / height) * 10_000) / 10_000;
}

async function openImage(path: string): Promise<Sharp> {
  // sharp's binaries read the header of a HEIC file but lack its codec.
  if ((await readMetadata(path)).compression === 'hevc') {
    const { data, width, height } = await decodeHeic({ buffer: await readFile(path) });
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  // Scanners and cameras write files that decode correctly with warnings.
  return sharp(path, { failOn: 'error' }).autoOrient();
}

/** The square around `region`, moved and reduced as far as needed to lie inside the picture. */
async function getCropRectangle(path: string, { x, y, radius }: PhotoRegion): Promise<Region> {
  const { width, height } = (await readMetadata(path)).autoOrient;
  const sidePx = Math.min(Math.ceil(2 * radius * width), width, height);
  return {
    left: MathUtils.clamp(Math.round(x * width - sidePx / 2), 0, width - sidePx),
    top: MathUtils.clamp(Math.round(y * height - sidePx / 2), 0, height - sidePx),
    width: sidePx,
    height: sidePx,
  };
}

interface ConversionOptions {
  cropRegion?: PhotoRegion;
  /** Otherwise transparent areas become white. */
  keepsTransparency?: boolean;
}

/** Passes `encode` an upright sRGB image without metadata that fits `maxSidePx`. */
export async function convertImage(
  path: string,
  maxSidePx: number,
  encode: (image: Sharp) => Sharp,
  { cropRegion, keepsTransparency = false }: ConversionOptions = {},
): Promise<Buffer> {
  try {
    const image = await openImage(path);
    if (cropRegion) {
      image.extract(await getCropRectangle(path, cropRegion));
    }
    image
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten(!keepsTransparency && { background: 'white' });
    return await encode(image).toBuffer();
  } catch (cause) {
    throw new InvalidFileError(
      'is damaged or is not a picture.',
      'Save it again as JPEG, PNG, WebP, TIFF or HEIC.',
      { cause },
    );
  }
}

/** An uncompressed PNG for further processing. */
export function decodeImage(path: string, maxSidePx: number): Promise<Buffer> {
  return convertImage(path, maxSidePx, (image) => image.png({ compressionLevel: 0 }));
}
