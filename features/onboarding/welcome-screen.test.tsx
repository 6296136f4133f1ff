import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/tests/support/render-app';

test('preselects the device language', async () => {
  await renderApp('first_launch', { dependencies: { deviceLanguage: 'de' } });

  expect(screen.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

test('shows its texts in the selected language before confirmation', async () => {
  await renderApp('first_launch');

  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(screen.getByRole('button', { name: 'Los geht’s' })).toBeOnTheScreen();
});

test('keeps the confirmed language after a restart', async () => {
  const { restartApp } = await renderApp('first_launch');
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
  await pressButton('Los geht’s');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'So suchst du' })).toBeOnTheScreen();
});

test.each(['/hunt', '/workshop', '/gallery', '/settings'])(
  'replaces %s on a first launch',
  async (url) => {
    await renderApp('first_launch', { url });

    expect(screen.getByRole('button', { name: 'Let’s go' })).toBeOnTheScreen();
  },
);
