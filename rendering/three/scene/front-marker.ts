import { Mesh, MeshBasicMaterial, Shape, ShapeGeometry } from 'three';

import { colorTokens } from '@/constants/colors';

/** Returns a gold arrowhead that lies at the +Z rim of a plinth of radius 1 and points outwards. */
export function createFrontMarker(): Mesh {
  const arrowhead = new Shape()
    .moveTo(0, -0.96)
    .lineTo(0.13, -0.72)
    .lineTo(0, -0.78)
    .lineTo(-0.13, -0.72);
  const material = new MeshBasicMaterial({
    color: colorTokens.gold,
    // The arrowhead is coplanar with the plinth's top face.
    polygonOffset: true,
    polygonOffsetFactor: -2,
    polygonOffsetUnits: -8,
  });
  return new Mesh(new ShapeGeometry(arrowhead).rotateX(-Math.PI / 2), material);
}
