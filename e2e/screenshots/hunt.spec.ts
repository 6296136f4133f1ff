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
const { object, sculpture, correctAnswer, incorrectAnswer } = getHuntTarget(4);

/** Stops the page's clock, so that a state that lasts a moment can be captured. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
}

defineScreenshots('hunt search', async ({ page, language, t, captureScreen }) => {
  await openApp(page, 'in_progress', { url: '/hunt' });
  await page.getByRole('button', { name: t('hunt.tapObject') }).waitFor();
  await captureScreen('hunt-tappable');

  await controlFakeCamera(page, 'Walk away');
  await page.getByText(t('hunt.trackingWarning')).waitFor();
  await captureScreen('hunt-tracking-warning', 0);
  await page.getByText(t('hunt.trackingWarning')).waitFor({ state: 'hidden' });
  await captureScreen('hunt-searching', 0);
  await page
    .getByRole('button', { name: object[language === 'de' ? 'hintDe' : 'hintEn'].slice(0, 20) })
    .tap();
  await captureScreen('hunt-hint');
  await tapButton(page, t('home.changeOrder'));
  await captureScreen('hunt-hint-order');
  await tapButton(page, t('common.back'));

  await controlFakeCamera(page, 'Step back');
  await aimAtSculpture(page, sculpture);
  await page.getByText(t('hunt.coaching.title')).waitFor();
  await captureScreen('hunt-coaching');
});

defineScreenshots('hunt find', async ({ page, language, t, captureScreen }) => {
  await page.clock.install();
  await openApp(page, 'in_progress', { url: '/hunt' });
  await page.getByRole('button', { name: t('hunt.tapObject') }).waitFor();
  await pauseClock(page);
  await tapButton(page, t('hunt.glowingObject'));
  await page.clock.runFor(350);
  await captureScreen('hunt-found');
  await page.clock.resume();

  await page.getByRole('button', { name: t('common.continue') }).waitFor();
  // Outlasts the object's flight into the photo.
  await captureScreen('hunt-facts', 2000);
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
  await controlFakeCamera(page, 'Walk away');
  await tapButton(page, t('hunt.plaqueCode.open'));
  await tapDigits(page, getHuntTarget(0).sculpture.plaqueCode);
  await captureScreen('hunt-already-found');
  await aimAtSculpture(page, sculptureWithoutObject);
  await page.getByText(t('hunt.noObject')).waitFor();
  await captureScreen('hunt-no-object');
  await tapButton(page, t('hunt.readMore'));
  await captureScreen('hunt-no-object-facts');

  await openApp(page, 'all_found', { url: '/hunt' });
  await page.getByText(t('hunt.searching')).waitFor();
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
  await tapButton(page, t('hunt.plaqueCode.clear'));
  await tapDigits(page, UNKNOWN_PLAQUE_CODE);
  await captureScreen('hunt-code-unknown');
  await tapButton(page, t('hunt.plaqueCode.clear'));
  await tapDigits(page, sculpture.plaqueCode);
  await captureScreen('hunt-code-tappable');
});
