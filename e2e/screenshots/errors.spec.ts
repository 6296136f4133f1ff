import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

defineScreenshots('errors', async ({ page, t, captureScreen }) => {
  await openApp(page, 'in_progress', { url: '/missing' });
  await captureScreen('error-unknown-route');

  await openApp(page, 'write_failure', { url: '/hint-order' });
  await page
    .getByRole('button', { name: t('hintOrder.moveToFront') })
    .first()
    .tap();
  await captureScreen('error-write');

  await openApp(page, 'database_corrupt', { url: '/settings' });
  await tapButton(page, t('settings.reset.action'));
  await tapButton(page, t('settings.reset.progressConfirm'));
  await captureScreen('settings-reset-visitor');
  await tapButton(page, t('settings.reset.visitor.keep'));
  await captureScreen('error-database-corrupt');

  await openApp(page, 'database_unreadable');
  await captureScreen('error-database-unreadable');

  await openApp(page, 'database_too_new');
  await captureScreen('error-database-too-new');
  await tapButton(page, t('errors.storage.erase'));
  await captureScreen('error-database-erase');
});

defineScreenshots('render error', async ({ page, t, captureScreen }) => {
  await openApp(page, 'in_progress');
  // React logs the provoked error, and Expo shows that log in a development overlay.
  page.removeAllListeners('console');
  await page.addStyleTag({ content: 'body > :not(#root) { display: none }' });

  // The Studio formats dates while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'DateTimeFormat'));
  await tapButton(page, t('common.studio'));

  await page.getByText(t('errors.render.title')).waitFor();
  await captureScreen('error-render');
});
