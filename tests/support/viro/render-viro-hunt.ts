import './native-modules';

import { createViroAr } from '@/rendering/viro/create-viro-ar';
import { REGISTRATION_INTERVAL_MS } from '@/rendering/viro/hunt/use-registered-count';
import { bundledContent } from '@/services/bundled-content';
import { advanceTime, renderApp } from '@/tests/support/render-app';

import { startCamera } from './native-events';

export const MARKER_COUNT = bundledContent.sculptures.filter(
  ({ markerImage }) => markerImage !== null,
).length;

/** Opens the Hunt route on Viro's real components, with nothing found. */
export function renderViroHunt() {
  return renderApp('nothing_found', { url: '/hunt', dependencies: createViroAr(bundledContent) });
}

export async function waitForRegistrations(markerCount = MARKER_COUNT) {
  for (let index = 0; index < markerCount; index++) {
    await advanceTime(REGISTRATION_INTERVAL_MS);
  }
}

export async function startViroHunt(markerCount?: number) {
  const app = await renderViroHunt();
  startCamera();
  await waitForRegistrations(markerCount);
  return app;
}
