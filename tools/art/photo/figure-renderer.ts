import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { findChromiumPath } from '@/tools/find-chromium';

import type { FigureView } from './figure-view';
import { readMeshes, readTextureUrls } from './source-assets';

/** Resolves to a PNG with a transparent background, framed around the figure. */
export type RenderFigure = (view: FigureView) => Promise<Buffer>;

async function bundleBrowserEntry(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'browser-entry.ts')],
    bundle: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('\n');
}

/** Keeps one headless Chromium open while `runTask` renders the models in content/source. */
export async function runWithFigureRenderer<Result>(
  runTask: (renderFigure: RenderFigure) => Promise<Result>,
): Promise<Result> {
  // Software rendering keeps the images independent of the graphics card.
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--enable-unsafe-swiftshader'],
  });
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: await bundleBrowserEntry() });
    // Playwright serialises a long array far more slowly than a JSON string.
    await page.evaluate(
      ({ meshJson, textureUrls }) => window.figureApi.loadAssets(JSON.parse(meshJson), textureUrls),
      { meshJson: JSON.stringify(await readMeshes()), textureUrls: await readTextureUrls() },
    );
    return await runTask(async (view) => {
      const dataUrl = await page.evaluate((value) => window.figureApi.drawFigure(value), view);
      return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
    });
  } finally {
    await browser.close();
  }
}
