import { BufferGeometry, Triangle, Vector3 } from 'three';
import { CENTER, MeshBVH } from 'three-mesh-bvh';

import { memoizeByIdentity } from './memoize-by-identity';

/** In an interpreter a triangle test costs far more than a box test, so leaves are small. */
const BVH_LEAF_SIZE = 2;

// Each value is computed once for a model, and every part of that model shares it.

/** The coarse triangles that the content build stores in a model, else the drawn ones. */
const getCollisionMesh = memoizeByIdentity((geometry: BufferGeometry) => {
  const positions = geometry.getAttribute('position');
  const sourceIndices: number[] = geometry.userData.collisionIndices ?? [
    ...(geometry.index?.array ?? Array(positions.count).keys()),
  ];
  const usedIndices = [...new Set(sourceIndices)];
  const compactIndices = new Map(usedIndices.map((sourceIndex, index) => [sourceIndex, index]));
  return {
    vertices: usedIndices.map((index) => new Vector3().fromBufferAttribute(positions, index)),
    indices: sourceIndices.map((sourceIndex) => compactIndices.get(sourceIndex)!),
  };
});

export function getModelVertices(geometry: BufferGeometry): readonly Vector3[] {
  return getCollisionMesh(geometry).vertices;
}

export const getModelBvh = memoizeByIdentity((geometry: BufferGeometry) => {
  const { vertices, indices } = getCollisionMesh(geometry);
  const mesh = new BufferGeometry().setFromPoints(vertices).setIndex(indices);
  return new MeshBVH(mesh, { strategy: CENTER, targetLeafSize: BVH_LEAF_SIZE });
});

/** The array index of a triangle is the `faceIndex` that the BVH reports for it. */
export const getModelTriangles = memoizeByIdentity(
  (geometry: BufferGeometry): readonly Triangle[] => {
    const vertices = getModelVertices(geometry);
    const indices = getModelBvh(geometry).geometry.index!.array;
    return Array.from({ length: indices.length / 3 }, (_, index) => {
      const start = 3 * index;
      return new Triangle(
        vertices[indices[start]],
        vertices[indices[start + 1]],
        vertices[indices[start + 2]],
      );
    });
  },
);

/** Neighbours in the BVH's order are neighbours in space, so a constant stride covers the model. */
export function getSurfaceSamples(geometry: BufferGeometry, sampleCount: number): Vector3[] {
  const triangles = getModelTriangles(geometry);
  return Array.from({ length: sampleCount }, (_, index) =>
    triangles[Math.floor(((index + 0.5) / sampleCount) * triangles.length)].getMidpoint(
      new Vector3(),
    ),
  );
}

/** Returns the vertex that lies furthest along the model-space `direction`. */
export function findExtremeVertex(geometry: BufferGeometry, { x, y, z }: Vector3): Vector3 {
  const vertices = getModelVertices(geometry);
  let extremeVertex = vertices[0];
  let extremeCoordinate = -Infinity;
  for (let index = 0; index < vertices.length; index++) {
    const vertex = vertices[index];
    const coordinate = vertex.x * x + vertex.y * y + vertex.z * z;
    if (coordinate > extremeCoordinate) {
      extremeVertex = vertex;
      extremeCoordinate = coordinate;
    }
  }
  return extremeVertex;
}
