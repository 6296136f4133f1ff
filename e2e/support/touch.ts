import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts one finger on each of `startPoints` and keeps them down until `release`. */
export async function startTouch(page: Page, startPoints: Point[]) {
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
