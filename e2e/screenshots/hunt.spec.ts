import type { Page } from '@playwright/test';

import {
  aimAtSculpture,
  controlFakeCamera,
  getHuntTarget,
  MISTYPED_PLAQUE_CODE,
  sculptureWithoutObject,
  tapDigits,
  UNKNOWN_PLAQUE_CODE,
} from '../support/hunt';
import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

// The next object of every scenario that is in progress.
const { sculpture, correctAnswer, incorrectAnswer } = getHuntTarget(4);

/** Stops the page's clock, so that a state that lasts a moment can be captured. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
}

defineScreenshots('hunt find', async ({ page, language, t, captureScreen }) => {
  await page.clock.install();
  await openApp(page, 'in_progress', { url: '/hunt' });
  await page.getByRole('button', { name: t('hunt.tapObject') }).waitFor();
  await captureScreen('hunt-tappable');

  await pauseClock(page);
  await controlFakeCamera(page, 'Lose tracking');
  await page.clock.fastForward(1500);
  await captureScreen('hunt-tracking-warning');
  await page.clock.fastForward(5000);
  await page.clock.runFor(100);
  await captureScreen('hunt-searching');
  await controlFakeCamera(page, 'Restore tracking');
  await page.clock.runFor(320);
  await captureScreen('hunt-stabilizing');
  await page.clock.runFor(200);
  await tapButton(page, t('hunt.glowingObject'));
  await page.clock.runFor(350);
  await captureScreen('hunt-found');
  await page.clock.resume();

  await page.getByRole('button', { name: t('common.continue') }).waitFor();
  await captureScreen('hunt-facts');
  await tapButton(page, t('common.continue'));
  await captureScreen('hunt-quiz');
  await tapButton(page, incorrectAnswer[language]);
  await captureScreen('hunt-quiz-incorrect');
  await tapButton(page, correctAnswer[language]);
  await captureScreen('hunt-quiz-correct');
  await tapButton(page, t('common.continue'));
  await captureScreen('hunt-toast');
});

defineScreenshots('hunt nothing to find', async ({ page, t, captureScreen }) => {
  await openApp(page, 'in_progress', { url: '/hunt' });
  await aimAtSculpture(page, getHuntTarget(0).sculpture);
  await captureScreen('hunt-already-found', 1500);
  await aimAtSculpture(page, sculptureWithoutObject);
  await captureScreen('hunt-no-object', 1500);
  await tapButton(page, t('hunt.readMore'));
  await captureScreen('hunt-no-object-facts');

  await openApp(page, 'all_found', { url: '/hunt' });
  await captureScreen('hunt-all-found');
});

defineScreenshots('hunt without camera', async ({ page, t, captureScreen }) => {
  await openApp(page, 'camera_undetermined', { url: '/hunt', canArStart: false });
  await captureScreen('hunt-camera-undetermined');
  await tapButton(page, t('hunt.cameraAccess.request'));
  await captureScreen('hunt-starting');
  await page.getByText(t('hunt.startFailure.title')).waitFor();
  await captureScreen('hunt-start-failure');

  await openApp(page, 'ar_unsupported', { url: '/hunt' });
  await captureScreen('hunt-unsupported');

  await openApp(page, 'camera_denied', { url: '/hunt' });
  await captureScreen('hunt-camera-denied');
  await tapButton(page, t('hunt.plaqueCode.open'));
  await captureScreen('hunt-code-entry');
  await tapDigits(page, MISTYPED_PLAQUE_CODE);
  await captureScreen('hunt-code-mistyped');
  await tapDigits(page, UNKNOWN_PLAQUE_CODE);
  await captureScreen('hunt-code-unknown');
  await tapDigits(page, sculpture.plaqueCode);
  await captureScreen('hunt-code-tappable');
});
