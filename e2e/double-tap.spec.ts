import content from '../content/generated/content.json';
import { SAMPLE_FIGURES } from '../dev/sample-figures';
import { expect, openApp, tapButton, test } from './support/test';
import { doubleTap } from './support/touch';

const { objects } = content;

test.beforeEach(({ page }) => page.clock.install());

for (const intervalMs of [80, 450]) {
  test(`Reset leaves the second dialog open, at ${intervalMs} ms`, async ({ page }) => {
    await openApp(page, 'with_creations', { url: '/settings' });
    await tapButton(page, 'Reset progress');

    await doubleTap(page.getByRole('button', { name: 'Reset', exact: true }), intervalMs);

    await expect(page.getByRole('heading', { name: 'Delete your artworks too?' })).toBeInViewport();
  });
}

test('a button that opens a sheet does not dismiss it', async ({ page }) => {
  await openApp(page, 'with_creations', { url: '/studio' });

  await doubleTap(page.getByRole('button', { name: `Actions for ${SAMPLE_FIGURES[0].title}` }), 80);

  await expect(page.getByRole('button', { name: 'Delete' })).toBeInViewport();
});

test('Build here adds no part', async ({ page }) => {
  await openApp(page, 'all_collected', { url: '/workshop' });

  await doubleTap(page.getByRole('button', { name: 'Build here' }), 300);

  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('Make next makes its own object next', async ({ page }) => {
  await openApp(page, 'nothing_found', { url: '/hint-order' });

  await doubleTap(page.getByRole('button', { name: `Make next: ${objects[3].clueEn}` }), 450);

  await expect(page.getByRole('button', { name: `Make next: ${objects[3].clueEn}` })).toBeHidden();
});
