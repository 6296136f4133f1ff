import { Matrix4, Mesh, Vector3, type BufferGeometry, type Material } from 'three';

import { getObjectGeometry, SAMPLE_OBJECTS, type ShapeId } from '../objects/sample-objects';
import type { MaterialId } from './materials';

/** A figure part in centimetres. Y is up, +Z faces the viewer and the plinth's top is y = 0. */
export interface PlacedPart {
  objectId: ShapeId;
  materialId: MaterialId;
  /** The column-major transform of the object's geometry. */
  matrix: number[];
}

export function getVertices(geometry: BufferGeometry): Vector3[] {
  const positions = geometry.getAttribute('position');
  return Array.from({ length: positions.count }, (_, index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );
}

export function getShapeVertices(shapeId: ShapeId): Vector3[] {
  return getVertices(getObjectGeometry(SAMPLE_OBJECTS[shapeId]));
}

/** Returns the vertices of `part` in figure space. */
export function getPartVertices(part: PlacedPart): Vector3[] {
  const matrix = new Matrix4().fromArray(part.matrix);
  return getShapeVertices(part.objectId).map((vertex) => vertex.applyMatrix4(matrix));
}

export function createPartMesh({ objectId, matrix }: PlacedPart, material?: Material): Mesh {
  const mesh = new Mesh(getObjectGeometry(SAMPLE_OBJECTS[objectId]), material);
  mesh.matrixWorld.fromArray(matrix);
  mesh.matrixWorldAutoUpdate = false;
  mesh.castShadow = true;
  mesh.receiveShadow = true;
  return mesh;
}
