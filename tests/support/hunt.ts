import { act } from '@testing-library/react-native';

import { PHONE_PROFILES } from '@/dev/ar/simulated-phone';

import { pressButton, renderApp, waitUntil } from './render-app';

const { startMs, restartMs, recoveryMs } = PHONE_PROFILES.android;
/** Until the simulated phone tracks, with the hinted marker registered. */
export const CAMERA_START_MS = startMs + restartMs + recoveryMs + 100;

type App = Awaited<ReturnType<typeof renderApp>>;

export async function openHunt(...[scenarioName, options]: Parameters<typeof renderApp>) {
  const app = await renderApp(scenarioName, { url: '/hunt', ...options });
  return { ...app, scanSculpture: (sculptureId: string) => scanSculpture(app, sculptureId) };
}

/** Holds the camera on a sculpture's marker until it is registered, detected and stable. */
export async function scanSculpture({ arControls, dependencies }: App, sculptureId: string) {
  const { getState } = dependencies.arSession;
  act(() => arControls.aimAtSculpture(sculptureId));
  await waitUntil(() => getState().markerSculptureId === sculptureId && getState().isMarkerStable);
}

export async function typePlaqueCode(digits: string) {
  await pressButton('Type the plaque’s number');
  for (const digit of digits) {
    await pressButton(digit);
  }
}
