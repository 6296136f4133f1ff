import { MathUtils } from 'three';

import {
  getScreenDistance,
  type ProjectedSphere,
  type ScreenPoint,
  type ScreenRect,
} from './projection';

export const HANDLE_KINDS = ['rotate', 'move', 'tilt'] as const;

export type HandleKind = (typeof HANDLE_KINDS)[number];

const HANDLE_TOUCH_RADIUS = 24;
/** Leaves a fingertip of room between the handles of a tiny part. */
const MIN_RING_RADIUS = 52;
const RING_PADDING = 12;
const RING_GROWTHS = [0, 24, 48, 72];
/** Degrees, clockwise from the right. */
const PREFERRED_ANGLES: Record<HandleKind, number> = { rotate: 0, move: 180, tilt: 270 };
const ANGLE_DEVIATIONS = [0, -30, 30, -60, 60, -90, 90, -120, 120, -150, 150, 180];

export interface SelectionLayout {
  ring: ProjectedSphere;
  /** A handle is missing when no free position on the ring lies inside the area. */
  handles: Partial<Record<HandleKind, ScreenPoint>>;
}

export function getSelectionLayout(part: ProjectedSphere, area: ScreenRect): SelectionLayout {
  const maxRadius =
    Math.min(area.right - area.left, area.bottom - area.top) / 2 - HANDLE_TOUCH_RADIUS;
  const radius = Math.max(Math.min(part.radius + RING_PADDING, maxRadius), MIN_RING_RADIUS);

  // In a corner, only a larger ring has enough of its arc inside `area`.
  for (const growth of RING_GROWTHS) {
    const layout = placeHandles({ ...part, radius: radius + growth }, area);
    if (HANDLE_KINDS.every((kind) => layout.handles[kind])) {
      return layout;
    }
  }
  return placeHandles({ ...part, radius }, area);
}

/** Slides each handle along `ring` until it is inside `area` and overlaps no other. */
function placeHandles(ring: ProjectedSphere, area: ScreenRect): SelectionLayout {
  const handles: SelectionLayout['handles'] = {};
  const isFree = (point: ScreenPoint): boolean =>
    getEdgeDistance(point, area) >= HANDLE_TOUCH_RADIUS &&
    findHandle(handles, point, 2 * HANDLE_TOUCH_RADIUS) === undefined;

  for (const kind of HANDLE_KINDS) {
    handles[kind] = ANGLE_DEVIATIONS.map((deviation) => {
      const angle = MathUtils.degToRad(PREFERRED_ANGLES[kind] + deviation);
      return {
        x: ring.x + ring.radius * Math.cos(angle),
        y: ring.y + ring.radius * Math.sin(angle),
      };
    }).find(isFree);
  }
  return { ring, handles };
}

export function findHandle(
  handles: SelectionLayout['handles'],
  point: ScreenPoint,
  maxDistance = HANDLE_TOUCH_RADIUS,
): HandleKind | undefined {
  return HANDLE_KINDS.find((kind) => {
    const handle = handles[kind];
    return handle && getScreenDistance(handle, point) <= maxDistance;
  });
}

/** Negative outside `area`. */
function getEdgeDistance({ x, y }: ScreenPoint, area: ScreenRect): number {
  return Math.min(x - area.left, area.right - x, y - area.top, area.bottom - y);
}
