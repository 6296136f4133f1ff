import { screen } from '@testing-library/react-native';

import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { studio } from '@/locales/en';
import { pressButton, renderApp } from '@/tests/support/render-app';

async function openPostcard() {
  await renderApp('with_creations', { url: '/creation/creation-1' });
  await pressButton(studio.postcard.title);
}

test('shows the title of the work', async () => {
  await openPostcard();

  expect(screen.getByRole('button', { name: studio.postcard.close })).toHaveTextContent(
    SAMPLE_FIGURES[0].title,
    { exact: false },
  );
});

test('returns to the work on a tap', async () => {
  await openPostcard();

  await pressButton(studio.postcard.close);

  expect(screen).toHavePathname('/creation/creation-1');
});

test('offers Retry when the parts cannot be read', async () => {
  await renderApp('with_creations', { url: '/postcard/creation-1', failure: 'readParts' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
