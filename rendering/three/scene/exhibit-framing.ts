import { Box3, Vector3 } from 'three';

import type { Part } from '@/domain/creation';
import { getModelVertices } from '@/domain/figure/model-index';
import { getPartMatrix } from '@/domain/figure/part-matrix';
import type { OrbitAngles } from '@/domain/orbit-camera';
import type { ModelLibrary } from '@/services/model-library';

import { estimatePartBounds } from './part-bounds';
import { getPlinthRadius } from './plinth';

/** Almost at eye level, as a visitor sees a work on a tall plinth. */
export const EXHIBIT_ANGLES: OrbitAngles = { azimuth: 0, elevation: 0.16 };

/** Returns the bounds for `frameBounds` that keep `parts` and the plinth's top in view as they turn. */
export function getExhibitBounds(parts: readonly Part[], { getGeometry }: ModelLibrary): Box3 {
  const partBounds = parts.map((part) => estimatePartBounds(part, getGeometry(part.objectId)));
  const point = new Vector3();
  let radius = getPlinthRadius(partBounds, 'tall');
  let height = 0;

  for (const part of parts) {
    const matrix = getPartMatrix(part);
    for (const vertex of getModelVertices(getGeometry(part.objectId))) {
      point.copy(vertex).applyMatrix4(matrix);
      radius = Math.max(radius, Math.hypot(point.x, point.z));
      height = Math.max(height, point.y);
    }
  }

  // frameBounds frames the cylinder around the box, and this box is inscribed in the figure's.
  const halfSide = radius / Math.SQRT2;
  return new Box3(new Vector3(-halfSide, 0, -halfSide), new Vector3(halfSide, height, halfSide));
}
