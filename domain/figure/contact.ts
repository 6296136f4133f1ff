import type { Vector3 } from 'three';

import {
  containsPoint,
  getClosestSurfacePoint,
  getExtremePoint,
  offsetCollider,
  type Collider,
  type SurfacePoint,
} from './collider';

/** Surfaces at most this far apart are in contact. */
export const CONTACT_TOLERANCE_M = 0.001;

const MAX_ROUND_COUNT = 2;
/** Any two surface points give a contact, so they need not be the very closest. */
const SEARCH_ERROR_FACTOR = 1.6;

/**
 * Returns `collider` moved until its surface meets that of `parent`, or itself when they already
 * meet. A mesh-against-mesh test is too slow for a drag, so this projects a point back and forth
 * between the two surfaces, starting from `startPoint` on the surface of `parent`.
 */
export function closeGap(collider: Collider, parent: Collider, startPoint: Vector3): Collider {
  // Most joints overlap, which one ray shows.
  const outward = startPoint.clone().sub(collider.sphere.center).normalize();
  if (containsPoint(collider, startPoint, outward) && !isEnclosed(parent, collider)) {
    return collider;
  }

  let parentPoint = startPoint;
  for (let round = 1; ; round++) {
    const onPart = getClosestSurfacePoint(collider, parentPoint, SEARCH_ERROR_FACTOR);
    if (isInContact(parent, collider, parentPoint, onPart)) {
      return collider;
    }
    const onParent = getClosestSurfacePoint(parent, onPart.point, SEARCH_ERROR_FACTOR);
    if (isInContact(collider, parent, onPart.point, onParent)) {
      return collider;
    }
    if (round === MAX_ROUND_COUNT) {
      return offsetCollider(collider, onParent.point.sub(onPart.point));
    }
    parentPoint = onParent.point;
  }
}

/** `point` lies on the surface of `inner`, and `closest` is its closest point on that of `outer`. */
function isInContact(
  inner: Collider,
  outer: Collider,
  point: Vector3,
  closest: SurfacePoint,
): boolean {
  if (Math.abs(closest.distance) <= CONTACT_TOLERANCE_M) {
    return true;
  }
  // Behind a thin shell, the closest face found may be on its far side, so a ray has to confirm it.
  const isInside = closest.distance < 0 && containsPoint(outer, point, closest.faceNormal);
  return isInside && !isEnclosed(inner, outer);
}

function isEnclosed(inner: Collider, outer: Collider): boolean {
  const outward = inner.sphere.center.clone().sub(outer.sphere.center).normalize();
  return (
    inner.sphere.radius < outer.sphere.radius &&
    containsPoint(outer, getExtremePoint(inner, outward), outward)
  );
}
