import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;
/** `pauseAt` rejects a time that has passed when the call arrives. */
const CLOCK_PAUSE_DELAY_MS = 30_000;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** A locator's `tap` waits for this by itself; a touch at coordinates does not. */
async function waitForDoubleTapWindow(page: Page) {
  await page.getByTestId('double-tap-blocker').waitFor({ state: 'detached' });
}

export async function tapPoint(page: Page, { x, y }: Point) {
  await waitForDoubleTapWindow(page);
  await page.touchscreen.tap(x, y);
}

/**
 * Taps the centre of `locator` twice, whatever lies there at the second tap. Requires
 * `page.clock.install`, so that `intervalMs` holds however busy the machine is.
 */
export async function doubleTap(locator: Locator, intervalMs: number) {
  const page = locator.page();
  await waitForDoubleTapWindow(page);
  await locator.tap({ trial: true });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + CLOCK_PAUSE_DELAY_MS);
  await page.clock.runFor(1000);
  const { x, y } = await getCenter(locator);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(intervalMs);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
  await page.clock.resume();
}

/** Puts one finger on each of `startPoints` and keeps them down until `release`. */
export async function startTouch(page: Page, startPoints: Point[]) {
  await waitForDoubleTapWindow(page);
  const session = await page.context().newCDPSession(page);
  let currentPoints = startPoints;

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }

  async function moveTo(endPoints: Point[]) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = currentPoints.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) * fraction,
        y: y + (endPoints[index].y - y) * fraction,
      }));
      await dispatchTouch('touchMove', points);
    }
    currentPoints = endPoints;
  }

  async function release() {
    await dispatchTouch('touchEnd', []);
    await session.detach();
  }

  await dispatchTouch('touchStart', startPoints);
  return { moveTo, release };
}

export async function dragTouch(page: Page, from: Point, to: Point) {
  const touch = await startTouch(page, [from]);
  await touch.moveTo([to]);
  await touch.release();
}
