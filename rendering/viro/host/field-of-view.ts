import { PixelRatio } from 'react-native';
import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import type { Size } from '@/domain/size';

const PLAUSIBLE_FOV_DEGREES = { min: 35, max: 85 };

// The far plane, where the camera's own movement between frames no longer changes the angle.
const UNPROJECTION_DEPTH = 1;

/** Takes physical pixels and a depth from 0 to 1, and resolves with a point in world space. */
export type Unproject = (screenPoint: Vector3Tuple) => Promise<{ position: Vector3Tuple }>;

/** Measures the angle along the view's longer side, which Viro does not report. Null on failure. */
export async function measureFov(
  unproject: Unproject,
  cameraPose: CameraPose,
  { width, height }: Size,
): Promise<number | null> {
  const cameraPosition = new Vector3(...cameraPose.position);

  const [firstRay, secondRay] = await Promise.all(
    [0, 1].map(async (edge) => {
      const point = width > height ? [edge * width, height / 2] : [width / 2, edge * height];
      const [xPx, yPx] = point.map((length) => PixelRatio.getPixelSizeForLayoutSize(length));
      const { position } = await unproject([xPx, yPx, UNPROJECTION_DEPTH]);
      return new Vector3(...position).sub(cameraPosition);
    }),
  );

  // A failed unprojection resolves with the zero vector.
  const degrees = MathUtils.radToDeg(firstRay.angleTo(secondRay));
  const { min, max } = PLAUSIBLE_FOV_DEGREES;
  return degrees >= min && degrees <= max ? degrees : null;
}
