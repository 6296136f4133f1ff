import { Box3, Vector3, type BufferGeometry } from 'three';

import type { Part } from '@/domain/creation';

import { getPartMatrix } from './part-matrix';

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
  const { x, y, z } = getModelSize(geometry).clampScalar(MIN_THICKNESS_M, Infinity);
  const { elements } = getPartMatrix(part);
  const getRowLength = (row: number): number =>
    Math.hypot(elements[row] * x, elements[row + 4] * y, elements[row + 8] * z);
  const size = new Vector3(getRowLength(0), getRowLength(1), getRowLength(2));
  return new Box3().setFromCenterAndSize(new Vector3().fromArray(part.position), size);
}
