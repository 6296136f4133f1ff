import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { LANGUAGES, type Language } from '../../domain/language';
import { createI18n } from '../../locales/create-i18n';
import { test } from './test';

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 24, bottom: 16 }, fontScale: 1 },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  'landscape-phone': {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
    fontScale: 1,
  },
  'landscape-tablet': {
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
    fontScale: 1,
  },
  'large-text': { viewport: { width: 375, height: 667 }, insets: { top: 20 }, fontScale: 2 },
};

const DEFAULT_SETTLE_MS = 900;

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, bottom, right } = image.getBoundingClientRect();
    const isVisible = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isVisible;
  });
}

interface ScreenshotContext {
  page: Page;
  language: Language;
  t: TFunction;
  /** Waits `settleMs` for motion to end, then writes screenshots/DEVICE-LANGUAGE/`name`.png. */
  captureScreen: (name: string, settleMs?: number) => Promise<void>;
}

/** Runs `visitStates` once for each device and language, as the test "`title` DEVICE-LANGUAGE". */
export function defineScreenshots(
  title: string,
  visitStates: (context: ScreenshotContext) => Promise<void>,
) {
  for (const [deviceName, { viewport, insets, fontScale }] of Object.entries(DEVICES)) {
    for (const language of LANGUAGES) {
      const variantName = `${deviceName}-${language}`;

      test.describe(() => {
        test.use({
          viewport,
          locale: language,
          deviceScaleFactor: deviceName.endsWith('tablet') ? 1 : 1.5,
        });

        test(`${title} ${variantName}`, async ({ page }) => {
          const session = await page.context().newCDPSession(page);
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await session.send('Page.enable');
          await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });

          async function captureScreen(name: string, settleMs = DEFAULT_SETTLE_MS) {
            await page.waitForTimeout(settleMs);
            await page.waitForFunction(areVisibleImagesLoaded);
            await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
          }

          await visitStates({ page, language, t: createI18n(language).t, captureScreen });
        });
      });
    }
  }
}
