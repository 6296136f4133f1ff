import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeSpeech } from '@/dev/speech/fake-speech';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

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

test('names the museum', async () => {
  const museum = { ...testContent.museum, nameEn: 'Town Museum' };

  await renderApp('first_launch', { dependencies: { content: { ...testContent, museum } } });

  expect(screen.getByText('Town Museum')).toBeOnTheScreen();
});

test.each([
  [1, 1],
  [null, 0],
])('with the logo %s shows %i logos', async (logo, expectedCount) => {
  const museum = { ...testContent.museum, logo };

  await renderApp('first_launch', { dependencies: { content: { ...testContent, museum } } });

  expect(screen.queryAllByTestId('museum-logo')).toHaveLength(expectedCount);
});

test('speaks the introduction in the selected language before confirmation', async () => {
  const { speech } = await renderApp('first_launch');
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

  fireEvent.press(screen.getByRole('switch', { name: 'Vorlesen' }));
  await advanceTime(20_000);

  expect(speech.spokenTexts[0]).toMatch(/^Heute/);
});

test('reports a missing voice in the selected language before confirmation', async () => {
  await renderApp('first_launch', { dependencies: { speech: createFakeSpeech(['en']) } });
  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

  fireEvent.press(screen.getByRole('switch', { name: 'Vorlesen' }));
  await advanceTime(500);

  expect(screen.getByText(/fehlt eine deutsche Stimme/)).toBeOnTheScreen();
});
