import { Vector2, Vector3 } from 'three';

import { sampleRange, type PatchVertex } from './patch';

/** An elliptical cross-section of a tube that runs roughly parallel to the XY plane. */
interface TubeSection {
  center: Vector3;
  /** The unit direction in which the rows of the tube advance. */
  direction: Vector2;
  radius: number;
  /** The radius along Z. Defaults to `radius`. */
  depthRadius?: number;
  /** Defaults to the XY of `center`. */
  textureCenter?: Vector2;
  /** Defaults to `direction`. */
  textureDirection?: Vector2;
}

/**
 * The front half is unrolled onto the texture and the back half mirrors it, so a tube of any
 * circumference has no texture seam.
 */
export function createTubeRow(section: TubeSection, segmentCount: number): PatchVertex[] {
  const { center, direction, radius, depthRadius = radius, textureDirection = direction } = section;
  const { textureCenter = new Vector2(center.x, center.y) } = section;
  const side = new Vector3(direction.y, -direction.x, 0);
  const textureSide = new Vector2(textureDirection.y, -textureDirection.x);
  return sampleRange(segmentCount, (fraction) => {
    const angle = 2 * Math.PI * fraction;
    const lateral = Math.sin(angle);
    const position = center.clone().addScaledVector(side, radius * lateral);
    position.z += depthRadius * Math.cos(angle);
    const arcLength = depthRadius * Math.asin(lateral) + (radius - depthRadius) * lateral;
    return {
      position,
      texturePoint: textureCenter.clone().addScaledVector(textureSide, arcLength),
    };
  });
}
