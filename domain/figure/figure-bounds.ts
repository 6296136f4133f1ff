import { Box3, type BufferGeometry } from 'three';

import type { Part } from '@/domain/creation';

import { getPartMatrix } from './part-matrix';

/** Returns a figure-space box around `parts`. The box is empty when `parts` is. */
export function getFigureBounds(
  parts: readonly Part[],
  getGeometry: (objectId: string) => BufferGeometry,
): Box3 {
  const bounds = new Box3();
  for (const part of parts) {
    const geometry = getGeometry(part.objectId);
    if (!geometry.boundingBox) {
      geometry.computeBoundingBox();
    }
    bounds.union(geometry.boundingBox!.clone().applyMatrix4(getPartMatrix(part)));
  }
  return bounds;
}
