import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { MAX_PART_COUNT } from '../domain/creation';
import { countUpcomingFrames, readWebglCounters } from './support/restrict-webgl';
import { expect, openApp, test } from './support/test';

async function openFullFigure(page: Page, url: string) {
  await openApp(page, 'with_creations', { url, hasFullCreations: true, isArSupported: false });
  await expect
    .poll(async () => (await readWebglCounters(page)).maxDrawCallCount)
    .toBeGreaterThanOrEqual(MAX_PART_COUNT);
}

async function readThumbnail(page: Page) {
  const bytes = await page
    .locator('img[src^="blob:"]')
    .evaluate(async (image: HTMLImageElement) => {
      const response = await fetch(image.src);
      return [...new Uint8Array(await response.arrayBuffer())];
    });
  return Buffer.from(bytes);
}

test('the stage draws 40 parts in at most 50 draw calls', async ({ page }) => {
  await openFullFigure(page, '/workshop?creationId=creation-1');

  expect((await readWebglCounters(page)).maxDrawCallCount).toBeLessThanOrEqual(50);
});

for (const url of ['/workshop?creationId=creation-1', '/creation/creation-1']) {
  test(`${url} draws no frame while idle`, async ({ page }) => {
    await openFullFigure(page, url);

    await expect.poll(() => countUpcomingFrames(page)).toBe(0);
  });
}

test.describe('a thumbnail', () => {
  test.beforeEach(({ page }) =>
    openApp(page, 'all_collected', { url: '/studio', finishedCreationCount: 1 }),
  );

  test('is a PNG with a transparent top edge and the plinth at its bottom edge', async ({
    page,
  }) => {
    const image = sharp(await readThumbnail(page));

    const { format, width, height } = await image.metadata();
    const alphas = await image.extractChannel('alpha').raw().toBuffer();

    expect(format).toBe('png');
    expect(Math.max(...alphas.subarray(0, width))).toBe(0);
    expect(alphas[(height - 1) * width + width / 2]).toBe(255);
  });

  test('survives a reload without being rendered again', async ({ page }) => {
    const expectedPng = await readThumbnail(page);

    await page.goto('/studio');

    expect((await readThumbnail(page)).equals(expectedPng)).toBe(true);
    expect((await readWebglCounters(page)).frameCount).toBe(0);
  });
});
