import type { Page } from '@playwright/test';
import sharp from 'sharp';

import content from '../../content/generated/content.json';
import { getById } from '../../domain/content';
import { tapButton } from './test';
import { dragTouch, getCenter, startTouch, type Point } from './touch';

const DROP_ERROR = 10;
/** Successive drops miss their targets in directions that are this far apart. */
const GOLDEN_ANGLE_RAD = 2.4;
/** Leaves out the controls around the figure. In points. */
const FIGURE_MARGINS = { side: 70, top: 64, bottom: 30 };
/** A row or column with fewer matching pixels is noise, or a thin part. */
const MIN_RUN_LENGTH = 8;

const COLOR_TESTS = {
  grey: (red: number, green: number, blue: number) =>
    Math.max(red, green, blue) < 150 &&
    blue >= red &&
    blue - red < 25 &&
    Math.abs(green - red) < 15,
  blue: (red: number, green: number, blue: number) => blue > 1.8 * red && blue > 1.3 * green,
};

export function getObjectName(objectId: string) {
  return getById(content.objects, objectId).nameEn;
}

/** Returns a screenshot once two in a row are equal, so that the figure has settled. */
async function captureSettledScreen(page: Page) {
  let previousImage = await page.screenshot();
  for (;;) {
    await page.waitForTimeout(100);
    const image = await page.screenshot();
    if (image.equals(previousImage)) {
      return image;
    }
    previousImage = image;
  }
}

/** Operates the Workshop by touch alone, from what the screen shows, and counts the gestures. */
export function createFigureBuilder(page: Page) {
  let gestureCount = 0;
  let dropCount = 0;

  /** Swipes the tray until the object is on the screen, and returns the centre of its tile. */
  async function findTile(objectId: string) {
    const { width } = page.viewportSize()!;
    const tile = page.getByRole('button', { name: `Add ${getObjectName(objectId)}`, exact: true });
    let center = await getCenter(tile);
    while (center.x < 10 || center.x > width - 10) {
      const startX = center.x < 10 ? 10 : width - 10;
      gestureCount++;
      await dragTouch(page, { x: startX, y: center.y }, { x: width - startX, y: center.y });
      await captureSettledScreen(page);
      center = await getCenter(tile);
    }
    return center;
  }

  return {
    getGestureCount: () => gestureCount,

    async tapControl(role: 'button' | 'switch', name: string) {
      gestureCount++;
      await page.getByRole(role, { name, exact: true }).tap();
    },

    /**
     * Drags an object out of the tray and drops it DROP_ERROR points from its target. `fraction`
     * locates the target in the box around the figure's pixels of `color`.
     */
    async dropObject(objectId: string, color: keyof typeof COLOR_TESTS, fraction: Point) {
      const tileCenter = await findTile(objectId);
      const box = await findColorBox(page, color);
      const errorAngle = GOLDEN_ANGLE_RAD * dropCount++;
      const point = {
        x: box.x + fraction.x * box.width + DROP_ERROR * Math.cos(errorAngle),
        y: box.y + fraction.y * box.height + DROP_ERROR * Math.sin(errorAngle),
      };
      gestureCount++;
      const touch = await startTouch(page, [tileCenter]);
      await touch.moveTo([{ x: tileCenter.x, y: tileCenter.y - 60 }]);
      await touch.moveTo([point]);
      // The finger rests before it lifts: Chromium ignores the first tap after a fling.
      await touch.moveTo([point]);
      await touch.release();
    },
  };
}

/** Returns the box around the largest area of `color` in the figure's area. */
export async function findColorBox(page: Page, color: keyof typeof COLOR_TESTS) {
  const image = await captureSettledScreen(page);
  const area = (await page.getByTestId('figure-area').boundingBox())!;
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const columnCounts = new Array<number>(info.width).fill(0);
  const rowCounts = new Array<number>(info.height).fill(0);

  const { side, top, bottom } = FIGURE_MARGINS;
  for (let y = Math.round(area.y + top); y < area.y + area.height - bottom; y++) {
    for (let x = Math.round(area.x + side); x < area.x + area.width - side; x++) {
      const offset = (y * info.width + x) * info.channels;
      if (COLOR_TESTS[color](data[offset], data[offset + 1], data[offset + 2])) {
        columnCounts[x]++;
        rowCounts[y]++;
      }
    }
  }

  const [x, width] = findMainRun(columnCounts);
  const [y, height] = findMainRun(rowCounts);
  return { x, y, width, height };
}

/** Returns the start and length of the run around the highest count, which excludes dark outlines. */
function findMainRun(counts: number[]) {
  const peakIndex = counts.indexOf(Math.max(...counts));
  const isGap = (count: number) => count < MIN_RUN_LENGTH;
  const startIndex = counts.slice(0, peakIndex).findLastIndex(isGap) + 1;
  return [startIndex, counts.slice(startIndex).findIndex(isGap) - 1];
}

/** Reads every part's name and join from the parts list. */
export async function readJoins(page: Page) {
  await tapButton(page, 'Parts');
  const tiles = page.getByRole('radiogroup', { name: 'Parts' }).getByRole('radio');
  await tiles.first().waitFor();
  const joins: Record<string, string> = {};
  for (const tile of await tiles.all()) {
    const name = (await tile.getAttribute('aria-label'))!;
    await tile.tap();
    await page.getByRole('heading', { name, exact: true }).waitFor();
    joins[name] = await page.getByText(/^(Joined to|Not joined)/).innerText();
  }
  await tapButton(page, 'Done');
  return joins;
}
