import { MathUtils, Plane, Ray, Vector3, type Box3 } from 'three';

import type { Part } from '@/domain/creation';

import {
  createCollider,
  createColliders,
  getExtent,
  getHitDistance,
  type Collider,
} from './collider';
import { CONTACT_TOLERANCE_M, findJoinTarget, SNAP_DISTANCE_M, type Contact } from './contact';
import type { Figure } from './figure';
import { updateParent } from './joining';
import {
  getJoinCandidates,
  getSubtree,
  offsetPart,
  offsetSubtree,
  replaceParts,
} from './part-tree';
import { pickPart, type PartHit } from './picking';
import { getLevelAxes, getScreenRay, type ScreenPoint, type Viewport } from './projection';
import { getOffsetLimits, MIN_OFFSET_M } from './reach';

/** A dragged part snaps to the mirror plane x = 0 from this distance. */
const CENTER_SNAP_DISTANCE_M = 0.007;
/** The sine of the camera pitch beyond which a vertical drag plane is too oblique to use. */
const MAX_LEVEL_PITCH_SINE = 0.85;
const SMALL_PART_RADIUS_RATIO = 0.3;
/** Below 1, so that a part neither loses contact with a surface nor disappears under it. */
const MAX_SINK_RATIO = 0.75;

/** What stays constant during one drag. */
export interface PartDrag {
  figure: Figure;
  collider: Collider;
  /** The dragged part, followed by its descendants. */
  subtree: Part[];
  joinCandidates: Collider[];
  offsetLimits: Box3;
}

interface DragResult {
  parts: readonly Part[];
  contact: Contact | null;
}

export function beginPartDrag(figure: Figure, partId: string): PartDrag {
  const { parts, getGeometry } = figure;
  const subtree = getSubtree(parts, partId);
  return {
    figure,
    collider: createCollider(subtree[0], getGeometry),
    subtree,
    joinCandidates: createColliders(getJoinCandidates(parts, partId), getGeometry),
    offsetLimits: getOffsetLimits(subtree, getGeometry),
  };
}

/** Moves the centre of the dragged part to `point`, and joins the part to what it meets there. */
export function dragPart(drag: PartDrag, viewport: Viewport, point: ScreenPoint): DragResult {
  const { figure, collider, joinCandidates, offsetLimits } = drag;
  const ray = getScreenRay(viewport, point);
  const hit = pickPart(joinCandidates, ray);
  const center = hit ? getCenterOnSurface(collider, ray, hit) : getCenterInAir(drag, viewport, ray);
  if (Math.abs(center.x) < CENTER_SNAP_DISTANCE_M) {
    center.x = 0;
  }

  const offset = center.sub(collider.sphere.center).clamp(offsetLimits.min, offsetLimits.max);
  const movedCollider = createCollider(offsetPart(collider.part, offset), figure.getGeometry);
  const contact = findJoinTarget(
    movedCollider,
    hit ? [hit.collider] : joinCandidates,
    SNAP_DISTANCE_M,
  );
  if (contact && contact.gap.length() > CONTACT_TOLERANCE_M) {
    offset.add(contact.gap).clamp(offsetLimits.min, offsetLimits.max);
  } else if (!contact && offset.y - offsetLimits.min.y < SNAP_DISTANCE_M) {
    offset.y = offsetLimits.min.y;
  }

  const [part, ...descendants] = drag.subtree.map((member) => offsetPart(member, offset));
  const joinedPart = { ...part, parentPartId: contact?.targetPartId ?? null };
  return { parts: replaceParts(figure.parts, [joinedPart, ...descendants]), contact };
}

/** Moves the subtree of `partId` by `offset`. It does not snap, so small steps can detach it. */
export function translatePart(figure: Figure, partId: string, offset: Vector3): readonly Part[] {
  const limits = getOffsetLimits(getSubtree(figure.parts, partId), figure.getGeometry);
  const allowedOffset = offset.clone().clamp(limits.min, limits.max);
  if (allowedOffset.length() < MIN_OFFSET_M) {
    return figure.parts;
  }
  const parts = offsetSubtree(figure.parts, partId, allowedOffset);
  return updateParent({ ...figure, parts }, partId, CONTACT_TOLERANCE_M);
}

/** A small part, such as an eye, sits on the surface. A large one sinks in around its target. */
function getCenterOnSurface(collider: Collider, ray: Ray, hit: PartHit): Vector3 {
  const { radius } = collider.sphere;
  const target = hit.collider.sphere;
  const halfThicknessM = getHalfThickness(collider, ray.direction);
  const sizeWeight = MathUtils.smoothstep(radius / target.radius, SMALL_PART_RADIUS_RATIO, 1);
  const sinkDepthM = MathUtils.lerp(-1, 1, sizeWeight) * MAX_SINK_RATIO * halfThicknessM;
  const targetCenterDepthM = Math.max(0, ray.origin.distanceTo(target.center) - hit.distance);
  return ray.at(hit.distance + Math.min(sinkDepthM, targetCenterDepthM), new Vector3());
}

/** Returns the distance from the centre to the surface behind it, or to the far side of a ring. */
function getHalfThickness(collider: Collider, direction: Vector3): number {
  const { center, radius } = collider.sphere;
  const rayFromBehind = new Ray(
    center.clone().addScaledVector(direction, radius),
    direction.clone().negate(),
  );
  const surfaceDistanceM = radius - getHitDistance(collider, rayFromBehind);
  return surfaceDistanceM > 0 ? surfaceDistanceM : getExtent(collider, direction);
}

/** Intersects `ray` with a plane that faces the camera at the depth of the nearest part. */
function getCenterInAir(drag: PartDrag, { cameraPose }: Viewport, ray: Ray): Vector3 {
  let nearestCollider = drag.collider;
  let nearestDistance = Infinity;
  for (const candidate of drag.joinCandidates) {
    const distance = ray.distanceToPoint(candidate.sphere.center) - candidate.sphere.radius;
    if (distance < nearestDistance) {
      nearestCollider = candidate;
      nearestDistance = distance;
    }
  }

  const forward = new Vector3().fromArray(cameraPose.forward);
  const normal =
    Math.abs(forward.y) < MAX_LEVEL_PITCH_SINE ? getLevelAxes(cameraPose).forward : forward;
  const plane = new Plane().setFromNormalAndCoplanarPoint(normal, nearestCollider.sphere.center);
  return ray.intersectPlane(plane, new Vector3()) ?? drag.collider.sphere.center.clone();
}
