import type { Page } from '@playwright/test';

import { createFigureBuilder, getObjectName, readJoins } from './support/figure-builder';
import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter, startTouch } from './support/touch';

const MAX_GESTURE_COUNT = 40;

/** Each pair is an object and the object that it is joined to. */
function getExpectedJoins(pairs: [string, string | null][]) {
  return Object.fromEntries(
    pairs.map(([objectId, parentId]) => [
      getObjectName(objectId),
      parentId ? `Joined to ${getObjectName(parentId)}` : 'Not joined',
    ]),
  );
}

async function openStage(page: Page) {
  await openApp(page, 'all_collected', { url: '/workshop', isArSupported: false });
  return createFigureBuilder(page);
}

test('builds a bird by touch alone', async ({ page }, testInfo) => {
  test.slow();
  const builder = await openStage(page);

  await test.step('base and legs', async () => {
    await builder.addObject('plate');
    await builder.tiltPart(0, -120);
    await builder.addObject('branch');
    await builder.rotatePart(180);
  });
  await test.step('body', async () => {
    await builder.addObject('pebble');
    await builder.pinch(1.4);
    await builder.rotatePart(-18);
  });
  await test.step('tail', async () => {
    await builder.addObject('scallop_shell');
    await builder.tapButton('Enlarge');
    await builder.rotatePart(-60);
    await builder.dragPart(-130, 72);
  });
  await test.step('neck', async () => {
    await builder.addObject('bottle');
    await builder.pinch(0.75);
    await builder.rotatePart(10);
    await builder.dragPart(130, 85);
  });
  await test.step('head and crest', async () => {
    await builder.addObject('sphere');
    await builder.dragPart(0, 16);
    await builder.addObject('crescent');
    await builder.pinch(0.55);
  });
  await test.step('beak', async () => {
    await builder.addObject('cone');
    await builder.pinch(0.6);
    await builder.tapHandle('rotate');
    await builder.dragPart(48, 104);
  });
  await test.step('eye', async () => {
    await builder.addObject('ring');
    await builder.pinch(0.3);
    await builder.dragPart(-32, 30);
  });
  await builder.tapPoint({ x: 40, y: 120 });
  await page.screenshot({ path: testInfo.outputPath('bird.png') });

  expect(builder.getGestureCount()).toBeLessThanOrEqual(MAX_GESTURE_COUNT);
  testInfo.annotations.push({ type: 'gestures', description: String(builder.getGestureCount()) });
  expect(await readJoins(page)).toEqual(
    getExpectedJoins([
      ['plate', null],
      ['branch', 'plate'],
      ['pebble', 'branch'],
      ['scallop_shell', 'pebble'],
      ['bottle', 'pebble'],
      ['sphere', 'bottle'],
      ['crescent', 'sphere'],
      ['cone', 'sphere'],
      ['ring', 'sphere'],
    ]),
  );
});

test('joins an object that is dragged out of the scrolled tray', async ({ page }) => {
  const builder = await openStage(page);
  await builder.addObject('plate');
  const plateCenter = await getCenter(page.getByTestId('selection-ring'));
  await builder.addObject('ring');
  const tile = page.getByRole('button', { name: `Add ${getObjectName('sphere')}` });

  const touch = await startTouch(page, [await getCenter(tile)]);
  await touch.moveTo([plateCenter]);
  // The finger rests before it lifts: Chromium ignores the first tap after a fling.
  await touch.moveTo([plateCenter]);
  await touch.release();

  expect(await readJoins(page)).toEqual(
    getExpectedJoins([
      ['plate', null],
      ['ring', 'plate'],
      ['sphere', 'plate'],
    ]),
  );
});

test('orbits the figure when a drag starts in empty space', async ({ page }) => {
  const builder = await openStage(page);
  await builder.addObject('sphere');
  await builder.dragPart(90, 0);

  await dragTouch(page, { x: 20, y: 140 }, { x: 370, y: 140 });

  const screenCenterX = page.viewportSize()!.width / 2;
  await expect
    .poll(async () => (await getCenter(page.getByTestId('selection-ring'))).x)
    .toBeLessThan(screenCenterX - 60);
});

test('joins parts in AR with the gestures of the stage', async ({ page }) => {
  await openApp(page, 'all_collected', { url: '/workshop' });
  await tapButton(page, 'Build here');
  const builder = createFigureBuilder(page);
  await builder.addObject('pebble');
  const pebbleCenter = await getCenter(page.getByTestId('selection-ring'));
  await builder.addObject('bottle');
  await builder.addObject('sphere');

  await dragTouch(page, await getCenter(page.getByTestId('selection-ring')), pebbleCenter);

  expect(await readJoins(page)).toMatchObject(getExpectedJoins([['sphere', 'pebble']]));
});
