import sharp from 'sharp';

import type { PlinthVariant } from '@/domain/figure/plinth';

import type { FigureRenderer } from '../photo/figure-renderer';
import type { PlacedPart } from '../photo/placed-part';

export const CUTOUT_ELEVATION_DEGREES = 11;

export interface CutoutOptions {
  plinth?: PlinthVariant;
  /** Replaces every colour and keeps the transparency. */
  silhouetteColor?: string;
}

/** Resolves to a transparent PNG, cropped to its content, of at most `sizePx` on each side. */
export async function renderCutout(
  renderer: FigureRenderer,
  parts: PlacedPart[],
  sizePx: number,
  { plinth = 'none', silhouetteColor }: CutoutOptions,
): Promise<Buffer> {
  const png = await renderer.renderFigure({
    parts,
    plinth,
    widthPx: sizePx,
    heightPx: sizePx,
    azimuthDegrees: 0,
    elevationDegrees: CUTOUT_ELEVATION_DEGREES,
  });
  const cutout = await sharp(png)
    .trim({ background: 'transparent', threshold: 0, lineArt: true })
    .toBuffer();
  return silhouetteColor ? createSilhouette(cutout, silhouetteColor) : cutout;
}

async function createSilhouette(png: Buffer, color: string): Promise<Buffer> {
  const { width, height } = await sharp(png).metadata();
  return sharp({ create: { width, height, channels: 4, background: color } })
    .composite([{ input: png, blend: 'dest-in' }])
    .png()
    .toBuffer();
}
