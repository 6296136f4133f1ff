import { Box3, Vector3, type BufferGeometry } from 'three';

import type { Part } from '@/domain/creation';
import { getPartMatrix } from '@/domain/figure/part-matrix';

/** A model may be a flat sheet, and the shadow's shader divides by each radius. */
const MIN_THICKNESS_M = 0.001;

export function getModelSize(geometry: BufferGeometry): Vector3 {
  if (!geometry.boundingBox) {
    geometry.computeBoundingBox();
  }
  return geometry.boundingBox!.getSize(new Vector3());
}

/**
 * Returns the figure-space box around the ellipsoid that has the model's size. That is close enough
 * for shadows and the plinth, and reads no vertex, so it can run for every part of a drag update.
 */
export function estimatePartBounds(part: Part, geometry: BufferGeometry): Box3 {
  const rows = [new Vector3(), new Vector3(), new Vector3()] as const;
  getPartMatrix(part)
    .scale(getModelSize(geometry).clampScalar(MIN_THICKNESS_M, Infinity))
    .transpose()
    .extractBasis(...rows);
  const size = new Vector3().fromArray(rows.map((row) => row.length()));
  return new Box3().setFromCenterAndSize(new Vector3(...part.position), size);
}
