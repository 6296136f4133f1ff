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

/** Returns the first part that `ray` hits within `maxDistance`. */
export function pickPart(
  colliders: readonly Collider[],
  ray: Ray,
  maxDistance = Infinity,
): PartHit | null {
  const candidates: { collider: Collider; distance: number }[] = [];
  for (const collider of colliders) {
    const distance = getEntryDistance(collider.sphere, ray);
    if (distance < maxDistance) {
      candidates.push({ collider, distance });
    }
  }
  candidates.sort((a, b) => a.distance - b.distance);

  let nearestHit: PartHit | null = null;
  let nearestDistance = maxDistance;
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
  const others = colliders.filter((other) => other !== collider);
  const isSampleVisible = (sample: Vector3): boolean => {
    const point = toFigurePoint(collider, sample);
    const ray = new Ray(eyePoint).lookAt(point);
    const occluder = pickPart(others, ray, eyePoint.distanceTo(point));
    // For a sample on the part's far side, its near side may still lie before the occluder.
    return !occluder || castRay(collider, ray, occluder.distance) !== null;
  };

  const { surfaceSamples } = collider.shape.index;
  const minVisibleCount = minVisibleRatio * surfaceSamples.length;
  const maxHiddenCount = surfaceSamples.length - minVisibleCount;
  let visibleCount = 0;
  let hiddenCount = 0;
  // Each sample costs a pick, so the loop ends as soon as the result is certain.
  while (visibleCount < minVisibleCount && hiddenCount <= maxHiddenCount) {
    if (isSampleVisible(surfaceSamples[visibleCount + hiddenCount])) {
      visibleCount++;
    } else {
      hiddenCount++;
    }
  }
  return visibleCount >= minVisibleCount;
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
