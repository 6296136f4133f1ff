import { MathUtils } from 'three';

import type { Size } from '@/domain/size';

// Unless it is called vertical, a camera's field of view spans the view's longer side. The camera
// image fills that side, so the angle is the same in portrait and in landscape.
export const DEFAULT_FOV_DEGREES = 60;

export function getVerticalFov(fovDegrees: number, { width, height }: Size): number {
  const slope = (Math.tan(MathUtils.degToRad(fovDegrees / 2)) * height) / Math.max(width, height);
  return 2 * MathUtils.radToDeg(Math.atan(slope));
}
