import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { CameraPose } from '@/domain/camera-pose';
import type { Viewport } from '@/domain/figure/projection';

import { WARNING_DEBOUNCE_MS, WARNING_DURATION_MS } from './ar-state';
import {
  confirmFloor,
  INITIAL_FLOOR_STATE,
  setFloorHit,
  setNodeAnchor,
  type NodeAnchor,
} from './floor-state';
import { getVisibleMarkerIds, type MarkerAnchor } from './marker-geometry';
import {
  acknowledgeBatch,
  advanceSchedule,
  recordResumedFrames,
  requestMarkers,
} from './marker-schedule';
import { restartRetention, updateMarkerTracks } from './marker-tracks';
import {
  getScheduleConditions,
  INITIAL_TRACKING_STATE,
  type TrackingState,
} from './tracking-state';

// A camera that stays within these limits rests. They exceed a hand's tremor.
const REST_DISTANCE_M = 0.25;
const REST_ANGLE_RADIANS = MathUtils.degToRad(20);

export type TrackingEvent =
  | { type: 'sessionStarted'; restartsPerMarker: boolean }
  | { type: 'sessionStopped' }
  | { type: 'startInterrupted' }
  | { type: 'deadlineReached' }
  /** Also proves that the camera delivers frames. */
  | { type: 'cameraTrackingChanged'; isTracking: boolean }
  | { type: 'cameraMoved'; viewport: Viewport }
  | { type: 'frameTracked' }
  | { type: 'lightMeasured'; isPoor: boolean }
  | { type: 'coverChanged'; isCovered: boolean }
  | { type: 'markersRequested'; sculptureIds: readonly string[] }
  | { type: 'anchorUpdated'; anchor: MarkerAnchor }
  | { type: 'anchorRemoved'; sculptureId: string }
  | { type: 'floorHitTested'; position: Vector3Tuple | null }
  | { type: 'floorConfirmed' }
  | { type: 'floorRequested' }
  | { type: 'nodeAnchorUpdated'; nodeAnchor: NodeAnchor };

/** The tracking state machine. Send `deadlineReached` at each `getNextDeadline`. */
export function reduceTracking(
  previousState: TrackingState,
  event: TrackingEvent,
  now: number,
): TrackingState {
  const state = updateTracks(applyEvent({ ...previousState, now }, event));
  return {
    ...state,
    loss: getLoss(state, previousState),
    rest: getRest(state),
    schedule: advanceSchedule(state.schedule, getScheduleConditions(state), now),
  };
}

function applyEvent(state: TrackingState, event: TrackingEvent): TrackingState {
  const { now, floor, schedule, viewport } = state;

  switch (event.type) {
    case 'sessionStarted': {
      const { restartsPerMarker } = event;
      return { ...INITIAL_TRACKING_STATE, now, startedAt: now, restartsPerMarker };
    }
    case 'sessionStopped':
      return INITIAL_TRACKING_STATE;
    case 'startInterrupted':
      return { ...INITIAL_TRACKING_STATE, wasStartInterrupted: true };
    case 'deadlineReached':
      return state;
    case 'cameraTrackingChanged':
      return {
        ...state,
        firstFrameAt: state.firstFrameAt ?? now,
        isCameraTracking: event.isTracking,
        viewport: event.isTracking ? viewport : null,
        schedule: event.isTracking ? schedule : recordResumedFrames(schedule, now),
      };
    case 'cameraMoved':
      // Without tracking, Android reports an identity rotation.
      return state.isCameraTracking ? { ...state, viewport: event.viewport } : state;
    case 'frameTracked':
      return { ...state, schedule: acknowledgeBatch(schedule, now) };
    case 'lightMeasured':
      return { ...state, poorLightSince: event.isPoor ? (state.poorLightSince ?? now) : null };
    case 'coverChanged': {
      // The warning for light that is still poor starts when the visitor can see it.
      const poorLightSince = state.poorLightSince === null ? null : now;
      return { ...state, isCovered: event.isCovered, poorLightSince };
    }
    case 'markersRequested':
      return { ...state, schedule: requestMarkers(schedule, event.sculptureIds) };
    case 'anchorUpdated':
      return { ...state, anchors: [...omitAnchor(state, event.anchor.sculptureId), event.anchor] };
    case 'anchorRemoved':
      return { ...state, anchors: omitAnchor(state, event.sculptureId) };
    case 'floorHitTested':
      return { ...state, floor: setFloorHit(floor, event.position, now) };
    case 'floorConfirmed':
      return viewport ? { ...state, floor: confirmFloor(floor, viewport.cameraPose, now) } : state;
    case 'floorRequested':
      return { ...state, floor: INITIAL_FLOOR_STATE };
    case 'nodeAnchorUpdated':
      return { ...state, floor: setNodeAnchor(floor, event.nodeAnchor) };
  }
}

