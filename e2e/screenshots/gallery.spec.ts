import content from '../../content/generated/content.json';
import { getLocalizedText } from '../../domain/language';
import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

const url = '/gallery';
const CANVAS_START_MS = 2500;
const FULL_TURN_MS = 4000;

defineScreenshots('gallery hidden objects', async ({ page, language, t, captureScreen }) => {
  const clue = getLocalizedText(content.objects[4], 'clue', language);

  await openApp(page, 'nothing_found', { url });
  await captureScreen('gallery-nothing-found');
  await tapButton(page, t('gallery.lockedLabel', { number: 5, clue }));
  await captureScreen('gallery-hint');
  await tapButton(page, t('home.showWholeSculpture'));
  await tapButton(page, t('hintOrder.moveToFront'));
  await captureScreen('gallery-hint-next');
});

defineScreenshots('gallery collected object', async ({ page, language, t, captureScreen }) => {
  const getName = (index: number) => getLocalizedText(content.objects[index], 'name', language);

  await openApp(page, 'in_progress', { url, foundCount: 6, collectedCount: 4 });
  await captureScreen('gallery-in-progress', CANVAS_START_MS);
  await tapButton(page, getName(3));
  await captureScreen('gallery-detail', FULL_TURN_MS);
  await tapButton(page, t('gallery.facts'));
  await captureScreen('gallery-facts');
  await tapButton(page, t('common.continue'));
  await tapButton(page, t('gallery.quiz'));
  await captureScreen('gallery-quiz');
});

defineScreenshots('gallery completion', async ({ page, language, t, captureScreen }) => {
  const name = getLocalizedText(content.objects[11], 'name', language);

  await page.clock.install();
  await openApp(page, 'all_found', { url });
  await captureScreen('gallery-last-find', CANVAS_START_MS);

  // A screenshot takes longer than the Collect animation, so the clock stops inside it.
  await page.clock.pauseAt(Date.now() + 60_000);
  await tapButton(page, t('gallery.collectLabel', { name }));
  await page.clock.runFor(300);
  await captureScreen('gallery-collecting', 0);
  await page.clock.resume();

  await page.getByRole('heading', { name: t('gallery.celebrationTitle') }).waitFor();
  await captureScreen('gallery-celebration', 1300);
  await tapButton(page, t('gallery.celebrationDismiss'));
  await captureScreen('gallery-complete');
});

defineScreenshots('gallery without models', async ({ page, language, captureScreen }) => {
  await openApp(page, 'model_load_failure', { url });
  await captureScreen('gallery-model-failure');
  await tapButton(page, getLocalizedText(content.objects[0], 'name', language));
  await captureScreen('gallery-detail-model-failure');
});

defineScreenshots('album', async ({ page, language, t, captureScreen }) => {
  await openApp(page, 'nothing_found', { url: `${url}?section=sculptures` });
  await captureScreen('album-empty');
  await tapButton(page, new RegExp(`^${t('album.meetArtist')}`));
  await captureScreen('album-artist');

  await openApp(page, 'in_progress', {
    url: `${url}?section=sculptures`,
    seenWithoutObjectCount: 5,
  });
  await tapButton(page, getLocalizedText(content.sculptures[0], 'title', language));
  await page.getByRole('switch', { name: t('album.favorite') }).tap();
  await captureScreen('album-sculpture');
  await tapButton(page, t('album.enlargePhoto'));
  await captureScreen('album-photo');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));
  await captureScreen('album-in-progress');

  await openApp(page, 'nothing_found', { url: '/sculpture/missing' });
  await captureScreen('album-unseen');
});

defineScreenshots('ending', async ({ page, t, captureScreen }) => {
  await openApp(page, 'all_found', { url: '/finale', seenWithoutObjectCount: 19 });
  await captureScreen('finale', 1500);

  await openApp(page, 'nothing_found', { foundCount: 3, collectedCount: 1 });
  await tapButton(page, t('common.workshop'));
  await captureScreen('collect-first');
  await tapButton(page, t('ending.openGallery'));
  await tapButton(page, t('gallery.collectAll'));
  await page.getByRole('heading', { name: t('gallery.invitationTitle') }).waitFor();
  await captureScreen('gallery-invitation');
});
