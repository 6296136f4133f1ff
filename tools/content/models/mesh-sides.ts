import { Vector3, type BufferGeometry } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { getVertexIndices } from './source-mesh';

// The app draws front faces only. These functions take a geometry whose longest side is 1.

// Shorter boundaries are a scan's pinholes.
const MAX_CLOSED_BOUNDARY_LENGTH = 0.5;
const WALL_THICKNESS = 0.004;

/** Whether one can look inside, as into a scan without an underside. Needs shared vertices. */
export function isOpenMesh(geometry: BufferGeometry): boolean {
  const indices = getVertexIndices(geometry);
  const edges = Array.from(indices, (index, offset) => [
    index,
    indices[offset % 3 === 2 ? offset - 2 : offset + 1],
  ]);
  const edgeKeys = new Set(edges.map(([start, end]) => `${start} ${end}`));
  const boundaryLength = edges
    .filter(([start, end]) => !edgeKeys.has(`${end} ${start}`))
    .map(([start, end]) => getPosition(geometry, start).distanceTo(getPosition(geometry, end)))
    .reduce((sum, length) => sum + length, 0);
  return boundaryLength > MAX_CLOSED_BOUNDARY_LENGTH;
}

/** Reverses the triangles of a mesh that is inside out, which gives it a negative volume. */
export function orientOutwards(geometry: BufferGeometry): BufferGeometry {
  const indices = getVertexIndices(geometry);
  let volume = 0;
  for (let offset = 0; offset < indices.length; offset += 3) {
    const [a, b, c] = [0, 1, 2].map((corner) => getPosition(geometry, indices[offset + corner]));
    volume += a.dot(b.cross(c)) / 6;
  }
  return volume < 0 ? geometry.setIndex([...indices.reverse()]) : geometry;
}

/** Adds a reversed copy just behind every triangle, so that the mesh is a thin shell. */
export function addBackFaces(geometry: BufferGeometry): BufferGeometry {
  const back = geometry.clone().setIndex([...getVertexIndices(geometry).reverse()]);
  const normals = back.attributes.normal.array;
  const positions = back.attributes.position.array;
  normals.forEach((component, index) => {
    positions[index] -= WALL_THICKNESS * component;
    normals[index] = -component;
  });
  return mergeGeometries([geometry, back]);
}

function getPosition({ attributes }: BufferGeometry, index: number): Vector3 {
  return new Vector3().fromBufferAttribute(attributes.position, index);
}
