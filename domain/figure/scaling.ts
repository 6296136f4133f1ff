import { Line3, MathUtils, Vector3 } from 'three';

import { findById, getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { createCollider, getClosestSurfacePoint } from './collider';
import type { Figure } from './figure';
import { closeParentGap, restorePlinthContact } from './joining';
import { getChildren, getSubtree, offsetPart, replaceParts } from './part-tree';

export const MIN_SCALE = 0.25;
export const MAX_SCALE = 4;
const STEPS_PER_DOUBLING = 4;

function clampScale(scale: number): number {
  return MathUtils.clamp(scale, MIN_SCALE, MAX_SCALE);
}

/** Returns the power of 2^(1/4) that lies `stepCount` steps from the one nearest to `scale`. */
export function getSteppedScale(scale: number, stepCount: number): number {
  const stepIndex = Math.round(Math.log2(scale) * STEPS_PER_DOUBLING) + stepCount;
  return clampScale(2 ** (stepIndex / STEPS_PER_DOUBLING));
}

/** Resizes the part `partId` about its join. Its children keep their size and follow its surface. */
export function scalePart(figure: Figure, partId: string, requestedScale: number): readonly Part[] {
  const scaledParts = previewScale(figure, partId, requestedScale);
  if (scaledParts === figure.parts) {
    return scaledParts;
  }
  return getChildren(scaledParts, partId).reduce(
    (parts, child) => closeParentGap({ ...figure, parts }, child.id),
    scaledParts,
  );
}

/** `scalePart` without the contact search for each child, which is too slow for every frame. */
export function previewScale(
  figure: Figure,
  partId: string,
  requestedScale: number,
): readonly Part[] {
  const part = getById(figure.parts, partId);
  const scale = clampScale(requestedScale);
  if (scale === part.scale) {
    return figure.parts;
  }

  const pivot = getJoinPivot(figure, part);
  const getOffset = (point: Vector3): Vector3 =>
    point.sub(pivot).multiplyScalar(scale / part.scale - 1);

  const scaledPart = offsetPart({ ...part, scale }, getOffset(new Vector3(...part.position)));
  const descendants = getChildren(figure.parts, partId).flatMap((child) => {
    const offset = getOffset(getJoinPivot(figure, child));
    return getSubtree(figure.parts, child.id).map((member) => offsetPart(member, offset));
  });

  const scaledParts = replaceParts(figure.parts, [scaledPart, ...descendants]);
  const parts = restorePlinthContact(figure, scaledParts, partId);
  return closeParentGap({ ...figure, parts }, partId);
}

/**
 * Returns the point between the centres of `part` and its parent that is level with the parent's
 * surface. Unlike a contact point it is never off to one side, so symmetric joins stay symmetric.
 */
function getJoinPivot({ parts, getGeometry }: Figure, part: Part): Vector3 {
  const center = new Vector3().fromArray(part.position);
  const parent = findById(parts, part.parentPartId);
  const parentCollider = parent && createCollider(parent, getGeometry);
  if (!parentCollider || parentCollider.sphere.center.equals(center)) {
    return center;
  }
  const surfacePoint = getClosestSurfacePoint(parentCollider, center);
  const axis = new Line3(center, parentCollider.sphere.center);
  return axis.closestPointToPoint(surfacePoint, true, new Vector3());
}
