import { getHuntTarget } from './support/hunt';
import { expect, tapButton, test } from './support/test';

test('keeps a work in the Studio after find, collect, build, sign and a reload', async ({
  page,
}) => {
  const { object, correctAnswer } = getHuntTarget(0);
  await page.goto('/');
  await tapButton(page, 'Let’s go');
  await tapButton(page, 'Skip');

  await tapButton(page, 'Start scanning');
  await tapButton(page, 'Tap the object');
  await tapButton(page, 'Continue');
  await tapButton(page, correctAnswer.en);
  await expect(page.getByText('That’s right!')).toBeVisible();
  await tapButton(page, 'Continue');

  await tapButton(page, 'Gallery');
  await tapButton(page, `Collect ${object.nameEn}`);

  await tapButton(page, 'Workshop');
  await tapButton(page, 'Skip');
  await tapButton(page, 'Build here');
  await tapButton(page, `Add ${object.nameEn}`);
  await tapButton(page, 'Duplicate');

  await tapButton(page, 'Finish');
  await page.getByRole('textbox', { name: 'Artist name' }).fill('Mia');
  await page.getByRole('textbox', { name: 'Title' }).fill('Moon Walker');
  await tapButton(page, 'Save to Studio');
  await expect(page.getByRole('heading', { name: 'Moon Walker' })).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Studio' })).toBeVisible();

  await page.reload();

  await tapButton(page, /^Moon Walker/);
  await expect(page.getByText(/2\sparts/)).toBeVisible();
});
