import { Box3, MathUtils, Vector3 } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import {
  frameBounds,
  FRONT_ANGLES,
  getCameraPose,
  zoomOrbit,
  type OrbitCamera,
} from '@/domain/orbit-camera';

import type { Figure } from './figure';
import { getFigureBounds } from './figure-bounds';
import { estimatePartBounds } from './part-bounds';
import { getPlinthRadius, PLINTH_HEIGHT_TO_RADIUS_RATIOS } from './plinth';
import { getScreenRay, type ScreenRect } from './projection';

/** Its diagonal spans the plinth. A first part can grow in it at the same camera distance. */
const MIN_FRAMED_BOUNDS = new Box3(new Vector3(-0.15, 0, -0.07), new Vector3(0.15, 0.3, 0.07));
/** A sheet with very large text can cover the whole area, which keeps this fraction of the height. */
const MIN_AREA_HEIGHT_RATIO = 1 / 8;

/** An orbit camera whose target appears above the viewport's centre, clear of the panels. */
export interface StageCamera extends OrbitCamera {
  /** Where `target` appears, in points from the top of the viewport. */
  targetScreenY: number;
}

export type StageFraming = Pick<StageCamera, 'target' | 'distance' | 'targetScreenY'>;

/** Fits the figure into `area` at every azimuth, and keeps its plinth above the area's bottom. */
export function frameFigure(
  figure: Figure,
  area: ScreenRect,
  viewportHeight: number,
): StageFraming {
  const bounds = getFigureBounds(figure.parts, figure.getGeometry).union(MIN_FRAMED_BOUNDS);
  bounds.min.y = -getPlinthDepth(figure, bounds);
  const areaHeight = Math.max(area.bottom - area.top, MIN_AREA_HEIGHT_RATIO * viewportHeight);
  const { target, distance } = frameBounds(bounds, (area.right - area.left) / areaHeight);
  return {
    target,
    distance: (distance * viewportHeight) / areaHeight,
    targetScreenY: area.top + areaHeight / 2,
  };
}

/** Returns how far below `bounds` the plinth's front edge appears, in metres. */
function getPlinthDepth({ parts, getGeometry }: Figure, bounds: Box3): number {
  const partBounds = parts.map((part) => estimatePartBounds(part, getGeometry(part.objectId)));
  const radius = getPlinthRadius(partBounds, 'low');
  const centerOffset = bounds.getCenter(new Vector3()).setY(0).length();
  const framedRadius = bounds.getSize(new Vector3()).setY(0).length() / 2;
  const overhang = Math.max(radius + centerOffset - framedRadius, 0);
  return radius * PLINTH_HEIGHT_TO_RADIUS_RATIOS.low + overhang * Math.tan(FRONT_ANGLES.elevation);
}

export function interpolateFraming(
  from: StageFraming,
  to: StageFraming,
  progress: number,
): StageFraming {
  return {
    target: new Vector3(...from.target).lerp(new Vector3(...to.target), progress).toArray(),
    distance: MathUtils.lerp(from.distance, to.distance, progress),
    targetScreenY: MathUtils.lerp(from.targetScreenY, to.targetScreenY, progress),
  };
}

/** Zooms in towards `focus`, or back out as far as `overview`. */
export function zoomStage(
  camera: StageCamera,
  overview: StageFraming,
  focus: Vector3,
  pinchScale: number,
): StageFraming {
  const { distance } = zoomOrbit(camera, pinchScale);
  if (distance >= overview.distance) {
    return overview;
  }
  const destination =
    distance > camera.distance ? overview : { ...camera, target: focus.toArray(), distance: 0 };
  const progress = MathUtils.inverseLerp(camera.distance, destination.distance, distance);
  return interpolateFraming(camera, destination, progress);
}

export function getStagePose(camera: StageCamera, viewportHeight: number): CameraPose {
  const cameraPose = getCameraPose(camera);
  // Aiming as far below the target as it should appear above the centre pitches it into position.
  const aimPoint = { x: 0, y: viewportHeight - camera.targetScreenY };
  const { direction } = getScreenRay({ cameraPose, width: 0, height: viewportHeight }, aimPoint);
  const up = new Vector3(...cameraPose.up).projectOnPlane(direction).normalize();
  return { ...cameraPose, forward: direction.toArray(), up: up.toArray() };
}
