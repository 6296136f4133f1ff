import type { ComponentType } from 'react';

import type { ContentPackage } from '@/domain/content';
import { createArSession } from '@/rendering/viro/session/create-ar-session';
import { createTrackingStore } from '@/rendering/viro/session/tracking-store';
import type { ArSession, ArViews } from '@/services/ar-session';

import { FakeArControlPanel } from './fake-ar-control-panel';
import { createFakeCamera } from './fake-camera';
import { FakeHuntView } from './fake-hunt-view';
import { FakeWorkshopView } from './fake-workshop-view';

export interface FakeArOptions {
  isSupported?: boolean;
  /** False simulates a camera that never delivers a frame. */
  canStart?: boolean;
  /** True sees the hinted sculpture or the floor after a moment. False waits for `arControls`. */
  isAutomatic?: boolean;
}

interface FakeArControls {
  /** Null looks away from every marker. */
  aimAtSculpture: (sculptureId: string | null) => void;
  /** The phone loses its own position until the next `aimAtSculpture` or `detectFloor`. */
  loseTracking: () => void;
  setLowLight: (isLightLow: boolean) => void;
  detectFloor: () => void;
}

export interface FakeAr {
  arSession: ArSession;
  arViews: ArViews;
  arControls: FakeArControls;
  ArControlPanel: ComponentType;
}

/** The production session and state machine, fed by a scripted camera in place of Viro. */
export function createFakeAr(
  content: ContentPackage,
  { isSupported = true, canStart = true, isAutomatic = true }: FakeArOptions = {},
): FakeAr {
  const trackingStore = createTrackingStore();
  const fakeCamera = createFakeCamera();
  const arSession = createArSession(trackingStore, () => Promise.resolve(isSupported));
  const device = { trackingStore, fakeCamera, canStart, isAutomatic };

  return {
    arSession: {
      ...arSession,
      requestFloorPlane: () => {
        arSession.requestFloorPlane();
        // A phone sends frames continuously; the fake camera sends one for each `setState`.
        fakeCamera.setState({});
      },
    },
    arViews: {
      HuntView: (props) => <FakeHuntView device={device} {...props} />,
      WorkshopView: (props) => <FakeWorkshopView device={device} {...props} />,
    },
    arControls: {
      aimAtSculpture: (aimedSculptureId) =>
        fakeCamera.setState({ aimedSculptureId, isTrackingLost: false }),
      loseTracking: () => fakeCamera.setState({ isTrackingLost: true }),
      setLowLight: (isLightLow) => fakeCamera.setState({ isLightLow }),
      detectFloor: () => fakeCamera.setState({ isFloorVisible: true, isTrackingLost: false }),
    },
    ArControlPanel: () => (
      <FakeArControlPanel fakeCamera={fakeCamera} sculptures={content.sculptures} />
    ),
  };
}
