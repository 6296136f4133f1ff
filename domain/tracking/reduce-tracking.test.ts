import type { Viewport } from '@/domain/figure/projection';

import {
  COACHING_DELAY_MS,
  COACHING_DURATION_MS,
  getArState,
  getNextDeadline,
  START_TIMEOUT_MS,
  WARNING_DEBOUNCE_MS,
  WARNING_DURATION_MS,
} from './ar-state';
import { FLOOR_RETENTION_MS } from './floor-state';
import type { MarkerAnchor } from './marker-geometry';
import { DROPOUT_TOLERANCE_MS, MARKER_RETENTION_MS } from './marker-tracks';
import { reduceTracking, type TrackingEvent } from './reduce-tracking';
import { INITIAL_TRACKING_STATE } from './tracking-state';

type TimedEvent = [timestamp: number, event: TrackingEvent];

const VIEWPORT: Viewport = {
  cameraPose: { position: [0, 0, 0], forward: [0, 0, -1], up: [0, 1, 0], verticalFovDegrees: 60 },
  width: 390,
  height: 844,
};
const FACING_CAMERA: MarkerAnchor['rotation'] = [Math.SQRT1_2, 0, 0, Math.SQRT1_2];
const FACING_AWAY: MarkerAnchor['rotation'] = [-Math.SQRT1_2, 0, 0, Math.SQRT1_2];
const SESSION_STARTED: TrackingEvent = { type: 'sessionStarted', restartsPerMarker: true };
const CAMERA_LOST: TrackingEvent = { type: 'cameraTrackingChanged', isTracking: false };
const CAMERA_TRACKING: TrackingEvent = { type: 'cameraTrackingChanged', isTracking: true };
const POOR_LIGHT: TrackingEvent = { type: 'lightMeasured', isPoor: true };
const FLOOR_HIT: TrackingEvent = { type: 'floorHitTested', position: [0, -1, -1] };
const FLOOR_MISS: TrackingEvent = { type: 'floorHitTested', position: null };

function buildAnchorEvent(overrides: Partial<MarkerAnchor> = {}): TrackingEvent {
  return {
    type: 'anchorUpdated',
    anchor: {
      sculptureId: 'a',
      widthM: 0.15,
      position: [0, 0, -1],
      rotation: FACING_CAMERA,
      isTracked: true,
      ...overrides,
    },
  };
}

const MARKER_SEEN = buildAnchorEvent();
const MARKER_LOST = buildAnchorEvent({ isTracked: false });

/** Returns the state at `now` of a session whose camera has tracked since time 0. */
function getStateAt(now: number, ...events: TimedEvent[]) {
  const allEvents: TimedEvent[] = [
    [0, SESSION_STARTED],
    [0, CAMERA_TRACKING],
    [0, { type: 'cameraMoved', viewport: VIEWPORT }],
    ...events,
    [now, { type: 'deadlineReached' }],
  ];
  return allEvents.reduce(
    (state, [timestamp, event]) => reduceTracking(state, event, timestamp),
    INITIAL_TRACKING_STATE,
  );
}

const getMarkerId = (state: typeof INITIAL_TRACKING_STATE) => getArState(state).markerSculptureId;

describe('recognised marker', () => {
  test.each([
    [DROPOUT_TOLERANCE_MS - 1, true],
    [DROPOUT_TOLERANCE_MS, false],
  ])('after a gap of %i ms, isMarkerStable at 500 ms is %s', (gapMs, expectedIsStable) => {
    const state = getStateAt(500, [0, MARKER_SEEN], [100, MARKER_LOST], [100 + gapMs, MARKER_SEEN]);

    expect(getArState(state).isMarkerStable).toBe(expectedIsStable);
  });

  test('an unstable marker is not retained', () => {
    const state = getStateAt(499 + DROPOUT_TOLERANCE_MS, [0, MARKER_SEEN], [499, MARKER_LOST]);

    expect(getMarkerId(state)).toBeNull();
  });

  test('a marker that returns during its retention stays stable', () => {
    const returnAt = 500 + MARKER_RETENTION_MS - 1;
    const state = getStateAt(
      returnAt,
      [0, MARKER_SEEN],
      [500, MARKER_LOST],
      [returnAt, MARKER_SEEN],
    );

    expect(getArState(state).isMarkerStable).toBe(true);
  });

  test.each([
    [499, 'a'],
    [500, 'b'],
  ])(
    'after %i ms of a second marker during retention, %s is recognised',
    (trackedMs, expectedId) => {
      const secondMarker = buildAnchorEvent({ sculptureId: 'b' });
      const state = getStateAt(
        700 + trackedMs,
        [0, MARKER_SEEN],
        [600, MARKER_LOST],
        [700, secondMarker],
      );

      expect(getMarkerId(state)).toBe(expectedId);
    },
  );

  test('a slightly more central marker does not replace the current one', () => {
    const state = getStateAt(
      1000,
      [0, buildAnchorEvent({ position: [0.1, 0, -1] })],
      [50, buildAnchorEvent({ sculptureId: 'b', position: [-0.08, 0, -1] })],
    );

    expect(getMarkerId(state)).toBe('a');
  });

  test('a removed anchor is not recognised', () => {
    const removal: TrackingEvent = { type: 'anchorRemoved', sculptureId: 'a' };

    expect(getMarkerId(getStateAt(400, [0, MARKER_SEEN], [100, removal]))).toBeNull();
  });

  test.each<[string, Partial<MarkerAnchor>]>([
    ['far away', { position: [0, 0, -4] }],
    ['behind the camera', { position: [0, 0, 1], rotation: FACING_AWAY }],
    ['beside the view', { position: [0.4, 0, -1] }],
    ['below the view', { position: [0, -0.7, -1] }],
    ['seen from its back', { rotation: FACING_AWAY }],
  ])('an anchor that is reported as tracked is not recognised when %s', (_title, overrides) => {
    const state = getStateAt(500, [0, buildAnchorEvent(overrides)]);

    expect(getMarkerId(state)).toBeNull();
  });
});

