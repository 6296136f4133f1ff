import type { Page, TestInfo } from '@playwright/test';

import {
  createFigureBuilder,
  findColorBox,
  getObjectName,
  readJoins,
} from './support/figure-builder';
import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter, startTouch, tapPoint } from './support/touch';

const JOINED_TO_BODY = 'Joined to Pebble';

async function openStageWithBody(page: Page) {
  await openApp(page, 'all_collected', { url: '/workshop', isArSupported: false });
  const builder = createFigureBuilder(page);
  await builder.tapControl('button', `Add ${getObjectName('pebble')}`);
  return builder;
}

async function captureFrontAndSide(page: Page, testInfo: TestInfo) {
  await tapPoint(page, { x: 20, y: 200 });
  await findColorBox(page, 'grey');
  await page.screenshot({ path: testInfo.outputPath('front.png') });
  await tapButton(page, 'Side');
  await findColorBox(page, 'grey');
  await page.screenshot({ path: testInfo.outputPath('side.png') });
}

test('builds a person in at most 16 inexact gestures', async ({ page }, testInfo) => {
  const builder = await openStageWithBody(page);

  await builder.tapControl('switch', 'Symmetry');
  await builder.dropObject('bottle', 'grey', { x: 0.25, y: 1.1 });
  await builder.dropObject('sphere', 'grey', { x: 0.5, y: -0.1 });
  await builder.tapControl('button', 'Enlarge');
  await builder.dropObject('ring', 'blue', { x: 0.28, y: 0.45 });
  await builder.dropObject('spoon', 'grey', { x: -0.05, y: 0.4 });

  await captureFrontAndSide(page, testInfo);
  testInfo.annotations.push({ type: 'gestures', description: String(builder.getGestureCount()) });
  expect(builder.getGestureCount()).toBeLessThanOrEqual(16);
  expect(await readJoins(page)).toMatchObject({
    'Bottle 1': JOINED_TO_BODY,
    'Bottle 2': JOINED_TO_BODY,
    Sphere: JOINED_TO_BODY,
    'Ring 1': 'Joined to Sphere',
    'Ring 2': 'Joined to Sphere',
    'Spoon 1': JOINED_TO_BODY,
    'Spoon 2': JOINED_TO_BODY,
  });
});

test('builds an animal on four legs in at most 18 inexact gestures', async ({ page }, testInfo) => {
  const builder = await openStageWithBody(page);

  await builder.tapControl('button', 'Enlarge');
  await builder.tapControl('button', 'Enlarge');
  await builder.tapControl('button', 'Enlarge');
  for (const x of [0.2, 0.8, 0.2, 0.8]) {
    await builder.dropObject('bottle', 'grey', { x, y: 1.05 });
  }
  await builder.dropObject('sphere', 'grey', { x: 0.95, y: 0.1 });
  await builder.tapControl('button', 'Enlarge');
  await builder.dropObject('ring', 'blue', { x: 0.55, y: 0.4 });
  await builder.dropObject('cone', 'grey', { x: 0, y: 0.3 });

  await captureFrontAndSide(page, testInfo);
  testInfo.annotations.push({ type: 'gestures', description: String(builder.getGestureCount()) });
  expect(builder.getGestureCount()).toBeLessThanOrEqual(18);
  expect(await readJoins(page)).toMatchObject({
    'Bottle 1': JOINED_TO_BODY,
    'Bottle 2': JOINED_TO_BODY,
    'Bottle 3': JOINED_TO_BODY,
    'Bottle 4': JOINED_TO_BODY,
    Sphere: JOINED_TO_BODY,
    Cone: JOINED_TO_BODY,
  });
});

test('keeps a dragged part when the screen rotates', async ({ page }) => {
  await openStageWithBody(page);
  const body = await findColorBox(page, 'grey');
  const tile = await getCenter(page.getByRole('button', { name: 'Add Spoon' }));
  const touch = await startTouch(page, [tile]);
  await touch.moveTo([{ x: body.x, y: body.y + body.height / 2 }]);

  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByText(/2\/40 parts/).waitFor();
  await touch.release();

  expect(await readJoins(page)).toMatchObject({ Spoon: JOINED_TO_BODY });
});

test('adds a part that is dragged out of the side panel in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openStageWithBody(page);
  const body = await findColorBox(page, 'grey');
  const tile = await getCenter(page.getByRole('button', { name: 'Add Spoon' }));

  await dragTouch(page, tile, { x: body.x + body.width, y: body.y + body.height / 2 });

  await expect(page.getByText(/2\/40 parts/)).toBeVisible();
});

test('joins parts in AR with the gestures of the stage', async ({ page }) => {
  await openApp(page, 'all_collected', { url: '/workshop' });
  await tapButton(page, 'Build here');
  const builder = createFigureBuilder(page);
  await builder.tapControl('button', 'Add Pebble');

  await builder.dropObject('spoon', 'grey', { x: 0.9, y: 0.4 });

  expect(await readJoins(page)).toMatchObject({ Spoon: JOINED_TO_BODY });
});
