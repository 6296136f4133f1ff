import { Vector3, type Vector3Tuple } from 'three';

import type { CameraPose } from '@/domain/camera-pose';

const Y_AXIS = new Vector3(0, 1, 0);
const FLOOR_RING_RADIUS_M = 0.16;
const FLOOR_RING_SEGMENT_COUNT = 48;

/** A closed line around the origin. It marks where the figure will stand, then where it stands. */
export const FLOOR_RING_POINTS = Array.from({ length: FLOOR_RING_SEGMENT_COUNT + 1 }, (_, index) =>
  new Vector3(FLOOR_RING_RADIUS_M, 0, 0)
    .applyAxisAngle(Y_AXIS, (2 * Math.PI * index) / FLOOR_RING_SEGMENT_COUNT)
    .toArray(),
);

/** The origin of figure space in world space, and its rotation about the vertical. */
export interface FigureAnchor {
  position: Vector3Tuple;
  yawRadians: number;
}

/** Turns the figure's front, +Z, towards the camera. */
export function createFigureAnchor(floorPoint: Vector3Tuple, cameraPose: CameraPose): FigureAnchor {
  const [x, , z] = floorPoint;
  const [cameraX, , cameraZ] = cameraPose.position;
  return { position: floorPoint, yawRadians: Math.atan2(cameraX - x, cameraZ - z) };
}

/** `figureScale` is the uniform scale at which the figure is drawn. */
export function convertPoseToFigureSpace(
  worldPose: CameraPose,
  anchor: FigureAnchor,
  figureScale: number,
): CameraPose {
  const removeYaw = (vector: Vector3): Vector3Tuple =>
    vector.applyAxisAngle(Y_AXIS, -anchor.yawRadians).toArray();

  return {
    position: removeYaw(
      new Vector3(...worldPose.position)
        .sub(new Vector3(...anchor.position))
        .divideScalar(figureScale),
    ),
    forward: removeYaw(new Vector3(...worldPose.forward)),
    up: removeYaw(new Vector3(...worldPose.up)),
    verticalFovDegrees: worldPose.verticalFovDegrees,
  };
}
