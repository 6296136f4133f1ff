import { act, screen } from '@testing-library/react-native';

import { studio } from '@/locales/en';
import { CAMERA_START_MS } from '@/tests/support/hunt';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

async function showInRoom() {
  const app = await renderApp('with_creations', { url: '/creation/creation-1' });
  await pressButton(studio.room.title);
  await advanceTime(CAMERA_START_MS);
  act(() => app.arControls.detectFloor());
  await advanceTime(500);
  await pressButton(studio.room.confirm);
  return app;
}

test('offers no editing control beside the figure', async () => {
  await showInRoom();

  const labels = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['Close', studio.room.move]);
});

test('draws the figure larger than it was built', async () => {
  const { dependencies } = await showInRoom();

  const view = screen.UNSAFE_getByType(dependencies.arViews.WorkshopView);

  expect(view.props.figureScale).toBeGreaterThan(2);
});

test('asks for the floor again to move the figure', async () => {
  await showInRoom();

  await pressButton(studio.room.move);

  expect(screen.getByRole('button', { name: studio.room.confirm })).toBeOnTheScreen();
});

test('is not offered on a device without AR', async () => {
  await renderApp('with_creations', { url: '/creation/creation-1', isArSupported: false });

  expect(screen.queryByRole('button', { name: studio.room.title })).toBeNull();
});

test('leads to the postcard when the camera is denied', async () => {
  await renderApp('with_creations', { url: '/room/creation-1', cameraStatus: 'denied' });

  await pressButton(studio.postcard.title);

  expect(screen).toHavePathname('/postcard/creation-1');
});
