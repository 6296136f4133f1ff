import { shallow } from 'zustand/shallow';

import {
  getArState,
  getRecognizedMarker,
  STABLE_TRACKING_MS,
  type RecognizedMarker,
} from '@/domain/tracking/tracking-state';
import type { ArSession } from '@/services/ar-session';

import type { TrackingStore } from './tracking-store';

function hasMarkerChanged(marker: RecognizedMarker, previous: RecognizedMarker | null): boolean {
  const isStable = ({ stableMs }: RecognizedMarker): boolean => stableMs >= STABLE_TRACKING_MS;
  return marker.sculptureId !== previous?.sculptureId || isStable(marker) !== isStable(previous);
}

/** Reduces the per-frame updates of `trackingStore` to the transitions that screens listen to. */
export function createArSession(
  trackingStore: TrackingStore,
  isSupported: ArSession['isSupported'],
): ArSession {
  // Keeps its identity between transitions, as useSyncExternalStore requires.
  let arState = getArState(trackingStore.getState());

  return {
    isSupported,
    requestFloorPlane: () => trackingStore.dispatch({ type: 'floorRequested' }),
    confirmFloorPlane: () => trackingStore.dispatch({ type: 'floorConfirmed' }),

    getState: () => {
      const currentArState = getArState(trackingStore.getState());
      arState = shallow(arState, currentArState) ? arState : currentArState;
      return arState;
    },

    onStateChange: (listener) =>
      trackingStore.subscribe((state, previousState) => {
        if (!shallow(getArState(state), getArState(previousState))) {
          listener();
        }
      }),

    onMarkerTracked: (listener) =>
      trackingStore.subscribe((state, previousState) => {
        const marker = getRecognizedMarker(state);
        if (marker && hasMarkerChanged(marker, getRecognizedMarker(previousState))) {
          listener(marker.sculptureId, marker.stableMs);
        }
      }),

    onTrackingLost: (listener) =>
      trackingStore.subscribe((state, previousState) => {
        if (!getRecognizedMarker(state) && getRecognizedMarker(previousState)) {
          listener();
        }
      }),
  };
}
