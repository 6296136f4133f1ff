import { Plane, Quaternion, Vector3 } from 'three';

import { findById, getById } from '@/domain/content';
import { MAX_PART_COUNT, type Part } from '@/domain/creation';

import {
  createCollider,
  estimateExtent,
  getAxis,
  getClosestSurfacePoint,
  getCollider,
  offsetCollider,
  toFigureDirection,
  updateCollider,
  type Collider,
} from './collider';
import { closeGap } from './contact';
import type { EditContext } from './edit-context';
import type { Figure } from './figure';
import { getJoint, type Joint } from './joint';
import { getAncestry, replaceParts } from './part-tree';
import { getBuildAxes, snapToAxis } from './projection';

/** A long part whose axis has a larger Y than this is upright, like a neck. */
const MIN_UPRIGHT_AXIS_Y = 0.9;
/** A part is off centre when its centre is this fraction of its half width from the mirror plane. */
const MIN_OFF_CENTER_RATIO = 0.6;
/** A part can carry a mirrored joint that is within this fraction of its radius from its sphere. */
const MAX_MIRRORED_JOINT_GAP_RATIO = 0.25;
/** Twins that are horizontally nearer than this define no direction. */
const MIN_TWIN_DISTANCE_M = 0.001;

/** Returns the twin that an edit to `partId` also applies to, or null. */
export function findActiveTwin(
  { parts, isSymmetryEnabled }: EditContext,
  partId: string,
): Part | null {
  const twin = isSymmetryEnabled ? findById(parts, getById(parts, partId).twinPartId) : undefined;
  const isAncestor = (ancestorId: string, descendantId: string): boolean =>
    getAncestry(parts, descendantId).some(({ id }) => id === ancestorId);
  return twin && !isAncestor(twin.id, partId) && !isAncestor(partId, twin.id) ? twin : null;
}

/** Returns `partId`, followed by the id of its twin when an edit applies to both. */
export function getEditedPartIds(context: EditContext, partId: string): string[] {
  const twin = findActiveTwin(context, partId);
  return twin ? [partId, twin.id] : [partId];
}

/**
 * Returns the plane with `normal` through the body that carries the part `partId`: its nearest
 * ancestor that is neither one of a pair nor a limb. Without a parent, the plinth carries it.
 */
export function getMirrorPlane(
  { parts, getGeometry }: Figure,
  partId: string,
  normal: Vector3,
): Plane {
  const body = getAncestry(parts, partId)
    .slice(1)
    .map((ancestor) => createCollider(ancestor, getGeometry))
    .find((ancestor) => {
      const isLimb =
        ancestor.shape.kind === 'long' && Math.abs(getAxis(ancestor).y) < MIN_UPRIGHT_AXIS_Y;
      return ancestor.part.parentPartId === null || (ancestor.part.twinPartId === null && !isLimb);
    });
  const isUnpaired = body && body.part.twinPartId === null;
  return new Plane().setFromNormalAndCoplanarPoint(
    normal,
    isUnpaired ? body.sphere.center : new Vector3(),
  );
}

/** Returns the direction in which the part `partId` is mirrored: towards its twin, else sideways. */
export function getMirrorNormal(
  { parts, cameraPose }: Pick<EditContext, 'parts' | 'cameraPose'>,
  partId: string,
): Vector3 {
  const part = getById(parts, partId);
  const twin = findById(parts, part.twinPartId) ?? part;
  const offset = new Vector3(...part.position).sub(new Vector3(...twin.position)).setY(0);
  return offset.length() < MIN_TWIN_DISTANCE_M
    ? getBuildAxes(cameraPose).right
    : snapToAxis(offset.normalize());
}

/** Returns the rotation that looks like `rotation` in a mirror with `normal`. */
export function reflectRotation({ x, y, z, w }: Quaternion, normal: Vector3): Quaternion {
  const axis = new Vector3(x, y, z).reflect(normal).negate();
  return new Quaternion(axis.x, axis.y, axis.z, w);
}

