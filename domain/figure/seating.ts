import { Matrix4, Quaternion, type Vector3 } from 'three';

import { getAxis, toFigureDirection, updateCollider, type Collider } from './collider';
import { closeGap } from './contact';
import { UP } from './figure';
import { getRestingHeight, getSocket, type Joint } from './joint';
import { getPerpendicular } from './model-shape';

/** A normal whose Y is below this leads straight down. */
export const MAX_LEG_NORMAL_Y = -0.97;
/** A normal that agrees more than this with the direction of the viewer is on the parent's face. */
const MIN_FACE_COSINE = 0.45;
/** A long part whose axis agrees less than this with the normal lies along the surface. */
const MIN_END_COSINE = 0.3;
/** A quaternion whose W is below this rotates by more than 120°. */
const MIN_STABLE_ARC_W = 0.5;

/** Joins `collider` at `joint` without turning it: a long part by its end, any other on the surface. */
export function seatPart(collider: Collider, joint: Joint): Collider {
  return closeGap(placeAtJoint(collider, joint), joint.parent, joint.point);
}

/** `seatPart` without the contact search, for a part whose position may still be rejected. */
export function placeAtJoint(collider: Collider, joint: Joint): Collider {
  const { parent, point, normal } = joint;
  const isJoinedByEnd =
    collider.shape.kind === 'long' && Math.abs(getAxis(collider).dot(normal)) > MIN_END_COSINE;
  const anchor = isJoinedByEnd
    ? getSocket(collider, parent, normal)
    : collider.sphere.center.clone().addScaledVector(normal, -getRestingHeight(collider, joint));
  const position = collider.sphere.center.clone().add(point).sub(anchor).toArray();
  return updateCollider(collider, { position, parentPartId: parent.part.id });
}

/** Turns the frame of the model onto the perpendicular unit vectors `up` and `front`. */
export function orientPart(collider: Collider, up: Vector3, front: Vector3): Collider {
  const { shape } = collider;
  const modelBasis = new Matrix4().makeBasis(shape.side, shape.up, shape.front);
  const basis = new Matrix4().makeBasis(up.clone().cross(front), up, front);
  const rotation = new Quaternion().setFromRotationMatrix(basis.multiply(modelBasis.transpose()));
  return updateCollider(collider, { rotation: rotation.normalize().toArray() });
}

/**
 * Orients a new part for a joint with `normal`. On the parent's face, a part that is not long lies
 * flat and upright. Anywhere else a part points away from the parent and shows its front.
 */
export function aimNewPart(collider: Collider, normal: Vector3, toViewer: Vector3): Collider {
  if (collider.shape.kind !== 'long' && Math.abs(normal.dot(toViewer)) > MIN_FACE_COSINE) {
    return orientPart(collider, getPerpendicular(normal, UP), normal);
  }
  const up = collider.shape.kind === 'long' ? getLimbAxis(collider, normal) : normal;
  return orientPart(collider, up, getPerpendicular(up, toViewer));
}

/** Orients a moved part for a joint with `normal`, and keeps as much of its rotation as it can. */
export function aimMovedPart(collider: Collider, normal: Vector3, toViewer: Vector3): Collider {
  const front = toFigureDirection(collider, collider.shape.front);
  if (collider.shape.kind === 'long') {
    const up = getLimbAxis(collider, normal);
    const rotation = new Quaternion().setFromUnitVectors(getAxis(collider), up);
    // The shortest arc to the opposite direction is undefined.
    const turnedFront = rotation.w < MIN_STABLE_ARC_W ? front : front.applyQuaternion(rotation);
    return orientPart(collider, up, getPerpendicular(up, turnedFront));
  }
  const isLyingOnFace = [front, normal].every(
    (vector) => Math.abs(vector.dot(toViewer)) > MIN_FACE_COSINE,
  );
  if (collider.shape.kind === 'round' || !isLyingOnFace) {
    return collider;
  }
  const newFront = front.dot(normal) >= 0 ? normal : normal.clone().negate();
  return orientPart(collider, getPerpendicular(newFront, getAxis(collider)), newFront);
}

/** A limb attaches by its base. A leg attaches by its thinner end and stands on the other. */
function getLimbAxis({ shape }: Collider, normal: Vector3): Vector3 {
  return normal.y < MAX_LEG_NORMAL_Y && shape.isTipThinner ? normal.clone().negate() : normal;
}
