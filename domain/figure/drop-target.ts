import { Line3, MathUtils, Plane, Vector3, type Ray } from 'three';

import { estimateExtent, getAxis, getEndPoint, toFigurePoint, type Collider } from './collider';
import { DOWN, UP } from './figure';
import { createJoint, findOuterPoint, findSupportPoint, getEndJoint, type Joint } from './joint';
import { getLegJoint } from './legs';
import { getPerpendicular } from './model-shape';
import { pickPart } from './picking';
import { getSteppedScale } from './scaling';

// Distances on the screen, in points.
const SNAP_MARGIN = 16;
const CENTER_SNAP_DISTANCE = 12;
const LEG_CENTER_SNAP_DISTANCE = 7;
const END_SNAP_DISTANCE = 16;

/** The outer fraction of a parent's outline in which a drop goes on the rim and not on the face. */
const RIM_RATIOS = { limb: 0.55, underHead: 0.2, onBody: 0.42, onTop: 0.12, onOtherPart: 0.04 };
/** A rim normal that agrees less than this with the direction from the core is replaced by it. */
const MIN_OUTWARD_COSINE = 0.3;
/** A wide part snaps to the centre line from the lesser of these fractions of the two half widths. */
const CENTER_SNAP_RATIOS = { part: 0.6, parent: 0.4 };
/** A long parent's core is its axis, shortened at each end by this fraction of its half length. */
const CORE_INSET_RATIO = 0.25;
/** A drop snaps to the end of a long parent from at most this fraction of its half length. */
const MAX_END_SNAP_RATIO = 1 / 3;
/** A part with a radius below this fraction of the dragged part's is a detail and has no rim. */
const DETAIL_RADIUS_RATIO = 0.35;

/** Between these values of a rim normal's Y, a limb swings down to become a leg. */
const LEG_NORMAL_Y = { start: -0.35, end: -0.62 };
/** A leg stays within this fraction of its body's half width. */
const MAX_LEG_OFFSET_RATIO = 0.7;
/** A leg or an eye stays this many of its half widths from the centre line, to clear its twin. */
const MIN_PAIR_OFFSET_RATIO = 1.1;

/** A new part on a face spans at most this fraction of it. */
const DETAIL_WIDTH_RATIO = 0.3;
/** A long part on a face is a nose, and counts as at least this fraction of its length wide. */
const MIN_NOSE_WIDTH_RATIO = 0.6;
/** An eye is narrower than this fraction of its face. */
const MAX_EYE_WIDTH_RATIO = 0.4;
/** An eye lies above this fraction of the face's half height. A part below it is a mouth. */
const MIN_EYE_HEIGHT_RATIO = -0.2;
/** An eye stays within this fraction of the half size of a round face, so that it looks forward. */
const MAX_EYE_OFFSET_RATIO = 0.62;

/** The finger, and the plane in which it builds. */
export interface Aim {
  ray: Ray;
  /** The normal of the plane. It is level, unless the camera looks down steeply. */
  toViewer: Vector3;
  right: Vector3;
  /** The length that one point on the screen covers, at one metre from the camera. */
  metersPerPoint: number;
  isSymmetryEnabled: boolean;
}

export interface DropTarget {
  joint: Joint;
  /** The largest scale at which the dragged part leaves the face under it visible. */
  maxScale: number;
}

/** Returns where the dragged `collider` joins one of `candidates`, or null when none is near. */
export function findDropTarget(
  collider: Collider,
  candidates: readonly Collider[],
  aim: Aim,
): DropTarget | null {
  const hit = pickPart(candidates, aim.ray);
  const parent = hit?.collider ?? findNearbyPart(collider, candidates, aim);
  if (!parent) {
    return null;
  }
  const pointSizeM = aim.metersPerPoint * aim.ray.origin.distanceTo(parent.sphere.center);
  const point = intersectBuildPlane(aim, parent.sphere.center);
  const endJoint = findEndJoint(parent, point, END_SNAP_DISTANCE * pointSizeM);
  if (endJoint) {
    return { joint: endJoint, maxScale: Infinity };
  }

  const { joint, depthRatio } = findRimJoint(collider, parent, point, aim, pointSizeM);
  const isOnRim = !isDetail(parent, collider) && depthRatio < getRimRatio(collider, joint);
  if (!hit || isOnRim) {
    return { joint, maxScale: Infinity };
  }
  const maxScale = getDetailScale(collider, parent, aim);
  const halfWidthM = collider.shape.halfSize.x * Math.min(collider.part.scale, maxScale);
  const offset = getFaceSnapOffset(collider, halfWidthM, parent, hit.point, aim, pointSizeM);
  const surfacePoint =
    offset.lengthSq() > 0 ? findOuterPoint(parent, offset.add(hit.point), aim.toViewer) : hit;
  return { joint: createJoint(parent, surfacePoint), maxScale };
}

