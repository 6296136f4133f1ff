import type { CameraPose } from '@/domain/camera-pose';
import type { Viewport } from '@/domain/figure/projection';

import { INITIAL_FLOOR_STATE, type FloorState } from './floor-state';
import type { MarkerAnchor } from './marker-geometry';
import { EMPTY_SCHEDULE, type MarkerSchedule, type ScheduleConditions } from './marker-schedule';
import { NO_MARKER_TRACKS, type MarkerTracks } from './marker-tracks';

/** Times are milliseconds of a monotonic clock. */
export interface TrackingState {
  /** The time of the latest event. Selectors answer for this time. */
  now: number;
  /** Null while no AR view is mounted. */
  startedAt: number | null;
  /** The previous session was closed by a system prompt before its first frame. */
  wasStartInterrupted: boolean;
  firstFrameAt: number | null;
  isCameraTracking: boolean;
  /** A sheet or screen hides the camera image. */
  isCovered: boolean;
  /** Null without tracking. Its camera is in world space. */
  viewport: Viewport | null;
  /** Where the visible camera has rested with no stable marker in view. */
  rest: {
    /** Null after lost tracking. */
    pose: CameraPose | null;
    since: number;
    /** Null while a marker is recognised, stable or not. */
    withoutMarkerSince: number | null;
  } | null;
  /** True on Android, where each added marker restarts the session. */
  restartsPerMarker: boolean;
  schedule: MarkerSchedule;
  anchors: readonly MarkerAnchor[];
  tracks: MarkerTracks;
  loss: { warning: 'markerLost' | 'cameraLost'; since: number } | null;
  poorLightSince: number | null;
  floor: FloorState;
}

export const INITIAL_TRACKING_STATE: TrackingState = {
  now: 0,
  startedAt: null,
  wasStartInterrupted: false,
  firstFrameAt: null,
  isCameraTracking: false,
  isCovered: false,
  viewport: null,
  rest: null,
  restartsPerMarker: false,
  schedule: EMPTY_SCHEDULE,
  anchors: [],
  tracks: NO_MARKER_TRACKS,
  loss: null,
  poorLightSince: null,
  floor: INITIAL_FLOOR_STATE,
};

export function getScheduleConditions(state: TrackingState): ScheduleConditions {
  return {
    restartsPerMarker: state.restartsPerMarker,
    isCameraRunning: state.firstFrameAt !== null,
    isCameraTracking: state.isCameraTracking,
    isCovered: state.isCovered,
    hasMarker: state.tracks.current !== null,
  };
}
