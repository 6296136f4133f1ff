import type { Locator, Page } from '@playwright/test';

import content from '../content/generated/content.json';
import { getById } from '../domain/content';
import { createI18n } from '../locales/create-i18n';
import { getHuntTarget } from './support/hunt';
import { expect, openApp, tapButton, test } from './support/test';

const { objects } = content;

test.use({ viewport: { width: 375, height: 667 }, locale: 'de' });

test.beforeEach(async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 20 } });
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
});

async function expectAboveNavigationBar(page: Page, locator: Locator) {
  const navigationBar = (await page.getByRole('navigation').boundingBox())!;
  await expect
    .poll(async () => {
      const { y, height } = (await locator.boundingBox())!;
      return y + height;
    })
    .toBeLessThan(navigationBar.y);
}

test('Home shows its longest hint and the scan button without scrolling', async ({ page }) => {
  const lengths = objects.map(({ clueDe, hintDe }) => clueDe.length + hintDe.length);

  await openApp(page, 'nothing_found', { foundCount: lengths.indexOf(Math.max(...lengths)) });

  await expectAboveNavigationBar(page, page.getByRole('button', { name: 'Jetzt scannen' }));
});

test('the Gallery opens with its Collect label above the navigation bar', async ({ page }) => {
  await openApp(page, 'in_progress', { url: '/gallery' });

  await expectAboveNavigationBar(page, page.getByText('Sammeln', { exact: true }));
});

test('Hunt shows the button that asks for the camera without scrolling', async ({ page }) => {
  await openApp(page, 'camera_undetermined', { url: '/hunt' });

  await expect(page.getByRole('button', { name: 'Kamera einschalten' })).toBeInViewport({
    ratio: 0.9,
  });
});

test('the Quiz opens at its question after a scrolled Fact sheet', async ({ page }) => {
  const lastFact = getById(content.facts, getHuntTarget(4).sculpture.factIds.at(-1)!);
  await openApp(page, 'in_progress', { url: '/hunt' });
  await tapButton(page, createI18n('de').t('hunt.tapObject'));
  await page.getByRole('button', { name: 'Weiter' }).waitFor();
  await page.getByText(lastFact.textDe).scrollIntoViewIfNeeded();

  await tapButton(page, 'Weiter');

  await expect(page.getByText(/^Quiz · /)).toBeInViewport({ ratio: 0.9 });
});

test('the Quiz shows its whole explanation without scrolling', async ({ page }) => {
  const { sculpture, incorrectAnswer } = getHuntTarget(0);
  await openApp(page, 'in_progress', { url: `/sculpture/${sculpture.id}` });
  await tapButton(page, 'Quiz spielen');

  await tapButton(page, incorrectAnswer.de);

  const { explanationDe } = getById(content.quizzes, sculpture.quizId!);
  await expect(page.getByText(explanationDe)).toBeInViewport({ ratio: 1 });
});

test('a toast in the Workshop covers no control', async ({ page }) => {
  const { t } = createI18n('de');
  await openApp(page, 'ar_unsupported', { url: '/workshop' });
  await page.getByTestId('tray-tile').first().tap();

  await tapButton(page, t('workshop.mirror'));

  const toast = (await page.getByRole('alert').boundingBox())!;
  const controlBoxes = await page
    .getByRole('button')
    .or(page.getByRole('switch'))
    .evaluateAll((controls) => controls.map((control) => control.getBoundingClientRect().toJSON()));
  const coveredBoxes = controlBoxes.filter(
    ({ left, right, top, bottom }) =>
      left < toast.x + toast.width &&
      right > toast.x &&
      top < toast.y + toast.height &&
      bottom > toast.y,
  );
  expect(coveredBoxes).toEqual([]);
});
