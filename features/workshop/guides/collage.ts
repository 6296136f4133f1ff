import { Quaternion, Vector3 } from 'three';

import type { Part } from '@/domain/creation';
import { UP, type Figure } from '@/domain/figure/figure';
import { getFigureBounds } from '@/domain/figure/figure-bounds';
import { getModelSize } from '@/domain/figure/part-bounds';
import { getObjectImageRotation, OBJECT_IMAGE_FILL_RATIO } from '@/domain/object-image';

/** Fractions of the picture's width and height. */
const LOOSE_PIECES = [
  { x: 0.62, y: 0.18, rotationRad: 0.3 },
  { x: 0.3, y: 0.48, rotationRad: -0.3 },
  { x: 0.66, y: 0.78, rotationRad: 0.15 },
];
const LOOSE_PIECE_WIDTH_FRACTION = 0.6;

/** A square object image. `x` and `y` are its centre, and all lengths are in points. */
export interface CollagePiece {
  objectId: string;
  x: number;
  y: number;
  size: number;
  /** Clockwise. */
  rotationRad: number;
}

/** Approximates the front view of `figure`, standing on the picture's lower edge. Back to front. */
export function createCollage(figure: Figure, width: number, height: number): CollagePiece[] {
  const { min, max } = getFigureBounds(figure.parts, figure.getGeometry);
  const pointsPerMeter = Math.min(width / (max.x - min.x), height / max.y);

  function createPiece({ objectId, position, rotation, scale }: Part): CollagePiece {
    const modelSize = getModelSize(figure.getGeometry(objectId));
    const sizeM = (Math.max(modelSize.x, modelSize.y) * scale) / OBJECT_IMAGE_FILL_RATIO;
    return {
      objectId,
      x: width / 2 + (position[0] - (min.x + max.x) / 2) * pointsPerMeter,
      y: height - position[1] * pointsPerMeter,
      size: sizeM * pointsPerMeter,
      rotationRad:
        getRoll(new Quaternion(...rotation)) - getRoll(getObjectImageRotation(modelSize)),
    };
  }

  return [...figure.parts].sort((a, b) => a.position[2] - b.position[2]).map(createPiece);
}

export function createLooseCollage(
  objectIds: readonly string[],
  width: number,
  height: number,
): CollagePiece[] {
  return LOOSE_PIECES.map(({ x, y, rotationRad }, index) => ({
    objectId: objectIds[Math.floor(((index + 0.5) * objectIds.length) / LOOSE_PIECES.length)],
    x: x * width,
    y: y * height,
    size: width * LOOSE_PIECE_WIDTH_FRACTION,
    rotationRad,
  }));
}

/** Returns how far `rotation` leans a model clockwise, as seen from the front. */
function getRoll(rotation: Quaternion): number {
  const { x, y } = new Vector3().copy(UP).applyQuaternion(rotation);
  return Math.atan2(x, y);
}
