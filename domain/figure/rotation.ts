import { MathUtils, Quaternion, type Vector3 } from 'three';

import type { CameraPose } from '@/domain/camera-pose';

import {
  getAxis,
  getClosestSurfacePoint,
  toFigureDirection,
  toFigurePoint,
  updateCollider,
  type Collider,
} from './collider';
import { closeGap } from './contact';
import { UP } from './figure';
import { getRestingHeight, type Joint } from './joint';
import { getLevelAxes } from './projection';
import { seatPart } from './seating';

const SNAP_INTERVAL_DEGREES = 45;
const SNAP_TOLERANCE_DEGREES = 7;
/** A limb that points further into its parent than this cosine changes the end that is joined. */
const MIN_OUTWARD_COSINE = -0.5;

/** Between these cosines to the normal, a flat part changes from rotating in place to pivoting. */
const HINGE_COSINES = { min: -0.3, max: 0.5 };
/** A flat part whose `front` agrees more than this with the normal lies flat and has no hinge. */
const MAX_EDGE_ON_COSINE = 0.5;
/** A base within this fraction of the part's radius from its parent is a hinge. */
const MAX_HINGE_GAP_RATIO = 1 / 8;
/** A spin axis whose Y is below this is reversed, so that a leg spins as an upright part does. */
const MIN_SPIN_AXIS_Y = -0.5;

/** Degrees, as seen from the camera. */
export interface ViewAngles {
  /** Positive is clockwise. */
  roll?: number;
  /** Positive tips the top towards the camera. */
  pitch?: number;
  /** Positive turns the front to the right. */
  yaw?: number;
}

/** Returns a nearby multiple of 45°, so that a fingertip can make a part exactly level. */
export function snapAngle(degrees: number): number {
  const nearestMultiple = Math.round(degrees / SNAP_INTERVAL_DEGREES) * SNAP_INTERVAL_DEGREES;
  return Math.abs(degrees - nearestMultiple) <= SNAP_TOLERANCE_DEGREES ? nearestMultiple : degrees;
}

export function getAxisRotation(axis: Vector3, degrees: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));
}

export function getViewRotation(
  cameraPose: CameraPose,
  { roll = 0, pitch = 0, yaw = 0 }: ViewAngles,
): Quaternion {
  const { right, up, forward } = getLevelAxes(cameraPose);
  return getAxisRotation(up, yaw)
    .multiply(getAxisRotation(right, pitch))
    .multiply(getAxisRotation(forward, roll));
}

/** Returns a limb's own axis, the normal of any other part's joint, or the vertical. */
export function getSpinAxis(collider: Collider, joint: Joint | null): Vector3 {
  if (!joint) {
    return UP;
  }
  const axis = collider.shape.kind === 'long' ? getAxis(collider) : joint.normal.clone();
  return axis.y < MIN_SPIN_AXIS_Y ? axis.negate() : axis;
}

/**
 * A long part pivots at `joint`, and so does a flat one that stands on its base. Any other rotates
 * in place, so that a half turn puts it upside down on its parent and not inside it. Without a
 * joint, a part turns about its centre.
 */
export function rotateAtJoint(
  collider: Collider,
  joint: Joint | null,
  rotation: Quaternion,
): Collider {
  const orientation = new Quaternion().fromArray(collider.part.rotation).premultiply(rotation);
  const rotated = updateCollider(collider, { rotation: orientation.normalize().toArray() });
  if (!joint) {
    return rotated;
  }
  const { parent, point, normal } = joint;
  if (collider.shape.kind !== 'long') {
    const riseM = getRestingHeight(rotated, joint) - getRestingHeight(collider, joint);
    const center = collider.sphere.center.clone().addScaledVector(normal, riseM);
    const hinge = findHinge(collider, joint);
    if (hinge) {
      const arm = collider.sphere.center.clone().sub(hinge).applyQuaternion(rotation);
      const weight = MathUtils.smoothstep(
        arm.dot(normal) / arm.length(),
        HINGE_COSINES.min,
        HINGE_COSINES.max,
      );
      center.lerp(arm.add(hinge), weight);
    }
    return closeGap(
      updateCollider(rotated, { position: center.toArray() }),
      parent,
      hinge ?? point,
    );
  }

  const arm = collider.sphere.center.clone().sub(point).applyQuaternion(rotation);
  const isJoinedByEnd = arm.length() > collider.sphere.radius / 2;
  if (isJoinedByEnd && arm.dot(normal) < MIN_OUTWARD_COSINE * arm.length()) {
    return seatPart(rotated, joint);
  }
  return closeGap(updateCollider(rotated, { position: arm.add(point).toArray() }), parent, point);
}

/** Returns where the base of a flat part meets its parent edge-on, as a shell does at its hinge. */
function findHinge(collider: Collider, { parent, normal }: Joint): Vector3 | null {
  const { kind, front, base } = collider.shape;
  if (
    kind !== 'flat' ||
    Math.abs(toFigureDirection(collider, front).dot(normal)) > MAX_EDGE_ON_COSINE
  ) {
    return null;
  }
  const { point, distance } = getClosestSurfacePoint(parent, toFigurePoint(collider, base));
  return distance < MAX_HINGE_GAP_RATIO * collider.sphere.radius ? point : null;
}
