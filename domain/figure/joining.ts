import type { Part } from '@/domain/creation';

import { getCollider, type Collider } from './collider';
import { closeGap } from './contact';
import type { EditContext } from './edit-context';
import type { Figure } from './figure';
import { findJoint, type Joint } from './joint';
import { arrangeLegs } from './legs';
import { getAncestry, moveSubtree } from './part-tree';
import { getBuildAxes } from './projection';
import { settleTrees } from './standing';
import { findActiveTwin, getJoinedReflection, getMirrorNormal, getMirrorPlane } from './symmetry';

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

/**
 * Completes an edit that added or moved the part `partId` and gave `parts`: legs are arranged, and
 * the trees that it and its twin left and joined settle.
 */
export function settlePlacement(
  context: EditContext,
  parts: readonly Part[],
  partId: string,
): readonly Part[] {
  const twin = findActiveTwin({ ...context, parts }, partId);
  const partIds = twin ? [partId, twin.id] : [partId];
  const axes = getBuildAxes(context.cameraPose);
  const arrangedParts = partIds.reduce(
    (current, id) => arrangeLegs({ ...context, parts: current }, id, axes),
    parts,
  );
  const formerParentIds = context.parts
    .filter(({ id }) => partIds.includes(id))
    .map((part) => part.parentPartId);
  return settleTrees({ ...context, parts: arrangedParts }, [...formerParentIds, ...partIds]);
}
