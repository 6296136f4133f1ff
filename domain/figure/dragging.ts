import { Vector3 } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import {
  createCollider,
  createColliders,
  getCollider,
  updateCollider,
  type Collider,
} from './collider';
import { findDropTarget, intersectBuildPlane, type Aim } from './drop-target';
import { createNewPart, type EditContext } from './edit-context';
import { UP } from './figure';
import type { GesturePreview, PartGesture } from './gestures';
import { movePair, settleDrop } from './joining';
import { findJoint, type Joint } from './joint';
import { getLegJoint, isLeg } from './legs';
import { getJoinCandidates, getRise, getSubtree } from './part-tree';
import { addPart, isAddedPartVisible } from './placement';
import {
  getBuildAxes,
  getFocalLength,
  getScreenRay,
  projectPoint,
  type ScreenPoint,
  type Viewport,
} from './projection';
import { aimMovedPart, aimNewPart, MAX_LEG_NORMAL_Y, orientPart, seatPart } from './seating';
import { liftTree, POSITION_BOUNDS } from './standing';
import { addTwin, findActiveTwin } from './symmetry';

/** The sine of the camera pitch beyond which a vertical plane is too oblique to build in. */
const MAX_LEVEL_PITCH_SINE = 0.85;
/** A part in the air snaps to the middle of the plinth from this distance. */
const CENTER_SNAP_DISTANCE_M = 0.02;

/** Lower than for a tap, because the visitor chose this position. */
const MIN_VISIBLE_RATIO = 0.4;

export interface DragInput {
  /** In AR the camera keeps moving during a drag. */
  viewport: Viewport;
  point: ScreenPoint;
}

/** Drags a new part out of the tray. Check `getAddError` first. */
export function beginAddDrag(context: EditContext, objectId: string): PartGesture<DragInput> {
  const newPart = createCollider(createNewPart(context, objectId), context.getGeometry);
  const partId = newPart.part.id;
  const twinId = context.generateId();
  const candidates = getDropCandidates(context, newPart, context.parts);

  function getPreview({ viewport, point }: DragInput): GesturePreview {
    const aim = getAim(context, viewport, point);
    const target = findDropTarget(newPart, candidates, aim);
    if (!target) {
      const toViewer = getBuildAxes(viewport.cameraPose).forward.negate();
      const { part } = moveInAir(orientPart(newPart, UP, toViewer), new Vector3(), aim);
      return { parts: [...context.parts, part], jointPoint: null };
    }
    const { joint, maxScale } = target;
    const sized = updateCollider(newPart, { scale: Math.min(1, maxScale) });
    const { part } = seatPart(aimNewPart(sized, joint.normal, aim.toViewer), joint);
    const figure = { ...context, cameraPose: viewport.cameraPose, parts: [...context.parts, part] };
    return { parts: addTwin(figure, partId, twinId, joint), jointPoint: joint.point };
  }

  function finish(input: DragInput): readonly Part[] {
    const dropContext = { ...context, cameraPose: input.viewport.cameraPose };
    const parts = settleDrop(dropContext, getPreview(input).parts, partId);
    return isAddedPartVisible(dropContext, parts, partId, MIN_VISIBLE_RATIO)
      ? parts
      : addPart(dropContext, newPart.part, getById(parts, partId).parentPartId);
  }

  return { partId, preview: (input) => liftPreview(context, getPreview(input), partId), finish };
}

