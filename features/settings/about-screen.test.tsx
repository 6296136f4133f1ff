import { screen } from '@testing-library/react-native';

import { bundledContent } from '@/services/bundled-content';
import { renderApp } from '@/tests/support/render-app';

test.each(['nameEn', 'aboutEn', 'imprintEn', 'accessibilityEn'] as const)(
  'shows the museum’s %s',
  async (field) => {
    await renderApp('nothing_found', { url: '/settings/about' });

    expect(screen.getByText(bundledContent.museum[field])).toBeOnTheScreen();
  },
);

test('lists a photo credit once, however many photos carry it', async () => {
  const sculptures = bundledContent.sculptures.map((sculpture) => ({
    ...sculpture,
    photoCredit: 'Photo: A. Example',
  }));

  await renderApp('nothing_found', {
    url: '/settings/about',
    dependencies: { content: { ...bundledContent, sculptures } },
  });

  expect(screen.getByText('Photo: A. Example')).toBeOnTheScreen();
});
