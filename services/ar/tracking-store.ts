import { createStore, type StoreApi } from 'zustand';

import { getNextDeadline } from '@/domain/tracking/ar-state';
import { reduceTracking, type TrackingEvent } from '@/domain/tracking/reduce-tracking';
import { INITIAL_TRACKING_STATE, type TrackingState } from '@/domain/tracking/tracking-state';

export interface TrackingStore extends Omit<StoreApi<TrackingState>, 'setState'> {
  dispatch: (event: TrackingEvent) => void;
}

/** Runs the tracking state machine on a clock. Its state changes on every frame. */
export function createTrackingStore(getMonotonicTime: () => number): TrackingStore {
  const store = createStore(() => INITIAL_TRACKING_STATE);
  let scheduledDeadline = Infinity;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function dispatch(event: TrackingEvent): void {
    const state = reduceTracking(store.getState(), event, getMonotonicTime());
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
      timeoutId = setTimeout(
        () => {
          scheduledDeadline = Infinity;
          dispatch({ type: 'deadlineReached' });
        },
        Math.ceil(deadline - now),
      );
    }
  }

  return { ...store, dispatch };
}
