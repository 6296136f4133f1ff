import { Box3, Vector3 } from 'three';

import type { Part } from '@/domain/creation';

import { createColliders, getExtent, type Collider } from './collider';
import { DOWN, type GetGeometry } from './figure';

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
  const getUpperBound = ({ sphere }: Collider): number =>
    sphere.center.dot(direction) + sphere.radius;
  const candidates = [...colliders].sort((a, b) => getUpperBound(b) - getUpperBound(a));

  let extreme: ExtremePart = { part: null, coordinate: -Infinity };
  for (const collider of candidates) {
    if (getUpperBound(collider) <= extreme.coordinate) {
      break;
    }
    const coordinate = collider.sphere.center.dot(direction) + getExtent(collider, direction);
    if (coordinate > extreme.coordinate) {
      extreme = { part: collider.part, coordinate };
    }
  }
  return extreme;
}
