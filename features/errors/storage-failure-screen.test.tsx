import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/tests/support/render-app';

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
