import { Quaternion } from 'three';

import type { Part } from '@/domain/creation';

import { SNAP_DISTANCE_M } from './contact';
import type { Figure } from './figure';
import { updateParent } from './joining';

const MIN_VISIBLE_DISTANCE_M = 0.01;
const MIN_VISIBLE_ANGLE_RADIANS = 0.05;

/** Returns whether the reflection of `part` would be hidden inside `part`. */
export function isOwnReflection(part: Part): boolean {
  const reflection = reflectPart(part);
  const distanceM = Math.abs(reflection.position[0] - part.position[0]);
  const angle = new Quaternion(...part.rotation).angleTo(new Quaternion(...reflection.rotation));
  return distanceM < MIN_VISIBLE_DISTANCE_M && angle < MIN_VISIBLE_ANGLE_RADIANS;
}

/** Adds `copy` reflected in the plane x = 0, joined to the part that it meets there. */
export function addReflection(figure: Figure, copy: Part): readonly Part[] {
  const parts = [...figure.parts, reflectPart(copy)];
  return updateParent({ ...figure, parts }, copy.id, SNAP_DISTANCE_M);
}

// The mesh itself is not reflected: Viro cannot draw a negative scale.
function reflectPart(part: Part): Part {
  const [x, y, z] = part.position;
  const [rotationX, rotationY, rotationZ, rotationW] = part.rotation;
  return {
    ...part,
    position: [-x, y, z],
    rotation: [rotationX, -rotationY, -rotationZ, rotationW],
  };
}
