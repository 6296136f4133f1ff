import { MeshoptSimplifier } from 'meshoptimizer';
import { BufferAttribute, BufferGeometry, Triangle, Vector3 } from 'three';

import { getVertexIndices } from './source-mesh';

// A share of the longest side.
const MAX_RELATIVE_ERROR = 0.03;
const MIN_TRIANGLE_AREA = 1e-10;
const UNUSED_VERTEX = 2 ** 32 - 1;

/**
 * Returns the shape of `geometry`, whose longest side is 1, with shared vertices, positions only
 * and at most `maxTriangleCount` triangles.
 */
export async function simplifyMesh(
  geometry: BufferGeometry,
  maxTriangleCount: number,
): Promise<BufferGeometry> {
  await MeshoptSimplifier.ready;
  const sourcePositions = geometry.attributes.position.array as Float32Array;
  // Vertices that seams or a triangle list split would otherwise tear the surface.
  const weldedIndices = MeshoptSimplifier.generatePositionRemap(sourcePositions, 3);
  const welded = createCompactGeometry(
    getVertexIndices(geometry).map((index) => weldedIndices[index]),
    sourcePositions,
  );

  const positions = welded.attributes.position.array as Float32Array;
  const indices = reduceIndices(getVertexIndices(welded), positions, 3 * maxTriangleCount);
  return createCompactGeometry(removeDegenerateTriangles(indices, positions), positions);
}

function reduceIndices(
  indices: Uint32Array,
  positions: Float32Array,
  maxIndexCount: number,
): Uint32Array {
  if (indices.length <= maxIndexCount) {
    return indices;
  }
  const [collapsedIndices] = MeshoptSimplifier.simplify(
    indices,
    positions,
    3,
    maxIndexCount,
    MAX_RELATIVE_ERROR,
  );
  // Edge collapses cannot reduce a model that consists of many small pieces. Clustering can.
  return collapsedIndices.length <= maxIndexCount
    ? collapsedIndices
    : MeshoptSimplifier.simplifySloppy(indices, positions, 3, null, maxIndexCount, 1)[0];
}

function createCompactGeometry(indices: Uint32Array, positions: Float32Array): BufferGeometry {
  if (indices.length === 0) {
    throw new Error('no triangle has an area');
  }
  // compactMesh renumbers `indices` in place.
  const [newIndices, vertexCount] = MeshoptSimplifier.compactMesh(indices);
  const compactPositions = new Float32Array(3 * vertexCount);
  newIndices.forEach((newIndex, oldIndex) => {
    if (newIndex !== UNUSED_VERTEX) {
      compactPositions.set(positions.subarray(3 * oldIndex, 3 * oldIndex + 3), 3 * newIndex);
    }
  });
  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(compactPositions, 3))
    .setIndex(new BufferAttribute(indices, 1));
}

/** A triangle without an area has no normal. */
function removeDegenerateTriangles(indices: Uint32Array, positions: Float32Array): Uint32Array {
  return indices.filter((_, offset) => {
    const firstOffset = offset - (offset % 3);
    const [a, b, c] = Array.from(indices.subarray(firstOffset, firstOffset + 3), (index) =>
      new Vector3().fromArray(positions, 3 * index),
    );
    return new Triangle(a, b, c).getArea() > MIN_TRIANGLE_AREA;
  });
}
