import type { Vector3Tuple } from 'three';

import type { Viewport } from '@/domain/figure/projection';

import { createFigureAnchor } from './figure-anchor';
import { selectAimedMarker, type MarkerAnchor } from './marker-geometry';
import {
  getFloorPoint,
  getRetainedMarker,
  INITIAL_TRACKING_STATE,
  isTrackStable,
  type TrackingState,
} from './tracking-state';

export type TrackingEvent =
  | { type: 'sessionStarted' }
  | { type: 'sessionStopped' }
  | { type: 'startInterrupted' }
  | { type: 'deadlineReached' }
  /** Also proves that the camera delivers frames. */
  | { type: 'cameraTrackingChanged'; isTracking: boolean }
  | { type: 'cameraMoved'; viewport: Viewport }
  | { type: 'lightMeasured'; isPoor: boolean }
  | { type: 'registrationChanged'; isRegistering: boolean }
  | { type: 'anchorUpdated'; anchor: MarkerAnchor }
  | { type: 'anchorRemoved'; sculptureId: string }
  | { type: 'floorHitTested'; position: Vector3Tuple | null }
  | { type: 'floorConfirmed' }
  | { type: 'floorRequested' };

/** The tracking state machine. Send `deadlineReached` at each `getNextDeadline`. */
export function reduceTracking(
  state: TrackingState,
  event: TrackingEvent,
  now: number,
): TrackingState {
  return updateAimedMarker(applyEvent({ ...state, now }, event));
}

function applyEvent(state: TrackingState, event: TrackingEvent): TrackingState {
  const { now } = state;

  switch (event.type) {
    case 'sessionStarted':
      return { ...INITIAL_TRACKING_STATE, now, startedAt: now };
    case 'sessionStopped':
      return INITIAL_TRACKING_STATE;
    case 'startInterrupted':
      return { ...INITIAL_TRACKING_STATE, wasStartInterrupted: true };
    case 'deadlineReached':
      return state;
    case 'cameraTrackingChanged':
      return setCameraTracking(state, event.isTracking);
    case 'cameraMoved':
      return { ...state, viewport: event.viewport };
    case 'lightMeasured':
      return { ...state, poorLightSince: event.isPoor ? (state.poorLightSince ?? now) : null };
    case 'registrationChanged':
      return setRegistration(state, event.isRegistering);
    case 'anchorUpdated':
      return { ...state, anchors: [...omitAnchor(state, event.anchor.sculptureId), event.anchor] };
    case 'anchorRemoved':
      return { ...state, anchors: omitAnchor(state, event.sculptureId) };
    case 'floorHitTested':
      return setFloorHit(state, event.position);
    case 'floorConfirmed':
      return confirmFloor(state);
    case 'floorRequested':
      return { ...state, figureAnchor: null };
  }
}

function omitAnchor(state: TrackingState, sculptureId: string): MarkerAnchor[] {
  return state.anchors.filter((anchor) => anchor.sculptureId !== sculptureId);
}

// Losing the camera's position with nothing anchored is normal while walking between works.
function setCameraTracking(state: TrackingState, isCameraTracking: boolean): TrackingState {
  const nextState = { ...state, hasCameraFrames: true, isCameraTracking };
  if (isCameraTracking && state.loss?.warning === 'cameraLost') {
    return { ...nextState, loss: null };
  }
  if (!isCameraTracking && state.isCameraTracking && state.figureAnchor) {
    return { ...nextState, loss: { warning: 'cameraLost', since: state.now } };
  }
  return nextState;
}

// Registration suppresses warnings, so the warning for light that is still poor starts afterwards.
function setRegistration(state: TrackingState, isRegisteringMarkers: boolean): TrackingState {
  const poorLightSince = state.poorLightSince === null ? null : state.now;
  return { ...state, isRegisteringMarkers, poorLightSince, loss: null };
}

function setFloorHit(state: TrackingState, position: Vector3Tuple | null): TrackingState {
  const { floorHit, now } = state;
  if (position) {
    return { ...state, floorHit: { position, lostAt: null } };
  }
  return { ...state, floorHit: floorHit && { ...floorHit, lostAt: floorHit.lostAt ?? now } };
}

function confirmFloor(state: TrackingState): TrackingState {
  const floorPoint = getFloorPoint(state);
  if (!floorPoint || !state.viewport) {
    return state;
  }
  const figureAnchor = createFigureAnchor(floorPoint, state.viewport.cameraPose);
  return { ...state, figureAnchor, floorHit: null };
}

function updateAimedMarker(state: TrackingState): TrackingState {
  const previousSculptureId = state.aimedMarker?.sculptureId ?? null;
  const sculptureId = state.isCameraTracking
    ? selectAimedMarker(state.anchors, state.viewport, previousSculptureId)
    : null;
  if (sculptureId === previousSculptureId) {
    return state;
  }

  const { aimedMarker, now } = state;
  const lastStableMarker =
    aimedMarker && isTrackStable(aimedMarker, now)
      ? { ...aimedMarker, lostAt: now }
      : state.lastStableMarker;
  if (sculptureId === null) {
    const warning = state.isCameraTracking ? 'markerLost' : 'cameraLost';
    return { ...state, lastStableMarker, aimedMarker: null, loss: { warning, since: now } };
  }

  // A marker that returns during its retention is still stable.
  const retainedMarker = getRetainedMarker(state);
  const trackedSince =
    retainedMarker?.sculptureId === sculptureId ? retainedMarker.trackedSince : now;
  return { ...state, lastStableMarker, aimedMarker: { sculptureId, trackedSince }, loss: null };
}
