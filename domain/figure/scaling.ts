import { MathUtils, type Vector3 } from 'three';

import type { Part } from '@/domain/creation';

import {
  createCollider,
  getCollider,
  offsetCollider,
  updateCollider,
  type Collider,
} from './collider';
import { closeGap } from './contact';
import type { Figure } from './figure';
import { findJoint, findJointPoint, type Joint } from './joint';
import { getChildren, getSubtree, offsetPart, replaceParts } from './part-tree';

export const MIN_SCALE = 0.25;
export const MAX_SCALE = 4;
const STEPS_PER_DOUBLING = 4;

export function clampScale(scale: number): number {
  return MathUtils.clamp(scale, MIN_SCALE, MAX_SCALE);
}

/** Returns the power of 2^(1/4) that lies `stepCount` steps from the one nearest to `scale`. */
export function getSteppedScale(scale: number, stepCount: number): number {
  const stepIndex = Math.round(Math.log2(scale) * STEPS_PER_DOUBLING) + stepCount;
  return clampScale(2 ** (stepIndex / STEPS_PER_DOUBLING));
}

/** What stays constant while one part is resized. */
export interface ScaleTarget {
  collider: Collider;
  joint: Joint | null;
  children: { collider: Collider; jointPoint: Vector3; subtree: Part[] }[];
}

export function createScaleTarget(figure: Figure, partId: string): ScaleTarget {
  const collider = getCollider(figure, partId);
  const children = getChildren(figure.parts, partId).map((part) => {
    const child = createCollider(part, figure.getGeometry);
    const subtree = getSubtree(figure.parts, part.id);
    return { collider: child, jointPoint: findJointPoint(child, collider).point, subtree };
  });
  return { collider, joint: findJoint(figure, partId), children };
}

/**
 * Resizes the part about its joint. Its children keep their size and follow its surface. Their
 * contact search is too slow for every frame, so a preview leaves it out.
 */
export function scaleAtJoint(
  parts: readonly Part[],
  { collider, joint, children }: ScaleTarget,
  scale: number,
  quality: 'preview' | 'exact',
): readonly Part[] {
  const factor = scale / collider.part.scale;
  const oldCenter = collider.sphere.center;
  const pivot = joint?.point ?? oldCenter;
  const position = pivot.clone().lerp(oldCenter, factor).toArray();
  const resized = updateCollider(collider, { position, scale });
  const scaled = joint ? closeGap(resized, joint.parent, joint.point) : resized;

  const descendants = children.flatMap((child) => {
    const jointPoint = child.jointPoint
      .clone()
      .sub(oldCenter)
      .multiplyScalar(factor)
      .add(scaled.sphere.center);
    const offset = jointPoint.clone().sub(child.jointPoint);
    if (quality === 'exact') {
      const joined = closeGap(offsetCollider(child.collider, offset), scaled, jointPoint);
      offset.subVectors(joined.sphere.center, child.collider.sphere.center);
    }
    return child.subtree.map((member) => offsetPart(member, offset));
  });
  return replaceParts(parts, [scaled.part, ...descendants]);
}
