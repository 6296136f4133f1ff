import { expect, openApp, tapButton, test } from './support/test';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

test('a tutorial keeps its card through both rotations', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Scan the plaque' });
  await openApp(page, 'nothing_found', { url: '/tutorial/search' });
  await tapButton(page, 'Next');
  await tapButton(page, 'Next');
  await heading.tap();

  for (const viewport of [LANDSCAPE, PORTRAIT]) {
    await page.setViewportSize(viewport);
    await heading.tap();

    await expect(heading).toBeInViewport({ ratio: 1 });
  }
});

test('an open sheet stays on screen through both rotations', async ({ page }) => {
  await openApp(page, 'with_creations', { url: '/settings' });
  await tapButton(page, 'Reset progress');
  await tapButton(page, 'Reset');

  for (const viewport of [LANDSCAPE, PORTRAIT]) {
    await page.setViewportSize(viewport);

    await expect(page.getByRole('button', { name: 'Keep artworks' })).toBeInViewport({ ratio: 1 });
  }
});
