import { Triangle, Vector3, type BufferGeometry } from 'three';
import { CENTER, MeshBVH } from 'three-mesh-bvh';

const SURFACE_SAMPLE_COUNT = 96;
// Multiples of these irrational numbers, modulo 1, cover the unit square evenly.
const SEQUENCE_STEP_U = 0.7548776662;
const SEQUENCE_STEP_V = 0.569840291;

/** Computes a value when its geometry is first used. Every part of that model then shares it. */
function memoizeByGeometry<Value>(
  computeValue: (geometry: BufferGeometry) => Value,
): (geometry: BufferGeometry) => Value {
  const cache = new WeakMap<BufferGeometry, Value>();
  return (geometry) => {
    let value = cache.get(geometry);
    if (value === undefined) {
      value = computeValue(geometry);
      cache.set(geometry, value);
    }
    return value;
  };
}

export const getModelBvh = memoizeByGeometry(
  (geometry) => new MeshBVH(geometry, { strategy: CENTER }),
);

export const getModelVertices = memoizeByGeometry((geometry): readonly Vector3[] => {
  const positions = geometry.getAttribute('position');
  return Array.from({ length: positions.count }, (_, index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );
});

/** Returns the radius of a bounding sphere around the model's origin. */
export const getModelRadius = memoizeByGeometry((geometry) =>
  getModelVertices(geometry).reduce((radius, vertex) => Math.max(radius, vertex.length()), 0),
);

/** Returns points that cover the surface evenly, whatever the density of its vertices. */
export const getModelSamples = memoizeByGeometry((geometry): readonly Vector3[] => {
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
