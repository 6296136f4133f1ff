import { MathUtils, Vector3 } from 'three';

import { findById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import {
  createCollider,
  createColliders,
  estimateExtent,
  getExtremePoint,
  type Collider,
} from './collider';
import { closeGap } from './contact';
import type { EditContext } from './edit-context';
import { UP } from './figure';
import { findExtremePart } from './figure-bounds';
import { settleDrop, settlePlacement } from './joining';
import {
  createJoint,
  findJoint,
  findOuterPoint,
  getEndJoint,
  getSideJoint,
  type Joint,
} from './joint';
import { getLegJoint, getLegs, isLeg } from './legs';
import { getRise } from './part-tree';
import { isPartVisible } from './picking';
import { getBuildAxes } from './projection';
import { aimMovedPart, aimNewPart, orientPart, placeAtJoint, seatPart } from './seating';
import { POSITION_BOUNDS } from './standing';
import { addTwin } from './symmetry';

/** Degrees around the support as the visitor sees it, clockwise from its top. */
const ADD_ANGLES = [0, 60, -60, 100, -100];
/** Degrees around the parent, from the original. */
const DUPLICATE_ANGLES = [35, -35, 70, -70, 110, -110, 180];
/** A position is occupied when two centres are within this fraction of their summed widths. */
const MIN_SPACING_RATIO = 0.7;
/** A thin limb counts as this fraction of its length wide, so that it stands apart from the next. */
const MIN_WIDTH_RATIO = 0.25;
/** The positions of legs, in fractions of the body's half size: its two sides, then four corners. */
const LEG_OFFSET_RATIOS = { depth: [0, -0.7, 0.7], side: [0.6, -0.6] };
/** A leg within this fraction of the body's half depth from its centre is in the middle row. */
const MIDDLE_ROW_RATIO = 0.25;
/** A visibility test costs as much as several picks. */
const MAX_VISIBILITY_TEST_COUNT = 2;

/** Candidates are computed one at a time, because the first is usually free. */
type GetJoint = () => Joint;

/** Adds `part` at a free, visible position on `supportPartId`, else on the highest part. */
export function addPart(
  context: EditContext,
  part: Part,
  supportPartId: string | null,
): readonly Part[] {
  const { forward } = getBuildAxes(context.cameraPose);
  const toViewer = forward.clone().negate();
  const collider = createCollider(part, context.getGeometry);
  const support =
    findById(context.parts, supportPartId) ??
    findExtremePart(createColliders(context.parts, context.getGeometry), UP).part;
  if (!support) {
    return settlePlacement(context, [orientPart(collider, UP, toViewer).part], part.id);
  }
  const parent = createCollider(support, context.getGeometry);
  const candidates = ADD_ANGLES.map(
    (degrees) => () =>
      getSideJoint(parent, UP.clone().applyAxisAngle(forward, MathUtils.degToRad(degrees))),
  );
  // On a limb, the free end comes first.
  const limbJoint = parent.shape.kind === 'long' ? findJoint(context, support.id) : null;
  if (limbJoint) {
    candidates.unshift(() =>
      getEndJoint(parent, parent.sphere.center.clone().sub(limbJoint.point)),
    );
  }
  return addAtFreeJoint(context, candidates, ({ normal }) =>
    aimNewPart(collider, normal, toViewer),
  );
}

/** Adds `copy` beside the part `originalId` on the same parent, or on it when it has no parent. */
export function addDuplicate(
  context: EditContext,
  copy: Part,
  originalId: string,
): readonly Part[] {
  const joint = findJoint(context, originalId);
  if (!joint) {
    return addPart(context, copy, originalId);
  }
  const { parent } = joint;
  const axes = getBuildAxes(context.cameraPose);
  const toViewer = axes.forward.clone().negate();
  const collider = createCollider(copy, context.getGeometry);
  const offset = joint.point.clone().sub(parent.sphere.center);

  const candidates = DUPLICATE_ANGLES.map((degrees): GetJoint => () => {
    const turnedOffset = offset.clone().applyAxisAngle(axes.forward, MathUtils.degToRad(degrees));
    const isOnFace = Math.abs(joint.normal.dot(toViewer)) > Math.SQRT1_2;
    const direction = isOnFace ? toViewer : turnedOffset.clone().normalize();
    return createJoint(
      parent,
      findOuterPoint(parent, turnedOffset.add(parent.sphere.center), direction),
    );
  });
  const aimPart = ({ normal }: Joint): Collider => aimMovedPart(collider, normal, toViewer);
  if (!isLeg(collider, parent)) {
    return addAtFreeJoint(context, candidates, aimPart);
  }
  return (
    addSecondRowLeg(context, collider, parent) ??
    addAtFreeJoint(context, [...getLegCandidates(context, parent), ...candidates], aimPart)
  );
}

/** On a body with several legs, the copy steps forward from one in the middle row, which steps back. */
function addSecondRowLeg(
  context: EditContext,
  copy: Collider,
  body: Collider,
): readonly Part[] | null {
  const { forward } = getBuildAxes(context.cameraPose);
  const getDistance = ({ sphere }: Collider): number =>
    sphere.center.distanceTo(copy.sphere.center);
  const isInMiddleRow = ({ sphere }: Collider): boolean =>
    Math.abs(sphere.center.clone().sub(body.sphere.center).dot(forward)) <
    MIDDLE_ROW_RATIO * estimateExtent(body, forward);
  const legs = getLegs(context, body).sort((a, b) => getDistance(a) - getDistance(b));
  const middleLeg = legs.length > 1 && legs.find(isInMiddleRow);
  if (!middleLeg) {
    return null;
  }
  const { part } = seatPart(copy, getLegJoint(body, middleLeg.sphere.center));
  const addedParts = addTwin(
    { ...context, parts: [...context.parts, part] },
    part.id,
    context.generateId(),
  );
  const parts = settleDrop(context, addedParts, part.id);
  return isAddedPartVisible(context, parts, part.id) ? parts : null;
}

function getLegCandidates({ cameraPose }: EditContext, body: Collider): GetJoint[] {
  const { right, forward } = getBuildAxes(cameraPose);
  return LEG_OFFSET_RATIOS.depth.flatMap((depthRatio) =>
    LEG_OFFSET_RATIOS.side.map((sideRatio) => () => {
      const point = body.sphere.center
        .clone()
        .addScaledVector(right, sideRatio * estimateExtent(body, right))
        .addScaledVector(forward, depthRatio * estimateExtent(body, forward));
      return getLegJoint(body, point);
    }),
  );
}

function addAtFreeJoint(
  context: EditContext,
  candidates: GetJoint[],
  aimPart: (joint: Joint) => Collider,
): readonly Part[] {
  const colliders = createColliders(context.parts, context.getGeometry);
  const twinId = context.generateId();
  const insertPart = (placed: Collider, joint: Joint, canAddTwin = true): readonly Part[] => {
    const { part } = closeGap(placed, joint.parent, joint.point);
    const figure = { ...context, parts: [...context.parts, part] };
    const parts = canAddTwin ? addTwin(figure, part.id, twinId, joint) : figure.parts;
    return settlePlacement(context, parts, part.id);
  };

  let testCount = 0;
  for (const getCandidate of candidates) {
    const joint = getCandidate();
    const placed = placeAtJoint(aimPart(joint), joint);
    if (
      !POSITION_BOUNDS.containsPoint(placed.sphere.center) ||
      isPositionOccupied(placed, colliders)
    ) {
      continue;
    }
    const parts = insertPart(placed, joint);
    if (isAddedPartVisible(context, parts, placed.part.id)) {
      return parts;
    }
    if (++testCount === MAX_VISIBILITY_TEST_COUNT) {
      break;
    }
  }
  const outlineJoint = getOutlineJoint(context, colliders);
  const placed = placeAtJoint(aimPart(outlineJoint), outlineJoint);
  const parts = insertPart(placed, outlineJoint);
  if (isAddedPartVisible(context, parts, placed.part.id)) {
    return parts;
  }
  // Nothing lies in front of the point nearest to the camera, unless the part gets a twin.
  const toCamera = new Vector3(...context.cameraPose.forward).negate();
  const frontJoint = getExtremeJoint(colliders, toCamera);
  return insertPart(placeAtJoint(aimPart(frontJoint), frontJoint), frontJoint, false);
}

/** Tests the settled `parts`, because a twin or a moved leg can hide the new part `partId`. */
export function isAddedPartVisible(
  context: EditContext,
  parts: readonly Part[],
  partId: string,
  minVisibleRatio?: number,
): boolean {
  // The figure may have risen, and the camera rises with it.
  const riseM = context.parts.length > 0 ? getRise(context.parts, parts, parts[0].id) : 0;
  const eyePoint = new Vector3(...context.cameraPose.position).addScaledVector(UP, riseM);
  const colliders = createColliders(parts, context.getGeometry);
  return isPartVisible(colliders, partId, eyePoint, minVisibleRatio);
}

function isPositionOccupied(collider: Collider, others: readonly Collider[]): boolean {
  const getHalfWidth = ({ shape: { halfSize }, part }: Collider): number =>
    Math.max(halfSize.x, MIN_WIDTH_RATIO * halfSize.y) * part.scale;
  return others.some(
    (other) =>
      other.part.id !== collider.part.parentPartId &&
      other.sphere.center.distanceTo(collider.sphere.center) <
        MIN_SPACING_RATIO * (getHalfWidth(collider) + getHalfWidth(other)),
  );
}

/** Returns the joint at the top, right or left of the whole figure, nearest its first part. */
function getOutlineJoint({ cameraPose }: EditContext, colliders: readonly Collider[]): Joint {
  const up = new Vector3(...cameraPose.up);
  const right = new Vector3(...cameraPose.forward).cross(up);
  const getDistance = ({ point, normal }: Joint): number =>
    point.clone().sub(colliders[0].sphere.center).dot(normal);
  return [up, right, right.clone().negate()]
    .map((normal) => getExtremeJoint(colliders, normal))
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

/** Returns the joint at the point of the whole figure that lies furthest along `normal`. */
function getExtremeJoint(colliders: readonly Collider[], normal: Vector3): Joint {
  const { part } = findExtremePart(colliders, normal);
  const parent = colliders.find((collider) => collider.part === part)!;
  return { parent, point: getExtremePoint(parent, normal), normal };
}
