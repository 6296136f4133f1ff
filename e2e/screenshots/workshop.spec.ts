import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { GUIDES } from '../../domain/figure/guides/guides';
import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';
import { getCenter, startTouch } from '../support/touch';

const url = '/workshop';
const savedWorkUrl = '/workshop?creationId=creation-1';

async function tapRadio(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).tap();
}

async function openSheet(page: Page, name: string) {
  await tapButton(page, name);
  await page.getByRole('radiogroup', { name }).waitFor();
}

async function tapRadioAt(page: Page, groupName: string, index: number) {
  await page.getByRole('radiogroup', { name: groupName }).getByRole('radio').nth(index).tap();
}

async function selectPartAt(page: Page, t: TFunction, index: number) {
  await openSheet(page, t('workshop.parts'));
  await tapRadioAt(page, t('workshop.parts'), index);
  await tapButton(page, t('common.done'));
}

defineScreenshots('workshop editing', async ({ page, t, captureScreen }) => {
  await openApp(page, 'with_creations', { url: savedWorkUrl });
  await page.getByRole('button', { name: t('workshop.floor.confirm') }).waitFor();
  await captureScreen('workshop-ar-starting', 300);
  await page.getByText(t('workshop.floor.detected.title')).waitFor();
  await captureScreen('workshop-ar-floor-detected');
  await tapButton(page, t('workshop.floor.confirm'));
  await selectPartAt(page, t, 3);
  await captureScreen('workshop-ar-editing');

  await tapRadio(page, t('workshop.mode.stage'));
  await page.getByRole('switch', { name: t('workshop.symmetry.label') }).tap();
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
  await page.getByRole('switch', { name: t('workshop.wholeFigure') }).tap();
  await captureScreen('workshop-surface');
  await tapButton(page, t('common.cancel'));

  await tapButton(page, t('workshop.view.side'));
  await captureScreen('workshop-side');
  await tapButton(page, t('workshop.view.front'));

  const handle = await getCenter(page.getByRole('button', { name: t('workshop.handles.move') }));
  const touch = await startTouch(page, [handle]);
  await touch.moveTo([{ x: handle.x + 45, y: handle.y - 20 }]);
  await captureScreen('workshop-dragging');
  await touch.release();
});

defineScreenshots('workshop guide', async ({ page, t, captureScreen }) => {
  const firstTile = page.getByTestId('tray-tile').first();
  await openApp(page, 'all_collected', { url, isArSupported: false });
  await captureScreen('workshop-ideas');

  await tapButton(page, t('workshop.ideas.free'));
  await captureScreen('workshop-free');
  await tapButton(page, t('workshop.ideas.title'));

  await tapButton(page, t('workshop.ideas.bird'));
  await captureScreen('workshop-guide-first');
  for (let slotIndex = 0; slotIndex < GUIDES.bird.length; slotIndex++) {
    await page
      .getByRole('button')
      .filter({ has: page.getByTestId('suggestion-badge') })
      .tap();
    if (slotIndex === 2) {
      await captureScreen('workshop-guide');
    }
  }
  await captureScreen('workshop-guide-done');
  await selectPartAt(page, t, 1);
  await tapButton(page, t('workshop.view.side'));
  await captureScreen('workshop-guide-selected');

  await openApp(page, 'ar_unsupported', { url });
  await captureScreen('workshop-ideas-three-objects');
  await firstTile.tap();
  await tapButton(page, t('workshop.mirror'));
  await captureScreen('workshop-rejected-edit');
});

defineScreenshots('workshop limits', async ({ page, t, captureScreen }) => {
  await openApp(page, 'nothing_found', { url });
  await page.getByText(t('workshop.emptyTray.title')).waitFor();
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
