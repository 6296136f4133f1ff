import type { Vector3 } from 'three';

import type { GeometryBuffer } from './rasterize';

const SAMPLE_COUNT = 48;
const RADIUS_RATIO = 0.07;
const MIN_SAMPLE_DISTANCE_PX = 2;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** Returns the share of light, from 0 to 1, that nearby surfaces keep from a pixel. */
type OcclusionEstimator = (pixel: number, normal: Vector3) => number;

/** Screen-space ambient occlusion. A matcap alone leaves hollows and creases flat. */
export function createOcclusionEstimator({ sidePx, depths }: GeometryBuffer): OcclusionEstimator {
  const radiusPx = sidePx * RADIUS_RATIO;
  const falloffSquared = (3 * radiusPx) ** 2;
  const spiral = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const distance = MIN_SAMPLE_DISTANCE_PX + (radiusPx * index) / SAMPLE_COUNT;
    const angle = index * GOLDEN_ANGLE;
    return Int32Array.of(Math.cos(angle) * distance, Math.sin(angle) * distance);
  });
  // The four pixels of a 2×2 block share the samples; downsampling averages them.
  const offsetSets = [0, 1, 2, 3].map((phase) => spiral.filter((_, index) => index % 4 === phase));

  return (pixel, normal) => {
    const column = pixel % sidePx;
    const row = (pixel - column) / sidePx;
    const offsets = offsetSets[(row % 2) * 2 + (column % 2)];
    let occlusion = 0;
    for (const { 0: x, 1: y } of offsets) {
      const isInImage = column + x >= 0 && column + x < sidePx && row + y >= 0 && row + y < sidePx;
      const z = isInImage ? depths[pixel + y * sidePx + x] - depths[pixel] : -Infinity;
      const heightAboveSurface = x * normal.x - y * normal.y + z * normal.z;
      if (z > -Infinity && heightAboveSurface > 0) {
        const distanceSquared = x * x + y * y + z * z;
        const falloff = falloffSquared / (falloffSquared + distanceSquared);
        occlusion += (falloff * heightAboveSurface) / Math.sqrt(distanceSquared);
      }
    }
    return occlusion / offsets.length;
  };
}
