import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PHONE_PROFILES } from '@/dev/ar/simulated-phone';

import { advanceTime, pressButton, renderApp } from './render-app';

const { startMs, restartMs, recoveryMs } = PHONE_PROFILES.android;
/** Until the simulated phone tracks, with the hinted marker registered. */
export const CAMERA_START_MS = startMs + restartMs + recoveryMs + 100;
const SCAN_STEP_MS = 250;
const SCAN_TIMEOUT_MS = 60_000;

export async function openHunt(...[scenarioName, options]: Parameters<typeof renderApp>) {
  // Jest's default is 200% text, at which Hunt shows the riddle only in its sheet.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  const app = await renderApp(scenarioName, { url: '/hunt', ...options });

  /** Holds the camera on a sculpture's marker until it is registered, detected and stable. */
  async function scanSculpture(sculptureId: string) {
    const { getState } = app.dependencies.arSession;
    act(() => app.arControls.aimAtSculpture(sculptureId));
    for (let elapsedMs = 0; elapsedMs < SCAN_TIMEOUT_MS; elapsedMs += SCAN_STEP_MS) {
      await advanceTime(SCAN_STEP_MS);
      if (getState().markerSculptureId === sculptureId && getState().isMarkerStable) {
        return;
      }
    }
    throw new Error(`sculptureId ${sculptureId} was not recognised in ${SCAN_TIMEOUT_MS} ms`);
  }

  return { ...app, scanSculpture };
}

export async function typePlaqueCode(digits: string) {
  await pressButton('Type the plaque’s number');
  for (const digit of digits) {
    await pressButton(digit);
  }
}
