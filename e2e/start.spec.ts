import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter, tapPoint } from './support/touch';

test('shows the next tutorial card on a swipe', async ({ page }) => {
  await openApp(page, 'nothing_found', { url: '/tutorial/search' });

  await dragTouch(page, { x: 350, y: 400 }, { x: 40, y: 400 });

  await expect(page.getByRole('heading', { name: 'Follow the hint' })).toBeInViewport();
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

test('leaves a screen on Escape, as on Android’s back button', async ({ page }) => {
  await openApp(page, 'in_progress');
  await tapButton(page, 'Settings');
  await page.getByRole('heading', { name: 'Settings' }).waitFor();

  await page.keyboard.press('Escape');

  await expect(page).toHaveURL('/');
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 844, height: 390 },
]) {
  test(`keeps the artworks on a repeated tap on Reset at width ${viewport.width}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page, 'with_creations', { url: '/settings' });
    await tapButton(page, 'Reset progress');
    const resetButton = page.getByRole('button', { name: 'Reset', exact: true });
    await resetButton.tap({ trial: true });
    const resetPoint = await getCenter(resetButton);
    await tapPoint(page, resetPoint);
    await page.getByRole('button', { name: 'Keep artworks' }).tap({ trial: true });

    await tapPoint(page, resetPoint);

    await expect(page.getByText(/artworks are still in the Studio/)).toBeVisible();
  });
}
