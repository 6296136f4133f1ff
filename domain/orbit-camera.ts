import { MathUtils, Vector3, type Box3, type Vector3Tuple } from 'three';

import type { CameraPose } from './camera-pose';

const VERTICAL_FOV_DEGREES = 30;
const RADIANS_PER_POINT = 0.009;
const FRAME_MARGIN_FACTOR = 1.08;

/** The camera stays above the plinth, and short of the pole, where `up` would be undefined. */
export const ELEVATION_RANGE = { min: 0.03, max: 1.4 } as const;
export const DISTANCE_RANGE_M = { min: 0.2, max: 60 } as const;

/** Radians. At `azimuth` 0 and `elevation` 0, the camera is on the +Z side of its target. */
export interface OrbitAngles {
  azimuth: number;
  elevation: number;
}

export interface OrbitCamera extends OrbitAngles {
  target: Vector3Tuple;
  distance: number;
}

export const FRONT_ANGLES: OrbitAngles = { azimuth: 0, elevation: 0.24 };

/**
 * Returns a camera that shows all of `bounds` in a view of `aspectRatio` (width / height). It
 * frames the upright cylinder around `bounds`, so the distance is the same at every azimuth.
 */
export function frameBounds(
  bounds: Box3,
  aspectRatio: number,
  { azimuth, elevation }: OrbitAngles = FRONT_ANGLES,
): OrbitCamera {
  const size = bounds.getSize(new Vector3());
  const radius = Math.hypot(size.x, size.z) / 2;
  const halfHeight = size.y / 2;
  const sine = Math.sin(elevation);
  const cosine = Math.cos(elevation);
  const verticalSlope =
    Math.tan(MathUtils.degToRad(VERTICAL_FOV_DEGREES / 2)) / FRAME_MARGIN_FACTOR;
  const halfHorizontalFov = Math.atan(verticalSlope * aspectRatio);

  const distanceForHeight =
    (halfHeight * cosine + radius * sine) / verticalSlope +
    Math.abs(radius * cosine - halfHeight * sine);
  const distanceForWidth = radius / Math.sin(halfHorizontalFov) + halfHeight * sine;

  return {
    target: bounds.getCenter(new Vector3()).toArray(),
    distance: Math.max(distanceForHeight, distanceForWidth, DISTANCE_RANGE_M.min),
    azimuth,
    elevation,
  };
}

/** Applies a drag in screen points. The subject turns with the finger. */
export function rotateOrbit<Orbit extends OrbitAngles>(
  orbit: Orbit,
  translationX: number,
  translationY: number,
): Orbit {
  return {
    ...orbit,
    azimuth: orbit.azimuth - translationX * RADIANS_PER_POINT,
    elevation: MathUtils.clamp(
      orbit.elevation + translationY * RADIANS_PER_POINT,
      ELEVATION_RANGE.min,
      ELEVATION_RANGE.max,
    ),
  };
}

/** A `pinchScale` above 1 moves the camera closer. */
export function zoomOrbit(orbit: OrbitCamera, pinchScale: number): OrbitCamera {
  const { min, max } = DISTANCE_RANGE_M;
  return { ...orbit, distance: MathUtils.clamp(orbit.distance / pinchScale, min, max) };
}

export function getCameraPose({ target, distance, azimuth, elevation }: OrbitCamera): CameraPose {
  const backward = new Vector3().setFromSphericalCoords(1, Math.PI / 2 - elevation, azimuth);

  return {
    position: new Vector3(...target).addScaledVector(backward, distance).toArray(),
    forward: backward.clone().negate().toArray(),
    up: new Vector3().setFromSphericalCoords(1, -elevation, azimuth).toArray(),
    verticalFovDegrees: VERTICAL_FOV_DEGREES,
  };
}
