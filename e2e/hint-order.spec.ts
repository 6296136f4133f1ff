import type { Page } from '@playwright/test';

import content from '../content/generated/content.json';
import { expect, openApp, tapButton, test } from './support/test';
import { dragTouch, getCenter, startTouch } from './support/touch';

const { objects } = content;

function getHandleCenter(page: Page, defaultIndex: number) {
  return getCenter(page.getByRole('slider').nth(defaultIndex));
}

/** The default indices of the first four rows in layout order, which TalkBack follows. */
function getLeadingRowIndices(page: Page) {
  return page.getByRole('slider').evaluateAll((handles) =>
    handles
      .map((handle, index) => ({ index, top: handle.getBoundingClientRect().top }))
      .sort((first, second) => first.top - second.top)
      .slice(0, 4)
      .map(({ index }) => index),
  );
}

// From Home, because the preview lays out its first frame for a window of width 0.
test.beforeEach(async ({ page }) => {
  await openApp(page, 'nothing_found');
  await tapButton(page, 'Change order');
});

test('makes an object next by dragging its row to the top', async ({ page }) => {
  const handles = page.getByRole('slider');

  await dragTouch(page, await getCenter(handles.nth(2)), await getCenter(handles.nth(0)));
  await tapButton(page, 'Back');

  await expect(page.getByText(objects[2].hintEn)).toBeVisible();
});

test('shows the saved order after a drop and "Make next"', async ({ page }) => {
  await dragTouch(page, await getHandleCenter(page, 2), await getHandleCenter(page, 0));

  await tapButton(page, `Make next: ${objects[3].clueEn}`);

  await expect.poll(() => getLeadingRowIndices(page)).toEqual([3, 2, 0, 1]);
});

test('ignores a second finger on another row', async ({ page }) => {
  const [first, second, fifth, eighth] = await Promise.all(
    [0, 1, 4, 7].map((index) => getHandleCenter(page, index)),
  );
  const touch = await startTouch(page, [first, fifth]);

  await touch.moveTo([second, eighth]);
  await touch.release();

  await expect.poll(() => getLeadingRowIndices(page)).toEqual([1, 0, 2, 3]);
});

test('keeps a held row in position while a second finger drags another handle', async ({
  page,
}) => {
  const [third, fifth, eighth] = await Promise.all(
    [2, 4, 7].map((index) => getHandleCenter(page, index)),
  );
  const touch = await startTouch(page, [third, fifth]);

  await touch.moveTo([third, eighth]);

  expect([await getHandleCenter(page, 2), await getHandleCenter(page, 4)]).toEqual([third, fifth]);
});

test('follows a row to the top after "Make next"', async ({ page }) => {
  await tapButton(page, `Make next: ${objects[11].clueEn}`);

  await expect(page.getByText(objects[0].clueEn)).toBeInViewport();
});

test('scrolls while a row is held at the bottom edge', async ({ page }) => {
  const start = await getHandleCenter(page, 0);

  const touch = await startTouch(page, [start]);
  await touch.moveTo([{ x: start.x, y: 830 }]);

  await expect(page.getByText(objects[11].clueEn)).toBeInViewport();
});
