import { act, screen } from '@testing-library/react-native';

import {
  COACHING_DELAY_MS,
  WARNING_DEBOUNCE_MS,
  WARNING_DURATION_MS,
} from '@/domain/tracking/ar-state';
import { setAppState } from '@/tests/support/device-events';
import { CAMERA_START_MS, openHunt } from '@/tests/support/hunt';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import { tapObject } from '@/tests/support/visit';

const COACHING_TITLE = 'Fill the frame with the pattern';
const TRACKING_WARNING = 'Move closer / more light';

const hintedSculptureId = testContent.objects[0].sculptureId;
const emptySculpture = testContent.sculptures.find(({ hiddenObjectId }) => !hiddenObjectId)!;

async function openFactSheet() {
  const app = await openHunt('nothing_found');
  await app.scanSculpture(hintedSculptureId);
  await tapObject();
  return app;
}

async function closeSheets() {
  await pressButton('Continue');
  await pressButton('Skip');
}

test('coaches a visitor who stands 1 m from a plaque', async () => {
  const { arControls } = await openHunt('nothing_found');

  act(() => arControls.updateVisitor({ aimedSculptureId: hintedSculptureId, distanceM: 1 }));
  await advanceTime(CAMERA_START_MS + COACHING_DELAY_MS);

  expect(screen.getByText(COACHING_TITLE)).toBeVisible();
});

test('tells a visitor at an unregistered plaque that plaques are loading', async () => {
  const { arControls } = await openHunt('nothing_found');

  act(() => arControls.aimAtSculpture(testContent.sculptures.at(-1)!.id));
  await advanceTime(CAMERA_START_MS + COACHING_DELAY_MS);

  expect(screen.getByText(/Some plaques are loading/)).toBeVisible();
});

test('shows the progress of marker registration', async () => {
  await openHunt('nothing_found');

  await advanceTime(CAMERA_START_MS + 2 * COACHING_DELAY_MS);

  expect(screen.getByText(/^Loading plaques/)).toBeVisible();
});

test('does not coach a walking visitor', async () => {
  await openHunt('nothing_found');

  await advanceTime(CAMERA_START_MS + 2 * COACHING_DELAY_MS);

  expect(screen.queryByText(COACHING_TITLE)).toBeNull();
});

test('makes an object tappable although the clock is set back', async () => {
  const { arControls } = await openHunt('nothing_found');
  act(() => arControls.aimAtSculpture(hintedSculptureId));
  await advanceTime(CAMERA_START_MS + 250);

  jest.setSystemTime(Date.now() - 60_000);
  await advanceTime(500);

  expect(screen.getByRole('button', { name: 'Tap the object' })).toBeVisible();
});

test('keeps the recognised object below Control Centre', async () => {
  const { scanSculpture } = await openHunt('nothing_found');
  await scanSculpture(hintedSculptureId);

  await setAppState('inactive');
  await setAppState('active');

  expect(screen.getByRole('button', { name: 'Tap the object' })).toBeVisible();
});

test('warns of light that dimmed below the Fact sheet once the camera is visible', async () => {
  const { arControls } = await openFactSheet();
  act(() => arControls.setLowLight(true));
  await advanceTime(2 * WARNING_DURATION_MS);

  await closeSheets();
  await advanceTime(WARNING_DEBOUNCE_MS);

  expect(screen.getByText(TRACKING_WARNING)).toBeVisible();
});

test('shows the card of a sculpture that was first seen below the Fact sheet', async () => {
  const { scanSculpture } = await openFactSheet();
  await scanSculpture(emptySculpture.id);

  await closeSheets();

  expect(screen.getByText('No object here – keep looking')).toBeVisible();
});
