import { Box2, Box3, PerspectiveCamera, Vector2, Vector3 } from 'three';

import type { FigureView } from './figure-view';
import { getDirection } from './gallery-lights';

/** Camera distance in bounding-box diagonals, which gives little perspective distortion. */
const DISTANCE_RATIO = 2.6;

/** Creates a camera in whose image `points` are centred and span at most `fillRatio`. */
export function createFramingCamera(
  points: Vector3[],
  view: FigureView,
  fillRatio: Vector2,
): PerspectiveCamera {
  const bounds = new Box3().setFromPoints(points);
  const center = bounds.getCenter(new Vector3());
  const distance = bounds.getSize(new Vector3()).length() * DISTANCE_RATIO;
  const direction = getDirection(view.azimuthDegrees, view.elevationDegrees);
  const { widthPx, heightPx } = view;

  const camera = new PerspectiveCamera(30, widthPx / heightPx, distance / 4, distance * 2);
  camera.position.copy(center).addScaledVector(direction, distance);
  camera.lookAt(center);
  camera.updateMatrixWorld();

  const projectedBounds = new Box2().setFromPoints(
    points.map((point) => new Vector2().copy(point.clone().project(camera))),
  );
  const projectedCenter = projectedBounds.getCenter(new Vector2());
  const projectedSize = projectedBounds.getSize(new Vector2()).divide(fillRatio);
  const cropRatio = Math.max(projectedSize.x, projectedSize.y) / 2;
  camera.setViewOffset(
    widthPx,
    heightPx,
    (widthPx * (1 + projectedCenter.x - cropRatio)) / 2,
    (heightPx * (1 - projectedCenter.y - cropRatio)) / 2,
    widthPx * cropRatio,
    heightPx * cropRatio,
  );
  return camera;
}
