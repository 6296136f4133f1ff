import { Vector3 } from 'three';

import { getFigureBounds } from '@/domain/figure/figure-bounds';
import { getScreenRay, type ScreenPoint, type Viewport } from '@/domain/figure/projection';
import { zoomStage } from '@/domain/figure/stage-camera';
import { rotateOrbit } from '@/domain/orbit-camera';
import type { EditorStores } from '@/features/workshop/workshop-context';

import { getOverviewFraming } from './canvas-layout';
import type { GestureSession } from './gesture-session';

export function startOrbit(
  { viewStore }: EditorStores,
  startPoint: ScreenPoint,
): GestureSession<ScreenPoint> {
  const { stageCamera, updateStageCamera } = viewStore.getState();
  const angles = { azimuth: stageCamera.azimuth, elevation: stageCamera.elevation };

  return {
    update: ({ x, y }) =>
      updateStageCamera(rotateOrbit(angles, x - startPoint.x, y - startPoint.y)),
  };
}

export function startZoom(
  stores: EditorStores,
  viewport: Viewport,
  focalPoint: ScreenPoint,
): GestureSession<number> {
  const { stageCamera, updateStageCamera } = stores.viewStore.getState();
  const { parts, getGeometry } = stores.workshopStore.getState().getFigure();
  const overview = getOverviewFraming(stores);
  const bounds = getFigureBounds(parts, getGeometry).expandByPoint(new Vector3());
  // Clamped, so that a pinch beside the figure cannot zoom into empty space.
  const focus = getScreenRay(viewport, focalPoint)
    .at(stageCamera.distance, new Vector3())
    .clamp(bounds.min, bounds.max);

  return {
    update(pinchScale) {
      const framing = zoomStage(stageCamera, overview, focus, pinchScale);
      stores.viewStore.setState({ isZoomed: framing !== overview });
      updateStageCamera(framing);
    },
  };
}