function reflectPoint(point: Vector3, plane: Plane): Vector3 {
  return point.clone().addScaledVector(plane.normal, -2 * plane.distanceToPoint(point));
}

/** Viro cannot draw a negative scale, so the model's own symmetry plane undoes the reflection. */
export function reflectCollider(collider: Collider, plane: Plane): Collider {
  const toQuaternion = ({ x, y, z }: Vector3): Quaternion => new Quaternion(x, y, z, 0);
  // Two reflections make the rotation that is the product of their normals.
  const rotation = toQuaternion(plane.normal)
    .multiply(toQuaternion(toFigureDirection(collider, collider.shape.mirrorNormal)))
    .multiply(new Quaternion().fromArray(collider.part.rotation));
  return updateCollider(collider, {
    position: reflectPoint(collider.sphere.center, plane).toArray(),
    rotation: rotation.normalize().toArray(),
  });
}

/**
 * Returns the reflection of the part `partId`, joined to the part on the other side. `joint` is the
 * original's. A body is rarely quite symmetric, so the reflection moves onto its real surface.
 */
export function getJoinedReflection(
  figure: Figure,
  partId: string,
  plane: Plane,
  joint: Joint | null,
): Collider {
  const reflection = reflectCollider(getCollider(figure, partId), plane);
  if (!joint) {
    return reflection;
  }
  const point = reflectPoint(joint.point, plane);
  const parent = findMirroredParent(figure, joint.parent, point, plane);
  const surfacePoint = getClosestSurfacePoint(parent, point).point;
  const joined = updateCollider(offsetCollider(reflection, surfacePoint.clone().sub(point)), {
    parentPartId: parent.part.id,
  });
  return closeGap(joined, parent, surfacePoint);
}

function findMirroredParent(
  figure: Figure,
  parent: Collider,
  point: Vector3,
  plane: Plane,
): Collider {
  const candidates = getAncestry(figure.parts, parent.part.id).flatMap(({ id, twinPartId }) =>
    twinPartId === null ? [id] : [twinPartId, id],
  );
  const colliders = candidates.map((id) => getCollider(figure, id));
  const isOnPlane = (collider: Collider): boolean => !isOffCenter(collider, plane);
  const isOnMirroredSide = ({ sphere }: Collider): boolean =>
    plane.distanceToPoint(sphere.center) * plane.distanceToPoint(point) > 0 &&
    sphere.distanceToPoint(point) < MAX_MIRRORED_JOINT_GAP_RATIO * sphere.radius;
  return (
    colliders.find((collider) => isOnPlane(collider) || isOnMirroredSide(collider)) ??
    colliders[colliders.length - 1]
  );
}

export function isOffCenter(collider: Collider, plane: Plane): boolean {
  const { x, z } = collider.shape.halfSize;
  const halfWidthM =
    collider.shape.kind === 'long'
      ? Math.min(x, z) * collider.part.scale
      : estimateExtent(collider, plane.normal);
  return (
    Math.abs(plane.distanceToPoint(collider.sphere.center)) > MIN_OFF_CENTER_RATIO * halfWidthM
  );
}

/** With Symmetry on, gives the new part `partId` a twin with the id `twinId`, if it is off centre. */
export function addTwin(
  context: EditContext,
  partId: string,
  twinId: string,
  knownJoint?: Joint,
): readonly Part[] {
  const { parts } = context;
  const collider = getCollider(context, partId);
  const { parentPartId } = collider.part;
  if (!context.isSymmetryEnabled || parentPartId === null || parts.length >= MAX_PART_COUNT) {
    return parts;
  }
  const parent = getCollider(context, parentPartId);
  const plane = getMirrorPlane(context, partId, getMirrorNormal(context, parentPartId));
  if (!isOffCenter(collider, plane)) {
    return parts;
  }
  const { part } = getJoinedReflection(
    context,
    partId,
    plane,
    knownJoint ?? getJoint(collider, parent),
  );
  const twin = { ...part, id: twinId, twinPartId: partId, order: part.order + 1 };
  return [...replaceParts(parts, [{ ...collider.part, twinPartId: twinId }]), twin];
}
