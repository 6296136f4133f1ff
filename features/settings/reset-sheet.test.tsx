import { screen } from '@testing-library/react-native';

import { pressHardwareBack } from '@/tests/support/device-events';
import { pressButton, renderApp } from '@/tests/support/render-app';

async function openSecondQuestion() {
  const app = await renderApp('with_creations');
  await pressButton('Settings');
  await pressButton('Reset progress');
  await pressButton('Reset');
  return app;
}

test('writes nothing before the second question is answered', async () => {
  const { restartApp } = await openSecondQuestion();

  await restartApp();

  expect(screen.getByText('12/12 found')).toBeOnTheScreen();
});

test('keeps the progress on Cancel', async () => {
  await openSecondQuestion();

  await pressButton('Cancel');
  await pressButton('Back');

  expect(screen.getByText('12/12 found')).toBeOnTheScreen();
});

test('closes only the sheet on Android’s back button', async () => {
  await openSecondQuestion();

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('locks every object on "Keep artworks"', async () => {
  const { restartApp } = await openSecondQuestion();

  await pressButton('Keep artworks');
  await restartApp();

  expect(screen.getByText('0/12 found')).toBeOnTheScreen();
});

test('keeps every creation on "Keep artworks"', async () => {
  const { restartApp } = await openSecondQuestion();

  await pressButton('Keep artworks');

  expect((await restartApp()).creations.getState().creations).toHaveLength(4);
});

test('deletes every creation on "Delete artworks"', async () => {
  const { restartApp } = await openSecondQuestion();

  await pressButton('Delete artworks');

  expect((await restartApp()).creations.getState().creations).toEqual([]);
});

test('returns to Welcome on "Delete artworks"', async () => {
  await openSecondQuestion();

  await pressButton('Delete artworks');

  expect(screen.getByRole('button', { name: 'Let’s go' })).toBeOnTheScreen();
});

test('stays in Settings and says so when the reset cannot be stored', async () => {
  const { faults } = await openSecondQuestion();
  faults.failWhen(({ kind }) => kind === 'deleteFile');

  await pressButton('Delete artworks');

  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
  expect(screen).toHavePathname('/settings');
});

test('mentions no artworks when there are none', async () => {
  await renderApp('in_progress', { url: '/settings' });
  await pressButton('Reset progress');
  await pressButton('Reset');

  await pressButton('Only my progress');

  expect(screen.getByText('Progress reset.')).toBeOnTheScreen();
});
