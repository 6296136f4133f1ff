import { act } from '@testing-library/react-native';

import { STABLE_TRACKING_MS } from '@/domain/tracking/tracking-state';

import { advanceTime, pressButton, renderApp } from './render-app';

export async function openHunt(...[scenarioName, options]: Parameters<typeof renderApp>) {
  const app = await renderApp(scenarioName, { url: '/hunt', ...options });

  /** Holds the camera on a sculpture's marker until it is stable. Null looks away for as long. */
  async function scanSculpture(sculptureId: string | null) {
    act(() => app.arControls.aimAtSculpture(sculptureId));
    await advanceTime(STABLE_TRACKING_MS);
  }

  return { ...app, scanSculpture };
}

export async function typePlaqueCode(digits: string) {
  await pressButton('Type the plaque’s number');
  for (const digit of digits) {
    await pressButton(digit);
  }
}
