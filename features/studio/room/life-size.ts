import type { Box3 } from 'three';

/** As tall as a child of about eight. */
const LIFE_SIZE_HEIGHT_M = 1.3;
/** A long or flat figure still has to fit into a room and into the picture. */
const MAX_WIDTH_M = 1.8;

/** Returns the uniform scale that shows a figure with `bounds` life-size. */
export function getLifeSizeScale({ min, max }: Box3): number {
  const width = Math.max(max.x - min.x, max.z - min.z);
  return Math.min(LIFE_SIZE_HEIGHT_M / max.y, MAX_WIDTH_M / width);
}
