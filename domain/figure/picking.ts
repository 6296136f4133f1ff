import type { Ray, Sphere } from 'three';

import { getHitDistance, type Collider } from './collider';
import { getScreenRay, type ScreenPoint, type Viewport } from './projection';

const TOUCH_RADII = [7, 14, 22];
const TOUCH_RAY_COUNT = 8;

export interface PartHit {
  collider: Collider;
  distance: number;
}

/** Returns the first part that `ray` hits. */
export function pickPart(colliders: readonly Collider[], ray: Ray): PartHit | null {
  const candidates: PartHit[] = [];
  for (const collider of colliders) {
    const distance = getEntryDistance(collider.sphere, ray);
    if (distance < Infinity) {
      candidates.push({ collider, distance });
    }
  }
  candidates.sort((a, b) => a.distance - b.distance);

  let nearestCollider: Collider | null = null;
  let nearestDistance = Infinity;
  for (const candidate of candidates) {
    // No surface is nearer than its bounding sphere, so the remaining candidates are occluded.
    if (candidate.distance >= nearestDistance) {
      break;
    }
    const distance = getHitDistance(candidate.collider, ray, nearestDistance);
    if (distance < nearestDistance) {
      nearestCollider = candidate.collider;
      nearestDistance = distance;
    }
  }
  return nearestCollider && { collider: nearestCollider, distance: nearestDistance };
}

/**
 * Returns the part under a fingertip. The smallest part near `point` wins, because a larger one
 * can be touched elsewhere. The search widens only while it finds nothing.
 */
export function pickTouchedPart(
  colliders: readonly Collider[],
  viewport: Viewport,
  point: ScreenPoint,
): Collider | null {
  for (const radius of TOUCH_RADII) {
    const touchedColliders = [point, ...getCirclePoints(point, radius)]
      .flatMap((sample) => pickPart(colliders, getScreenRay(viewport, sample))?.collider ?? [])
      .sort((a, b) => a.sphere.radius - b.sphere.radius);
    if (touchedColliders.length > 0) {
      return touchedColliders[0];
    }
  }
  return null;
}

/** Returns Infinity on a miss, and a negative distance when `ray` starts inside or past `sphere`. */
function getEntryDistance({ center, radius }: Sphere, { origin, direction }: Ray): number {
  const x = center.x - origin.x;
  const y = center.y - origin.y;
  const z = center.z - origin.z;
  const centerDistance = x * direction.x + y * direction.y + z * direction.z;
  const offAxisDistanceSquared = x * x + y * y + z * z - centerDistance * centerDistance;
  const halfChordSquared = radius * radius - offAxisDistanceSquared;
  return halfChordSquared < 0 ? Infinity : centerDistance - Math.sqrt(halfChordSquared);
}

function getCirclePoints({ x, y }: ScreenPoint, radius: number): ScreenPoint[] {
  return Array.from({ length: TOUCH_RAY_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / TOUCH_RAY_COUNT;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}
