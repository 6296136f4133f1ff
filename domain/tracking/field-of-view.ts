import { MathUtils } from 'three';

// Unless it is called vertical, a camera's field of view spans the view's longer side. The camera
// image fills that side, so the angle is the same in portrait and in landscape.
export const DEFAULT_FOV_DEGREES = 60;

export interface ViewSize {
  width: number;
  height: number;
}

export function getVerticalFov(fovDegrees: number, { width, height }: ViewSize): number {
  const slope = (Math.tan(MathUtils.degToRad(fovDegrees / 2)) * height) / Math.max(width, height);
  return 2 * MathUtils.radToDeg(Math.atan(slope));
}
