import { Box3, Vector3 } from 'three';

import type { Part } from '@/domain/creation';
import { getFigureBounds } from '@/domain/figure/figure-bounds';
import type { ModelLibrary } from '@/services/model-library';

import { getPlinthRadius } from './plinth';

/** The part of the plinth's side that a frame includes, relative to the plinth's radius. */
const VISIBLE_PLINTH_HEIGHT_RATIO = 0.2;

/** Returns the bounds to frame for `parts` with the top of a tall plinth, around its axis. */
export function getExhibitBounds(parts: readonly Part[], modelLibrary: ModelLibrary): Box3 {
  const partBounds = parts.map((part) => getFigureBounds([part], modelLibrary.getGeometry));
  const plinthRadius = getPlinthRadius(partBounds, 'tall');
  const partRadii = partBounds.map(({ min, max }) =>
    Math.hypot(Math.max(-min.x, max.x), Math.max(-min.z, max.z)),
  );
  const height = Math.max(0, ...partBounds.map(({ max }) => max.y));
  // frameBounds frames the cylinder around the box, so the box is inscribed in the figure's.
  const halfSide = Math.max(plinthRadius, ...partRadii) / Math.SQRT2;

  return new Box3(
    new Vector3(-halfSide, -plinthRadius * VISIBLE_PLINTH_HEIGHT_RATIO, -halfSide),
    new Vector3(halfSide, height, halfSide),
  );
}
