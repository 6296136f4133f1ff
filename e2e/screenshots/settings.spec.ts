import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

defineScreenshots('settings', async ({ page, t, captureScreen }) => {
  await openApp(page, 'with_creations', { url: '/settings' });
  await captureScreen('settings');
  await page.getByRole('switch', { name: t('settings.loanMode') }).scrollIntoViewIfNeeded();
  await captureScreen('settings-staff');
  await tapButton(page, t('settings.about'));
  await captureScreen('settings-about');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('settings.licenses'));
  await captureScreen('settings-licenses');
  await tapButton(page, /^@gorhom\/portal/);
  await captureScreen('settings-license-text');
  await tapButton(page, t('common.close'));
  await tapButton(page, t('common.back'));
  await tapButton(page, t('settings.reset.action'));
  await captureScreen('settings-reset-progress');
  await tapButton(page, t('settings.reset.progressConfirm'));
  await captureScreen('settings-reset-creations');
  await tapButton(page, t('settings.reset.creations.keep'));
  await captureScreen('settings-reset-completed');
});
