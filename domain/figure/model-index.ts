import { Triangle, Vector3, type BufferGeometry } from 'three';

import { memoizeByIdentity } from './memoize-by-identity';
import { createTriangleTree, listTriangles, type TriangleTree } from './triangle-tree';

const SURFACE_SAMPLE_COUNT = 12;

/** A model's collision mesh in model space. Every part of that model shares it. */
export interface ModelIndex {
  vertices: readonly Vector3[];
  triangles: readonly Triangle[];
  tree: TriangleTree;
  /** Points on the surface, each of which stands for an equal area. */
  surfaceSamples: readonly Vector3[];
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
  const triangles = listTriangles(tree);
  const surfaceSamples = getSurfaceSamples(triangles);
  return { vertices: [...vertices.values()], triangles, tree, surfaceSamples };
});

export function getModelVertices(geometry: BufferGeometry): readonly Vector3[] {
  return getModelIndex(geometry).vertices;
}

function getSurfaceSamples(triangles: readonly Triangle[]): Vector3[] {
  let totalArea = 0;
  const cumulativeAreas = triangles.map((triangle) => (totalArea += triangle.getArea()));
  return Array.from({ length: SURFACE_SAMPLE_COUNT }, (_, index) => {
    const sampleArea = ((index + 0.5) / SURFACE_SAMPLE_COUNT) * totalArea;
    const triangle = triangles[cumulativeAreas.findIndex((area) => area >= sampleArea)];
    // The centroids of a cone's long triangles lie at one height, so each moves towards a corner.
    const corner = [triangle.a, triangle.b, triangle.c][index % 3];
    return triangle.getMidpoint(new Vector3()).lerp(corner, 0.5);
  });
}
