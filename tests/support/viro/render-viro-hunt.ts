import './native-modules';

import { ACKNOWLEDGEMENT_DELAY_MS } from '@/domain/tracking/marker-schedule';
import { createViroAr } from '@/rendering/viro/create-viro-ar';
import { advanceTime, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

import { emitAmbientLight, getNativeViews, startCamera } from './native-events';

export const MARKER_COUNT = testContent.sculptures.filter(
  ({ markerImage }) => markerImage !== null,
).length;

export function createTestViroAr(logError = jest.fn()) {
  return createViroAr({
    content: testContent,
    getMonotonicTime: () => performance.now(),
    logError,
  });
}

/** Opens the Hunt route on Viro's real components, with nothing found. */
export function renderViroHunt() {
  return renderApp('nothing_found', { url: '/hunt', dependencies: createTestViroAr() });
}

export async function sendTrackedFrame() {
  await advanceTime(ACKNOWLEDGEMENT_DELAY_MS);
  emitAmbientLight(1000);
}

/** Runs the camera until at least `markerCount` markers are mounted. */
export async function startViroHunt(markerCount = 1) {
  const app = await renderViroHunt();
  startCamera();
  do {
    await sendTrackedFrame();
  } while (getNativeViews('VRTARImageMarker').length < markerCount);
  return app;
}
