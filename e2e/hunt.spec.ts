import {
  aimAtSculpture,
  controlFakeCamera,
  getHuntTarget,
  MISTYPED_PLAQUE_CODE,
  sculptureWithoutObject,
  tapDigits,
  UNKNOWN_PLAQUE_CODE,
} from './support/hunt';
import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter } from './support/touch';

const HUNT = { url: '/hunt', foundCount: 0, collectedCount: 0 };
const OPEN_KEYPAD = 'Type the plaque’s number';

const { object, sculpture, correctAnswer, incorrectAnswer } = getHuntTarget(0);

test('a find leads through facts and quiz to the Gallery', async ({ page }) => {
  await openApp(page, 'nothing_found', HUNT);

  await tapButton(page, 'Glowing object');
  await expect(page.getByRole('heading', { name: sculpture.titleEn })).toBeVisible();
  await tapButton(page, 'Continue');
  await tapButton(page, incorrectAnswer.en);
  await expect(page.getByText('Not quite – try again')).toBeVisible();
  await tapButton(page, correctAnswer.en);
  await tapButton(page, 'Continue');
  await expect(page.getByText('Object ready to collect in the Gallery')).toBeVisible();
  await tapButton(page, 'Gallery');

  await expect(page).toHaveURL(/\/gallery/);
});

test('neither a swipe nor a tap beside it closes the Fact sheet', async ({ page }) => {
  await openApp(page, 'nothing_found', HUNT);
  await tapButton(page, 'Tap the object');
  const heading = page.getByRole('heading', { name: sculpture.titleEn });
  await heading.tap();
  const start = await getCenter(heading);

  await dragTouch(page, start, { x: start.x, y: 840 });
  await page.touchscreen.tap(195, 40);

  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport();
});

test('the quiz keeps Continue in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(page, 'nothing_found', HUNT);
  await tapButton(page, 'Tap the object');
  await tapButton(page, 'Continue');

  await tapButton(page, correctAnswer.en);

  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport({ ratio: 1 });
});

test('a sculpture without an object shows the no-object message', async ({ page }) => {
  await openApp(page, 'nothing_found', HUNT);

  await aimAtSculpture(page, sculptureWithoutObject);

  await expect(page.getByText('No object here – keep looking')).toBeVisible();
});

test('an object stays tappable through a rotation', async ({ page }) => {
  await openApp(page, 'nothing_found', HUNT);
  await page.getByRole('button', { name: 'Tap the object' }).waitFor();

  await page.setViewportSize({ width: 844, height: 390 });
  await tapButton(page, 'Glowing object');

  await expect(page.getByText(`You found: ${object.nameEn}`)).toBeVisible();
});

test('the viewfinder keeps the size of a detectable marker in landscape', async ({ page }) => {
  await openApp(page, 'all_collected', { url: '/hunt' });
  const viewfinder = page.getByTestId('viewfinder');
  const expectedSize = await viewfinder.boundingBox();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(viewfinder).toBeInViewport({ ratio: 1 });
  expect((await viewfinder.boundingBox())!.height).toBeCloseTo(expectedSize!.height);
});

for (const actionLabel of ['Lose tracking', 'Dim the light']) {
  test(`"${actionLabel}" shows the tracking warning for a few seconds`, async ({ page }) => {
    await openApp(page, 'nothing_found', HUNT);
    await page.getByRole('button', { name: 'Tap the object' }).waitFor();

    await controlFakeCamera(page, actionLabel);

    await expect(page.getByText('Move closer / more light')).toBeVisible();
    await expect(page.getByText('Move closer / more light')).toBeHidden();
  });
}

test('granting camera access starts the search', async ({ page }) => {
  await openApp(page, 'camera_undetermined', HUNT);

  await tapButton(page, 'Turn on the camera');

  await expect(page.getByRole('button', { name: 'Tap the object' })).toBeVisible();
});

for (const [scenarioName, noticeTitle] of [
  ['camera_denied', 'The hunt needs your camera'],
  ['ar_unsupported', 'Scanning needs a supported device'],
  ['ar_start_failure', 'The camera didn’t start'],
]) {
  test(`a plaque code finds the object in the scenario ${scenarioName}`, async ({ page }) => {
    await openApp(page, scenarioName, HUNT);
    await expect(page.getByRole('heading', { name: noticeTitle })).toBeVisible();

    await tapButton(page, OPEN_KEYPAD);
    await tapDigits(page, sculpture.plaqueCode);
    await tapButton(page, 'Glowing object');

    await expect(page.getByText(`You found: ${object.nameEn}`)).toBeVisible();
  });
}

test('a mistyped and an unknown plaque code get different messages', async ({ page }) => {
  await openApp(page, 'camera_denied', HUNT);
  await tapButton(page, OPEN_KEYPAD);

  await tapDigits(page, MISTYPED_PLAQUE_CODE);
  await expect(page.getByText('That number isn’t quite right')).toBeVisible();
  await tapButton(page, 'Again');
  await tapDigits(page, UNKNOWN_PLAQUE_CODE);
  await expect(page.getByText('No sculpture here has this number')).toBeVisible();
});

test('with all objects collected, the Hunt leads to the Workshop', async ({ page }) => {
  await openApp(page, 'all_collected', { url: '/hunt' });

  await tapButton(page, 'Workshop');

  await expect(page).toHaveURL(/\/workshop/);
});
