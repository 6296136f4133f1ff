import type { Part } from '@/domain/creation';

import { getCollider, type Collider } from './collider';
import { closeGap } from './contact';
import type { EditContext } from './edit-context';
import type { Figure } from './figure';
import { findJoint, type Joint } from './joint';
import { levelLegs, spreadLegs } from './legs';
import { getAncestry, moveSubtree } from './part-tree';
import { getBuildAxes } from './projection';
import { settleTrees } from './standing';
import {
  findActiveTwin,
  getEditedPartIds,
  getJoinedReflection,
  getMirrorNormal,
  getMirrorPlane,
} from './symmetry';

/** Moves each of `partIds`, with its descendants, into contact with its parent. */
export function closeGaps(figure: Figure, partIds: readonly string[]): readonly Part[] {
  return partIds.reduce((parts, partId) => {
    const collider = getCollider({ ...figure, parts }, partId);
    const joint = findJoint({ ...figure, parts }, partId);
    const joined = joint ? closeGap(collider, joint.parent, joint.point) : collider;
    return joined === collider ? parts : moveSubtree(parts, joined.part);
  }, figure.parts);
}

/** Puts a part where `moved` is, at `joint`. With Symmetry on, its twin goes to the mirrored position. */
export function movePair(
  context: EditContext,
  moved: Collider,
  joint: Joint | null,
): readonly Part[] {
  const partId = moved.part.id;
  const parts = moveSubtree(context.parts, moved.part);
  const figure = { ...context, parts };
  const twin = findActiveTwin(figure, partId);
  if (!twin) {
    return parts;
  }
  const plane = getMirrorPlane(figure, partId, getMirrorNormal(context, partId));
  const { position, rotation, parentPartId } = getJoinedReflection(
    figure,
    partId,
    plane,
    joint,
  ).part;
  const formsCycle = parentPartId !== null && getAncestry(parts, parentPartId).includes(twin);
  if (formsCycle) {
    return parts;
  }
  const movedParts = moveSubtree(parts, { ...twin, position, rotation, parentPartId });
  const isCongruent = twin.scale === moved.part.scale;
  return isCongruent ? movedParts : closeGaps({ ...context, parts: movedParts }, [twin.id]);
}

/** Settles the trees that the part `partId` and its twin left and joined in an edit that gave `parts`. */
export function settleMove(
  context: EditContext,
  parts: readonly Part[],
  partId: string,
): readonly Part[] {
  const partIds = getEditedPartIds({ ...context, parts }, partId);
  const formerParentIds = context.parts
    .filter(({ id }) => partIds.includes(id))
    .map((part) => part.parentPartId);
  return settleTrees({ ...context, parts }, [...formerParentIds, ...partIds]);
}

/** `settleMove` for a position that the visitor chose, which another leg may hold already. */
export function settleDrop(
  context: EditContext,
  parts: readonly Part[],
  partId: string,
): readonly Part[] {
  const axes = getBuildAxes(context.cameraPose);
  const spreadParts = getEditedPartIds({ ...context, parts }, partId).reduce(
    (current, id) => spreadLegs({ ...context, parts: current }, id, axes),
    parts,
  );
  return settlePlacement(context, spreadParts, partId);
}

/** `settleMove` for a new joint. If the part is a leg, all legs of its body end up level. */
export function settlePlacement(
  context: EditContext,
  parts: readonly Part[],
  partId: string,
): readonly Part[] {
  return settleMove(context, levelLegs({ ...context, parts }, partId), partId);
}
