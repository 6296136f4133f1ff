import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';
import { getCenter, startTouch } from '../support/touch';

defineScreenshots('onboarding', async ({ page, t, captureScreen }) => {
  await openApp(page, 'first_launch');
  await captureScreen('welcome');
  await tapButton(page, t('onboarding.start'));

  for (const [topic, cardCount] of Object.entries({ search: 4, build: 5 })) {
    for (let cardNumber = 1; cardNumber <= cardCount; cardNumber++) {
      await captureScreen(`tutorial-${topic}-${cardNumber}`, 2000);
      await tapButton(page, cardNumber === cardCount ? t('common.done') : t('tutorial.next'));
    }
    if (topic === 'search') {
      await captureScreen('home-nothing-found');
      await tapButton(page, t('common.workshop'));
    }
  }
});

defineScreenshots('home', async ({ page, t, captureScreen }) => {
  await openApp(page, 'in_progress');
  await captureScreen('home-in-progress');
  await tapButton(page, t('home.showWholeSculpture'));
  await captureScreen('home-whole-sculpture');
  await tapButton(page, t('home.changeOrder'));
  await captureScreen('hint-order');

  const handleCenter = await getCenter(page.getByRole('slider').nth(1));
  const touch = await startTouch(page, [handleCenter]);
  await touch.moveTo([{ x: handleCenter.x, y: handleCenter.y - 65 }]);
  await captureScreen('hint-order-dragging');
  await touch.release();
  await page.getByText(t('hintOrder.statuses.found'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('hint-order-found');

  await openApp(page, 'all_found');
  await captureScreen('home-all-found', 2000);
});
