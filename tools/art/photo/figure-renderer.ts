import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { findChromiumPath } from '@/tools/find-chromium';

import { SOURCE_DIRECTORY } from '../sample-source';
import type { FigureView } from './figure-view';
import { MATERIALS } from './materials';

export interface FigureRenderer {
  /** Resolves to a PNG with a transparent background, framed around the figure. */
  renderFigure(view: FigureView): Promise<Buffer>;
}

function readTextureUrls(): Record<string, string> {
  return Object.fromEntries(
    Object.values(MATERIALS).map(({ texture }) => {
      const base64 = readFileSync(path.join(SOURCE_DIRECTORY, `textures/${texture}.jpg`), 'base64');
      return [texture, `data:image/jpeg;base64,${base64}`];
    }),
  );
}

async function bundleBrowserEntry(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'browser-entry.ts')],
    bundle: true,
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('\n');
}

/** Keeps one headless Chromium open while `runTask` runs. */
export async function runWithFigureRenderer(
  runTask: (renderer: FigureRenderer) => Promise<void>,
): Promise<void> {
  // Software rendering keeps the images independent of the graphics card.
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--enable-unsafe-swiftshader'],
  });
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: await bundleBrowserEntry() });
    await page.evaluate((urls) => window.figureApi.loadMaterials(urls), readTextureUrls());
    await runTask({
      async renderFigure(view) {
        const dataUrl = await page.evaluate((value) => window.figureApi.drawFigure(value), view);
        return Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
      },
    });
  } finally {
    await browser.close();
  }
}
