import type { Vector3Tuple } from 'three';

import type { Viewport } from '@/domain/figure/projection';

import type { ArState, TrackingWarning } from './ar-state';
import type { FigureAnchor } from './figure-anchor';
import type { MarkerAnchor } from './marker-geometry';

export const STABLE_TRACKING_MS = 500;
/** How long a stable marker stays recognised after its loss, because people walk past. */
export const MARKER_RETENTION_MS = 3000;
/** How long the reticle outlasts the last hit, so that the confirm button does not flicker. */
export const FLOOR_RETENTION_MS = 500;
export const START_TIMEOUT_MS = 10_000;
export const WARNING_DEBOUNCE_MS = 1000;
export const WARNING_DURATION_MS = 4000;

interface MarkerTrack {
  sculptureId: string;
  trackedSince: number;
}

/** Times are timestamps in milliseconds. */
export interface TrackingState {
  /** The time of the latest event. The selectors in this file answer for this time. */
  now: number;
  /** Null while no AR view is mounted. */
  startedAt: number | null;
  /** The previous session was closed by a system prompt before its first frame. */
  wasStartInterrupted: boolean;
  hasCameraFrames: boolean;
  isCameraTracking: boolean;
  isRegisteringMarkers: boolean;
  /** Its camera is in world space. */
  viewport: Viewport | null;
  anchors: readonly MarkerAnchor[];
  aimedMarker: MarkerTrack | null;
  lastStableMarker: (MarkerTrack & { lostAt: number }) | null;
  loss: { warning: TrackingWarning; since: number } | null;
  poorLightSince: number | null;
  floorHit: { position: Vector3Tuple; lostAt: number | null } | null;
  figureAnchor: FigureAnchor | null;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  now: 0,
  startedAt: null,
  wasStartInterrupted: false,
  hasCameraFrames: false,
  isCameraTracking: false,
  isRegisteringMarkers: false,
  viewport: null,
  anchors: [],
  aimedMarker: null,
  lastStableMarker: null,
  loss: null,
  poorLightSince: null,
  floorHit: null,
  figureAnchor: null,
};

export interface RecognizedMarker {
  sculptureId: string;
  stableMs: number;
}

export function isTrackStable(track: MarkerTrack, now: number): boolean {
  return now - track.trackedSince >= STABLE_TRACKING_MS;
}

export function getRetainedMarker({ lastStableMarker, now }: TrackingState): MarkerTrack | null {
  return lastStableMarker && now - lastStableMarker.lostAt < MARKER_RETENTION_MS
    ? lastStableMarker
    : null;
}

/** A glimpse of a second marker does not end the retention of a stable one. */
export function getRecognizedMarker(state: TrackingState): RecognizedMarker | null {
  const { aimedMarker, now } = state;
  const track =
    aimedMarker && isTrackStable(aimedMarker, now)
      ? aimedMarker
      : (getRetainedMarker(state) ?? aimedMarker);
  return track && { sculptureId: track.sculptureId, stableMs: now - track.trackedSince };
}

export function getFloorPoint({ floorHit, now }: TrackingState): Vector3Tuple | null {
  return floorHit && now - (floorHit.lostAt ?? now) < FLOOR_RETENTION_MS ? floorHit.position : null;
}

function getStatus(state: TrackingState): ArState['status'] {
  if (state.hasCameraFrames) {
    return 'running';
  }
  const hasTimedOut = state.startedAt !== null && state.now - state.startedAt >= START_TIMEOUT_MS;
  return hasTimedOut || state.wasStartInterrupted ? 'failed' : 'starting';
}

function getTrackingWarning(state: TrackingState): TrackingWarning | null {
  const { isRegisteringMarkers, poorLightSince, loss, now } = state;
  const isDue = (since: number): boolean => {
    const shownMs = now - since - WARNING_DEBOUNCE_MS;
    return shownMs >= 0 && shownMs < WARNING_DURATION_MS;
  };

  if (isRegisteringMarkers) {
    return null;
  }
  if (poorLightSince !== null && isDue(poorLightSince)) {
    return 'poorLight';
  }
  return loss && isDue(loss.since) ? loss.warning : null;
}

function getFloorStatus(state: TrackingState): ArState['floorStatus'] {
  if (state.figureAnchor) {
    return 'confirmed';
  }
  return getFloorPoint(state) ? 'detected' : 'searching';
}

export function getArState(state: TrackingState): ArState {
  return {
    status: getStatus(state),
    trackingWarning: getTrackingWarning(state),
    floorStatus: getFloorStatus(state),
  };
}

/** Returns when a selector can next change its result without an event, or Infinity. */
export function getNextDeadline(state: TrackingState): number {
  const warningEndMs = WARNING_DEBOUNCE_MS + WARNING_DURATION_MS;
  const getDeadline = (since: number | null | undefined, delayMs: number): number => {
    const deadline = (since ?? Infinity) + delayMs;
    return deadline > state.now ? deadline : Infinity;
  };

  return Math.min(
    getDeadline(state.hasCameraFrames ? null : state.startedAt, START_TIMEOUT_MS),
    getDeadline(state.aimedMarker?.trackedSince, STABLE_TRACKING_MS),
    getDeadline(state.lastStableMarker?.lostAt, MARKER_RETENTION_MS),
    getDeadline(state.floorHit?.lostAt, FLOOR_RETENTION_MS),
    getDeadline(state.loss?.since, WARNING_DEBOUNCE_MS),
    getDeadline(state.loss?.since, warningEndMs),
    getDeadline(state.poorLightSince, WARNING_DEBOUNCE_MS),
    getDeadline(state.poorLightSince, warningEndMs),
  );
}