/** Returns the point under the finger at the depth of `depthPoint`. */
export function intersectBuildPlane({ ray, toViewer }: Aim, depthPoint: Vector3): Vector3 {
  const plane = new Plane().setFromNormalAndCoplanarPoint(toViewer, depthPoint);
  return (
    ray.intersectPlane(plane, new Vector3()) ?? ray.closestPointToPoint(depthPoint, new Vector3())
  );
}

function isDetail(parent: Collider, collider: Collider): boolean {
  return (
    parent.part.parentPartId !== null &&
    parent.sphere.radius < DETAIL_RADIUS_RATIO * collider.sphere.radius
  );
}

function getRimRatio(collider: Collider, { parent, normal }: Joint): number {
  const isOnRoot = parent.part.parentPartId === null;
  if (collider.shape.kind === 'long') {
    // Low on a part that another carries, a long part is a nose rather than a leg.
    return !isOnRoot && normal.y < LEG_NORMAL_Y.end ? RIM_RATIOS.underHead : RIM_RATIOS.limb;
  }
  if (isOnRoot) {
    return RIM_RATIOS.onBody;
  }
  return normal.equals(UP) ? RIM_RATIOS.onTop : RIM_RATIOS.onOtherPart;
}

/** Returns the part whose outline is nearest to the finger, or null when none is in range. */
function findNearbyPart(
  collider: Collider,
  candidates: readonly Collider[],
  aim: Aim,
): Collider | null {
  const { ray } = aim;
  const maxGapM = collider.sphere.radius + SNAP_MARGIN * aim.metersPerPoint * ray.origin.length();
  // A limb held by its far end, such as a leg at the plinth, is a whole length from its parent.
  const maxLegGapM = collider.shape.kind === 'long' ? maxGapM + collider.sphere.radius : maxGapM;

  let nearestPart: Collider | null = null;
  let nearestGapM = Infinity;
  const offset = new Vector3();
  for (const candidate of candidates) {
    const { center, radius } = candidate.sphere;
    const minGapM = ray.distanceToPoint(center) - radius;
    if (minGapM > Math.min(nearestGapM, maxLegGapM) || isDetail(candidate, collider)) {
      continue;
    }
    const origin = getCorePoint(candidate, ray.closestPointToPoint(center, offset));
    const distanceM = ray.closestPointToPoint(origin, offset).sub(origin).length();
    offset.normalize();
    const gapM = distanceM - estimateExtent(candidate, offset) + origin.sub(center).dot(offset);
    if (gapM < Math.min(nearestGapM, offset.y < LEG_NORMAL_Y.end ? maxLegGapM : maxGapM)) {
      nearestPart = candidate;
      nearestGapM = gapM;
    }
  }
  return nearestPart;
}

/** Returns the centre of `parent`, or for a long one the point of its axis nearest to `point`. */
function getCorePoint(parent: Collider, point: Vector3): Vector3 {
  const { center } = parent.sphere;
  if (parent.shape.kind !== 'long') {
    return center.clone();
  }
  const [start, end] = [parent.shape.base, parent.shape.tip].map((endPoint) =>
    toFigurePoint(parent, endPoint).lerp(center, CORE_INSET_RATIO),
  );
  return new Line3(start, end).closestPointToPoint(point, true, new Vector3());
}

/** A part near the end of a long one continues it, as a head does a neck. */
function findEndJoint(parent: Collider, point: Vector3, snapDistanceM: number): Joint | null {
  if (parent.shape.kind !== 'long') {
    return null;
  }
  const offset = point.clone().sub(parent.sphere.center);
  const axis = getAxis(parent);
  const halfLengthM = Math.abs(getEndPoint(parent, offset).sub(parent.sphere.center).dot(axis));
  const isNearEnd =
    Math.abs(offset.dot(axis)) >
    halfLengthM - Math.min(snapDistanceM, MAX_END_SNAP_RATIO * halfLengthM);
  return isNearEnd ? getEndJoint(parent, offset) : null;
}

/**
 * Returns the joint on the outline of `parent` that is nearest to `point`, and how far `point` lies
 * inside that outline: 0 on it, and 1 at the centre.
 */
