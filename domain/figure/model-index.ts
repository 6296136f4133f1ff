import { Triangle, Vector3, type BufferGeometry } from 'three';
import { CENTER, MeshBVH } from 'three-mesh-bvh';

import { memoizeByIdentity } from './memoize-by-identity';

/** In an interpreter a triangle test costs far more than a box test, so leaves are small. */
const BVH_LEAF_SIZE = 3;
const SURFACE_SAMPLE_COUNT = 96;
// Multiples of these irrational numbers, modulo 1, cover the unit square evenly.
const SEQUENCE_STEP_U = 0.7548776662;
const SEQUENCE_STEP_V = 0.569840291;

// Each value is computed when its model is first used. Every part of that model then shares it.

export const getModelBvh = memoizeByIdentity(
  (geometry: BufferGeometry) =>
    new MeshBVH(geometry, { strategy: CENTER, targetLeafSize: BVH_LEAF_SIZE }),
);

export const getModelVertices = memoizeByIdentity(
  (geometry: BufferGeometry): readonly Vector3[] => {
    const positions = geometry.getAttribute('position');
    return Array.from({ length: positions.count }, (_, index) =>
      new Vector3().fromBufferAttribute(positions, index),
    );
  },
);

/** Returns the radius of a bounding sphere around the model's origin. */
export const getModelRadius = memoizeByIdentity((geometry: BufferGeometry) =>
  getModelVertices(geometry).reduce((radius, vertex) => Math.max(radius, vertex.length()), 0),
);

/** Returns points that cover the surface evenly, whatever the density of its vertices. */
export const getModelSamples = memoizeByIdentity((geometry: BufferGeometry): readonly Vector3[] => {
  const triangles = getTriangles(geometry);
  const areas = triangles.map((triangle) => triangle.getArea());
  const areaPerSample = areas.reduce((sum, area) => sum + area, 0) / SURFACE_SAMPLE_COUNT;

  const samples: Vector3[] = [];
  let cumulativeArea = 0;
  triangles.forEach((triangle, index) => {
    cumulativeArea += areas[index];
    while ((samples.length + 0.5) * areaPerSample < cumulativeArea) {
      const u = (samples.length * SEQUENCE_STEP_U) % 1;
      const v = (samples.length * SEQUENCE_STEP_V) % 1;
      const edgePoint = triangle.b.clone().lerp(triangle.c, v);
      samples.push(triangle.a.clone().lerp(edgePoint, Math.sqrt(u)));
    }
  });
  return samples;
});

function getTriangles(geometry: BufferGeometry): Triangle[] {
  const vertices = getModelVertices(geometry);
  const corners = geometry.index
    ? Array.from(geometry.index.array, (vertexIndex) => vertices[vertexIndex])
    : vertices;
  return Array.from(
    { length: corners.length / 3 },
    (_, index) => new Triangle(corners[3 * index], corners[3 * index + 1], corners[3 * index + 2]),
  );
}
