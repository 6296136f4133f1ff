import { CylinderGeometry, type BufferGeometry, type Vector3 } from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

import type { Plinth } from './figure-view';

/** Points below this share of the figure's size count as its footprint. */
const FOOTPRINT_HEIGHT_RATIO = 0.06;

/** Creates a plinth below y = 0 that is wide enough for the footprint of `figurePoints`. */
export function createPlinthGeometry(
  plinth: Plinth,
  figurePoints: Vector3[],
  figureSize: number,
): BufferGeometry {
  const footprint = figurePoints.filter(({ y }) => y < figureSize * FOOTPRINT_HEIGHT_RATIO);

  function getHalfExtent(getDistance: (point: Vector3) => number): number {
    const distance = footprint.reduce((maximum, point) => Math.max(maximum, getDistance(point)), 0);
    return Math.max(distance + figureSize * 0.07, figureSize * 0.25);
  }

  const height = figureSize * (plinth === 'disc' ? 0.04 : 1.5);
  if (plinth === 'block') {
    const width = 2 * getHalfExtent(({ x }) => Math.abs(x));
    const depth = 2 * getHalfExtent(({ z }) => Math.abs(z));
    const block = new RoundedBoxGeometry(width, height, depth, 2, figureSize * 0.004);
    return block.translate(0, -height / 2, 0);
  }
  const radius = getHalfExtent(({ x, z }) => Math.hypot(x, z));
  return new CylinderGeometry(radius, radius, height, 128).translate(0, -height / 2, 0);
}
