import type { MarkerAnchor } from '@/domain/tracking/marker-geometry';
import { MARKER_RETENTION_MS, STABLE_TRACKING_MS } from '@/domain/tracking/marker-tracks';

import { createArSession } from './create-ar-session';
import { createTrackingStore } from './tracking-store';

const ANCHOR: MarkerAnchor = {
  sculptureId: 'owl',
  widthM: 0.15,
  position: [0, 0, -0.3],
  rotation: [Math.SQRT1_2, 0, 0, Math.SQRT1_2],
  isTracked: true,
};

function startSessionAtMarker() {
  jest.useFakeTimers();
  const trackingStore = createTrackingStore(() => jest.now());
  const arSession = createArSession(trackingStore, () => Promise.resolve(true));
  const { dispatch } = trackingStore;
  dispatch({ type: 'sessionStarted', restartsPerMarker: false });
  dispatch({ type: 'cameraTrackingChanged', isTracking: true });
  dispatch({
    type: 'cameraMoved',
    viewport: {
      cameraPose: {
        position: [0, 0, 0],
        forward: [0, 0, -1],
        up: [0, 1, 0],
        verticalFovDegrees: 60,
      },
      width: 390,
      height: 844,
    },
  });
  dispatch({ type: 'anchorUpdated', anchor: ANCHOR });
  return { arSession, dispatch };
}

test('onMarkerTracked fires once, when the marker becomes stable', () => {
  const listener = jest.fn();
  startSessionAtMarker().arSession.onMarkerTracked(listener);

  jest.advanceTimersByTime(10 * STABLE_TRACKING_MS);

  expect(listener.mock.calls).toEqual([['owl', STABLE_TRACKING_MS, STABLE_TRACKING_MS]]);
});

test('recognitionMs includes a detection that did not settle', () => {
  const listener = jest.fn();
  const { arSession, dispatch } = startSessionAtMarker();
  arSession.onMarkerTracked(listener);
  jest.advanceTimersByTime(300);
  dispatch({ type: 'anchorRemoved', sculptureId: 'owl' });
  jest.advanceTimersByTime(1000);

  dispatch({ type: 'anchorUpdated', anchor: ANCHOR });
  jest.advanceTimersByTime(STABLE_TRACKING_MS);

  expect(listener.mock.calls).toEqual([['owl', STABLE_TRACKING_MS, 1300 + STABLE_TRACKING_MS]]);
});

test("recognitionMs includes the camera's rest during the retention of the previous marker", () => {
  const listener = jest.fn();
  const { arSession, dispatch } = startSessionAtMarker();
  jest.advanceTimersByTime(STABLE_TRACKING_MS);
  arSession.onMarkerTracked(listener);
  dispatch({ type: 'anchorRemoved', sculptureId: 'owl' });
  jest.advanceTimersByTime(1000);

  dispatch({ type: 'anchorUpdated', anchor: { ...ANCHOR, sculptureId: 'fox' } });
  jest.advanceTimersByTime(STABLE_TRACKING_MS);

  expect(listener.mock.calls).toEqual([['fox', STABLE_TRACKING_MS, 1000 + STABLE_TRACKING_MS]]);
});

test('onTrackingLost fires when the retention of a lost marker ends', () => {
  const listener = jest.fn();
  const { arSession, dispatch } = startSessionAtMarker();
  arSession.onTrackingLost(listener);
  jest.advanceTimersByTime(STABLE_TRACKING_MS);

  dispatch({ type: 'anchorRemoved', sculptureId: 'owl' });

  jest.advanceTimersByTime(MARKER_RETENTION_MS - 1);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
});
