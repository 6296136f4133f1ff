import type { GeometryBuffer } from './rasterize';

const SAMPLE_DISTANCE_RATIO = 0.008;
const MIN_CONCAVITY = 0.1;
const FULL_CONCAVITY = 0.16;

/** Returns 1 where the normals around `pixel` point at each other, and 0 on a smooth surface. */
export function measureCrease({ sidePx, depths, normals }: GeometryBuffer, pixel: number): number {
  const distancePx = Math.round(sidePx * SAMPLE_DISTANCE_RATIO);
  const neighbors = [-1, 1, -sidePx, sidePx].map((stride) => pixel + stride * distancePx);
  if (!neighbors.every((neighbor) => Number.isFinite(depths[neighbor]))) {
    return 0;
  }
  const [left, right, above, below] = neighbors;
  const concavity =
    normals[left * 3] - normals[right * 3] + normals[below * 3 + 1] - normals[above * 3 + 1];
  return Math.min(1, Math.max(0, (concavity - MIN_CONCAVITY) / (FULL_CONCAVITY - MIN_CONCAVITY)));
}
