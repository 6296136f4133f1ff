import { FLOOR_RETENTION_MS, getFloorPoint } from './floor-state';
import { getScheduleDeadline } from './marker-schedule';
import { getTrackDeadline } from './marker-tracks';
import { getScheduleConditions, type TrackingState } from './tracking-state';

export const START_TIMEOUT_MS = 10_000;
export const WARNING_DEBOUNCE_MS = 1000;
export const WARNING_DURATION_MS = 4000;
/** How long the camera rests without a marker before the visitor is told to fill the frame. */
export const COACHING_DELAY_MS = 4000;
export const COACHING_DURATION_MS = 10_000;

/** `cameraLost`: the device lost its own position while a marker or a figure was anchored. */
type TrackingWarning = 'poorLight' | 'markerLost' | 'cameraLost';

/** What a screen needs to know about the mounted AR view. Changes only on transitions. */
export interface ArState {
  /** `failed`: no camera frame arrived in time. It still becomes `running` if one arrives later. */
  status: 'starting' | 'running' | 'failed';
  /** False while the device does not know its own position. The figure is hidden meanwhile. */
  isCameraTracking: boolean;
  /** Debounced. Ends after a few seconds, unless it explains a hidden figure. */
  trackingWarning: TrackingWarning | null;
  /** `detected`: the reticle lies on a horizontal plane. `confirmed`: the figure stands there. */
  floorStatus: 'searching' | 'detected' | 'confirmed';
  /** The sculpture whose marker is recognised. */
  markerSculptureId: string | null;
  isMarkerStable: boolean;
  isCoachingVisible: boolean;
  /** The number of markers that the Hunt view was given, and how many can be recognised so far. */
  markerCount: number;
  readyMarkerCount: number;
  /** From the session's start until the first camera frame. */
  startDurationMs: number | null;
  /** How long one added marker occupied the session, in the latest batch. */
  markerDurationMs: number | null;
  /** From the session's start until `readyMarkerCount` reached `markerCount`. */
  registrationDurationMs: number | null;
}

export function getArState(state: TrackingState): ArState {
  const { startedAt, schedule, tracks } = state;
  const getDuration = (endedAt: number | null): number | null =>
    startedAt === null || endedAt === null ? null : endedAt - startedAt;

  return {
    status: getStatus(state),
    isCameraTracking: state.isCameraTracking,
    trackingWarning: getTrackingWarning(state),
    floorStatus: getFloorStatus(state),
    markerSculptureId: tracks.current?.sculptureId ?? null,
    isMarkerStable: tracks.current?.isStable ?? false,
    isCoachingVisible: isWithinInterval(
      state.now,
      state.rest?.withoutMarkerSince,
      COACHING_DELAY_MS,
      COACHING_DURATION_MS,
    ),
    markerCount: schedule.addedIds.length + schedule.pendingIds.length,
    readyMarkerCount: schedule.addedIds.length - (schedule.batch?.size ?? 0),
    startDurationMs: getDuration(state.firstFrameAt),
    markerDurationMs: schedule.restartMs,
    registrationDurationMs: getDuration(schedule.completedAt),
  };
}

/** Returns when the state machine or `getArState` can next change without an event, or Infinity. */
export function getNextDeadline(state: TrackingState): number {
  const getDeadlines = (since: number | null | undefined, ...delaysMs: number[]): number[] =>
    delaysMs.map((delayMs) => (since ?? Infinity) + delayMs);
  const warningDelaysMs = [WARNING_DEBOUNCE_MS, WARNING_DEBOUNCE_MS + WARNING_DURATION_MS];
  const coachingDelaysMs = [COACHING_DELAY_MS, COACHING_DELAY_MS + COACHING_DURATION_MS];

  const deadlines = [
    getTrackDeadline(state.tracks.current),
    getTrackDeadline(state.tracks.candidate),
    getScheduleDeadline(state.schedule, getScheduleConditions(state)),
    ...getDeadlines(state.firstFrameAt === null ? state.startedAt : null, START_TIMEOUT_MS),
    ...getDeadlines(state.floor.hit?.lostAt, FLOOR_RETENTION_MS),
    ...getDeadlines(state.loss?.since, ...warningDelaysMs),
    ...getDeadlines(state.poorLightSince, ...warningDelaysMs),
    ...getDeadlines(state.rest?.withoutMarkerSince, ...coachingDelaysMs),
  ];
  return Math.min(...deadlines.filter((deadline) => deadline > state.now));
}

function isWithinInterval(
  now: number,
  since: number | null | undefined,
  delayMs: number,
  durationMs: number,
): boolean {
  const startsAt = (since ?? Infinity) + delayMs;
  return now >= startsAt && now < startsAt + durationMs;
}

function getStatus(state: TrackingState): ArState['status'] {
  if (state.firstFrameAt !== null) {
    return 'running';
  }
  const hasTimedOut = state.startedAt !== null && state.now >= state.startedAt + START_TIMEOUT_MS;
  return hasTimedOut || state.wasStartInterrupted ? 'failed' : 'starting';
}

function getTrackingWarning(state: TrackingState): TrackingWarning | null {
  const { now, isCovered, poorLightSince, loss, floor } = state;
  if (isCovered) {
    return null;
  }
  if (isWithinInterval(now, poorLightSince, WARNING_DEBOUNCE_MS, WARNING_DURATION_MS)) {
    return 'poorLight';
  }
  const durationMs = floor.figureAnchor ? Infinity : WARNING_DURATION_MS;
  return loss && isWithinInterval(now, loss.since, WARNING_DEBOUNCE_MS, durationMs)
    ? loss.warning
    : null;
}

function getFloorStatus({ floor, now }: TrackingState): ArState['floorStatus'] {
  if (floor.figureAnchor) {
    return 'confirmed';
  }
  return getFloorPoint(floor, now) ? 'detected' : 'searching';
}
