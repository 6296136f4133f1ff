import type { Page } from '@playwright/test';

import { getHuntTarget } from './support/hunt';
import { expect, openApp, tapButton, test } from './support/test';
import { startTouch } from './support/touch';

const { sculpture, correctAnswer, incorrectAnswer } = getHuntTarget(0);
const url = `/sculpture/${sculpture.id}`;
const SETTLE_MS = 600;

async function openQuiz(page: Page) {
  await openApp(page, 'in_progress', { url });
  await tapButton(page, 'Play the quiz');
  await page.waitForTimeout(SETTLE_MS);
}

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`quiz feedback moves no answer at a height of ${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openQuiz(page);
    const answer = page.getByRole('button', { name: correctAnswer.en, exact: true });
    const expectedBox = await answer.boundingBox();

    for (const { en } of [incorrectAnswer, correctAnswer]) {
      await tapButton(page, en);
      await page.waitForTimeout(SETTLE_MS);

      expect(await answer.boundingBox()).toEqual(expectedBox);
    }
  });
}

test('a rotation keeps the feedback of a quiz', async ({ page }) => {
  await openQuiz(page);
  await tapButton(page, incorrectAnswer.en);

  await page.setViewportSize({ width: 844, height: 390 });

  const question = page.getByRole('heading').last();
  await expect.poll(async () => (await question.boundingBox())?.x).toBeGreaterThan(844 / 3);
  await expect(page.getByText('Not quite – try again')).toBeInViewport();
});

test('a pinch enlarges the photo', async ({ page }) => {
  await openApp(page, 'in_progress', { url });
  await tapButton(page, 'Enlarge the photo');
  const photo = page.getByRole('img', { name: sculpture.altTextEn });

  const touch = await startTouch(page, [
    { x: 160, y: 420 },
    { x: 230, y: 420 },
  ]);
  await touch.moveTo([
    { x: 60, y: 420 },
    { x: 330, y: 420 },
  ]);
  await touch.release();

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(390 * 1.5);
});
