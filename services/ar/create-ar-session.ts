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
  let restedBeforeDetectionMs = 0;
  trackingStore.subscribe((state, { tracks, rest }) => {
    if (state.tracks.current?.sculptureId !== tracks.current?.sculptureId) {
      restedBeforeDetectionMs = rest ? state.now - rest.since : 0;
    }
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
          listener(track.sculptureId, stableMs, restedBeforeDetectionMs + stableMs);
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