describe('tracking warning', () => {
  const getWarningAt = (...timeline: Parameters<typeof getStateAt>) =>
    getArState(getStateAt(...timeline)).trackingWarning;

  test.each([
    [WARNING_DEBOUNCE_MS - 1, null],
    [WARNING_DEBOUNCE_MS, 'markerLost'],
    [WARNING_DEBOUNCE_MS + WARNING_DURATION_MS, null],
  ])('%i ms after losing a marker it is %s', (now, expectedWarning) => {
    expect(getWarningAt(now, [0, MARKER_SEEN], [0, MARKER_LOST])).toBe(expectedWarning);
  });

  test('ends when the marker is stable again', () => {
    expect(getWarningAt(2500, [0, MARKER_SEEN], [0, MARKER_LOST], [2000, MARKER_SEEN])).toBeNull();
  });

  test('appears while a marker keeps failing to settle', () => {
    const briefDetections = [0, 600, 1200].flatMap((seenAt): TimedEvent[] => [
      [seenAt, MARKER_SEEN],
      [seenAt + 200, MARKER_LOST],
    ]);

    expect(getWarningAt(1400, ...briefDetections)).toBe('markerLost');
  });

  test('is absent when the camera loses tracking between works', () => {
    expect(getWarningAt(2000, [0, CAMERA_LOST])).toBeNull();
  });

  test('lasts for as long as lost tracking hides the figure', () => {
    const confirmation: TrackingEvent = { type: 'floorConfirmed' };

    expect(getWarningAt(60_000, [0, FLOOR_HIT], [0, confirmation], [0, CAMERA_LOST])).toBe(
      'cameraLost',
    );
  });

  test('counts poor light from its first measurement', () => {
    expect(getWarningAt(WARNING_DEBOUNCE_MS, [0, POOR_LIGHT], [900, POOR_LIGHT])).toBe('poorLight');
  });

  test('reports poor light that began below a sheet once the sheet closes', () => {
    const warning = getWarningAt(
      8000 + WARNING_DEBOUNCE_MS,
      [0, { type: 'coverChanged', isCovered: true }],
      [0, POOR_LIGHT],
      [8000, { type: 'coverChanged', isCovered: false }],
    );

    expect(warning).toBe('poorLight');
  });
});

describe('coaching', () => {
  test.each([
    [COACHING_DELAY_MS - 1, false],
    [COACHING_DELAY_MS, true],
    [COACHING_DELAY_MS + COACHING_DURATION_MS, false],
  ])('after %i ms at rest, isCoachingVisible is %s', (now, expectedIsVisible) => {
    expect(getArState(getStateAt(now)).isCoachingVisible).toBe(expectedIsVisible);
  });

  test('is absent while a marker is recognised', () => {
    expect(getArState(getStateAt(COACHING_DELAY_MS, [0, MARKER_SEEN])).isCoachingVisible).toBe(
      false,
    );
  });
});

describe('floor', () => {
  test.each([
    [FLOOR_RETENTION_MS - 1, 'detected'],
    [FLOOR_RETENTION_MS, 'searching'],
  ])('%i ms after the first missed hit test the status is %s', (now, expectedStatus) => {
    const state = getStateAt(now, [0, FLOOR_HIT], [0, FLOOR_MISS], [100, FLOOR_MISS]);

    expect(getArState(state).floorStatus).toBe(expectedStatus);
  });

  test('a confirmation without a floor point is ignored', () => {
    expect(getArState(getStateAt(0, [0, { type: 'floorConfirmed' }])).floorStatus).toBe(
      'searching',
    );
  });
});

describe('deadline', () => {
  test('is the start timeout until a camera frame arrives', () => {
    const state = reduceTracking(INITIAL_TRACKING_STATE, SESSION_STARTED, 100);

    expect(getNextDeadline(state)).toBe(100 + START_TIMEOUT_MS);
  });

  test('is absent while a stable marker stays in view', () => {
    expect(getNextDeadline(getStateAt(500, [0, MARKER_SEEN]))).toBe(Infinity);
  });

  test('is absent after the session stops', () => {
    const state = getStateAt(100, [0, MARKER_SEEN], [100, { type: 'sessionStopped' }]);

    expect(getNextDeadline(state)).toBe(Infinity);
  });
});
