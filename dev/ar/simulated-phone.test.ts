import { getArState } from '@/domain/tracking/ar-state';
import { reduceTracking, type TrackingEvent } from '@/domain/tracking/reduce-tracking';
import { INITIAL_TRACKING_STATE } from '@/domain/tracking/tracking-state';

import { getHuntScene, INITIAL_VISITOR_STATE, type VisitorState } from './camera-scene';
import { PHONE_PROFILES, startSimulatedSession, type PhoneProfile } from './simulated-phone';

const FRAME_MS = 1000 / 60;
const SCULPTURES = Array.from({ length: 24 }, (_, index) => ({
  id: `s${index}`,
  markerWidthM: 0.15,
}));

/** Connects the simulated phone to the production schedule and state machine. */
function startSession(
  profile: PhoneProfile = PHONE_PROFILES.android,
  markerCount = SCULPTURES.length,
) {
  let state = INITIAL_TRACKING_STATE;
  let now = 0;
  function dispatch(event: TrackingEvent) {
    const addedCount = state.schedule.addedIds.length;
    state = reduceTracking(state, event, now);
    state.schedule.addedIds.slice(addedCount).forEach((id) => phone.addMarker(id, now));
  }
  const phone = startSimulatedSession(profile, dispatch, now);
  const sculptureIds = SCULPTURES.slice(0, markerCount).map(({ id }) => id);
  dispatch({ type: 'markersRequested', sculptureIds });

  function runFrames(durationMs: number, visitor: Partial<VisitorState> = {}) {
    return Array.from({ length: Math.round(durationMs / FRAME_MS) }, () => {
      now += FRAME_MS;
      dispatch({ type: 'deadlineReached' });
      const scene = getHuntScene(SCULPTURES, { ...INITIAL_VISITOR_STATE, ...visitor }, now);
      return { isFrozen: !phone.processFrame(scene, now), ...getArState(state) };
    });
  }
  return { dispatch, runFrames, getState: () => getArState(state) };
}

describe.each(Object.values(PHONE_PROFILES))('tracking on $platform', (profile) => {
  function startReadySession() {
    const session = startSession(profile, 2);
    session.runFrames(7000);
    return session;
  }

  test.each([2, 5, 15, 30])(
    'a marker that drops frames at %i Hz is stable within 0.8 s',
    (frameDropRateHz) => {
      const { runFrames, getState } = startReadySession();

      runFrames(800, { aimedSculptureId: 's0', frameDropRateHz });

      expect(getState().isMarkerStable).toBe(true);
    },
  );

  test.each(['lectern', 'plinthTop'] as const)('a plaque on a %s is recognised', (mount) => {
    const { runFrames, getState } = startReadySession();

    runFrames(800, { aimedSculptureId: 's0', mount });

    expect(getState().isMarkerStable).toBe(true);
  });

  test('one of two plaques stays recognised under a tremor', () => {
    const { runFrames } = startReadySession();
    const plaques = { aimedSculptureId: 's0', neighborSculptureId: 's1' };
    runFrames(300, { ...plaques, sideOffsetM: 0.2 });
    runFrames(300, plaques);

    const frames = runFrames(5000, {
      ...plaques,
      sideOffsetM: 0.1,
      distanceM: 1,
      tremorDegrees: 4,
    });

    const settledFrames = frames.slice(600 / FRAME_MS);
    const states = new Set(
      settledFrames.map((frame) => `${frame.markerSculptureId} ${frame.isMarkerStable}`),
    );
    expect([...states]).toEqual([expect.stringMatching(/^s[01] true$/)]);
  });

  test('a plaque 1 m away is not detected', () => {
    const { runFrames, getState } = startReadySession();

    runFrames(3000, { aimedSculptureId: 's0', distanceM: 1 });

    expect(getState().markerSculptureId).toBeNull();
  });
});

describe('marker schedule on Android', () => {
  test('recognises the first marker within 2.6 s of the start', () => {
    const { runFrames, getState } = startSession();

    runFrames(2600, { aimedSculptureId: 's0' });

    expect(getState().isMarkerStable).toBe(true);
  });

  test('recognises the last marker in front of the camera', () => {
    const { runFrames, getState } = startSession();

    runFrames(22_000, { aimedSculptureId: 's23' });

    expect(getState().markerSculptureId).toBe('s23');
  });

  test('adds no marker while one is recognised', () => {
    const { runFrames, getState } = startSession();

    runFrames(10_000, { aimedSculptureId: 's0' });

    expect(getState().readyMarkerCount).toBe(1);
  });

  test('adds every marker below a sheet, although one is in view', () => {
    const { dispatch, runFrames, getState } = startSession();
    runFrames(3000, { aimedSculptureId: 's0' });

    dispatch({ type: 'coverChanged', isCovered: true });
    runFrames(12_000, { aimedSculptureId: 's0' });

    expect(getState().readyMarkerCount).toBe(SCULPTURES.length);
  });

  test.each([100, 300, 600, 900])(
    'with restarts of %i ms, freezes for at most one batch',
    (restartMs) => {
      const { runFrames } = startSession({ ...PHONE_PROFILES.android, restartMs });
      // The first two batches measure the restart.
      runFrames(5000 + 4 * restartMs);

      const frozenRuns = runFrames(15_000)
        .map(({ isFrozen }) => (isFrozen ? 'x' : ' '))
        .join('')
        .split(' ');

      expect(Math.max(...frozenRuns.map(({ length }) => length)) * FRAME_MS).toBeLessThan(2000);
    },
  );

  test('causes no tracking warning', () => {
    const frames = startSession().runFrames(15_000);

    expect(frames.filter(({ trackingWarning }) => trackingWarning !== null)).toEqual([]);
  });

  test('reports its durations', () => {
    const { runFrames, getState } = startSession();

    runFrames(22_000);

    expect(getState()).toMatchObject({
      startDurationMs: expect.closeTo(1800, -2),
      markerDurationMs: expect.closeTo(300, -2),
      registrationDurationMs: expect.any(Number),
    });
  });
});
