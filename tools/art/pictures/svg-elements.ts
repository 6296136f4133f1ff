import sharp, { type Sharp } from 'sharp';

import { colorTokens, gradients } from '@/constants/colors';

import type { FigureRenderer } from '../photo/figure-renderer';
import { assembleFigure } from '../sculptures/assemble-figure';
import type { Composition } from '../sculptures/composition';
import { renderCutout, type CutoutOptions } from './cutout';

const SUPERSAMPLING_FACTOR = 1.6;

/** A square of side `size` around (`x`, `y`), in pixels. */
interface FigurePlacement extends CutoutOptions {
  x: number;
  y: number;
  size: number;
  rotationDegrees?: number;
}

export async function drawFigure(
  renderer: FigureRenderer,
  composition: Composition,
  { x, y, size, rotationDegrees = 0, ...options }: FigurePlacement,
): Promise<string> {
  const sizePx = Math.round(size * SUPERSAMPLING_FACTOR);
  const png = await renderCutout(renderer, assembleFigure(composition), sizePx, options);
  return `<image x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}"
    transform="rotate(${rotationDegrees} ${x} ${y})"
    href="data:image/png;base64,${png.toString('base64')}"/>`;
}

export function drawSparkle(x: number, y: number, radius: number): string {
  return `<path transform="translate(${x} ${y}) scale(${radius})" fill="url(#gold)"
    d="M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1Z"/>`;
}

export function drawGlow(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow)"/>`;
}

/** `elements` may fill with `url(#gold)`, `url(#glow)` and `url(#graphite)`. */
export function rasterizeSvg(widthPx: number, heightPx: number, elements: string[]): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPx}" height="${heightPx}">
    <linearGradient id="gold" x2="1" y2="1">
      <stop stop-color="${gradients.gold[0]}"/><stop offset="1" stop-color="${gradients.gold[1]}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${colorTokens.goldLight}" stop-opacity=".6"/>
      <stop offset=".6" stop-color="${colorTokens.goldLight}" stop-opacity=".18"/>
      <stop offset="1" stop-color="${colorTokens.goldLight}" stop-opacity="0"/>
    </radialGradient>
    <radialGradient id="graphite" cy=".42" r=".72">
      <stop stop-color="${gradients.presentation[0]}"/>
      <stop offset="1" stop-color="${gradients.presentation[1]}"/>
    </radialGradient>
    ${elements.join('')}
  </svg>`;
  return sharp(Buffer.from(svg));
}
