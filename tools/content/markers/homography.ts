export type Point = [x: number, y: number];

/** A row-major 3×3 perspective transform. */
export type Homography = number[];

export function transformPoint(homography: Homography, [x, y]: Point): Point {
  const [a, b, c, d, e, f, g, h, i] = homography;
  const depth = g * x + h * y + i;
  return [(a * x + b * y + c) / depth, (d * x + e * y + f) / depth];
}
