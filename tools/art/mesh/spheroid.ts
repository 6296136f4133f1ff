import { Vector2, Vector3 } from 'three';

import { sampleRange, type Patch } from './patch';

const ROW_COUNT = 28;
const SEGMENT_COUNT = 54;

/**
 * An ellipsoid whose radii are multiplied by `getRelief`. The front half is flattened onto the
 * texture and the back half mirrors it, so there is no seam and no pinched pole.
 */
export function createSpheroid(
  radii: Vector3,
  getRelief: (direction: Vector3) => number = () => 1,
): Patch {
  return sampleRange(ROW_COUNT, (rowFraction) => {
    const latitude = Math.PI * rowFraction;
    const poleAngle = Math.min(latitude, Math.PI - latitude);
    // The mean of the equidistant and stereographic projections balances stretch against density.
    const textureRadius = poleAngle / 2 + Math.tan(poleAngle / 2);
    return sampleRange(SEGMENT_COUNT, (columnFraction) => {
      const x = Math.cos(2 * Math.PI * columnFraction);
      const y = Math.sin(2 * Math.PI * columnFraction);
      const ringRadius = Math.sin(latitude);
      const direction = new Vector3(x * ringRadius, y * ringRadius, -Math.cos(latitude));
      return {
        position: direction.clone().multiply(radii).multiplyScalar(getRelief(direction)),
        texturePoint: new Vector2(x * radii.x, y * radii.y).multiplyScalar(textureRadius),
      };
    });
  });
}
