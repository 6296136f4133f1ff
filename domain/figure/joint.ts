import { Ray, Vector3 } from 'three';

import { getById } from '@/domain/content';

import {
  castRay,
  estimateExtent,
  getAxis,
  getClosestSurfacePoint,
  getCollider,
  getEndPoint,
  getExtent,
  toFigureDirection,
  toModelDirection,
  toModelPoint,
  type Collider,
  type SurfacePoint,
} from './collider';
import { FRONT, type Figure } from './figure';

/** A face whose normal agrees less than this with the smooth normal lines a cavity. */
const MIN_SMOOTH_NORMAL_COSINE = 0.3;
/** A direction that agrees more than this with a long part's axis leads to its end. */
const MIN_END_COSINE = 0.8;
/** How far a long part sinks into its parent, relative to its own half length. */
const LIMB_SINK_RATIO = 0.2;
/** How far any other part sinks, relative to its own half thickness. */
const SURFACE_SINK_RATIO = 0.5;
/** No part sinks further than this fraction of its parent's half thickness. */
const PARENT_SINK_RATIO = 0.3;
/** Nor further than this fraction of its parent's thinnest dimension, or it would show through. */
const MAX_PENETRATION_RATIO = 0.75;
/** A long part that is thicker than this fraction of its width has a round cross-section. */
const MIN_ROUND_SECTION_RATIO = 0.5;
/** A triangle whose normal agrees more than this with a thin part's `front` is on a flat side. */
const MIN_FLAT_SIDE_COSINE = 0.5;
/** A ray that starts this many bounding radii from a part's centre starts outside it. */
const RAY_START_RADIUS_FACTOR = 1.1;

/** Bounds the search from deep inside a round parent, where the whole surface is equally far. */
const SEARCH_ERROR_FACTOR = 1.1;

/** Where a part meets its parent. It is not stored: `getJoint` derives it from the two parts. */
export interface Joint {
  parent: Collider;
  /** On the surface of `parent`. */
  point: Vector3;
  /** The unit vector that leads away from `parent`. */
  normal: Vector3;
}

/** Returns null when the part `partId` has no parent. */
export function findJoint(figure: Figure, partId: string): Joint | null {
  const { parentPartId } = getById(figure.parts, partId);
  return parentPartId === null
    ? null
    : getJoint(getCollider(figure, partId), getCollider(figure, parentPartId));
}

export function getJoint(collider: Collider, parent: Collider): Joint {
  return createJoint(parent, findJointPoint(collider, parent));
}

export function findJointPoint(collider: Collider, parent: Collider): SurfacePoint {
  const surfacePoint = collider.shape.kind === 'long' ? findEndContact(collider, parent) : null;
  return (
    surfacePoint ?? getClosestSurfacePoint(parent, collider.sphere.center, SEARCH_ERROR_FACTOR)
  );
}

/** Returns null when neither end of the long `collider` is at `parent`. */
function findEndContact(collider: Collider, parent: Collider): SurfacePoint | null {
  const axis = getAxis(collider);
  const outward =
    axis.dot(collider.sphere.center) >= axis.dot(parent.sphere.center) ? axis : axis.negate();
  const maxDistanceM = collider.shape.halfSize.y * collider.part.scale * 2 * LIMB_SINK_RATIO;
  for (const direction of [outward, outward.clone().negate()]) {
    const contact = getClosestSurfacePoint(
      parent,
      getSocket(collider, parent, direction),
      SEARCH_ERROR_FACTOR,
    );
    if (contact.distance < maxDistanceM) {
      return contact;
    }
  }
  return null;
}

/** Returns the point inside the long `collider` that lies on its parent when it points `outward`. */
export function getSocket(collider: Collider, parent: Collider, outward: Vector3): Vector3 {
  const axis = getAxis(collider);
  const sinkDepthM = Math.min(
    LIMB_SINK_RATIO * collider.shape.halfSize.y * collider.part.scale,
    getMaxSinkDepth(parent, outward),
  );
  return getEndPoint(collider, outward.clone().negate()).addScaledVector(
    axis,
    axis.dot(outward) >= 0 ? sinkDepthM : -sinkDepthM,
  );
}

/** Returns the height of the centre of `collider` above `joint` when it sits on the surface. */
export function getRestingHeight(collider: Collider, { parent, normal }: Joint): number {
  const halfThicknessM = getExtent(collider, normal.clone().negate());
  const sinkDepthM = Math.min(SURFACE_SINK_RATIO * halfThicknessM, getMaxSinkDepth(parent, normal));
  return halfThicknessM - sinkDepthM;
}

