import type { Page } from '@playwright/test';

import content from '../../content/generated/content.json';
import { getById } from '../../domain/content';
import { tapButton } from './test';
import { dragTouch, getCenter, startTouch, type Point } from './touch';

const PINCH_CENTER = { x: 170, y: 400 };

export function getObjectName(objectId: string) {
  return getById(content.objects, objectId).nameEn;
}

/** Operates the Workshop by touch alone, from what the screen shows, and counts the gestures. */
export function createFigureBuilder(page: Page) {
  let gestureCount = 0;

  const getMark = (testId: string) => getCenter(page.getByTestId(testId));

  /** Performs one gesture, then waits until the camera and the tray have come to rest. */
  async function perform(gesture: Promise<void>) {
    gestureCount++;
    await gesture;
    await page.evaluate(async () => {
      const readLayout = () =>
        JSON.stringify(
          [...document.querySelectorAll('[data-testid], button')].map((element) =>
            element.getBoundingClientRect(),
          ),
        );
      for (let stableFrameCount = 0; stableFrameCount < 6;) {
        const layout = readLayout();
        await new Promise(requestAnimationFrame);
        stableFrameCount = readLayout() === layout ? stableFrameCount + 1 : 0;
      }
    });
  }

  async function tapPoint({ x, y }: Point) {
    await perform(page.touchscreen.tap(x, y));
  }

  async function dragMark(testId: string, x: number, y: number) {
    const start = await getMark(testId);
    await perform(dragTouch(page, start, { x: start.x + x, y: start.y + y }));
  }

  return {
    getGestureCount: () => gestureCount,
    tapPoint,
    tapButton: (name: string) => perform(tapButton(page, name)),
    tapHandle: async (kind: 'rotate' | 'tilt') => tapPoint(await getMark(`${kind}-handle`)),

    /** Taps the object in the tray, after swiping the tray until the object is on the screen. */
    async addObject(objectId: string) {
      const name = getObjectName(objectId);
      const { width } = page.viewportSize()!;
      const tile = page.getByRole('button', { name: `Add ${name}`, exact: true });
      let center = await getCenter(tile);
      while (center.x < 10 || center.x > width - 10) {
        const startX = center.x < 10 ? 10 : width - 10;
        await perform(
          dragTouch(page, { x: startX, y: center.y }, { x: width - startX, y: center.y }),
        );
        center = await getCenter(tile);
      }
      await tapPoint(center);
    },

    /** Drags the selected part by `x` and `y` points. */
    dragPart: (x: number, y: number) => dragMark('selection-ring', x, y),

    /** Drags the rotate handle clockwise around the selected part. */
    async rotatePart(degrees: number) {
      const center = await getMark('selection-ring');
      const handle = await getMark('rotate-handle');
      const radius = Math.hypot(handle.x - center.x, handle.y - center.y);
      const angle =
        Math.atan2(handle.y - center.y, handle.x - center.x) + (degrees * Math.PI) / 180;
      const end = {
        x: center.x + radius * Math.cos(angle),
        y: center.y + radius * Math.sin(angle),
      };
      await perform(dragTouch(page, handle, end));
    },

    /** Drags the tilt handle by `x` and `y` points. */
    tiltPart: (x: number, y: number) => dragMark('tilt-handle', x, y),

    /** Pinches a part of scale 1 until the scale control shows `scale`. */
    async pinch(scale: number) {
      const getFingers = (offset: number) =>
        [-offset, offset].map((y) => ({ x: PINCH_CENTER.x, y: PINCH_CENTER.y + y }));
      const [startOffset, activeOffset] = scale < 1 ? [230, 180] : [70, 120];
      const touch = await startTouch(page, getFingers(startOffset));
      await touch.moveTo(getFingers(activeOffset));
      const activeScale = parseFloat(await page.getByText(/×$/).innerText());
      await touch.moveTo(getFingers((activeOffset * scale) / activeScale));
      await perform(touch.release());
    },
  };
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
