import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getArState } from '@/domain/tracking/ar-state';
import type { MarkerTrack } from '@/domain/tracking/marker-tracks';
import type { TrackingState } from '@/domain/tracking/tracking-state';

import type { ArSession } from './ar-session';
import type { TrackingStore } from './tracking-store';

function getStableTrack({ tracks }: TrackingState): MarkerTrack | null {
  return tracks.current?.isStable ? tracks.current : null;
}

/** Reduces the per-frame updates of `trackingStore` to the transitions that screens listen to. */
export function createArSession(
  trackingStore: TrackingStore,
  isSupported: ArSession['isSupported'],
): ArSession {
  const arStateStore = createStore(() => getArState(trackingStore.getState()));
  trackingStore.subscribe((state) => {
    const arState = getArState(state);
    if (!shallow(arState, arStateStore.getState())) {
      arStateStore.setState(arState);
    }
  });

  return {
    isSupported,
    requestFloorPlane: () => trackingStore.dispatch({ type: 'floorRequested' }),
    confirmFloorPlane: () => trackingStore.dispatch({ type: 'floorConfirmed' }),
    getState: arStateStore.getState,
    onStateChange: arStateStore.subscribe,

    onMarkerTracked: (listener) =>
      trackingStore.subscribe((state, previousState) => {
        const track = getStableTrack(state);
        if (track && track.sculptureId !== getStableTrack(previousState)?.sculptureId) {
          const stableMs = state.now - track.trackedSince;
          const restedMs = previousState.rest ? state.now - previousState.rest.since : 0;
          listener(track.sculptureId, stableMs, Math.max(restedMs, stableMs));
        }
      }),

    onTrackingLost: (listener) =>
      trackingStore.subscribe((state, previousState) => {
        if (!getStableTrack(state) && getStableTrack(previousState)) {
          listener();
        }
      }),
  };
}
