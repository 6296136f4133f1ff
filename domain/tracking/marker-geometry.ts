import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import {
  projectPoint,
  projectSphere,
  type ProjectedSphere,
  type Viewport,
} from '@/domain/figure/projection';

// Lengths are multiples of the marker's width, so they suit any plaque size.
const MAX_DISTANCE_IN_WIDTHS = 14;
export const OVERLAY_SIZE_IN_WIDTHS = 0.85;
export const OVERLAY_OFFSET_IN_WIDTHS = 0.6;
const RING_RADIUS_IN_WIDTHS = 0.62;

/** How much nearer to the view's centre a second marker must be to replace the current one. */
const SWITCH_MARGIN_RADIANS = MathUtils.degToRad(5);

/** In world space, as is the camera of each `Viewport` in this file. */
export interface MarkerAnchor {
  sculptureId: string;
  widthM: number;
  position: Vector3Tuple;
  /** A unit vector out of the printed side. */
  normal: Vector3Tuple;
  /** Null on iOS, which never reports whether it still sees the marker. */
  isTracked: boolean | null;
}

function getOffsetFromCamera(anchor: MarkerAnchor, { cameraPose }: Viewport): Vector3 {
  return new Vector3(...anchor.position).sub(new Vector3(...cameraPose.position));
}

function isMarkerInView(anchor: MarkerAnchor, viewport: Viewport): boolean {
  const offset = getOffsetFromCamera(anchor, viewport);
  const isNear = offset.length() <= anchor.widthM * MAX_DISTANCE_IN_WIDTHS;
  if (!isNear || offset.dot(new Vector3(...anchor.normal)) >= 0) {
    return false;
  }
  const point = projectPoint(viewport, new Vector3(...anchor.position));
  const { width, height } = viewport;
  return point !== null && point.x >= 0 && point.x <= width && point.y >= 0 && point.y <= height;
}

/** Returns the sculpture id of the visible marker nearest to the view's centre. */
export function selectAimedMarker(
  anchors: readonly MarkerAnchor[],
  viewport: Viewport | null,
  currentSculptureId: string | null,
): string | null {
  const getAimError = (anchor: MarkerAnchor): number => {
    const angle = viewport
      ? getOffsetFromCamera(anchor, viewport).angleTo(new Vector3(...viewport.cameraPose.forward))
      : 0;
    return anchor.sculptureId === currentSculptureId ? angle - SWITCH_MARGIN_RADIANS : angle;
  };

  const [aimedAnchor] = anchors
    .filter((anchor) => anchor.isTracked ?? (viewport !== null && isMarkerInView(anchor, viewport)))
    .sort((first, second) => getAimError(first) - getAimError(second));
  return aimedAnchor?.sculptureId ?? null;
}

/** Returns the ring around the object that floats in front of `anchor`. */
export function getOverlayCircle(anchor: MarkerAnchor, viewport: Viewport): ProjectedSphere | null {
  const center = new Vector3(...anchor.position).addScaledVector(
    new Vector3(...anchor.normal),
    anchor.widthM * OVERLAY_OFFSET_IN_WIDTHS,
  );
  return projectSphere(viewport, { center, radius: anchor.widthM * RING_RADIUS_IN_WIDTHS });
}
