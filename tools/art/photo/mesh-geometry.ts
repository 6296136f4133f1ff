import { BufferGeometry, Float32BufferAttribute, Matrix4, Vector3 } from 'three';

import type { MeshData, PlacedPart } from './figure-view';

export type GeometryLookup = (objectId: string) => BufferGeometry;

function createGeometry({ positions, normals, uvs, indices }: MeshData): BufferGeometry {
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setIndex(indices);
}

export function createGeometryLookup(meshes: Record<string, MeshData>): GeometryLookup {
  const geometries = new Map(
    Object.entries(meshes).map(([objectId, mesh]) => [objectId, createGeometry(mesh)]),
  );
  return (objectId) => {
    const geometry = geometries.get(objectId);
    if (!geometry) {
      throw new Error(`objectId "${objectId}" has no file in content/source/models`);
    }
    return geometry;
  };
}

export function getVertices(geometry: BufferGeometry): Vector3[] {
  const positions = geometry.getAttribute('position');
  return Array.from({ length: positions.count }, (_, index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );
}

/** Returns the vertices of `part` in figure space. */
export function getPartVertices(part: PlacedPart, getGeometry: GeometryLookup): Vector3[] {
  const matrix = new Matrix4().fromArray(part.matrix);
  return getVertices(getGeometry(part.objectId)).map((vertex) => vertex.applyMatrix4(matrix));
}
