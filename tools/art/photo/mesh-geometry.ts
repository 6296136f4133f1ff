import { BufferGeometry, Float32BufferAttribute } from 'three';

import type { MeshData } from './figure-view';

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