function findRimJoint(
  collider: Collider,
  parent: Collider,
  point: Vector3,
  { toViewer, right }: Aim,
  pointSizeM: number,
): { joint: Joint; depthRatio: number } {
  const isLong = collider.shape.kind === 'long';
  const origin = getCorePoint(parent, point);
  const offset = point.clone().sub(origin).projectOnPlane(toViewer);
  const distanceM = offset.length();
  const sideOffsetM = offset.dot(right);
  const halfWidthM = collider.shape.halfSize.x * collider.part.scale;
  const parentHalfWidthM = estimateExtent(parent, right);
  const snapDistanceM = Math.max(
    CENTER_SNAP_DISTANCE * pointSizeM,
    isLong
      ? 0
      : Math.min(
          CENTER_SNAP_RATIOS.part * halfWidthM,
          CENTER_SNAP_RATIOS.parent * parentHalfWidthM,
        ),
  );
  const isCentered = Math.abs(sideOffsetM) < Math.min(snapDistanceM, distanceM * Math.SQRT1_2);
  if (isCentered) {
    offset.projectOnPlane(right);
  }

  const direction = distanceM > 0 ? offset.normalize() : getPerpendicular(toViewer, UP);
  // A long part stands in a vessel and still shows.
  const rimPoint = isLong
    ? findOuterPoint(parent, origin, direction)
    : findSupportPoint(parent, origin, direction, toViewer);
  const joint = createJoint(parent, rimPoint);
  const rimDistanceM = joint.point.clone().sub(origin).dot(direction);
  const depthRatio = 1 - distanceM / Math.max(rimDistanceM, estimateExtent(parent, direction) / 2);
  const normal = joint.normal.clone().projectOnPlane(toViewer);
  const isOutward = !isCentered && normal.dot(direction) > MIN_OUTWARD_COSINE;
  joint.normal = isOutward ? normal.normalize() : direction;

  const legWeight = isLong
    ? MathUtils.smoothstep(-joint.normal.y, -LEG_NORMAL_Y.start, -LEG_NORMAL_Y.end)
    : 0;
  if (legWeight === 1) {
    const legOffsetM =
      Math.abs(sideOffsetM) < LEG_CENTER_SNAP_DISTANCE * pointSizeM
        ? 0
        : Math.min(
            Math.max(Math.abs(sideOffsetM), MIN_PAIR_OFFSET_RATIO * halfWidthM),
            MAX_LEG_OFFSET_RATIO * parentHalfWidthM,
          );
    const legPoint = origin.addScaledVector(right, Math.sign(sideOffsetM) * legOffsetM);
    return { joint: getLegJoint(parent, legPoint), depthRatio };
  }
  joint.normal.lerp(DOWN, legWeight).normalize();
  return { joint, depthRatio };
}

function getDetailScale(collider: Collider, parent: Collider, { right, toViewer }: Aim): number {
  const faceHalfSizeM = Math.sqrt(
    estimateExtent(parent, right) * estimateExtent(parent, toViewer.clone().cross(right)),
  );
  const { kind, halfSize } = collider.shape;
  const halfWidthM =
    kind === 'long' ? Math.max(halfSize.x, MIN_NOSE_WIDTH_RATIO * halfSize.y) : halfSize.x;
  return getSteppedScale((DETAIL_WIDTH_RATIO * faceHalfSizeM) / halfWidthM, 0);
}

/**
 * Returns how far a drop at `point` on a face shifts. A nose or a mouth snaps to the centre line.
 * With Symmetry on, an eye keeps clear of that line, so that its twin does not overlap it.
 */
function getFaceSnapOffset(
  collider: Collider,
  halfWidthM: number,
  parent: Collider,
  point: Vector3,
  { toViewer, right, isSymmetryEnabled }: Aim,
  pointSizeM: number,
): Vector3 {
  const up = toViewer.clone().cross(right);
  const offset = point.clone().sub(parent.sphere.center);
  const [x, y] = [offset.dot(right), offset.dot(up)];
  const [faceHalfWidthM, faceHalfHeightM] = [right, up].map((axis) => estimateExtent(parent, axis));
  const isEye =
    collider.shape.kind !== 'long' &&
    y > MIN_EYE_HEIGHT_RATIO * faceHalfHeightM &&
    halfWidthM < MAX_EYE_WIDTH_RATIO * faceHalfWidthM;
  if (!isEye) {
    return right.clone().multiplyScalar(Math.abs(x) < CENTER_SNAP_DISTANCE * pointSizeM ? -x : 0);
  }

  const offsetRatio = Math.hypot(x / faceHalfWidthM, y / faceHalfHeightM);
  const factor =
    parent.shape.kind === 'round' ? Math.min(1, MAX_EYE_OFFSET_RATIO / offsetRatio) : 1;
  const minDistanceM = isSymmetryEnabled ? MIN_PAIR_OFFSET_RATIO * halfWidthM : 0;
  const eyeX = (x < 0 ? -1 : 1) * Math.max(factor * Math.abs(x), minDistanceM);
  return right
    .clone()
    .multiplyScalar(eyeX - x)
    .addScaledVector(up, (factor - 1) * y);
}
