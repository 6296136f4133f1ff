import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { CameraPose } from '@/domain/camera-pose';

import type { ScreenCircle } from './ar-state';

// Lengths are multiples of the marker's width, so they suit any plaque size.
const MAX_DISTANCE_IN_WIDTHS = 14;
export const OVERLAY_SIZE_IN_WIDTHS = 0.85;
export const OVERLAY_OFFSET_IN_WIDTHS = 0.6;
const RING_RADIUS_IN_WIDTHS = 0.62;

/** How much nearer to the view's centre a second marker must be to replace the current one. */
const SWITCH_MARGIN_RADIANS = MathUtils.degToRad(5);

/** The device camera in world space, and the size of the AR view in points. */
export interface ArCamera {
  pose: CameraPose;
  viewSize: { width: number; height: number };
}

export interface MarkerAnchor {
  sculptureId: string;
  widthM: number;
  position: Vector3Tuple;
  /** A unit vector out of the printed side. */
  normal: Vector3Tuple;
  /** Null on iOS, which never reports whether it still sees the marker. */
  isTracked: boolean | null;
}

function getOffsetFromCamera(position: Vector3Tuple, camera: ArCamera): Vector3 {
  return new Vector3(...position).sub(new Vector3(...camera.pose.position));
}

/** Returns null for a `center` behind the camera. */
export function projectSphere(
  center: Vector3Tuple,
  radiusM: number,
  camera: ArCamera,
): ScreenCircle | null {
  const { pose, viewSize } = camera;
  const offset = getOffsetFromCamera(center, camera);
  const forward = new Vector3(...pose.forward);
  const depth = offset.dot(forward);
  if (depth <= 0) {
    return null;
  }
  const up = new Vector3(...pose.up);
  const right = forward.cross(up);
  const visibleHeightM = 2 * depth * Math.tan(MathUtils.degToRad(pose.verticalFovDegrees / 2));
  const pointsPerMetre = viewSize.height / visibleHeightM;
  return {
    x: viewSize.width / 2 + offset.dot(right) * pointsPerMetre,
    y: viewSize.height / 2 - offset.dot(up) * pointsPerMetre,
    radius: radiusM * pointsPerMetre,
  };
}

function isMarkerInView(anchor: MarkerAnchor, camera: ArCamera): boolean {
  const offset = getOffsetFromCamera(anchor.position, camera);
  const isNear = offset.length() <= anchor.widthM * MAX_DISTANCE_IN_WIDTHS;
  const isFacingCamera = offset.dot(new Vector3(...anchor.normal)) < 0;
  const center = isNear && isFacingCamera ? projectSphere(anchor.position, 0, camera) : null;
  const { width, height } = camera.viewSize;
  return (
    center !== null && center.x >= 0 && center.x <= width && center.y >= 0 && center.y <= height
  );
}

/** Returns the sculpture id of the visible marker nearest to the view's centre. */
export function selectAimedMarker(
  anchors: readonly MarkerAnchor[],
  camera: ArCamera | null,
  currentSculptureId: string | null,
): string | null {
  const getAimError = ({ position, sculptureId }: MarkerAnchor): number => {
    const angle = camera
      ? getOffsetFromCamera(position, camera).angleTo(new Vector3(...camera.pose.forward))
      : 0;
    return sculptureId === currentSculptureId ? angle - SWITCH_MARGIN_RADIANS : angle;
  };

  const [aimedAnchor] = anchors
    .filter((anchor) => anchor.isTracked ?? (camera !== null && isMarkerInView(anchor, camera)))
    .sort((first, second) => getAimError(first) - getAimError(second));
  return aimedAnchor?.sculptureId ?? null;
}

/** Returns the ring around the object that floats in front of `anchor`. */
export function getOverlayCircle(anchor: MarkerAnchor, camera: ArCamera): ScreenCircle | null {
  const center = new Vector3(...anchor.position).addScaledVector(
    new Vector3(...anchor.normal),
    anchor.widthM * OVERLAY_OFFSET_IN_WIDTHS,
  );
  return projectSphere(center.toArray(), anchor.widthM * RING_RADIUS_IN_WIDTHS, camera);
}
