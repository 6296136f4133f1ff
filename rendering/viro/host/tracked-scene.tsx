import {
  ViroARScene,
  ViroARTrackingReasonConstants,
  ViroTrackingStateConstants,
  type ViroAmbientLightInfo,
  type ViroAnchor,
  type ViroCameraARHitTest,
  type ViroCameraTransform,
  type ViroTrackingState,
} from '@reactvision/react-viro';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';

import type { Size } from '@/domain/size';
import { DEFAULT_FOV_DEGREES, getVerticalFov } from '@/domain/tracking/field-of-view';
import type { TrackingStore } from '@/services/ar/tracking-store';
import type { LogError } from '@/services/error-log';

import { measureFov, type Unproject } from './field-of-view';
import { LogErrorContext } from './glb-model';

/** ARKit reports 1000 lumens for a well-lit room. */
const POOR_LIGHT_LUMENS = 250;
/** Android sends this reason, which Viro's TypeScript enum lacks. */
const TRACKING_REASON_INSUFFICIENT_LIGHT = 4;

const { TRACKING_NORMAL, TRACKING_LIMITED, TRACKING_UNAVAILABLE } = ViroTrackingStateConstants;
const { TRACKING_REASON_NONE, TRACKING_REASON_EXCESSIVE_MOTION } = ViroARTrackingReasonConstants;

export interface TrackedSceneProps {
  trackingStore: TrackingStore;
  logError: LogError;
  viewSize: Size;
  unproject: Unproject;
  anchorDetectionTypes: string[];
  onCameraARHitTest?: (hitTest: ViroCameraARHitTest) => void;
  onAnchorFound?: (anchor: ViroAnchor) => void;
  onAnchorUpdated?: (anchor: ViroAnchor) => void;
  children: ReactNode;
}

/** The Viro scene. Translates its camera events into events of `trackingStore`. */
export function TrackedScene({
  trackingStore,
  logError,
  viewSize,
  unproject,
  ...sceneProps
}: TrackedSceneProps): ReactElement {
  const { dispatch, getState } = trackingStore;
  const [fovDegrees, setFovDegrees] = useState(DEFAULT_FOV_DEGREES);
  const hasCameraPose = useStore(trackingStore, (state) => state.viewport !== null);
  // Not the width and height: a rotation keeps the field of view, and Viro lags behind the layout.
  const longSide = Math.max(viewSize.width, viewSize.height);
  const shortSide = Math.min(viewSize.width, viewSize.height);

  const getViewSize = useEffectEvent(() => viewSize);

  useLayoutEffect(() => {
    dispatch({ type: 'sessionStarted', restartsPerMarker: Platform.OS === 'android' });
    return () => {
      // Without ARCore, each new navigator opens an install prompt, which backgrounds the app.
      const isInterrupted =
        Platform.OS === 'android' &&
        AppState.currentState !== 'active' &&
        getState().firstFrameAt === null;
      dispatch({ type: isInterrupted ? 'startInterrupted' : 'sessionStopped' });
    };
  }, [dispatch, getState]);

  // `unproject` can fail, reject or never settle. Nothing waits for it, and `fovDegrees` then stays.
  useEffect(() => {
    const { viewport } = getState();
    if (!hasCameraPose || !viewport) {
      return;
    }
    let isCurrent = true;
    measureFov(unproject, viewport.cameraPose, getViewSize()).then(
      (degrees) => isCurrent && degrees !== null && setFovDegrees(degrees),
      (error: unknown) => logError('ar.measureFov', error),
    );
    return () => {
      isCurrent = false;
    };
  }, [getState, hasCameraPose, unproject, logError, longSide, shortSide]);

  const handleTrackingUpdate = (state: ViroTrackingState, reason: number): void => {
    // Viro sends this pair on creating the scene, even when the camera never starts.
    const isInitialValue = state === TRACKING_UNAVAILABLE && reason === TRACKING_REASON_NONE;
    if (isInitialValue && getState().firstFrameAt === null) {
      return;
    }
    // ARKit keeps a usable pose through a quick movement.
    const isTracking =
      state === TRACKING_NORMAL ||
      (Platform.OS === 'ios' &&
        state === TRACKING_LIMITED &&
        reason === TRACKING_REASON_EXCESSIVE_MOTION);
    dispatch({ type: 'cameraTrackingChanged', isTracking });
    if (Platform.OS === 'android') {
      dispatch({ type: 'lightMeasured', isPoor: reason === TRACKING_REASON_INSUFFICIENT_LIGHT });
    }
  };

  // Android sends this only for tracked frames, and its `intensity` is not in lumens.
  const handleAmbientLightUpdate = ({ intensity }: ViroAmbientLightInfo): void => {
    dispatch({ type: 'frameTracked' });
    if (Platform.OS === 'ios') {
      dispatch({ type: 'lightMeasured', isPoor: intensity < POOR_LIGHT_LUMENS });
    }
  };

  const handleCameraMove = ({ position, forward, up }: ViroCameraTransform): void => {
    const verticalFovDegrees = getVerticalFov(fovDegrees, viewSize);
    const cameraPose = { position, forward, up, verticalFovDegrees };
    dispatch({ type: 'cameraMoved', viewport: { cameraPose, ...viewSize } });
  };

  return (
    <LogErrorContext value={logError}>
      <ViroARScene
        onTrackingUpdated={handleTrackingUpdate}
        onAmbientLightUpdate={handleAmbientLightUpdate}
        onCameraTransformUpdate={handleCameraMove}
        {...sceneProps}
      />
    </LogErrorContext>
  );
}
