import { defineScreenshots } from '../support/screenshots';
import { expect, openApp, tapButton } from '../support/test';

const CHECK_TIMEOUT = { timeout: 90_000 };

defineScreenshots('device check', async ({ page, t, captureScreen }) => {
  await openApp(page, 'camera_denied', { url: '/settings/device-check', failure: 'write' });
  await page.getByTestId('scene-canvas').waitFor();
  await captureScreen('device-check-running', 300);
  await page.getByRole('button', { name: t('deviceCheck.runAgain') }).waitFor(CHECK_TIMEOUT);
  // The preview draws, stores and decodes a real PNG.
  await expect(
    page.getByLabel(`${t('deviceCheck.checks.thumbnail')} · ${t('deviceCheck.statuses.passed')}`),
  ).toBeAttached();
  await captureScreen('device-check-failed');
  await page.getByText(/^Error: injected/).scrollIntoViewIfNeeded();
  await captureScreen('device-check-error-log', 0);
  await tapButton(page, t('deviceCheck.walk.start'));
  await captureScreen('plaque-walk-denied');

  await openApp(page, 'nothing_found', { url: '/settings/plaque-walk' });
  await captureScreen('plaque-walk-preparing', 2500);
  await page
    .getByText(new RegExp(`^${t('deviceCheck.walk.statuses.recognized')}`))
    .waitFor(CHECK_TIMEOUT);
  await captureScreen('plaque-walk');
  await tapButton(page, new RegExp(t('deviceCheck.walk.showList')));
  await captureScreen('plaque-walk-list');

  await openApp(page, 'nothing_found', { url: '/settings/plaque-list' });
  await captureScreen('plaque-list');
});
