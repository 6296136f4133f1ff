import type { ComponentType } from 'react';
import { createStore } from 'zustand';

import { getDisplayedSculptures, type ContentPackage } from '@/domain/content';
import type { ArSession, ArViews } from '@/services/ar/ar-session';
import { createArSession } from '@/services/ar/create-ar-session';
import { createTrackingStore } from '@/services/ar/tracking-store';

import { INITIAL_VISITOR_STATE, type VisitorState } from './camera-scene';
import { FakeArControlPanel } from './fake-ar-control-panel';
import { FakeHuntView } from './fake-hunt-view';
import { FakeWorkshopView } from './fake-workshop-view';
import { PHONE_PROFILES, type PhoneProfile } from './simulated-phone';

export interface FakeArOptions {
  profile?: PhoneProfile;
  isSupported?: boolean;
  /** False simulates a camera that never delivers a frame. */
  canStart?: boolean;
  /** True reaches the hinted plaque or the floor after a moment. False waits for `arControls`. */
  isAutomatic?: boolean;
}

/** Each control changes what the visitor does. The phone reacts after its simulated delays. */
interface FakeArControls {
  /** Fills the frame with the sculpture's plaque. Null walks on. */
  aimAtSculpture: (sculptureId: string | null) => void;
  /** The phone loses its own position until the next `aimAtSculpture` or `detectFloor`. */
  loseTracking: () => void;
  setLowLight: (isLightLow: boolean) => void;
  detectFloor: () => void;
  updateVisitor: (change: Partial<VisitorState>) => void;
}

export interface FakeAr {
  arSession: ArSession;
  arViews: ArViews;
  arControls: FakeArControls;
  ArControlPanel: ComponentType;
}

/** The production session, schedule and state machine, fed by the simulated phone. */
export function createFakeAr(
  content: ContentPackage,
  {
    profile = PHONE_PROFILES.android,
    isSupported = true,
    canStart = true,
    isAutomatic = true,
  }: FakeArOptions = {},
): FakeAr {
  const trackingStore = createTrackingStore(() => performance.now());
  const visitorStore = createStore(() => INITIAL_VISITOR_STATE);
  const updateVisitor = visitorStore.setState;
  const device = { trackingStore, visitorStore, profile, canStart, isAutomatic };

  return {
    arSession: createArSession(trackingStore, () => Promise.resolve(isSupported)),
    arViews: {
      HuntView: (props) => <FakeHuntView device={device} {...props} />,
      WorkshopView: (props) => <FakeWorkshopView device={device} {...props} />,
    },
    arControls: {
      aimAtSculpture: (aimedSculptureId) =>
        updateVisitor({ aimedSculptureId, distanceM: null, isTrackingLost: false }),
      loseTracking: () => updateVisitor({ isTrackingLost: true }),
      setLowLight: (isLightLow) => updateVisitor({ isLightLow }),
      detectFloor: () => updateVisitor({ isFloorVisible: true, isTrackingLost: false }),
      updateVisitor,
    },
    ArControlPanel: () => (
      <FakeArControlPanel
        visitorStore={visitorStore}
        sculptures={getDisplayedSculptures(content)}
      />
    ),
  };
}
