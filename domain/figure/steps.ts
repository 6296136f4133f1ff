import { Quaternion, type Vector3 } from 'three';

import type { Part } from '@/domain/creation';

import {
  getClosestSurfacePoint,
  getCollider,
  offsetCollider,
  updateCollider,
  type Collider,
} from './collider';
import { closeGap } from './contact';
import type { EditContext } from './edit-context';
import { movePair, settleDrop, settleMove } from './joining';
import { createJoint, findJoint, getSideJoint, type Joint } from './joint';
import { isLeg } from './legs';
import { getBuildAxes, type ViewAxes } from './projection';
import type { ViewAngles } from './rotation';
import { aimMovedPart, seatPart } from './seating';
import { POSITION_BOUNDS } from './standing';

const MOVE_STEP_M = 0.01;
/** A step that gains less than this fraction of its length leads off the surface. */
const MIN_PROGRESS_RATIO = 0.1;

export type StepAxis = keyof ViewAxes | keyof ViewAngles;

/** A side of a part, as the visitor sees it. */
export type Side = 'top' | 'bottom' | 'left' | 'right' | 'front' | 'back';

/** Slides the part over its parent, or over the plinth. Returns null when it cannot go that way. */
export function movePartByStep(
  context: EditContext,
  partId: string,
  axis: keyof ViewAxes,
  stepCount: number,
): readonly Part[] | null {
  const offset = getBuildAxes(context.cameraPose)[axis].multiplyScalar(stepCount * MOVE_STEP_M);
  const collider = getCollider(context, partId);
  const joint = findJoint(context, partId);
  const newJoint =
    joint &&
    createJoint(
      joint.parent,
      getClosestSurfacePoint(joint.parent, offset.clone().add(joint.point)),
    );
  const isBlocked = newJoint
    ? newJoint.point.distanceTo(joint.point) < MIN_PROGRESS_RATIO * MOVE_STEP_M
    : axis === 'up' ||
      POSITION_BOUNDS.distanceToPoint(offset.clone().add(collider.sphere.center)) >
        POSITION_BOUNDS.distanceToPoint(collider.sphere.center);
  if (isBlocked) {
    return null;
  }
  const moved = newJoint
    ? slideToJoint(collider, joint, newJoint)
    : offsetCollider(collider, offset);
  return settleMove(context, movePair(context, moved, newJoint), partId);
}

/** The part keeps its pose relative to the surface, except that a leg stays vertical. */
function slideToJoint(collider: Collider, from: Joint, to: Joint): Collider {
  const rotation = isLeg(collider, from.parent)
    ? new Quaternion()
    : new Quaternion().setFromUnitVectors(from.normal, to.normal);
  const moved = updateCollider(collider, {
    position: collider.sphere.center
      .clone()
      .sub(from.point)
      .applyQuaternion(rotation)
      .add(to.point)
      .toArray(),
    rotation: rotation
      .clone()
      .multiply(new Quaternion().fromArray(collider.part.rotation))
      .normalize()
      .toArray(),
  });
  return closeGap(moved, to.parent, to.point);
}

/** Joins the part to `side` of `parentPartId`, one of its join candidates, as a drop there would. */
export function joinPartAtSide(
  context: EditContext,
  partId: string,
  parentPartId: string,
  side: Side,
): readonly Part[] {
  const { right, up, forward } = getBuildAxes(context.cameraPose);
  const toViewer = forward.clone().negate();
  const directions: Record<Side, Vector3> = {
    top: up,
    bottom: up.clone().negate(),
    left: right.clone().negate(),
    right,
    front: toViewer,
    back: forward,
  };
  const joint = getSideJoint(getCollider(context, parentPartId), directions[side]);
  const moved = seatPart(aimMovedPart(getCollider(context, partId), joint.normal, toViewer), joint);
  // On the centre line, a twin would coincide with the part.
  const isSideways = side === 'left' || side === 'right';
  const pairContext = { ...context, isSymmetryEnabled: context.isSymmetryEnabled && isSideways };
  return settleDrop(pairContext, movePair(pairContext, moved, joint), partId);
}
