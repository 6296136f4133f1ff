import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

test('leads from an unknown route to Home', async () => {
  await renderApp('nothing_found', { url: '/missing' });

  await pressButton('Back to Home');

  expect(screen.getByText('0/12 found')).toBeOnTheScreen();
});

test('leads from a render error to Home', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const contentWithoutMuseum = { ...testContent, museum: undefined as never };
  await renderApp('nothing_found', {
    url: '/settings',
    dependencies: { content: contentWithoutMuseum },
  });
  await pressButton('Museum and imprint');

  await pressButton('Back to Home');

  expect(screen.getByText('0/12 found')).toBeOnTheScreen();
  consoleError.mockRestore();
});
