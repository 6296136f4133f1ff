import type { Sharp } from 'sharp';

import { runWithFigureRenderer } from '../photo/figure-renderer';
import { writeProjectFile } from '../write-project-file';
import { KING_HEAD } from './figures';
import { drawFigure, drawSparkle, rasterizeSvg } from './svg-elements';

const ICON_SIZE_PX = 1024;
const CENTER_PX = ICON_SIZE_PX / 2;
/** Android shows the central 72 of an adaptive icon's 108 dp, under a mask as small as a circle. */
const ADAPTIVE_SCALE = 0.64;
/** Android masks the splash image with a circle. */
const SPLASH_SCALE = 0.95;

// Android tints a themed icon by its alpha channel, so the face is redrawn as flat shapes.
const FLAT_HEAD = `
  <path d="M294 112C250 300 380 408 512 408S774 300 730 112C704 238 610 296 512 296S320 238 294 112Z"/>
  <g fill="none" stroke="black" stroke-linecap="round">
    <circle cx="512" cy="650" r="246" stroke-width="44"/>
    <circle cx="422" cy="606" r="60" stroke-width="24"/>
    <circle cx="602" cy="606" r="60" stroke-width="24"/>
    <path d="M430 764Q512 840 594 764" stroke-width="32"/>
  </g>
  <circle cx="422" cy="606" r="28"/>
  <circle cx="602" cy="606" r="28"/>
  <path d="M512 660l36 68h-72Z"/>`;

const SPARKLES = [drawSparkle(836, 392, 62), drawSparkle(178, 470, 38)];

function drawScaledIcon(head: string, scale: number): Sharp {
  const offset = CENTER_PX * (1 - scale);
  return rasterizeSvg(ICON_SIZE_PX, ICON_SIZE_PX, [
    `<g transform="translate(${offset} ${offset}) scale(${scale})">`,
    head,
    ...SPARKLES,
    '</g>',
  ]);
}

export function generateIcons(): Promise<void> {
  return runWithFigureRenderer(async (renderer) => {
    const head = await drawFigure(renderer, KING_HEAD, { x: CENTER_PX, y: CENTER_PX, size: 820 });
    const background = '<rect width="100%" height="100%" fill="url(#graphite)"/>';
    const icons = {
      // The App Store rejects an icon with an alpha channel.
      icon: rasterizeSvg(ICON_SIZE_PX, ICON_SIZE_PX, [background, head, ...SPARKLES]).removeAlpha(),
      adaptive_foreground: drawScaledIcon(head, ADAPTIVE_SCALE),
      adaptive_monochrome: drawScaledIcon(FLAT_HEAD, ADAPTIVE_SCALE).linear(0, 0),
      splash: drawScaledIcon(head, SPLASH_SCALE),
    };
    for (const [name, icon] of Object.entries(icons)) {
      const png = await icon.png({ compressionLevel: 9, adaptiveFiltering: true }).toBuffer();
      await writeProjectFile(`assets/app-icon/${name}.png`, png);
    }
  });
}
