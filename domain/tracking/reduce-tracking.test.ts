import type { Viewport } from '@/domain/figure/projection';

import type { MarkerAnchor } from './marker-geometry';
import { reduceTracking, type TrackingEvent } from './reduce-tracking';
import {
  FLOOR_RETENTION_MS,
  getArState,
  getNextDeadline,
  getRecognizedMarker,
  INITIAL_TRACKING_STATE,
  MARKER_RETENTION_MS,
  START_TIMEOUT_MS,
  WARNING_DEBOUNCE_MS,
  WARNING_DURATION_MS,
} from './tracking-state';

type TimedEvent = [timestamp: number, event: TrackingEvent];

const VIEWPORT: Viewport = {
  cameraPose: { position: [0, 0, 0], forward: [0, 0, -1], up: [0, 1, 0], verticalFovDegrees: 60 },
  width: 390,
  height: 844,
};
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
      normal: [0, 0, 1],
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
    [0, { type: 'sessionStarted' }],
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

describe('recognised marker', () => {
  test('a gap before stability restarts stableMs', () => {
    const state = getStateAt(600, [0, MARKER_SEEN], [499, MARKER_LOST], [500, MARKER_SEEN]);

    expect(getRecognizedMarker(state)).toEqual({ sculptureId: 'a', stableMs: 100 });
  });

  test('a gap in camera tracking restarts stableMs', () => {
    const state = getStateAt(600, [0, MARKER_SEEN], [200, CAMERA_LOST], [400, CAMERA_TRACKING]);

    expect(getRecognizedMarker(state)?.stableMs).toBe(200);
  });

  test('an unstable marker is not retained', () => {
    expect(getRecognizedMarker(getStateAt(499, [0, MARKER_SEEN], [499, MARKER_LOST]))).toBeNull();
  });

  test('a marker that returns during its retention stays stable', () => {
    const returnAt = 500 + MARKER_RETENTION_MS - 1;
    const events: TimedEvent[] = [
      [0, MARKER_SEEN],
      [500, MARKER_LOST],
      [returnAt, MARKER_SEEN],
    ];

    expect(getRecognizedMarker(getStateAt(returnAt + 10, ...events))?.stableMs).toBe(returnAt + 10);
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

      expect(getRecognizedMarker(state)?.sculptureId).toBe(expectedId);
    },
  );

  test('a slightly more central marker does not replace the current one', () => {
    const state = getStateAt(
      100,
      [0, buildAnchorEvent({ position: [0.1, 0, -1] })],
      [50, buildAnchorEvent({ sculptureId: 'b', position: [-0.08, 0, -1] })],
    );

    expect(getRecognizedMarker(state)).toEqual({ sculptureId: 'a', stableMs: 100 });
  });

  test('a removed anchor is not recognised', () => {
    const removal: TrackingEvent = { type: 'anchorRemoved', sculptureId: 'a' };

    expect(getRecognizedMarker(getStateAt(200, [0, MARKER_SEEN], [100, removal]))).toBeNull();
  });

  test.each<[string, Partial<MarkerAnchor>]>([
    ['far away', { position: [0, 0, -4] }],
    ['behind the camera', { position: [0, 0, 1], normal: [0, 0, -1] }],
    ['beside the view', { position: [0.4, 0, -1] }],
    ['below the view', { position: [0, -0.7, -1] }],
    ['seen from its back', { normal: [0, 0, -1] }],
  ])('an anchor without a tracking method is not recognised when %s', (_title, overrides) => {
    const state = getStateAt(500, [0, buildAnchorEvent({ isTracked: null, ...overrides })]);

    expect(getRecognizedMarker(state)).toBeNull();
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

  test('ends when the marker returns', () => {
    expect(getWarningAt(2000, [0, MARKER_SEEN], [0, MARKER_LOST], [2000, MARKER_SEEN])).toBeNull();
  });

  test('is absent when the camera loses tracking between works', () => {
    expect(getWarningAt(2000, [0, CAMERA_LOST])).toBeNull();
  });

  test('appears when the camera loses tracking with a figure on the floor', () => {
    const confirmation: TrackingEvent = { type: 'floorConfirmed' };

    expect(getWarningAt(2000, [0, FLOOR_HIT], [0, confirmation], [0, CAMERA_LOST])).toBe(
      'cameraLost',
    );
  });

  test('counts poor light from its first measurement', () => {
    expect(getWarningAt(WARNING_DEBOUNCE_MS, [0, POOR_LIGHT], [900, POOR_LIGHT])).toBe('poorLight');
  });

  test('reports poor light that began during registration once registration ends', () => {
    const warning = getWarningAt(
      8000 + WARNING_DEBOUNCE_MS,
      [0, { type: 'registrationChanged', isRegistering: true }],
      [0, POOR_LIGHT],
      [8000, { type: 'registrationChanged', isRegistering: false }],
    );

    expect(warning).toBe('poorLight');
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
    const state = reduceTracking(INITIAL_TRACKING_STATE, { type: 'sessionStarted' }, 100);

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
