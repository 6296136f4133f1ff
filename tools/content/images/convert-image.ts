import { readFile } from 'node:fs/promises';

import decodeHeic from 'heic-decode';
import sharp, { type Metadata, type Sharp } from 'sharp';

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

async function openImage(path: string): Promise<Sharp> {
  // sharp's binaries read the header of a HEIC file but lack its codec.
  if ((await readMetadata(path)).compression === 'hevc') {
    const { data, width, height } = await decodeHeic({ buffer: await readFile(path) });
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  // Scanners and cameras write files that decode correctly with warnings.
  return sharp(path, { failOn: 'error' }).autoOrient();
}

/** Passes `encode` an upright, opaque sRGB image without metadata that fits `maxSidePx`. */
export async function convertImage(
  path: string,
  maxSidePx: number,
  encode: (image: Sharp) => Sharp,
): Promise<Buffer> {
  try {
    const image = (await openImage(path))
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' });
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
