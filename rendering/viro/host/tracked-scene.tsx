import {
  ViroARScene,
  ViroARTrackingReasonConstants,
  ViroTrackingStateConstants,
  type ViroAmbientLightInfo,
  type ViroCameraARHitTest,
  type ViroCameraTransform,
  type ViroTrackingState,
} from '@reactvision/react-viro';
import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, Platform } from 'react-native';
import { useStore } from 'zustand';

import type { TrackingStore } from '@/rendering/viro/session/tracking-store';

import { DEFAULT_VERTICAL_FOV_DEGREES, measureVerticalFov, type Unproject } from './field-of-view';

/** ARKit reports 1000 lumens for a well-lit room. */
const POOR_LIGHT_LUMENS = 250;
/** Android sends this reason, which Viro's TypeScript enum lacks. */
const TRACKING_REASON_INSUFFICIENT_LIGHT = 4;

const { TRACKING_NORMAL, TRACKING_UNAVAILABLE } = ViroTrackingStateConstants;
const { TRACKING_REASON_NONE } = ViroARTrackingReasonConstants;

export interface TrackedSceneProps {
  trackingStore: TrackingStore;
  viewSize: { width: number; height: number };
  unproject: Unproject;
  anchorDetectionTypes: string[];
  onCameraARHitTest?: (hitTest: ViroCameraARHitTest) => void;
  children: ReactNode;
}

/** The Viro scene. Translates its camera events into events of `trackingStore`. */
export function TrackedScene({
  trackingStore,
  viewSize,
  unproject,
  ...sceneProps
}: TrackedSceneProps): ReactElement {
  const { dispatch, getState } = trackingStore;
  const [verticalFovDegrees, setVerticalFovDegrees] = useState(DEFAULT_VERTICAL_FOV_DEGREES);
  const hasCameraPose = useStore(
    trackingStore,
    (state) => state.isCameraTracking && state.viewport !== null,
  );

  useLayoutEffect(() => {
    dispatch({ type: 'sessionStarted' });
    return () => {
      // Without ARCore, each new navigator opens an install prompt, which backgrounds the app.
      const isInterrupted =
        Platform.OS === 'android' &&
        AppState.currentState !== 'active' &&
        !getState().hasCameraFrames;
      dispatch({ type: isInterrupted ? 'startInterrupted' : 'sessionStopped' });
    };
  }, [dispatch, getState]);

  // `unproject` can reject or never settle. Nothing waits for it, and the previous value stays.
  useEffect(() => {
    const { viewport } = getState();
    if (hasCameraPose && viewport) {
      measureVerticalFov(unproject, { ...viewport, ...viewSize }).then(
        setVerticalFovDegrees,
        () => undefined,
      );
    }
  }, [getState, hasCameraPose, unproject, viewSize]);

  const handleTrackingUpdate = (state: ViroTrackingState, reason: number): void => {
    // Viro sends this pair on creating the scene, even when the camera never starts.
    const isInitialValue = state === TRACKING_UNAVAILABLE && reason === TRACKING_REASON_NONE;
    if (isInitialValue && !getState().hasCameraFrames) {
      return;
    }
    dispatch({ type: 'cameraTrackingChanged', isTracking: state === TRACKING_NORMAL });
    if (Platform.OS === 'android') {
      dispatch({ type: 'lightMeasured', isPoor: reason === TRACKING_REASON_INSUFFICIENT_LIGHT });
    }
  };

  // On Android, `intensity` is not in lumens.
  const handleAmbientLightUpdate = ({ intensity }: ViroAmbientLightInfo): void => {
    if (Platform.OS === 'ios') {
      dispatch({ type: 'lightMeasured', isPoor: intensity < POOR_LIGHT_LUMENS });
    }
  };

  const handleCameraMove = ({ position, forward, up }: ViroCameraTransform): void => {
    const cameraPose = { position, forward, up, verticalFovDegrees };
    dispatch({ type: 'cameraMoved', viewport: { cameraPose, ...viewSize } });
  };

  return (
    <ViroARScene
      onTrackingUpdated={handleTrackingUpdate}
      onAmbientLightUpdate={handleAmbientLightUpdate}
      onCameraTransformUpdate={handleCameraMove}
      {...sceneProps}
    />
  );
}
