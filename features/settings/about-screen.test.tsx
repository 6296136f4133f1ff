import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

test.each(['nameEn', 'aboutEn', 'imprintEn', 'accessibilityEn'] as const)(
  'shows the museum’s %s',
  async (field) => {
    await renderApp('nothing_found', { url: '/settings/about' });

    expect(screen.getByText(testContent.museum[field])).toBeOnTheScreen();
  },
);

test('lists a photo credit once, however many photos carry it', async () => {
  const sculptures = testContent.sculptures.map((sculpture) => ({
    ...sculpture,
    photoCredit: 'Photo: A. Example',
  }));

  await renderApp('nothing_found', {
    url: '/settings/about',
    dependencies: { content: { ...testContent, sculptures } },
  });

  expect(screen.getByText('Photo: A. Example')).toBeOnTheScreen();
});
