import { MathUtils, Quaternion, Vector3 } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import type { Part } from '@/domain/creation';

import type { Figure } from './figure';
import { closeParentGap, restorePlinthContact } from './joining';
import { getSubtree, replaceParts } from './part-tree';
import { getLevelAxes } from './projection';

const SNAP_INTERVAL_DEGREES = 45;
const SNAP_TOLERANCE_DEGREES = 7;

/** Degrees, as seen from the camera. */
export interface ViewAngles {
  /** Positive is clockwise. */
  roll?: number;
  /** Positive tips the top towards the camera. */
  pitch?: number;
  /** Positive turns the front to the right. */
  yaw?: number;
}

/** Returns a nearby multiple of 45°, so that a fingertip can make a part exactly level. */
export function snapAngle(degrees: number): number {
  const nearestMultiple = Math.round(degrees / SNAP_INTERVAL_DEGREES) * SNAP_INTERVAL_DEGREES;
  return Math.abs(degrees - nearestMultiple) <= SNAP_TOLERANCE_DEGREES ? nearestMultiple : degrees;
}

export function getViewRotation(
  cameraPose: CameraPose,
  { roll = 0, pitch = 0, yaw = 0 }: ViewAngles,
): Quaternion {
  const { right, up, forward } = getLevelAxes(cameraPose);
  const getAxisRotation = (axis: Vector3, degrees: number): Quaternion =>
    new Quaternion().setFromAxisAngle(axis, MathUtils.degToRad(degrees));

  return getAxisRotation(up, yaw)
    .multiply(getAxisRotation(right, pitch))
    .multiply(getAxisRotation(forward, roll));
}

/** Rotates the subtree of `partId` about that part's centre, and keeps it on its support. */
export function rotatePart(figure: Figure, partId: string, rotation: Quaternion): readonly Part[] {
  if (Math.abs(rotation.w) === 1) {
    return figure.parts;
  }
  const subtree = getSubtree(figure.parts, partId);
  const pivot = new Vector3().fromArray(subtree[0].position);
  const rotatedParts = subtree.map((part): Part => {
    const offset = new Vector3().fromArray(part.position).sub(pivot);
    const orientation = new Quaternion().fromArray(part.rotation).premultiply(rotation);
    return {
      ...part,
      position: offset.applyQuaternion(rotation).add(pivot).toArray(),
      rotation: orientation.normalize().toArray(),
    };
  });

  const parts = restorePlinthContact(figure, replaceParts(figure.parts, rotatedParts), partId);
  return closeParentGap({ ...figure, parts }, partId);
}
