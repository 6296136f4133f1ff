import type { Vector3 } from 'three';

import {
  containsPoint,
  getClosestSurfacePoint,
  getExtremePoint,
  offsetCollider,
  type Collider,
} from './collider';

/** Surfaces at most this far apart are in contact. */
export const CONTACT_TOLERANCE_M = 0.001;

const MAX_ROUND_COUNT = 2;
/** Any two surface points give a contact, so they need not be the very closest. */
const SEARCH_ERROR_FACTOR = 1.6;
/** A part that is enclosed by less than this is still in contact. */
const MIN_ENCLOSED_DEPTH_M = 0.003;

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
    if (isInContact(parent, collider, onPart.distance)) {
      return collider;
    }
    const onParent = getClosestSurfacePoint(parent, onPart.point, SEARCH_ERROR_FACTOR);
    if (isInContact(collider, parent, onParent.distance)) {
      return collider;
    }
    if (round === MAX_ROUND_COUNT) {
      return offsetCollider(collider, onParent.point.sub(onPart.point));
    }
    parentPoint = onParent.point;
  }
}

/** `distance` is the signed distance of one surface point of `inner` from the surface of `outer`. */
function isInContact(inner: Collider, outer: Collider, distance: number): boolean {
  return (
    distance <= CONTACT_TOLERANCE_M &&
    (distance > -MIN_ENCLOSED_DEPTH_M || !isEnclosed(inner, outer))
  );
}

function isEnclosed(inner: Collider, outer: Collider): boolean {
  const outward = inner.sphere.center.clone().sub(outer.sphere.center).normalize();
  return (
    inner.sphere.radius < outer.sphere.radius &&
    containsPoint(outer, getExtremePoint(inner, outward), outward)
  );
}
