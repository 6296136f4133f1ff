import { Euler, MathUtils, Quaternion, type Vector3 } from 'three';

// The pose of `CollectibleObject.image`: an orthographic view along -Z of the rotated model,
// centred on its rotated bounding box.

/** The fraction of the image's side that the longer of the object's width and height covers. */
export const OBJECT_IMAGE_FILL_RATIO = 0.9;

const PITCH = MathUtils.degToRad(16);
/** From about -12° to -33°, a flat front reflects the matcaps' key light and turns white. */
const YAW = MathUtils.degToRad(-10);
const SLENDER_ROLL = MathUtils.degToRad(-30);
const SLENDER_WIDTH_RATIO = 0.4;
const SLENDER_DEPTH_RATIO = 0.2;

/** An object that is tall, narrow and flat, such as a spoon, leans so that it fills the square. */
export function getObjectImageRotation(size: Vector3): Quaternion {
  const isSlender = size.x < size.y * SLENDER_WIDTH_RATIO && size.z < size.y * SLENDER_DEPTH_RATIO;
  return new Quaternion().setFromEuler(new Euler(PITCH, YAW, isSlender ? SLENDER_ROLL : 0, 'ZXY'));
}