/** The part moves as far as the finger does from `start`, which may lie on a handle. */
export function beginMoveDrag(
  context: EditContext,
  partId: string,
  start: DragInput,
): PartGesture<DragInput> {
  const collider = getCollider(context, partId);
  const startJoint = findJoint(context, partId);
  const twin = findActiveTwin(context, partId);
  const twinSubtree = twin ? getSubtree(context.parts, twin.id) : [];
  const freeParts = getJoinCandidates(context.parts, partId).filter(
    (part) => !twinSubtree.includes(part),
  );
  const candidates = getDropCandidates(context, collider, freeParts);
  const grabPoint =
    startJoint && collider.shape.kind === 'long' ? startJoint.point : collider.sphere.center;
  const grabScreenPoint = projectPoint(start.viewport, grabPoint) ?? start.point;

  /** A leg that slides along its body stays in its row. */
  function keepLegDepth(joint: Joint, { toViewer }: Aim): Joint {
    const isSameLeg =
      startJoint?.parent.part === joint.parent.part &&
      isLeg(collider, joint.parent) &&
      joint.normal.y < MAX_LEG_NORMAL_Y;
    if (!isSameLeg) {
      return joint;
    }
    const depthM = startJoint.point.clone().sub(joint.point).dot(toViewer);
    return getLegJoint(joint.parent, joint.point.clone().addScaledVector(toViewer, depthM));
  }

  function getPreview({ viewport, point }: DragInput): GesturePreview {
    const aim = getAim(context, viewport, {
      x: grabScreenPoint.x + point.x - start.point.x,
      y: grabScreenPoint.y + point.y - start.point.y,
    });
    const target = findDropTarget(collider, candidates, aim);
    const joint = target && keepLegDepth(target.joint, aim);
    const moved = joint
      ? seatPart(aimMovedPart(collider, joint.normal, aim.toViewer), joint)
      : moveInAir(collider, grabPoint, aim);
    return { parts: movePair(context, moved, joint), jointPoint: joint?.point ?? null };
  }

  return {
    partId,
    preview: (input) => liftPreview(context, getPreview(input), partId),
    finish: (input) =>
      settleDrop(
        { ...context, cameraPose: input.viewport.cameraPose },
        getPreview(input).parts,
        partId,
      ),
  };
}

/** A long part passes the legs of a body and joins the body, so that a new leg can go anywhere. */
function getDropCandidates(
  context: EditContext,
  collider: Collider,
  parts: readonly Part[],
): Collider[] {
  const colliders = createColliders(parts, context.getGeometry);
  if (collider.shape.kind !== 'long') {
    return colliders;
  }
  return colliders.filter((candidate) => {
    const { parentPartId } = candidate.part;
    return parentPartId === null || !isLeg(candidate, getCollider(context, parentPartId));
  });
}

function getAim({ isSymmetryEnabled }: EditContext, viewport: Viewport, point: ScreenPoint): Aim {
  const { right, forward } = getBuildAxes(viewport.cameraPose);
  const isSteep = viewport.cameraPose.forward[1] < -MAX_LEVEL_PITCH_SINE;
  return {
    ray: getScreenRay(viewport, point),
    toViewer: isSteep ? UP : forward.negate(),
    right,
    metersPerPoint: 1 / getFocalLength(viewport),
    isSymmetryEnabled,
  };
}

/** Detaches the part and moves it so that `grabPoint` is under the finger. */
function moveInAir(collider: Collider, grabPoint: Vector3, aim: Aim): Collider {
  const center = intersectBuildPlane(aim, grabPoint).sub(grabPoint).add(collider.sphere.center);
  if (Math.abs(center.dot(aim.right)) < CENTER_SNAP_DISTANCE_M) {
    center.projectOnPlane(aim.right);
  }
  const position = POSITION_BOUNDS.clampPoint(center, center).toArray();
  return updateCollider(collider, { position, parentPartId: null });
}

/** A preview rises but never falls, because the finger aims at the figure where it stood. */
function liftPreview(
  context: EditContext,
  { parts, jointPoint }: GesturePreview,
  partId: string,
): GesturePreview {
  const liftedParts = liftTree({ ...context, parts }, partId);
  const riseM = getRise(parts, liftedParts, partId);
  return { parts: liftedParts, jointPoint: jointPoint?.clone().addScaledVector(UP, riseM) ?? null };
}
