import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

test('opens the saved progress on Retry', async () => {
  await renderApp('database_unreadable', { foundCount: 4 });

  await pressButton('Retry');

  expect(screen.getByText('4/12 found')).toBeOnTheScreen();
});

test('asks for an update when the database is newer than the app', async () => {
  await renderApp('database_too_new');

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

test('keeps the database when erasing is cancelled', async () => {
  const { restartApp } = await renderApp('database_too_new');
  await pressButton('Erase and start again');

  await pressButton('Cancel');
  await restartApp();

  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
});

test('shows Welcome when erasing is confirmed', async () => {
  await renderApp('database_too_new');
  await pressButton('Erase and start again');

  await pressButton('Erase everything');

  expect(screen.getByRole('button', { name: 'Let’s go' })).toBeOnTheScreen();
});

test('offers the next visitor no name after erasing', async () => {
  const { restartApp } = await renderApp('database_too_new', { finishedCreationCount: 1 });
  await pressButton('Erase and start again');

  await pressButton('Erase everything');

  expect((await restartApp()).preferences.getState().lastArtistName).toBe('');
});

test.each([
  ['database or disk is full', /storage is full/],
  ['database disk image is malformed', /data is damaged/],
])('names the cause of "%s"', async (sqliteMessage, expectedText) => {
  const { faults, restartApp } = await renderApp('in_progress');
  faults.failWhen(({ kind }) => kind === 'read', sqliteMessage);

  await restartApp();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('uses the chosen language instead of the device’s', async () => {
  const { faults, restartApp } = await renderApp('in_progress', { url: '/settings' });
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await advanceTime(0);
  faults.failWhen(({ kind }) => kind === 'open');

  await restartApp();

  expect(screen.getByText(/lassen sich nicht öffnen/)).toBeOnTheScreen();
});
