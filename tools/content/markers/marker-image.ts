import sharp from 'sharp';

import { CEMENT_COLOR, renderTerrazzoSvg } from './terrazzo';

export const MARKER_MASTER_EXTENSION = '.webp';

/** ARCore's minimum for both sides of a reference image. */
export const MIN_MARKER_SIDE_PX = 300;

// 254 dpi at the default printed width of 15 cm.
const MASTER_SIDE_PX = 1500;
const PHOTO_AREA_RATIO = 1 / 3;
const MAX_PHOTO_SIDE_PX = 0.66 * MASTER_SIDE_PX;
const PHOTO_CORNER_RADIUS_PX = 56;
const PHOTO_BORDER_PX = 18;

const BUNDLED_SHORT_SIDE_PX = 480;

function renderRoundedRectangle(width: number, height: number, radius: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <rect width="${width}" height="${height}" rx="${radius}" fill="${CEMENT_COLOR}"/>
    </svg>`,
  );
}

/** Returns the print master: `photo`, uncropped, inside terrazzo seeded by `sculptureId`. */
export async function generateMarkerMaster(sculptureId: string, photo: Buffer): Promise<Buffer> {
  const { autoOrient: photoSize } = await sharp(photo).metadata();
  const scale = Math.min(
    MASTER_SIDE_PX * Math.sqrt(PHOTO_AREA_RATIO / (photoSize.width * photoSize.height)),
    MAX_PHOTO_SIDE_PX / Math.max(photoSize.width, photoSize.height),
  );
  const width = Math.ceil(photoSize.width * scale);
  const height = Math.ceil(photoSize.height * scale);

  const roundedPhoto = await sharp(photo)
    .autoOrient()
    .resize(width, height)
    .flatten({ background: 'white' })
    .composite([
      { input: renderRoundedRectangle(width, height, PHOTO_CORNER_RADIUS_PX), blend: 'dest-in' },
    ])
    .png({ compressionLevel: 0 })
    .toBuffer();
  const border = renderRoundedRectangle(
    width + 2 * PHOTO_BORDER_PX,
    height + 2 * PHOTO_BORDER_PX,
    PHOTO_CORNER_RADIUS_PX + PHOTO_BORDER_PX,
  );

  return sharp(Buffer.from(renderTerrazzoSvg(sculptureId, MASTER_SIDE_PX)))
    .composite([{ input: border }, { input: roundedPhoto }])
    .removeAlpha()
    .webp({ quality: 78, effort: 2 })
    .toBuffer();
}

/** Returns the opaque JPEG that the AR session registers, from a master or a museum's own image. */
export function encodeBundledMarker(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .autoOrient()
    .resize(BUNDLED_SHORT_SIDE_PX, BUNDLED_SHORT_SIDE_PX, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75, mozjpeg: true })
    .toBuffer();
}
