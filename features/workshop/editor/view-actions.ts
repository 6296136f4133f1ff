import { Vector3 } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import { getFigureBounds } from '@/domain/figure/figure-bounds';
import { getScreenRay, type ScreenPoint } from '@/domain/figure/projection';
import { zoomStage, type StageCamera } from '@/domain/figure/stage-camera';
import { FRONT_ANGLES, rotateOrbit, type OrbitAngles } from '@/domain/orbit-camera';

import type { EditorCore, GestureSession } from './editor-core';
import {
  isGestureActive,
  type EditorLayout,
  type EditorState,
  type PanelView,
  type Renderer,
} from './editor-state';

const FULL_TURN_RAD = 2 * Math.PI;
const QUARTER_TURN_RAD = Math.PI / 2;
const FRONT_TOLERANCE_RAD = 0.05;

export interface ViewActions {
  /**
   * A change of the screen's size, as on rotation, finishes an active gesture. Any other
   * change reframes the figure only when the gesture ends.
   */
  updateLayout: (changes: Partial<EditorLayout>) => void;
  /** A change finishes the active interaction. */
  setRenderer: (renderer: Renderer | null) => void;
  /** Does nothing during a gesture, because the panel's height reframes the figure. */
  setPanelView: (panelView: PanelView) => void;
  setArCameraPose: (arCameraPose: CameraPose | null) => void;
  /** Returns null in AR, where the visitor moves the camera by walking. */
  beginOrbit: (startPoint: ScreenPoint) => GestureSession<ScreenPoint> | null;
  /** The input is the pinch's scale. Returns null in AR. */
  beginZoom: (focalPoint: ScreenPoint) => GestureSession<number> | null;
  /** Turns the stage to the next of the figure's four sides. */
  showNextSide: () => void;
  showFront: () => void;
  showWholeFigure: () => void;
}

export function isFrontShown({ stageCamera, frontAzimuthRad }: EditorState): boolean {
  return Math.cos(stageCamera.azimuth - frontAzimuthRad) > Math.cos(FRONT_TOLERANCE_RAD);
}

export function createViewActions(core: EditorCore): ViewActions {
  const { store, beginGesture, startSession, getOverviewFraming } = core;

  function updateStageCamera(changes: Partial<StageCamera>, isZoomed: boolean): void {
    store.setState({ stageCamera: { ...store.getState().stageCamera, ...changes }, isZoomed });
  }

  /** Frames the whole figure. Unlike an edit, it leaves the Surface sheet open. */
  function showOverview(angles?: OrbitAngles): void {
    const state = store.getState();
    if (!isGestureActive(state)) {
      updateStageCamera({ ...getOverviewFraming(state), ...angles }, false);
    }
  }

  /** Turns to the nearest multiple of `intervalRad` from the front, plus `offsetRad`. */
  function showSide(intervalRad: number, offsetRad: number): void {
    const { stageCamera, frontAzimuthRad } = store.getState();
    const intervalCount = Math.round((stageCamera.azimuth - frontAzimuthRad) / intervalRad);
    const azimuth = frontAzimuthRad + intervalCount * intervalRad + offsetRad;
    showOverview({ ...FRONT_ANGLES, azimuth });
  }

  return {
    updateLayout(changes) {
      const previousLayout = store.getState().layout;
      const layout = { ...previousLayout, ...changes };
      const isResized =
        layout.width !== previousLayout.width || layout.height !== previousLayout.height;
      if (isResized && isGestureActive(store.getState())) {
        core.finishInteraction();
      }
      store.setState({ layout });
      showOverview();
    },

    setRenderer(renderer) {
      if (renderer !== store.getState().renderer) {
        core.finishInteraction();
        store.setState({ renderer });
      }
    },

    setPanelView(panelView) {
      if (!isGestureActive(store.getState())) {
        core.finishInteraction();
        store.setState({ panelView });
      }
    },

    setArCameraPose: (arCameraPose) => store.setState({ arCameraPose }),

    beginOrbit: (startPoint) =>
      beginGesture(() => {
        const { renderer, stageCamera, isZoomed } = store.getState();
        if (renderer !== 'stage') {
          return null;
        }
        return startSession({ kind: 'orbit' }, ({ x, y }: ScreenPoint) =>
          updateStageCamera(rotateOrbit(stageCamera, x - startPoint.x, y - startPoint.y), isZoomed),
        );
      }),

    beginZoom: (focalPoint) =>
      beginGesture(({ parts, getGeometry, viewport }) => {
        const state = store.getState();
        if (state.renderer !== 'stage') {
          return null;
        }
        const overview = getOverviewFraming(state);
        const bounds = getFigureBounds(parts, getGeometry).expandByPoint(new Vector3());
        // Clamped, so that a pinch beside the figure cannot zoom into empty space.
        const focus = getScreenRay(viewport, focalPoint)
          .at(state.stageCamera.distance, new Vector3())
          .clamp(bounds.min, bounds.max);

        return startSession({ kind: 'zoom' }, (pinchScale: number) => {
          const framing = zoomStage(state.stageCamera, overview, focus, pinchScale);
          updateStageCamera(framing, framing !== overview);
        });
      }),

    showNextSide: () => showSide(QUARTER_TURN_RAD, QUARTER_TURN_RAD),
    showFront: () => showSide(FULL_TURN_RAD, 0),
    showWholeFigure: () => showOverview(),
  };
}
