import { screen } from '@testing-library/react-native';

import { bundledContent } from '@/services/bundled-content';
import { pressButton, renderApp } from '@/tests/support/render-app';

test('counts collected objects as found', async () => {
  await renderApp('in_progress', { foundCount: 5, collectedCount: 4 });

  expect(screen.getByRole('button', { name: /^5\/12 found, 4\/12 collected/ })).toBeOnTheScreen();
});

test('shows the hint of the first locked object', async () => {
  await renderApp('in_progress', { foundCount: 5 });

  expect(screen.getByText(bundledContent.objects[5].hintEn)).toBeOnTheScreen();
});

test('links to the Gallery while a find is uncollected', async () => {
  await renderApp('in_progress');

  await pressButton(/One find is waiting in the Gallery/);

  expect(screen).toHavePathname('/gallery');
});

test('points to the Workshop when every object is found', async () => {
  await renderApp('all_found');

  expect(screen.getByText('All found – head to the Workshop')).toBeOnTheScreen();
});

test.each([
  ['Hunt', '/hunt'],
  ['Start scanning', '/hunt'],
  ['Gallery', '/gallery'],
  ['Workshop', '/workshop'],
  ['Studio', '/studio'],
  ['Settings', '/settings'],
  ['Change order', '/hint-order'],
])('the button "%s" opens %s', async (buttonName, expectedPathname) => {
  await renderApp('nothing_found');

  await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPathname);
});
