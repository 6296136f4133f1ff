import { Box3, Vector3 } from 'three';

import type { Part } from '@/domain/creation';

import { createColliders, toModelDirection, type Collider } from './collider';
import { DOWN, type GetGeometry } from './figure';
import { findExtremeVertex } from './triangle-tree';

/** Returns the smallest figure-space box around `parts`. The box is empty when `parts` is. */
export function getFigureBounds(parts: readonly Part[], getGeometry: GetGeometry): Box3 {
  const colliders = createColliders(parts, getGeometry);
  const getLimit = (x: number, y: number, z: number): number =>
    findExtremePart(colliders, new Vector3(x, y, z)).coordinate;

  return new Box3(
    new Vector3(-getLimit(-1, 0, 0), -getLimit(0, -1, 0), -getLimit(0, 0, -1)),
    new Vector3(getLimit(1, 0, 0), getLimit(0, 1, 0), getLimit(0, 0, 1)),
  );
}

/** Returns the height of the lowest point of `parts` above the plinth. */
export function getClearance(parts: readonly Part[], getGeometry: GetGeometry): number {
  return -findExtremePart(createColliders(parts, getGeometry), DOWN).coordinate;
}

interface ExtremePart {
  part: Part | null;
  coordinate: number;
}

/** Returns the part that extends furthest along the unit vector `direction`, and how far. */
export function findExtremePart(colliders: readonly Collider[], direction: Vector3): ExtremePart {
  const upperBounds = colliders.map(({ sphere }) => sphere.center.dot(direction) + sphere.radius);
  let extreme: ExtremePart = { part: null, coordinate: -Infinity };

  // In descending order of their bounding spheres, until no sphere reaches beyond the result.
  for (
    let bound = Math.max(...upperBounds);
    bound > extreme.coordinate;
    bound = Math.max(...upperBounds)
  ) {
    const index = upperBounds.indexOf(bound);
    upperBounds[index] = -Infinity;
    const collider = colliders[index];
    const { part, sphere, shape } = collider;
    const centerCoordinate = sphere.center.dot(direction);
    const modelDirection = toModelDirection(collider, direction);
    const vertex = findExtremeVertex(
      shape.index.tree,
      modelDirection,
      (extreme.coordinate - centerCoordinate) / part.scale,
    );
    if (vertex) {
      extreme = { part, coordinate: centerCoordinate + part.scale * vertex.dot(modelDirection) };
    }
  }
  return extreme;
}
