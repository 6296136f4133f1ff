import { Triangle, Vector3, type BufferGeometry } from 'three';

import { memoizeByIdentity } from './memoize-by-identity';
import { createTriangleTree, listTriangles, type TriangleTree } from './triangle-tree';

/** A model's collision mesh in model space. Every part of that model shares it. */
export interface ModelIndex {
  vertices: readonly Vector3[];
  triangles: readonly Triangle[];
  tree: TriangleTree;
}

/** Indexes the coarse triangles that the content build stores in a model, else the drawn ones. */
export const getModelIndex = memoizeByIdentity((geometry: BufferGeometry): ModelIndex => {
  const positions = geometry.getAttribute('position');
  const indices: number[] = geometry.userData.collisionIndices ?? [
    ...(geometry.index?.array ?? Array(positions.count).keys()),
  ];
  const vertices = new Map(
    [...new Set(indices)].map((index) => [
      index,
      new Vector3().fromBufferAttribute(positions, index),
    ]),
  );
  const corners = indices.map((index) => vertices.get(index)!);
  const tree = createTriangleTree(
    Array.from(
      { length: corners.length / 3 },
      (_, index) =>
        new Triangle(corners[3 * index], corners[3 * index + 1], corners[3 * index + 2]),
    ),
  );
  return { vertices: [...vertices.values()], triangles: listTriangles(tree), tree };
});

export function getModelVertices(geometry: BufferGeometry): readonly Vector3[] {
  return getModelIndex(geometry).vertices;
}

/** Returns points that are spread over the model's surface. */
export function getSurfaceSamples({ triangles }: ModelIndex, sampleCount: number): Vector3[] {
  return Array.from({ length: sampleCount }, (_, index) =>
    triangles[Math.floor(((index + 0.5) / sampleCount) * triangles.length)].getMidpoint(
      new Vector3(),
    ),
  );
}
