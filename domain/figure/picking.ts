import { Ray, type Sphere, type Vector3 } from 'three';

import { castRay, toFigurePoint, type Collider, type SurfacePoint } from './collider';
import { getScreenRay, type ScreenPoint, type Viewport } from './projection';

/** In points. */
const TOUCH_RADII = [7, 14, 22];
const TOUCH_RAY_COUNT = 8;
const MIN_VISIBLE_RATIO = 0.5;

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

/** Returns whether at least `minVisibleRatio` of the part `partId` is visible from `eyePoint`. */
export function isPartVisible(
  colliders: readonly Collider[],
  partId: string,
  eyePoint: Vector3,
  minVisibleRatio = MIN_VISIBLE_RATIO,
): boolean {
  const collider = colliders.find(({ part }) => part.id === partId)!;
  const { surfaceSamples } = collider.shape.index;
  let visibleCount = 0;
  return surfaceSamples.some((sample) => {
    const ray = new Ray(eyePoint).lookAt(toFigurePoint(collider, sample));
    visibleCount += pickPart(colliders, ray)?.collider === collider ? 1 : 0;
    return visibleCount >= minVisibleRatio * surfaceSamples.length;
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

/** Returns Infinity on a miss, and a negative distance when `ray` starts inside `sphere`. */
function getEntryDistance({ center, radius }: Sphere, { origin, direction }: Ray): number {
  const x = center.x - origin.x;
  const y = center.y - origin.y;
  const z = center.z - origin.z;
  const centerDistance = x * direction.x + y * direction.y + z * direction.z;
  const offAxisDistanceSquared = x * x + y * y + z * z - centerDistance * centerDistance;
  const halfChordSquared = radius * radius - offAxisDistanceSquared;
  const isBehind = centerDistance < 0 && centerDistance * centerDistance > halfChordSquared;
  return halfChordSquared < 0 || isBehind ? Infinity : centerDistance - Math.sqrt(halfChordSquared);
}

function getCirclePoints({ x, y }: ScreenPoint, radius: number): ScreenPoint[] {
  return Array.from({ length: TOUCH_RAY_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / TOUCH_RAY_COUNT;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}
