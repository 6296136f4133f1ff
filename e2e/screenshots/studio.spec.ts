import { expect, type Page } from '@playwright/test';

import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

const LONGEST_ARTIST_NAME = 'Maximiliane von Wolkenstein II';
const LONGEST_TITLE = 'Der wundersame Löffelkönig wartet auf den Vollmond';
const TURN_DURATION_MS = 4000;
const CAPTION_DURATION_MS = 2000;

async function waitForThumbnails(page: Page, thumbnailCount: number) {
  await expect(page.locator('img[src^="blob:"]').nth(thumbnailCount - 1)).toBeAttached();
}

async function waitForFigure(page: Page) {
  await page.locator('canvas:visible').first().waitFor();
}

defineScreenshots('studio list', async ({ page, t, captureScreen }) => {
  await openApp(page, 'with_creations', { url: '/studio' });
  await waitForThumbnails(page, 4);
  await captureScreen('studio');

  await tapButton(page, t('studio.actions.menu', { title: t('studio.untitled') }));
  await captureScreen('studio-menu');
  await tapButton(page, t('studio.actions.delete'));
  await captureScreen('studio-delete');

  await openApp(page, 'in_progress', { url: '/studio' });
  await captureScreen('studio-empty');
});

defineScreenshots('studio limit', async ({ page, t, captureScreen }) => {
  // The preview keeps thumbnails in Cache Storage, so none is ever stored.
  await page.addInitScript(() => {
    Cache.prototype.put = () => new Promise(() => undefined);
  });
  await openApp(page, 'creation_limit_reached', { url: '/studio' });
  await captureScreen('studio-thumbnails-pending');
  await tapButton(page, t('studio.newFigure'));
  await captureScreen('studio-limit');
});

defineScreenshots('studio signing', async ({ page, t, captureScreen }) => {
  const artistNameInput = page.getByRole('textbox', { name: t('studio.form.artistName.label') });
  const titleInput = page.getByRole('textbox', { name: t('studio.form.title.label') });

  await openApp(page, 'with_creations', { url: '/creation/creation-4' });
  await waitForFigure(page);
  await captureScreen('creation-draft');

  await tapButton(page, t('studio.form.signTitle'));
  await titleInput.waitFor();
  await waitForFigure(page);
  await captureScreen('sign');

  await artistNameInput.fill('');
  await tapButton(page, t('studio.form.signSubmit'));
  await captureScreen('sign-empty-errors');

  await artistNameInput.fill('Mia');
  await titleInput.fill('Spoon King');
  await tapButton(page, t('studio.form.signSubmit'));
  await captureScreen('creation-curtain', 0);
  await captureScreen('creation-just-signed', TURN_DURATION_MS);

  await tapButton(page, t('studio.actions.rename'));
  await artistNameInput.fill(LONGEST_ARTIST_NAME);
  await titleInput.fill(`${LONGEST_TITLE}!`);
  await captureScreen('rename-too-long');

  await tapButton(page, t('common.back'));
  await captureScreen('rename-discard');

  await tapButton(page, t('studio.discardConfirmation.keepEditing'));
  await titleInput.fill(LONGEST_TITLE);
  await tapButton(page, t('studio.form.renameSubmit'));
  await page.getByRole('heading', { name: LONGEST_TITLE }).scrollIntoViewIfNeeded();
  await captureScreen('creation-long-names', CAPTION_DURATION_MS);

  await tapButton(page, t('studio.postcard.title'));
  await waitForFigure(page);
  await captureScreen('postcard-long-names');
  await tapButton(page, t('studio.postcard.close'));

  await tapButton(page, t('studio.actions.duplicate'));
  await waitForThumbnails(page, 5);
  await expect(page.getByText(t('studio.actions.duplicated'))).toHaveCount(0);
  await captureScreen('studio-long-names');
});

defineScreenshots('studio first signature', async ({ page, captureScreen }) => {
  await openApp(page, 'all_collected', { url: '/sign/creation-1', draftCount: 1 });
  await waitForFigure(page);
  await captureScreen('sign-first');
});

defineScreenshots('studio errors', async ({ page, captureScreen }) => {
  await openApp(page, 'with_creations', { url: '/creation/missing' });
  await captureScreen('creation-not-found');

  await openApp(page, 'with_creations', { url: '/creation/creation-1', failure: 'readParts' });
  await captureScreen('creation-read-failure');

  await openApp(page, 'model_load_failure', { url: '/creation/creation-1' });
  await captureScreen('creation-model-failure');

  await openApp(page, 'model_load_failure', { url: '/sign/creation-1' });
  await captureScreen('sign-model-failure');
});

defineScreenshots('studio postcard', async ({ page, t, captureScreen }) => {
  await openApp(page, 'with_creations', { url: '/creation/creation-1' });
  await waitForFigure(page);
  await captureScreen('creation');

  await tapButton(page, t('studio.postcard.title'));
  await waitForFigure(page);
  await captureScreen('postcard');
});

defineScreenshots('studio room', async ({ page, t, captureScreen }) => {
  await openApp(page, 'with_creations', { url: '/room/creation-1' });
  await page.getByText(t('workshop.floor.detected.title')).waitFor();
  await captureScreen('room-floor');
  await tapButton(page, t('studio.room.confirm'));
  await waitForFigure(page);
  await captureScreen('room');

  await openApp(page, 'with_creations', { url: '/room/creation-1', cameraStatus: 'denied' });
  await captureScreen('room-camera-denied');
});
