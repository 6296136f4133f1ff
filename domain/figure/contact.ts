import { Box3, type Vector3 } from 'three';

import { getClosestSurfacePoint, getSurfaceSamples, type Collider } from './collider';

/** Surfaces at most this far apart are in contact. */
export const CONTACT_TOLERANCE_M = 0.0015;
/** A part at most this far from another snaps into contact with it. */
export const SNAP_DISTANCE_M = 0.018;

/** The distance from any surface point to the nearest sample, relative to the part's radius. */
const SAMPLE_SPACING_RATIO = 0.25;
const MAX_REFINEMENT_COUNT = 4;
/** Refinement stops when a round leaves more than this share of the gap. */
const CONVERGENCE_RATIO = 0.8;

export interface Contact {
  targetPartId: string;
  /** Lies on the target's surface. */
  point: Vector3;
  /** The offset that moves the part's nearest surface point onto `point`. */
  gap: Vector3;
}

/** Returns the candidate that `collider` touches, else the nearest one within `maxGapM`. */
export function findJoinTarget(
  collider: Collider,
  candidates: readonly Collider[],
  maxGapM: number,
): Contact | null {
  // Relative distance ranks a large part before the small details that are joined to it.
  const getRelativeDistance = ({ sphere }: Collider): number =>
    sphere.center.distanceTo(collider.sphere.center) / sphere.radius;
  const nearbyCandidates = candidates
    .filter(
      ({ sphere }) => collider.sphere.distanceToPoint(sphere.center) - sphere.radius < maxGapM,
    )
    .sort((a, b) => getRelativeDistance(a) - getRelativeDistance(b));

  let nearestContact: Contact | null = null;
  let nearestGapM = maxGapM;
  for (const candidate of nearbyCandidates) {
    const contact = findContact(collider, candidate, nearestGapM);
    if (contact) {
      nearestContact = contact;
      nearestGapM = contact.gap.length();
      if (nearestGapM <= CONTACT_TOLERANCE_M) {
        break;
      }
    }
  }
  return nearestContact;
}

/**
 * Returns where `collider` is nearest to `target`, or null when the gap exceeds `maxGapM`.
 * A mesh-against-mesh test is too slow for a drag, so this starts from the nearest pair of surface
 * samples and projects that point back and forth between the two surfaces.
 */
export function findContact(collider: Collider, target: Collider, maxGapM: number): Contact | null {
  const sampleSpacingM = SAMPLE_SPACING_RATIO * (collider.sphere.radius + target.sphere.radius);
  let partPoint = findNearestSample(
    getSurfaceSamples(collider),
    getSurfaceSamples(target),
    maxGapM + sampleSpacingM,
  );
  if (!partPoint) {
    return null;
  }

  let point = getClosestSurfacePoint(target, partPoint);
  for (let count = 0; count < MAX_REFINEMENT_COUNT; count++) {
    const previousGapM = point.distanceTo(partPoint);
    if (previousGapM <= CONTACT_TOLERANCE_M) {
      break;
    }
    partPoint = getClosestSurfacePoint(collider, point);
    point = getClosestSurfacePoint(target, partPoint);
    if (point.distanceTo(partPoint) > CONVERGENCE_RATIO * previousGapM) {
      break;
    }
  }

  const gap = point.clone().sub(partPoint);
  return gap.length() <= maxGapM ? { targetPartId: target.part.id, point, gap } : null;
}

/** Returns the one of `samples` that is nearest to `targetSamples` and within `maxDistanceM`. */
function findNearestSample(
  samples: Vector3[],
  targetSamples: Vector3[],
  maxDistanceM: number,
): Vector3 | null {
  const nearbyTargetSamples = filterNearbyPoints(targetSamples, samples, maxDistanceM);

  let nearestSample: Vector3 | null = null;
  let nearestDistanceSquared = maxDistanceM ** 2;
  for (const sample of filterNearbyPoints(samples, nearbyTargetSamples, maxDistanceM)) {
    const { x, y, z } = sample;
    for (const target of nearbyTargetSamples) {
      // Inlined: this is the innermost loop of a drag update.
      const deltaX = target.x - x;
      const deltaY = target.y - y;
      const deltaZ = target.z - z;
      const distanceSquared = deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ;
      if (distanceSquared < nearestDistanceSquared) {
        nearestSample = sample;
        nearestDistanceSquared = distanceSquared;
      }
    }
  }
  return nearestSample;
}

function filterNearbyPoints(points: Vector3[], otherPoints: Vector3[], marginM: number): Vector3[] {
  const bounds = new Box3().setFromPoints(otherPoints).expandByScalar(marginM);
  return points.filter((point) => bounds.containsPoint(point));
}
