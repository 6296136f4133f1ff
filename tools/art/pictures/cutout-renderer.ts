import sharp from 'sharp';

import { runWithFigureRenderer } from '../photo/figure-renderer';
import type { FigureView, PlacedPart } from '../photo/figure-view';
import { createGeometryLookup, type GeometryLookup } from '../photo/mesh-geometry';
import { readMeshes } from '../photo/source-assets';

export const CUTOUT_ELEVATION_DEGREES = 11;

export interface CutoutRenderer {
  getGeometry: GeometryLookup;
  /** Resolves to a transparent PNG, cropped to its content, of at most `sizePx` on each side. */
  renderCutout(parts: PlacedPart[], sizePx: number, plinth?: FigureView['plinth']): Promise<Buffer>;
}

export async function runWithCutoutRenderer(
  runTask: (renderer: CutoutRenderer) => Promise<void>,
): Promise<void> {
  const getGeometry = createGeometryLookup(await readMeshes());
  await runWithFigureRenderer((renderFigure) =>
    runTask({
      getGeometry,
      async renderCutout(parts, sizePx, plinth = 'none') {
        const png = await renderFigure({
          parts,
          plinth,
          widthPx: sizePx,
          heightPx: sizePx,
          azimuthDegrees: 0,
          elevationDegrees: CUTOUT_ELEVATION_DEGREES,
        });
        return sharp(png)
          .trim({ background: 'transparent', threshold: 0, lineArt: true })
          .toBuffer();
      },
    }),
  );
}

/** Replaces every colour of `png` by `color` and keeps its transparency. */
export async function createSilhouette(png: Buffer, color: string): Promise<Buffer> {
  const { width, height } = await sharp(png).metadata();
  return sharp({ create: { width, height, channels: 4, background: color } })
    .composite([{ input: png, blend: 'dest-in' }])
    .png()
    .toBuffer();
}
