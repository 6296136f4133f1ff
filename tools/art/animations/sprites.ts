import sharp from 'sharp';
import { Box3, MathUtils, Matrix4, Vector3 } from 'three';

import type { SceneNode, Sprite } from '../lottie/encode-animation';
import type { Point } from '../lottie/properties';
import type { ShapeId } from '../objects/sample-objects';
import type { FigureRenderer } from '../photo/figure-renderer';
import type { MaterialId } from '../photo/materials';
import { getPartVertices, type PlacedPart } from '../photo/placed-part';
import { CUTOUT_ELEVATION_DEGREES, renderCutout, type CutoutOptions } from '../pictures/cutout';
import { createSingleObject } from '../pictures/figures';
import { assembleFigure } from '../sculptures/assemble-figure';

/** About 2 pixels a point on a phone. The sprites are compiled into the JavaScript bundle. */
const PIXELS_PER_UNIT = 1.7;
const SUPERSAMPLING_FACTOR = 1.5;

/** `position` is relative to the origin of the figure, so nodes of one figure line up. */
export interface FigureNode extends SceneNode {
  sprite: Sprite;
  position: Point;
}

/** `size` is the longer side of the sprite, in animation units. */
async function renderSprite(
  renderer: FigureRenderer,
  parts: PlacedPart[],
  size: number,
  options: CutoutOptions = {},
): Promise<Sprite> {
  const sizePx = Math.round(size * PIXELS_PER_UNIT);
  const cutoutSizePx = Math.round(sizePx * SUPERSAMPLING_FACTOR);
  const { data, info } = await sharp(await renderCutout(renderer, parts, cutoutSizePx, options))
    .resize(sizePx, sizePx, { fit: 'inside' })
    .webp({ quality: 62, alphaQuality: 25, effort: 6, smartSubsample: true })
    .toBuffer({ resolveWithObject: true });
  return { webp: data, widthPx: info.width, heightPx: info.height, pixelsPerUnit: PIXELS_PER_UNIT };
}

export function renderObjectSprite(
  renderer: FigureRenderer,
  shape: ShapeId,
  size: number,
  { material, ...options }: CutoutOptions & { material?: MaterialId } = {},
): Promise<Sprite> {
  return renderSprite(renderer, assembleFigure(createSingleObject(shape, material)), size, options);
}

export async function renderFigureNode(
  renderer: FigureRenderer,
  parts: PlacedPart[],
  unitsPerCm: number,
): Promise<FigureNode> {
  // The renderer's field of view is narrow enough for an orthographic projection to predict its image.
  const projection = new Matrix4()
    .makeScale(unitsPerCm, -unitsPerCm, 0)
    .multiply(new Matrix4().makeRotationX(MathUtils.degToRad(CUTOUT_ELEVATION_DEGREES)));
  const bounds = new Box3().setFromPoints(
    parts.flatMap(getPartVertices).map((vertex) => vertex.applyMatrix4(projection)),
  );
  const { x, y } = bounds.getCenter(new Vector3()).round();
  const sprite = await renderSprite(renderer, parts, Math.max(...bounds.getSize(new Vector3())));
  return { sprite, position: [x, y] };
}
