import pLimit from 'p-limit';
import sharp, { type Metadata, type Region, type Sharp } from 'sharp';
import { MathUtils } from 'three';

import type { PhotoRegion } from '@/domain/content';

import { InvalidFileError } from '../problem';
import { convertFromProfile, openHeic } from './heic';

export const MAX_MEGAPIXELS = 210;

// Some formats are decoded whole, so larger pictures are converted one at a time.
const MAX_CONCURRENT_MEGAPIXELS = 30;
const runExclusively = pLimit(1);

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

async function openImage(path: string): Promise<{ image: Sharp; profile?: Buffer }> {
  const { compression, icc, space } = await readMetadata(path);
  if (compression === 'hevc') {
    return openHeic(path, icc);
  }
  // Scanners and cameras write files that decode correctly with warnings.
  const image = sharp(path, { failOn: 'error' }).autoOrient();
  // libvips cannot flatten Lab pixels.
  return { image: space.startsWith('lab') ? image.pipelineColourspace('srgb') : image };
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
  /** A picture with a shorter side is refused. */
  minSidePx?: number;
}

/** Passes `encode` an upright sRGB image without metadata that fits `maxSidePx`. */
export async function convertImage(
  path: string,
  maxSidePx: number,
  encode: (image: Sharp) => Sharp,
  { cropRegion, keepsTransparency = false, minSidePx = 1 }: ConversionOptions = {},
): Promise<Buffer> {
  async function convertPixels(): Promise<Buffer> {
    const { image, profile } = await openImage(path);
    if (cropRegion) {
      image.extract(await getCropRectangle(path, cropRegion));
    }
    image
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten(!keepsTransparency && { background: 'white' });
    return encode(profile ? await convertFromProfile(image, profile) : image).toBuffer();
  }

  const { width, height } = (await readMetadata(path).catch(rejectUnreadableImage)).autoOrient;
  if (Math.min(width, height) < minSidePx) {
    throw new InvalidFileError(
      `has ${width} × ${height} pixels. It needs at least ${minSidePx} on each side.`,
      `Use the original picture, not a thumbnail. ${maxSidePx} pixels or more look best.`,
    );
  }
  const isLarge = (width * height) / 1e6 > MAX_CONCURRENT_MEGAPIXELS;
  return (isLarge ? runExclusively(convertPixels) : convertPixels()).catch(rejectUnreadableImage);
}

function rejectUnreadableImage(cause: unknown): never {
  throw new InvalidFileError(
    'is damaged or is not a picture.',
    'Save it again as JPEG, PNG, WebP, TIFF or HEIC.',
    { cause },
  );
}

/** An uncompressed PNG for further processing. */
export function decodeImage(path: string, maxSidePx: number): Promise<Buffer> {
  return convertImage(path, maxSidePx, (image) => image.png({ compressionLevel: 0 }));
}
