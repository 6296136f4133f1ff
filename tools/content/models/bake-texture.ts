import sharp from 'sharp';
import { Box2, Color, Triangle, Vector2, Vector3, type BufferGeometry } from 'three';

import type { SurfaceSampler } from './source-colors';
import { getVertexIndices } from './source-mesh';

// Bilinear filtering reads texels this far outside a triangle.
const MARGIN_PX = 1;

/** Returns a PNG that gives `geometry`, through its UVs, the colours of `sampleSurface`. */
export function bakeTexture(
  geometry: BufferGeometry,
  sampleSurface: SurfaceSampler,
  sidePx: number,
): Promise<Buffer> {
  const points = mapTexelsToSurface(geometry, sidePx);
  const pixels = new Uint8ClampedArray(3 * sidePx ** 2);
  const color = new Color();
  for (const [texel, { point }] of points) {
    sampleSurface(point, color).convertLinearToSRGB().multiplyScalar(255);
    pixels.set([color.r, color.g, color.b], 3 * texel);
  }
  fillGaps(pixels, new Set(points.keys()), sidePx);
  return sharp(pixels, { raw: { width: sidePx, height: sidePx, channels: 3 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

interface SurfacePoint {
  point: Vector3;
  /** From the texel's centre to the triangle, in texture space. */
  distancePx: number;
}

/** For each texel on or beside a triangle, the nearest point of the surface. */
function mapTexelsToSurface(geometry: BufferGeometry, sidePx: number): Map<number, SurfacePoint> {
  const { position, uv } = geometry.attributes;
  const indices = getVertexIndices(geometry);
  const points = new Map<number, SurfacePoint>();
  const texelCenter = new Vector3();
  const nearest = new Vector3();

  for (let offset = 0; offset < indices.length; offset += 3) {
    const corners = [...indices.subarray(offset, offset + 3)];
    const [a, b, c] = corners.map((index) => new Vector3().fromBufferAttribute(position, index));
    const uvsPx = corners.map((index) =>
      new Vector2(uv.getX(index), uv.getY(index)).multiplyScalar(sidePx),
    );
    const uvTriangle = new Triangle(...uvsPx.map(({ x, y }) => new Vector3(x, y)));
    const { min, max } = new Box2().setFromPoints(uvsPx).expandByScalar(MARGIN_PX);
    min.floor().clampScalar(0, sidePx);
    max.clampScalar(0, sidePx);

    for (let y = min.y; y < max.y; y++) {
      for (let x = min.x; x < max.x; x++) {
        const texel = y * sidePx + x;
        uvTriangle.closestPointToPoint(texelCenter.set(x + 0.5, y + 0.5, 0), nearest);
        const distancePx = nearest.distanceTo(texelCenter);
        if (distancePx < (points.get(texel)?.distancePx ?? MARGIN_PX)) {
          const point = uvTriangle.getInterpolation(nearest, a, b, c, new Vector3()) ?? a;
          points.set(texel, { point, distancePx });
        }
      }
    }
  }
  return points;
}

/** Spreads each chart's edge colours outwards, so that mipmaps and JPEG blocks show no seams. */
function fillGaps(pixels: Uint8ClampedArray, filledTexels: Set<number>, sidePx: number): void {
  // A Set's iterator also visits what is added meanwhile, which makes this a breadth-first search.
  for (const texel of filledTexels) {
    for (const neighbor of [texel - 1, texel + 1, texel - sidePx, texel + sidePx]) {
      if (neighbor >= 0 && neighbor < sidePx ** 2 && !filledTexels.has(neighbor)) {
        pixels.copyWithin(3 * neighbor, 3 * texel, 3 * texel + 3);
        filledTexels.add(neighbor);
      }
    }
  }
}