function omitAnchor(state: TrackingState, sculptureId: string): MarkerAnchor[] {
  return state.anchors.filter((anchor) => anchor.sculptureId !== sculptureId);
}

function updateTracks(state: TrackingState): TrackingState {
  const { anchors, viewport, schedule, now } = state;
  const currentId = state.tracks.current?.sculptureId ?? null;
  const visibleIds = viewport ? getVisibleMarkerIds(anchors, viewport, currentId) : [];
  const isRestarting = schedule.batch !== null && state.restartsPerMarker;
  const tracks = isRestarting ? restartRetention(state.tracks, now) : state.tracks;
  return { ...state, tracks: updateMarkerTracks(tracks, visibleIds, now) };
}

// Losing the camera's position with nothing anchored is normal while walking between works.
function getLoss(state: TrackingState, previousState: TrackingState): TrackingState['loss'] {
  const { loss, tracks, isCameraTracking, now } = state;
  if (state.floor.figureAnchor) {
    return isCameraTracking ? null : (loss ?? { warning: 'cameraLost', since: now });
  }

  const isMarkerVisible = tracks.current?.lostAt === null;
  const isRestarting = state.schedule.batch !== null && !isCameraTracking;
  if (state.isCovered || isRestarting || (isMarkerVisible && tracks.current?.isStable)) {
    return null;
  }

  // A marker that keeps failing to settle does not restart the debounce.
  const isLossPending = loss && now < loss.since + WARNING_DEBOUNCE_MS + WARNING_DURATION_MS;
  const wasMarkerVisible = previousState.tracks.current?.lostAt === null;
  return wasMarkerVisible && !isMarkerVisible && !isLossPending && state.startedAt !== null
    ? { warning: isCameraTracking ? 'markerLost' : 'cameraLost', since: now }
    : loss;
}

function getRest(state: TrackingState): TrackingState['rest'] {
  const { rest, viewport, now } = state;
  const track = state.tracks.current;
  if (state.isCovered || (track?.isStable && track.lostAt === null)) {
    return null;
  }
  const withoutMarkerSince = track ? null : (rest?.withoutMarkerSince ?? now);
  // The map may differ once tracking returns, so poses are not compared across the gap.
  if (!viewport) {
    return rest && { ...rest, pose: null, withoutMarkerSince };
  }
  const pose = viewport.cameraPose;
  if (!rest || (rest.pose && hasMoved(rest.pose, pose))) {
    return { pose, since: now, withoutMarkerSince: track ? null : now };
  }
  return { ...rest, pose: rest.pose ?? pose, withoutMarkerSince };
}

function hasMoved(from: CameraPose, to: CameraPose): boolean {
  return (
    new Vector3(...from.position).distanceTo(new Vector3(...to.position)) > REST_DISTANCE_M ||
    new Vector3(...from.forward).angleTo(new Vector3(...to.forward)) > REST_ANGLE_RADIANS
  );
}
