import { Quaternion, Vector3 } from 'three';

import type { Part } from '@/domain/creation';

import { SNAP_DISTANCE_M } from './contact';
import type { Figure } from './figure';
import { closeParentGap, restorePlinthContact, updateParent } from './joining';

/** At scale 1. */
const MIN_VISIBLE_DISTANCE_M = 0.025;
const MIN_VISIBLE_ANGLE_RADIANS = 0.05;

/** Returns whether the reflection of `part` would coincide with `part` or an earlier reflection. */
export function isReflectionHidden(parts: readonly Part[], part: Part): boolean {
  const reflection = reflectPart(part);
  const position = new Vector3(...reflection.position);
  const rotation = new Quaternion(...reflection.rotation);

  return parts.some(
    (other) =>
      other.objectId === part.objectId &&
      other.scale === part.scale &&
      position.distanceTo(new Vector3(...other.position)) < MIN_VISIBLE_DISTANCE_M * part.scale &&
      rotation.angleTo(new Quaternion(...other.rotation)) < MIN_VISIBLE_ANGLE_RADIANS,
  );
}

/** Adds `copy` reflected in the plane x = 0, joined to the part that it meets there. */
export function addReflection(figure: Figure, copy: Part): readonly Part[] {
  // An asymmetric model needs a small correction to touch its support as the original does.
  const reflectedParts = restorePlinthContact(
    { ...figure, parts: [...figure.parts, copy] },
    [...figure.parts, reflectPart(copy)],
    copy.id,
  );
  const parts = updateParent({ ...figure, parts: reflectedParts }, copy.id, SNAP_DISTANCE_M);
  return closeParentGap({ ...figure, parts }, copy.id);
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