function getMaxSinkDepth(parent: Collider, normal: Vector3): number {
  const thicknessM = 2 * parent.shape.halfSize.z * parent.part.scale;
  return Math.min(
    PARENT_SINK_RATIO * estimateExtent(parent, normal),
    MAX_PENETRATION_RATIO * thicknessM,
  );
}

/** The normal is that of the parent's overall form, so ribs and bumps do not make a limb jump. */
export function createJoint(parent: Collider, { point, faceNormal }: SurfacePoint): Joint {
  const { kind, side, up, front, halfSize } = parent.shape;
  const modelPoint = toModelPoint(parent, point);
  const frontCosine = toModelDirection(parent, faceNormal).dot(front);
  const normal = new Vector3()
    .addScaledVector(side, modelPoint.dot(side) / halfSize.x ** 2)
    .addScaledVector(up, modelPoint.dot(up) / halfSize.y ** 2);

  if (kind === 'round' || (kind === 'long' && halfSize.z > MIN_ROUND_SECTION_RATIO * halfSize.x)) {
    normal.addScaledVector(front, modelPoint.dot(front) / halfSize.z ** 2);
  } else if (Math.abs(frontCosine) > MIN_FLAT_SIDE_COSINE) {
    normal.copy(front).multiplyScalar(frontCosine);
  }
  const smoothNormal = toFigureDirection(parent, normal.normalize());
  const isCavity = smoothNormal.dot(faceNormal) < MIN_SMOOTH_NORMAL_COSINE;
  return { parent, point, normal: isCavity ? faceNormal : smoothNormal };
}

/**
 * Returns the outermost surface point on the line through `point` along `direction`. Where the line
 * misses, as through a ring, it returns the surface point nearest to the end of the line.
 */
export function findOuterPoint(parent: Collider, point: Vector3, direction: Vector3): SurfacePoint {
  const centerOffsetM = parent.sphere.center.clone().sub(point).dot(direction);
  const getLinePoint = (heightM: number): Vector3 =>
    point.clone().addScaledVector(direction, centerOffsetM + heightM);
  const ray = new Ray(
    getLinePoint(RAY_START_RADIUS_FACTOR * parent.sphere.radius),
    direction.clone().negate(),
  );
  return (
    castRay(parent, ray) ??
    getClosestSurfacePoint(parent, getLinePoint(estimateExtent(parent, direction)))
  );
}

/** Returns the joint on the side of `parent` that faces `direction`, with that as its normal. */
export function getSideJoint(
  parent: Collider,
  direction: Vector3,
  linePoint = parent.sphere.center,
): Joint {
  const isAtEnd =
    parent.shape.kind === 'long' && Math.abs(getAxis(parent).dot(direction)) > MIN_END_COSINE;
  if (isAtEnd) {
    return { ...getEndJoint(parent, direction), normal: direction };
  }
  const { point } = findSupportPoint(parent, linePoint, direction, FRONT);
  return { parent, point, normal: direction };
}

/**
 * `findOuterPoint`, unless that is the floor of a vessel. A part there would be hidden or cut
 * through the wall, so this returns the point of the brim that is furthest from the viewer.
 */
export function findSupportPoint(
  parent: Collider,
  linePoint: Vector3,
  direction: Vector3,
  toViewer: Vector3,
): SurfacePoint {
  const outerPoint = findOuterPoint(parent, linePoint, direction);
  const { point, faceNormal } = outerPoint;
  const extentM = estimateExtent(parent, direction);
  const heightM = point.clone().sub(parent.sphere.center).dot(direction);
  const isInVessel =
    parent.shape.kind === 'round' && heightM < -extentM / 2 && faceNormal.dot(direction) > 0;
  if (!isInVessel) {
    return outerPoint;
  }
  const brimPoint = point
    .clone()
    .addScaledVector(direction, extentM - heightM)
    .addScaledVector(toViewer, -extentM / 2);
  return getClosestSurfacePoint(parent, brimPoint);
}

/** Returns the joint that continues the long `parent` at its end towards `direction`. */
export function getEndJoint(parent: Collider, direction: Vector3): Joint {
  const axis = getAxis(parent);
  const endPoint = getEndPoint(parent, direction);
  return {
    parent,
    point: getClosestSurfacePoint(parent, endPoint).point,
    normal: axis.dot(direction) >= 0 ? axis : axis.negate(),
  };
}
