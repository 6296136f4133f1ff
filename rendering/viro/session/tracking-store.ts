import { createStore, type StoreApi } from 'zustand';

import { reduceTracking, type TrackingEvent } from '@/domain/tracking/reduce-tracking';
import {
  getNextDeadline,
  INITIAL_TRACKING_STATE,
  type TrackingState,
} from '@/domain/tracking/tracking-state';

export interface TrackingStore extends Omit<StoreApi<TrackingState>, 'setState'> {
  dispatch: (event: TrackingEvent) => void;
}

/** Runs the tracking state machine on the system clock. Its state changes on every frame. */
export function createTrackingStore(): TrackingStore {
  const store = createStore(() => INITIAL_TRACKING_STATE);
  let scheduledDeadline = Infinity;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function dispatch(event: TrackingEvent): void {
    const state = reduceTracking(store.getState(), event, Date.now());
    scheduleDeadline(getNextDeadline(state), state.now);
    store.setState(state, true);
  }

  function scheduleDeadline(deadline: number, now: number): void {
    if (deadline === scheduledDeadline) {
      return;
    }
    clearTimeout(timeoutId);
    scheduledDeadline = deadline;
    if (deadline !== Infinity) {
      timeoutId = setTimeout(() => {
        scheduledDeadline = Infinity;
        dispatch({ type: 'deadlineReached' });
      }, deadline - now);
    }
  }

  return { ...store, dispatch };
}
