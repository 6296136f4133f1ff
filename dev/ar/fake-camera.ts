import { createStore, type StoreApi } from 'zustand';

import type { CameraPose } from '@/domain/camera-pose';
import { getCameraPose } from '@/domain/orbit-camera';
import type { TrackingStore } from '@/rendering/viro/session/tracking-store';

const SHORT_VIEW_HEIGHT = 720;

const HUNT_POSE: CameraPose = {
  position: [0, 0, 0],
  forward: [0, 0, -1],
  up: [0, 1, 0],
  verticalFovDegrees: 60,
};

/** What the simulated phone is doing. */
export interface FakeCameraState {
  aimedSculptureId: string | null;
  isTrackingLost: boolean;
  isLightLow: boolean;
  isFloorVisible: boolean;
  /** Where the visitor stands on a circle around the floor point, in radians. */
  azimuth: number;
  viewSize: { width: number; height: number };
}

export type FakeCamera = StoreApi<FakeCameraState>;

export function createFakeCamera(): FakeCamera {
  return createStore<FakeCameraState>(() => ({
    aimedSculptureId: null,
    isTrackingLost: false,
    isLightLow: false,
    isFloorVisible: false,
    azimuth: 0,
    viewSize: { width: 390, height: 844 },
  }));
}

function getWorkshopPose(azimuth: number): CameraPose {
  const pose = getCameraPose({ target: [0, 0.14, 0], distance: 1.2, azimuth, elevation: 0.42 });
  return { ...pose, verticalFovDegrees: HUNT_POSE.verticalFovDegrees };
}

/** Sends `trackingStore` the events that a phone in the state of `fakeCamera` would send. */
export function connectFakeCamera(
  fakeCamera: FakeCamera,
  { dispatch }: TrackingStore,
  view: 'hunt' | 'workshop',
): () => void {
  function updateMarker(sculptureId: string, isTracked: boolean): void {
    // The plaque is on the plinth in the photo, unless the bottom panels would cover it there.
    const isViewShort = fakeCamera.getState().viewSize.height < SHORT_VIEW_HEIGHT;
    dispatch({
      type: 'anchorUpdated',
      anchor: {
        sculptureId,
        isTracked,
        widthM: 0.15,
        position: [0, isViewShort ? -0.01 : -0.095, -0.85],
        normal: [0, 0, 1],
      },
    });
  }

  function sendFrame(state: FakeCameraState, previousState: FakeCameraState): void {
    const { aimedSculptureId, viewSize } = state;
    const cameraPose = view === 'hunt' ? HUNT_POSE : getWorkshopPose(state.azimuth);

    dispatch({ type: 'cameraTrackingChanged', isTracking: !state.isTrackingLost });
    dispatch({ type: 'cameraMoved', viewport: { cameraPose, ...viewSize } });
    dispatch({ type: 'lightMeasured', isPoor: state.isLightLow });
    dispatch({ type: 'floorHitTested', position: state.isFloorVisible ? [0, 0, 0] : null });
    if (previousState.aimedSculptureId && previousState.aimedSculptureId !== aimedSculptureId) {
      updateMarker(previousState.aimedSculptureId, false);
    }
    if (aimedSculptureId) {
      updateMarker(aimedSculptureId, true);
    }
  }

  sendFrame(fakeCamera.getState(), fakeCamera.getState());
  return fakeCamera.subscribe(sendFrame);
}
