import { IDLE_TIMEOUT_MS } from '../../domain/loan';
import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

defineScreenshots('loan', async ({ page, t, captureScreen }) => {
  await openApp(page, 'loan_device_idle');
  await page.getByTestId('arch-thumbnail').waitFor();
  await captureScreen('loan-still-you');
  await tapButton(page, new RegExp(t('loan.idle.resume')));
  await captureScreen('loan-home');
  await tapButton(page, t('loan.nextVisitor'));
  await page.getByTestId('arch-thumbnail').nth(1).waitFor();
  await captureScreen('loan-handover');
  await tapButton(page, t('loan.postcards.open', { postcardNumber: 1 }));
  await captureScreen('loan-postcard');

  await openApp(page, 'in_progress', { isLoanModeEnabled: true, idleMs: IDLE_TIMEOUT_MS });
  await captureScreen('loan-still-you-without-figure');
  await tapButton(page, new RegExp(t('loan.idle.newVisitor')));
  await captureScreen('loan-handover-without-figure');
  await tapButton(page, new RegExp(t('loan.handover.confirm')));
  await page.getByRole('button', { name: t('onboarding.start') }).waitFor();
});
