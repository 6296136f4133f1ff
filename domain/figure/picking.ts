import { Ray, type Sphere, type Vector3 } from 'three';

import { castRay, toFigurePoint, type Collider, type SurfacePoint } from './collider';
import { getSurfaceSamples } from './model-index';
import { getScreenRay, type ScreenPoint, type Viewport } from './projection';

/** In points. */
const TOUCH_RADII = [7, 14, 22];
const TOUCH_RAY_COUNT = 8;
const VISIBILITY_PROBE_COUNT = 6;
const MIN_VISIBLE_PROBE_COUNT = 3;

export interface PartHit extends SurfacePoint {
  collider: Collider;
}

/** Returns the first part that `ray` hits. */
export function pickPart(colliders: readonly Collider[], ray: Ray): PartHit | null {
  const candidates: { collider: Collider; distance: number }[] = [];
  for (const collider of colliders) {
    const distance = getEntryDistance(collider.sphere, ray);
    if (distance < Infinity) {
      candidates.push({ collider, distance });
    }
  }
  candidates.sort((a, b) => a.distance - b.distance);

  let nearestHit: PartHit | null = null;
  let nearestDistance = Infinity;
  for (const { collider, distance } of candidates) {
    // No surface is nearer than its bounding sphere, so the remaining candidates are occluded.
    if (distance >= nearestDistance) {
      break;
    }
    const hit = castRay(collider, ray, nearestDistance);
    if (hit) {
      nearestHit = {
        collider,
        point: hit.point,
        faceNormal: hit.faceNormal,
        distance: hit.distance,
      };
      nearestDistance = hit.distance;
    }
  }
  return nearestHit;
}

/** Returns whether `minProbeCount` of six points on the part `partId` show from `eyePoint`. */
export function isPartVisible(
  colliders: readonly Collider[],
  partId: string,
  eyePoint: Vector3,
  minProbeCount = MIN_VISIBLE_PROBE_COUNT,
): boolean {
  const collider = colliders.find(({ part }) => part.id === partId)!;
  let visibleCount = 0;
  return getSurfaceSamples(collider.shape.index, VISIBILITY_PROBE_COUNT).some((sample) => {
    const ray = new Ray(eyePoint).lookAt(toFigurePoint(collider, sample));
    visibleCount += pickPart(colliders, ray)?.collider === collider ? 1 : 0;
    return visibleCount === minProbeCount;
  });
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
