import { Box3, DoubleSide, Ray, Vector3, type BufferGeometry, type Matrix4 } from 'three';
import { MeshBVH } from 'three-mesh-bvh';

import { memoizeByIdentity } from '@/domain/figure/memoize-by-identity';
import { getVertices } from '@/tools/art/photo/vertices';

const PLINTH_TOLERANCE_CM = 0.01;
const VIEWER_Z_CM = 1000;
/** Measuring a gap from every seventh vertex is precise enough for a joint. */
const GAP_VERTEX_STRIDE = 7;

/** A part prepared for contact queries. `bvh` is in shape space, the rest in figure space. */
export interface Solid {
  bvh: MeshBVH;
  matrix: Matrix4;
  inverseMatrix: Matrix4;
  vertices: Vector3[];
  bounds: Box3;
}

const getBvh = memoizeByIdentity((geometry: BufferGeometry) => new MeshBVH(geometry.clone()));

export function createSolid(shapeGeometry: BufferGeometry, matrix: Matrix4): Solid {
  const bvh = getBvh(shapeGeometry);
  return {
    bvh,
    matrix,
    inverseMatrix: matrix.clone().invert(),
    vertices: getVertices(shapeGeometry).map((vertex) => vertex.applyMatrix4(matrix)),
    bounds: bvh.getBoundingBox(new Box3()).applyMatrix4(matrix),
  };
}

export function isOnPlinth({ vertices }: Solid): boolean {
  return vertices.some(({ y }) => y <= PLINTH_TOLERANCE_CM);
}

export function areInContact(first: Solid, second: Solid): boolean {
  return (
    first.bounds.intersectsBox(second.bounds) &&
    first.bvh.bvhcast(second.bvh, first.inverseMatrix.clone().multiply(second.matrix), {
      intersectsTriangles: (triangle, otherTriangle) => triangle.intersectsTriangle(otherTriangle),
    })
  );
}

/** The point on `solids` that a viewer on the +Z side sees at (x, y). */
export function getFrontSurfacePoint(solids: Solid[], x: number, y: number): Vector3 {
  const ray = new Ray(new Vector3(x, y, VIEWER_Z_CM), new Vector3(0, 0, -1));
  const hitDepths = solids.flatMap(({ bvh, matrix, inverseMatrix }) => {
    const hit = bvh.raycastFirst(ray.clone().applyMatrix4(inverseMatrix), DoubleSide);
    return hit ? hit.point.applyMatrix4(matrix).z : [];
  });
  if (hitDepths.length === 0) {
    throw new Error(`on: [${x}, ${y}] lies outside all ${solids.length} earlier parts`);
  }
  return new Vector3(x, y, Math.max(...hitDepths));
}

/** A short translation that brings a vertex of `solid` to the plinth or to one of `supports`. */
export function getGapVector({ vertices }: Solid, supports: Solid[]): Vector3 {
  const gap = new Vector3(0, -Math.min(...vertices.map(({ y }) => y)), 0);
  for (const vertex of vertices.filter((_, index) => index % GAP_VERTEX_STRIDE === 0)) {
    for (const { bvh, matrix, inverseMatrix, bounds } of supports) {
      if (bounds.distanceToPoint(vertex) < gap.length()) {
        const hit = bvh.closestPointToPoint(vertex.clone().applyMatrix4(inverseMatrix));
        const offset = hit?.point.applyMatrix4(matrix).sub(vertex);
        if (offset && offset.length() < gap.length()) {
          gap.copy(offset);
        }
      }
    }
  }
  return gap;
}
