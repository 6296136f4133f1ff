import { MathUtils, Ray, Vector3, type Sphere } from 'three';

import type { CameraPose } from '@/domain/camera-pose';

import { UP } from './figure';

/** In points, from the top left corner of the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ProjectedSphere extends ScreenPoint {
  radius: number;
}

/** What a renderer shows: its camera in figure space, and its size in points. */
export interface Viewport {
  cameraPose: CameraPose;
  width: number;
  height: number;
}

export interface ViewAxes {
  right: Vector3;
  up: Vector3;
  forward: Vector3;
}

const NEAR_DEPTH_M = 0.01;
/** The cosine of 25°. */
const HEADING_SNAP_COSINE = 0.906;

export function getScreenDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function getScreenRay(viewport: Viewport, point: ScreenPoint): Ray {
  const { right, up, forward } = getCameraAxes(viewport.cameraPose);
  const direction = forward
    .multiplyScalar(getFocalLength(viewport))
    .addScaledVector(right, point.x - viewport.width / 2)
    .addScaledVector(up, viewport.height / 2 - point.y);
  return new Ray(new Vector3().fromArray(viewport.cameraPose.position), direction.normalize());
}

/** Returns null when the centre of `sphere` is behind the camera. */
export function projectSphere(
  viewport: Viewport,
  sphere: Pick<Sphere, 'center' | 'radius'>,
): ProjectedSphere | null {
  const { right, up, forward } = getCameraAxes(viewport.cameraPose);
  const offset = sphere.center.clone().sub(new Vector3().fromArray(viewport.cameraPose.position));
  const depth = offset.dot(forward);
  if (depth < NEAR_DEPTH_M) {
    return null;
  }
  const pointsPerMeter = getFocalLength(viewport) / depth;
  return {
    x: viewport.width / 2 + offset.dot(right) * pointsPerMeter,
    y: viewport.height / 2 - offset.dot(up) * pointsPerMeter,
    radius: sphere.radius * pointsPerMeter,
  };
}

export function projectPoint(viewport: Viewport, point: Vector3): ScreenPoint | null {
  return projectSphere(viewport, { center: point, radius: 0 });
}

/** Returns the camera's axes without its pitch and roll, so that edits keep parts upright. */
export function getLevelAxes(cameraPose: CameraPose): ViewAxes {
  const { up, forward } = getCameraAxes(cameraPose);
  // The second term supplies the heading when the camera points straight down or up.
  const heading = forward.addScaledVector(up, -forward.y).setY(0).normalize();
  return { right: heading.clone().cross(UP), up: UP.clone(), forward: heading };
}

/**
 * Returns the level axes in which parts are placed and mirrored. A view that is nearly square to the
 * figure counts as square, so that a slight orbit does not skew the figure.
 */
export function getBuildAxes(cameraPose: CameraPose): ViewAxes {
  const forward = snapToAxis(getLevelAxes(cameraPose).forward);
  return { right: forward.clone().cross(UP), up: UP.clone(), forward };
}

/** Returns the X or Z axis when the unit vector `direction` is near it, else `direction`. */
export function snapToAxis(direction: Vector3): Vector3 {
  const isNearAxis = Math.max(Math.abs(direction.x), Math.abs(direction.z)) > HEADING_SNAP_COSINE;
  return isNearAxis ? direction.clone().round() : direction;
}

function getCameraAxes(cameraPose: CameraPose): ViewAxes {
  const forward = new Vector3().fromArray(cameraPose.forward);
  const up = new Vector3().fromArray(cameraPose.up);
  return { right: forward.clone().cross(up), up, forward };
}

/** In points. */
export function getFocalLength({ cameraPose, height }: Viewport): number {
  return height / 2 / Math.tan(MathUtils.degToRad(cameraPose.verticalFovDegrees) / 2);
}
