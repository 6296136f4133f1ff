import type { Page } from '@playwright/test';

import { defineScreenshots } from '../support/screenshots';
import { expect, openApp, tapButton } from '../support/test';
import { getCenter, startTouch } from '../support/touch';

const url = '/workshop';
const savedWorkUrl = '/workshop?creationId=creation-1';

async function tapRadio(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

/** Waits until the sheet has risen. */
async function openSheet(page: Page, name: string) {
  await tapButton(page, name);
  await expect(page.getByRole('radiogroup', { name })).toBeInViewport({ ratio: 1 });
}

async function tapRadioAt(page: Page, groupName: string, index: number) {
  await page.getByRole('radiogroup', { name: groupName }).getByRole('radio').nth(index).tap();
}

defineScreenshots('workshop editing', async ({ page, t, captureScreen }) => {
  await openApp(page, 'with_creations', { url: savedWorkUrl });
  await page.getByRole('button', { name: t('workshop.floor.confirm') }).waitFor();
  await captureScreen('workshop-ar-searching', 300);
  await page.getByText(t('workshop.floor.detected.title')).waitFor();
  await captureScreen('workshop-ar-floor-detected');
  await tapButton(page, t('workshop.floor.confirm'));
  await openSheet(page, t('workshop.parts'));
  await tapRadioAt(page, t('workshop.parts'), 3);
  await tapButton(page, t('common.done'));
  await captureScreen('workshop-ar-editing');

  await tapRadio(page, t('workshop.mode.stage'));
  await captureScreen('workshop-selected');

  await openSheet(page, t('workshop.parts'));
  await captureScreen('workshop-parts-move');
  await tapRadio(page, t('workshop.tools.rotate'));
  await captureScreen('workshop-parts-rotate');
  await tapRadio(page, t('workshop.tools.join'));
  await captureScreen('workshop-parts-join');
  await tapButton(page, t('common.done'));

  await openSheet(page, t('workshop.surface'));
  await tapRadioAt(page, t('workshop.surface'), 2);
  await page.getByRole('switch').tap();
  await captureScreen('workshop-surface');
  await tapButton(page, t('common.cancel'));

  await tapButton(page, t('workshop.mirror'));
  await captureScreen('workshop-refused-edit');

  const center = await getCenter(page.getByTestId('selection-ring'));
  await page.getByRole('alert').waitFor({ state: 'detached' });
  const touch = await startTouch(page, [center]);
  await touch.moveTo([{ x: center.x + 25, y: center.y + 20 }]);
  await captureScreen('workshop-dragging');
  await touch.release();
});

defineScreenshots('workshop limits', async ({ page, t, captureScreen }) => {
  await openApp(page, 'nothing_found', { url });
  await captureScreen('workshop-nothing-found');
  await openApp(page, 'nothing_found', { url, foundCount: 1 });
  await captureScreen('workshop-nothing-collected');

  await openApp(page, 'with_creations', {
    url: savedWorkUrl,
    hasFullCreations: true,
    isArSupported: false,
  });
  await captureScreen('workshop-part-limit');

  await openApp(page, 'creation_limit_reached', { url });
  await captureScreen('workshop-creation-limit');

  await openApp(page, 'camera_denied', { url });
  await captureScreen('workshop-camera-denied');
  await tapButton(page, t('workshop.useStage'));
  await captureScreen('workshop-new-figure');
});

defineScreenshots('workshop failures', async ({ page, t, captureScreen }) => {
  await openApp(page, 'ar_start_failure', { url });
  await page.getByText(t('hunt.startFailure.title')).waitFor();
  await captureScreen('workshop-ar-start-failure');

  await openApp(page, 'write_failure', { url, isArSupported: false });
  await page
    .getByRole('button', { name: t('workshop.addObject', { name: '' }) })
    .first()
    .tap();
  await page.getByText(t('workshop.saveStatus.failed')).first().waitFor();
  await captureScreen('workshop-write-failure');

  await openApp(page, 'model_load_failure', { url });
  await captureScreen('workshop-model-failure');
  await openApp(page, 'all_collected', { url: savedWorkUrl });
  await captureScreen('workshop-unknown-creation');
  await openApp(page, 'with_creations', { url: savedWorkUrl, failure: 'readParts' });
  await captureScreen('workshop-read-failure');

  // Leaves the model requests pending.
  await page.route(/\.glb/, () => undefined);
  await openApp(page, 'all_collected', { url });
  await captureScreen('workshop-loading');
});
