import type { Box3 } from 'three';

/** `low` is a disc to build on, `tall` a column that leaves the frame, `none` only the shadow. */
export type PlinthVariant = 'low' | 'tall' | 'none';

export const PLINTH_HEIGHT_TO_RADIUS_RATIOS: Record<PlinthVariant, number> = {
  low: 0.185,
  tall: 8,
  none: 0,
};

const MIN_RADII_M: Record<PlinthVariant, number> = { low: 0.16, tall: 0.04, none: 0.04 };
const FOOTPRINT_MARGIN_FACTOR = 1.55;
const MIN_RADIUS_TO_FIGURE_HEIGHT_RATIO = 0.24;
/** A part whose lowest point is below this height stands on the plinth. */
const CONTACT_HEIGHT_M = 0.02;

/** Returns a radius that supports every part in `partBounds` that stands on the plinth. */
export function getPlinthRadius(partBounds: readonly Box3[], variant: PlinthVariant): number {
  const footprintRadii = partBounds
    .filter(({ min }) => min.y < CONTACT_HEIGHT_M)
    .map(({ min, max }) => {
      const centerDistance = Math.hypot(min.x + max.x, min.z + max.z) / 2;
      const partRadius = Math.max(max.x - min.x, max.z - min.z) / 2;
      return centerDistance + partRadius * FOOTPRINT_MARGIN_FACTOR;
    });
  const figureHeight = Math.max(0, ...partBounds.map(({ max }) => max.y));

  return Math.max(
    MIN_RADII_M[variant],
    figureHeight * MIN_RADIUS_TO_FIGURE_HEIGHT_RATIO,
    ...footprintRadii,
  );
}
