import { Box3, Group, Vector3, type Material } from 'three';

import { MAX_PART_COUNT } from '@/domain/creation';
import type { PlinthVariant } from '@/domain/figure/plinth';
import { createContactShadow } from '@/rendering/three/scene/contact-shadow';
import { createPlinth } from '@/rendering/three/scene/plinth';

import { getVertices } from './placed-part';

// Fractions of the figure's longest side.
const FOOTPRINT_HEIGHT_RATIO = 0.06;
const MARGIN_RATIO = 0.07;
const MIN_RADIUS_RATIO = 0.25;

/** Tighter than the app's `getPlinthRadius`, whose margin would fill the width of a photo. */
function getFootprintRadius(points: Vector3[]): number {
  const figureSize = Math.max(...new Box3().setFromPoints(points).getSize(new Vector3()));
  return points
    .filter(({ y }) => y < figureSize * FOOTPRINT_HEIGHT_RATIO)
    .reduce(
      (radius, { x, z }) => Math.max(radius, Math.hypot(x, z) + figureSize * MARGIN_RATIO),
      figureSize * MIN_RADIUS_RATIO,
    );
}

/** The app's plinth and contact shadow. With `material`, the gallery's lights shade the plinth. */
export function createGround(
  variant: PlinthVariant,
  partVertices: Vector3[][],
  material: Material,
): { group: Group; plinthVertices: Vector3[] } {
  const plinth = createPlinth(variant);
  plinth.material = material;
  plinth.receiveShadow = true;

  const shadow = createContactShadow();
  const lowestPartBounds = partVertices
    .map((vertices) => new Box3().setFromPoints(vertices))
    .sort((first, second) => first.min.y - second.min.y)
    .slice(0, MAX_PART_COUNT);
  lowestPartBounds.forEach((bounds, index) => shadow.setPartBounds(index, bounds));
  shadow.setPartCount(lowestPartBounds.length);

  const radius = getFootprintRadius(partVertices.flat());
  const group = new Group().add(plinth, shadow.mesh);
  group.scale.setScalar(radius);
  const plinthVertices = getVertices(plinth.geometry).map((vertex) =>
    vertex.multiplyScalar(radius),
  );
  return { group, plinthVertices };
}
