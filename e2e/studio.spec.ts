import { readWebglCounters } from './support/restrict-webgl';
import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

const DRAFT_URL = '/creation/creation-4';

test('a figure signed from the Workshop is in the Studio after a restart', async ({ page }) => {
  await openApp(page, 'all_collected', { url: '/studio', isArSupported: false });
  await tapButton(page, 'New figure');
  await page.getByRole('button', { name: /^Add / }).first().tap();
  await tapButton(page, 'Finish');

  await page.getByRole('textbox', { name: 'Artist name' }).tap();
  await page.keyboard.type('Mia\nMoon 🌙\n');
  await expect(page.getByRole('heading', { name: 'Moon 🌙' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByText('1 of 50 works')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: /^Moon 🌙, Mia/ })).toBeVisible();
});

test('a drag turns the exhibited figure', async ({ page }) => {
  await openApp(page, 'with_creations', { url: DRAFT_URL });
  const figure = page.getByRole('img', { name: 'The figure on its plinth' });
  await expect.poll(async () => (await readWebglCounters(page)).frameCount).toBeGreaterThan(0);
  const frontView = await figure.screenshot();
  const center = await getCenter(figure);

  await dragTouch(page, center, { x: center.x + 120, y: center.y });

  await expect.poll(async () => (await figure.screenshot()).equals(frontView)).toBe(false);
});

test('a double tap on Duplicate makes one copy', async ({ page }) => {
  await openApp(page, 'with_creations', { url: DRAFT_URL });

  await page.getByRole('button', { name: 'Duplicate' }).dblclick();

  await expect(page.getByText('5 of 50 works')).toBeAttached();
});

test('a name changed through the menu appears on the card', async ({ page }) => {
  await openApp(page, 'with_creations', { url: '/studio' });
  await tapButton(page, 'Actions for Untitled');
  await tapButton(page, 'Rename');

  await page.getByRole('textbox', { name: 'Title' }).tap();
  await page.keyboard.type('Moon Walker');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Moon Walker,/ })).toBeVisible();
});

test('a card beyond the render window is reachable by scrolling', async ({ page }) => {
  await openApp(page, 'with_creations', { url: '/studio', finishedCreationCount: 23 });
  const lastMenuButton = page.getByRole('button', { name: 'Actions for Untitled' });

  while (!(await lastMenuButton.isVisible())) {
    await dragTouch(page, { x: 195, y: 700 }, { x: 195, y: 50 });
  }
  await lastMenuButton.tap();

  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
});

test('the first signature needs no scrolling on the smallest phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, 'all_collected', { url: '/sign/creation-1', draftCount: 1 });

  await expect(page.getByRole('button', { name: 'Save to Studio' })).toBeInViewport({ ratio: 1 });
});
