import type { BufferGeometry } from 'three';

import { getVertexIndices } from '../models/source-mesh';

/** The surface nearest to the viewer at each pixel of a square image, in row-major order. */
export interface GeometryBuffer {
  sidePx: number;
  /** In pixels, increasing towards the viewer; -Infinity for the background. */
  depths: Float32Array;
  /** Three components per pixel, not normalised. */
  normals: Float32Array;
  /** Two components per pixel. */
  uvs: Float32Array;
}

interface Vertex {
  x: number;
  y: number;
  depth: number;
  normal: number[];
  uv: number[];
}

/** Twice the signed area of the triangle of `first`, `second` and the point (`x`, `y`). */
function computeSignedArea(first: Vertex, second: Vertex, x: number, y: number): number {
  return (second.x - first.x) * (y - first.y) - (second.y - first.y) * (x - first.x);
}

function drawTriangle({ sidePx, depths, normals, uvs }: GeometryBuffer, [a, b, c]: Vertex[]): void {
  const area = computeSignedArea(a, b, c.x, c.y);
  for (let y = Math.floor(Math.min(a.y, b.y, c.y)); y < Math.max(a.y, b.y, c.y); y++) {
    for (let x = Math.floor(Math.min(a.x, b.x, c.x)); x < Math.max(a.x, b.x, c.x); x++) {
      const weightA = computeSignedArea(b, c, x + 0.5, y + 0.5) / area;
      const weightB = computeSignedArea(c, a, x + 0.5, y + 0.5) / area;
      const weightC = 1 - weightA - weightB;
      // The tolerance keeps rounding from opening gaps along shared edges.
      const isInside = Math.min(weightA, weightB, weightC) > -1e-9;
      const depth = weightA * a.depth + weightB * b.depth + weightC * c.depth;
      const pixel = y * sidePx + x;
      if (!isInside || depth <= depths[pixel]) {
        continue;
      }
      depths[pixel] = depth;
      for (let axis = 0; axis < 3; axis++) {
        normals[pixel * 3 + axis] =
          weightA * a.normal[axis] + weightB * b.normal[axis] + weightC * c.normal[axis];
      }
      for (let axis = 0; axis < 2; axis++) {
        uvs[pixel * 2 + axis] = weightA * a.uv[axis] + weightB * b.uv[axis] + weightC * c.uv[axis];
      }
    }
  }
}

/** Projects `geometry`, whose x and y lie between -0.5 and 0.5, orthographically along -Z. */
export function rasterizeGeometry(geometry: BufferGeometry, sidePx: number): GeometryBuffer {
  const { position, normal, uv } = geometry.attributes;
  const vertices = Array.from(getVertexIndices(geometry), (index) => ({
    x: (0.5 + position.getX(index)) * sidePx,
    y: (0.5 - position.getY(index)) * sidePx,
    depth: position.getZ(index) * sidePx,
    normal: [normal.getX(index), normal.getY(index), normal.getZ(index)],
    uv: [uv.getX(index), uv.getY(index)],
  }));
  const buffer = {
    sidePx,
    depths: new Float32Array(sidePx ** 2).fill(-Infinity),
    normals: new Float32Array(sidePx ** 2 * 3),
    uvs: new Float32Array(sidePx ** 2 * 2),
  };
  for (let offset = 0; offset < vertices.length; offset += 3) {
    drawTriangle(buffer, vertices.slice(offset, offset + 3));
  }
  return buffer;
}
