import { MathUtils, Quaternion, Vector3, type QuaternionTuple, type Vector3Tuple } from 'three';

import { projectSphere, type ProjectedSphere, type Viewport } from '@/domain/figure/projection';

// Lengths are multiples of the marker's width, so they suit any plaque size. The overlay is sized
// for a camera two widths away, where the marker is first detected and spans a phone's screen.
const MAX_DISTANCE_IN_WIDTHS = 14;
export const OVERLAY_SIZE_IN_WIDTHS = 0.42;
export const OVERLAY_OFFSET_IN_WIDTHS = 0.3;
export const RING_RADIUS_IN_WIDTHS = 0.28;

/** How much nearer to the view's centre a second marker must be to outrank the current one. */
const SWITCH_MARGIN_RADIANS = MathUtils.degToRad(5);

const Y_AXIS = new Vector3(0, 1, 0);

/** In world space, as is the camera of each `Viewport` in this file. */
export interface MarkerAnchor {
  sculptureId: string;
  widthM: number;
  position: Vector3Tuple;
  /** Unrotated, the printed side faces +Y and its top edge points to −Z. */
  rotation: QuaternionTuple;
  /** Null on iOS, which never reports whether it still sees the marker. */
  isTracked: boolean | null;
}

export function getMarkerNormal({ rotation }: Pick<MarkerAnchor, 'rotation'>): Vector3 {
  return Y_AXIS.clone().applyQuaternion(new Quaternion(...rotation));
}

function getOffsetFromCamera(anchor: MarkerAnchor, { cameraPose }: Viewport): Vector3 {
  return new Vector3(...anchor.position).sub(new Vector3(...cameraPose.position));
}

/** True when the printed side faces a nearby camera, and some of it is inside the view. */
export function isMarkerInView(anchor: MarkerAnchor, viewport: Viewport): boolean {
  const offset = getOffsetFromCamera(anchor, viewport);
  const isNear = offset.length() <= anchor.widthM * MAX_DISTANCE_IN_WIDTHS;
  if (!isNear || offset.dot(getMarkerNormal(anchor)) >= 0) {
    return false;
  }
  const center = new Vector3(...anchor.position);
  const circle = projectSphere(viewport, { center, radius: anchor.widthM / 2 });
  return (
    circle !== null &&
    Math.abs(circle.x - viewport.width / 2) <= viewport.width / 2 + circle.radius &&
    Math.abs(circle.y - viewport.height / 2) <= viewport.height / 2 + circle.radius
  );
}

/** Returns the sculpture ids of the visible markers, the nearest to the view's centre first. */
export function getVisibleMarkerIds(
  anchors: readonly MarkerAnchor[],
  viewport: Viewport,
  currentSculptureId: string | null,
): string[] {
  const forward = new Vector3(...viewport.cameraPose.forward);
  const getAimError = (anchor: MarkerAnchor): number => {
    const angle = getOffsetFromCamera(anchor, viewport).angleTo(forward);
    return anchor.sculptureId === currentSculptureId ? angle - SWITCH_MARGIN_RADIANS : angle;
  };

  // Android can keep reporting a marker as tracked after it has left the view.
  return anchors
    .filter((anchor) => anchor.isTracked !== false && isMarkerInView(anchor, viewport))
    .sort((first, second) => getAimError(first) - getAimError(second))
    .map(({ sculptureId }) => sculptureId);
}

/** Returns the ring around the object that floats in front of `anchor`. */
export function getOverlayCircle(anchor: MarkerAnchor, viewport: Viewport): ProjectedSphere | null {
  const center = new Vector3(...anchor.position).addScaledVector(
    getMarkerNormal(anchor),
    anchor.widthM * OVERLAY_OFFSET_IN_WIDTHS,
  );
  return projectSphere(viewport, { center, radius: anchor.widthM * RING_RADIUS_IN_WIDTHS });
}

/**
 * Returns the rotation, relative to `anchor`, at which an object stands upright and faces the
 * plaque's reader, whether the plaque hangs, leans or lies flat.
 */
export function getUprightRotation(anchor: MarkerAnchor): QuaternionTuple {
  const markerRotation = new Quaternion(...anchor.rotation);
  // The normal is horizontal on a wall, and the bottom edge's direction on a table.
  const front = new Vector3(0, 1, 1).applyQuaternion(markerRotation);
  const worldRotation = new Quaternion().setFromAxisAngle(Y_AXIS, Math.atan2(front.x, front.z));
  return markerRotation.invert().multiply(worldRotation).toArray();
}
