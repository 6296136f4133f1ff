import { Box3, Vector3 } from 'three';

import type { Part } from '@/domain/creation';

import type { Figure, GetGeometry } from './figure';
import { getClearance } from './figure-bounds';
import { getSubtree, offsetSubtree } from './part-tree';

/** The centre of every part stays in this box, so that the stage camera can frame the figure. */
export const REACH_BOUNDS = new Box3(new Vector3(-0.6, 0, -0.6), new Vector3(0.6, 1.6, 0.6));

/** Smaller offsets are rounding errors, and applying them would create empty undo steps. */
export const MIN_OFFSET_M = 1e-6;

/** Returns the offsets that keep all of `parts` above the plinth and inside REACH_BOUNDS. */
export function getOffsetLimits(parts: readonly Part[], getGeometry: GetGeometry): Box3 {
  const centers = new Box3().setFromArray(parts.flatMap((part) => part.position));
  const min = REACH_BOUNDS.min.clone().sub(centers.min).setY(-getClearance(parts, getGeometry));
  // When `parts` do not fit, the plinth takes precedence over the upper limit.
  const max = REACH_BOUNDS.max.clone().sub(centers.max).max(min);
  return new Box3(min, max);
}

/** Moves the subtree of `partId` by the smallest offset that brings it into reach. */
export function clampPartToBounds({ parts, getGeometry }: Figure, partId: string): readonly Part[] {
  const limits = getOffsetLimits(getSubtree(parts, partId), getGeometry);
  const offset = new Vector3().clamp(limits.min, limits.max);
  return offset.length() < MIN_OFFSET_M ? parts : offsetSubtree(parts, partId, offset);
}
