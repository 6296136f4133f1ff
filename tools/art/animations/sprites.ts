import sharp from 'sharp';
import { Box3, MathUtils, Matrix4, Vector3 } from 'three';

import type { SceneNode, Sprite } from '../lottie/encode-animation';
import type { Point } from '../lottie/properties';
import type { PlacedPart } from '../photo/figure-view';
import { getPartVertices } from '../photo/mesh-geometry';
import {
  createSilhouette,
  CUTOUT_ELEVATION_DEGREES,
  type CutoutRenderer,
} from '../pictures/cutout-renderer';
import { createSingleObject } from '../pictures/figures';
import { assembleFigure } from '../sculptures/assemble-figure';
import type { Composition, ShapeId } from '../sculptures/composition';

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
  renderer: CutoutRenderer,
  parts: PlacedPart[],
  size: number,
  silhouetteColor?: string,
): Promise<Sprite> {
  const sizePx = Math.round(size * PIXELS_PER_UNIT);
  const cutout = await renderer.renderCutout(parts, Math.round(sizePx * SUPERSAMPLING_FACTOR));
  const { data, info } = await sharp(
    silhouetteColor ? await createSilhouette(cutout, silhouetteColor) : cutout,
  )
    .resize(sizePx, sizePx, { fit: 'inside' })
    .webp({ quality: 62, alphaQuality: 25, effort: 6, smartSubsample: true })
    .toBuffer({ resolveWithObject: true });
  return { webp: data, widthPx: info.width, heightPx: info.height, pixelsPerUnit: PIXELS_PER_UNIT };
}

export function renderObjectSprite(
  renderer: CutoutRenderer,
  shape: ShapeId,
  size: number,
  options: Pick<Composition, 'material'> & { silhouetteColor?: string } = {},
): Promise<Sprite> {
  const parts = assembleFigure(createSingleObject(shape, options.material), renderer.getGeometry);
  return renderSprite(renderer, parts, size, options.silhouetteColor);
}

export async function renderFigureNode(
  renderer: CutoutRenderer,
  parts: PlacedPart[],
  unitsPerCm: number,
): Promise<FigureNode> {
  // The renderer's lens is long enough for an orthographic projection to predict its image.
  const projection = new Matrix4()
    .makeScale(unitsPerCm, -unitsPerCm, 0)
    .multiply(new Matrix4().makeRotationX(MathUtils.degToRad(CUTOUT_ELEVATION_DEGREES)));
  const bounds = new Box3().setFromPoints(
    parts
      .flatMap((part) => getPartVertices(part, renderer.getGeometry))
      .map((vertex) => vertex.applyMatrix4(projection)),
  );
  const { x, y } = bounds.getCenter(new Vector3()).round();
  const sprite = await renderSprite(renderer, parts, Math.max(...bounds.getSize(new Vector3())));
  return { sprite, position: [x, y] };
}
