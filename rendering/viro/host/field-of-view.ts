import { PixelRatio } from 'react-native';
import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { Viewport } from '@/domain/figure/projection';

export const DEFAULT_VERTICAL_FOV_DEGREES = 60;
const PLAUSIBLE_FOV_DEGREES = { min: 35, max: 85 };

// The far plane, where the camera's own movement between frames no longer changes the angle.
const UNPROJECTION_DEPTH = 1;

/** Takes physical pixels and a depth from 0 to 1, and resolves with a point in world space. */
export type Unproject = (screenPoint: Vector3Tuple) => Promise<{ position: Vector3Tuple }>;

/** Viro reports no field of view, so this measures the angle between the top and bottom edge. */
export async function measureVerticalFov(
  unproject: Unproject,
  viewport: Viewport,
): Promise<number> {
  const centerXPx = PixelRatio.getPixelSizeForLayoutSize(viewport.width / 2);
  const heightPx = PixelRatio.getPixelSizeForLayoutSize(viewport.height);
  const cameraPosition = new Vector3(...viewport.cameraPose.position);

  const [topRay, bottomRay] = await Promise.all(
    [0, heightPx].map(async (yPx) => {
      const { position } = await unproject([centerXPx, yPx, UNPROJECTION_DEPTH]);
      return new Vector3(...position).sub(cameraPosition);
    }),
  );

  // A failed unprojection resolves with the zero vector.
  const degrees = MathUtils.radToDeg(topRay.angleTo(bottomRay));
  const { min, max } = PLAUSIBLE_FOV_DEGREES;
  return degrees >= min && degrees <= max ? degrees : DEFAULT_VERTICAL_FOV_DEGREES;
}
