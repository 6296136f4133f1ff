import { Vector3, type Plane } from 'three';

import type { Part } from '@/domain/creation';

import { createCollider, createColliders, getCollider, type Collider } from './collider';
import { getNextOrder, type EditContext } from './edit-context';
import { closeGaps } from './joining';
import { findJoint } from './joint';
import { getSubtree, moveSubtree, replaceParts } from './part-tree';
import { isPartVisible } from './picking';
import { getBuildAxes } from './projection';
import { getJoinedReflection, getMirrorPlane, isOffCenter, reflectCollider } from './symmetry';

/** A part whose radius is above this fraction of its parent's is a limb, not a detail of a face. */
const MIN_LIMB_RADIUS_RATIO = 0.6;
/** Parts of one object coincide when their centres are within this fraction of the radius. */
const COINCIDENCE_RATIO = 0.2;
/** A viewpoint this far from a part is outside every figure. */
const OUTSIDE_DISTANCE_M = 10;

/**
 * Adds a copy of the subtree of `partId` on the other side of its body, or returns null when that
 * position is not free. A limb that has no free position sideways is mirrored front to back.
 */
export function mirrorSubtree(
  context: EditContext,
  partId: string,
): { parts: readonly Part[]; copyId: string } | null {
  const original = getCollider(context, partId);
  const joint = findJoint(context, partId);
  const { right, forward } = getBuildAxes(context.cameraPose);
  const isLimb =
    joint &&
    original.shape.kind === 'long' &&
    original.sphere.radius > MIN_LIMB_RADIUS_RATIO * joint.parent.sphere.radius;

  for (const normal of isLimb ? [right, forward] : [right]) {
    const plane = getMirrorPlane(context, partId, normal);
    const reflection =
      isOffCenter(original, plane) && getJoinedReflection(context, partId, plane, joint);
    if (reflection && isPositionFree(context, reflection, plane)) {
      const parts = addCopies(context, reflection, plane);
      return { parts, copyId: parts[context.parts.length].id };
    }
  }
  return null;
}

function isPositionFree(context: EditContext, reflection: Collider, plane: Plane): boolean {
  const colliders = createColliders(context.parts, context.getGeometry);
  const isOccupied = colliders.some(
    ({ part, sphere }) =>
      part.objectId === reflection.part.objectId &&
      sphere.center.distanceTo(reflection.sphere.center) <
        COINCIDENCE_RATIO * reflection.sphere.radius,
  );
  // The body may hide the copy from the visitor, but nothing may hide it from its own side too.
  const eyePoint = new Vector3(...context.cameraPose.position);
  const sideSign = Math.sign(plane.distanceToPoint(reflection.sphere.center));
  const outsidePoint = reflection.sphere.center
    .clone()
    .addScaledVector(plane.normal, sideSign * OUTSIDE_DISTANCE_M);
  return (
    !isOccupied &&
    [eyePoint, outsidePoint].some((point) =>
      isPartVisible([reflection, ...colliders], reflection.part.id, point),
    )
  );
}

/** Each copy becomes the twin of its original, unless that is one of a pair already. */
function addCopies(context: EditContext, reflection: Collider, plane: Plane): readonly Part[] {
  const originals = getSubtree(context.parts, reflection.part.id);
  const order = getNextOrder(context.parts);
  const copyIds = new Map<string | null, string>(
    originals.map(({ id }) => [id, context.generateId()]),
  );

  const copies = originals.map((original, index): Part => ({
    ...reflectCollider(createCollider(original, context.getGeometry), plane).part,
    id: copyIds.get(original.id)!,
    parentPartId: copyIds.get(original.parentPartId) ?? null,
    twinPartId:
      original.twinPartId === null ? original.id : (copyIds.get(original.twinPartId) ?? null),
    order: order + index,
  }));
  const linkedOriginals = originals.map((original) => ({
    ...original,
    twinPartId: original.twinPartId ?? copyIds.get(original.id)!,
  }));
  const { position, parentPartId } = reflection.part;
  const joinedCopies = moveSubtree(copies, { ...copies[0], position, parentPartId });
  const parts = [...replaceParts(context.parts, linkedOriginals), ...joinedCopies];
  return closeGaps(
    { ...context, parts },
    copies.slice(1).map(({ id }) => id),
  );
}
