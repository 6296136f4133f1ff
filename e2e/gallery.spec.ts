import type { Page } from '@playwright/test';

import content from '../content/generated/content.json';
import { countUpcomingFrames, readWebglCounters } from './support/restrict-webgl';
import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

const url = '/gallery';
const { objects } = content;

async function waitForContextCount(page: Page, expectedCount: number) {
  await expect
    .poll(() => readWebglCounters(page))
    .toMatchObject({ liveContextCount: expectedCount });
}

test('Collect turns a found object into a live preview', async ({ page }) => {
  await openApp(page, 'nothing_found', { url, foundCount: 1 });

  await tapButton(page, `Collect ${objects[0].nameEn}`);

  await expect(page.getByText('1/12 collected')).toBeVisible();
  await expect.poll(() => readWebglCounters(page)).toMatchObject({ maxDrawCallCount: 1 });
  expect(await countUpcomingFrames(page)).toBeGreaterThan(0);
});

test('the twelfth object leads to the Workshop', async ({ page }) => {
  await openApp(page, 'all_found', { url });

  await tapButton(page, `Collect ${objects[11].nameEn}`);
  await tapButton(page, 'Open the Workshop');

  await expect(page).toHaveURL(/\/workshop/);
});

test('"Make next" on a locked slot changes the hint on Home', async ({ page }) => {
  await openApp(page, 'nothing_found', { url });

  await tapButton(page, `Hidden object 5: ${objects[4].clueEn}`);
  await tapButton(page, 'Make next');
  await tapButton(page, 'Close');
  await tapButton(page, 'Home');

  await expect(page.getByText(objects[4].hintEn)).toBeVisible();
});

test('a drag turns the object in its sheet', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, 'in_progress', { url });
  await tapButton(page, objects[1].nameEn);
  await waitForContextCount(page, 2);
  const viewer = page.getByRole('img', { name: `${objects[1].nameEn} in 3D` });
  const imageBeforeDrag = await viewer.screenshot();
  const center = await getCenter(viewer);

  await dragTouch(page, center, { x: center.x + 120, y: center.y });

  await expect.poll(async () => imageBeforeDrag.equals(await viewer.screenshot())).toBe(false);
});

test('a drag that starts on a preview scrolls the grid', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, 'all_collected', { url });
  await waitForContextCount(page, 1);

  await dragTouch(page, { x: 160, y: 400 }, { x: 160, y: 100 });

  await expect(page.getByRole('heading', { name: 'Gallery' })).not.toBeInViewport();
});

test('a small phone opens the Gallery at the first uncollected slot', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, 'all_found', { url });

  const slot = page.getByRole('button', { name: `Collect ${objects[11].nameEn}` });
  await expect(slot).toBeInViewport({ ratio: 0.99 });
});

test('leaving the Gallery releases its GL context', async ({ page }) => {
  await openApp(page, 'all_collected', { url });
  await waitForContextCount(page, 1);

  await tapButton(page, 'Home');

  await waitForContextCount(page, 0);
  expect(await countUpcomingFrames(page)).toBe(0);
});
