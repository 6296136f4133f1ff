import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

defineScreenshots('errors', async ({ page, t, captureScreen }) => {
  await openApp(page, 'in_progress', { url: '/missing' });
  await captureScreen('error-unknown-route');

  await openApp(page, 'write_failure', { url: '/hint-order' });
  await page
    .getByRole('button', { name: t('hintOrder.makeNext') })
    .first()
    .tap();
  await captureScreen('error-write');

  await openApp(page, 'database_unreadable');
  await captureScreen('error-database-unreadable');

  await openApp(page, 'database_too_new');
  await captureScreen('error-database-too-new');
  await tapButton(page, t('errors.storage.erase'));
  await captureScreen('error-database-erase');
});
