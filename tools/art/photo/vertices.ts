import { Vector3, type BufferGeometry } from 'three';

export function getVertices(geometry: BufferGeometry): Vector3[] {
  const positions = geometry.getAttribute('position');
  return Array.from({ length: positions.count }, (_, index) =>
    new Vector3().fromBufferAttribute(positions, index),
  );
}
