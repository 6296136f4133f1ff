import content from '../content/generated/content.json';
import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter, startTouch } from './support/touch';

const { objects } = content;

test('shows the next tutorial card on a swipe', async ({ page }) => {
  await openApp(page, 'nothing_found', { url: '/tutorial/search' });

  await dragTouch(page, { x: 350, y: 400 }, { x: 40, y: 400 });

  await expect(page.getByRole('heading', { name: 'Follow the hint' })).toBeInViewport();
});

test('makes an object next by dragging its row to the top', async ({ page }) => {
  await openApp(page, 'nothing_found', { url: '/hint-order' });
  const handles = page.getByRole('slider');

  await dragTouch(page, await getCenter(handles.nth(2)), await getCenter(handles.nth(0)));
  await tapButton(page, 'Back');

  await expect(page.getByText(objects[2].hintEn)).toBeVisible();
});

test('follows a row to the top after "Make next"', async ({ page }) => {
  await openApp(page, 'nothing_found', { url: '/hint-order' });

  await tapButton(page, `Make next: ${objects[11].clueEn}`);

  await expect(page.getByText(objects[0].clueEn)).toBeInViewport();
});

test('scrolls Hint Order while a row is held at the bottom edge', async ({ page }) => {
  await openApp(page, 'nothing_found', { url: '/hint-order' });
  const start = await getCenter(page.getByRole('slider').first());

  const touch = await startTouch(page, [start]);
  await touch.moveTo([{ x: start.x, y: 830 }]);

  await expect(page.getByText(objects[11].clueEn)).toBeInViewport();
});

test.describe('in a wide desktop window', () => {
  test.use({ viewport: { width: 1440, height: 900 }, isMobile: false, hasTouch: false });

  test('shows the app at phone width', async ({ page }) => {
    await page.goto('/');

    const buttonBox = await page.getByRole('button', { name: 'Let’s go' }).boundingBox();

    expect(buttonBox!.width).toBeLessThan(390);
  });
});

test('keeps a scenario’s changed progress after a reload', async ({ page }) => {
  await openApp(page, 'nothing_found', { url: '/settings' });
  await page.getByRole('radio', { name: 'Deutsch' }).tap();
  await page.getByRole('heading', { name: 'Einstellungen' }).waitFor();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
});

test('opens a sheet with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, 'in_progress', { url: '/settings' });

  await tapButton(page, 'Reset progress');

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport();
});
