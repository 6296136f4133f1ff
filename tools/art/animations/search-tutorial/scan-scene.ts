import sharp from 'sharp';

import { colorTokens } from '@/constants/colors';
import { renderTerrazzoSvg } from '@/tools/content/markers/terrazzo';

import type { Scene, SceneNode, Sprite } from '../../lottie/encode-animation';
import {
  createEllipse,
  createFill,
  createPath,
  createRectangle,
  createStroke,
  createTrim,
  groupShapes,
} from '../../lottie/shapes';
import type { CutoutRenderer } from '../../pictures/cutout-renderer';
import { BIRD } from '../../pictures/figures';
import { assembleFigure } from '../../sculptures/assemble-figure';
import {
  createCard,
  createCheckBadge,
  createPlinth,
  createSparkle,
  createTutorialScene,
  popBetween,
  showBetween,
} from '../scene-elements';
import { renderFigureNode } from '../sprites';

const PLAQUE_SIZE = 66;

/** The seed is no sculpture's id, so a second phone cannot scan this pattern. */
async function renderPlaqueSprite(): Promise<Sprite> {
  const sizePx = 112;
  const svg = Buffer.from(renderTerrazzoSvg('tutorial plaque', sizePx));
  const webp = await sharp(svg).webp({ quality: 40, smartSubsample: true }).toBuffer();
  return { webp, widthPx: sizePx, heightPx: sizePx, pixelsPerUnit: sizePx / PLAQUE_SIZE };
}

function createScanningPhone(): SceneNode {
  const corners = [-1, 1].flatMap((x) =>
    [-1, 1].map((y) =>
      createPath([
        [42 * x, 24 * y],
        [42 * x, 42 * y],
        [24 * x, 42 * y],
      ]),
    ),
  );
  return {
    position: { 0: [290, 356], 20: [186, 346], 30: [200, 352] },
    rotation: { 0: 12, 20: -5, 30: 0 },
    opacity: showBetween(0, 118),
    shapes: [
      groupShapes(
        createRectangle(156, 250, 26),
        createStroke(colorTokens.text, 8),
        createFill(colorTokens.card, 0.12),
      ),
      groupShapes(
        createPath([
          [-22, 112],
          [22, 112],
        ]),
        createStroke(colorTokens.text, 4),
      ),
    ],
    children: [
      {
        opacity: showBetween(0, 40),
        scale: { 16: 1.2, 30: 1 },
        shapes: [groupShapes(...corners, createStroke(colorTokens.gold, 6))],
      },
      {
        opacity: showBetween(32, 118),
        shapes: [
          groupShapes(createEllipse(118), createStroke(colorTokens.card, 9)),
          groupShapes(
            createEllipse(118),
            createTrim({ 38: 0, 82: 1 }),
            createStroke(colorTokens.gold, 8),
          ),
        ],
      },
      createCheckBadge([0, 62], popBetween(76, 118)),
    ],
  };
}

/** A phone settles on the plaque, and a ring fills while it holds still. */
export async function createScanScene(renderer: CutoutRenderer): Promise<Scene> {
  const bird = await renderFigureNode(renderer, assembleFigure(BIRD, renderer.getGeometry), 2.5);
  const plaque: SceneNode = {
    position: [0, 84],
    shapes: createCard(PLAQUE_SIZE + 8, PLAQUE_SIZE + 8, 4),
    children: [
      { sprite: await renderPlaqueSprite() },
      { shapes: [groupShapes(createRectangle(34, 36, 1), createFill(colorTokens.tile))] },
      { sprite: bird.sprite, scale: 0.125 },
    ],
  };
  return createTutorialScene([
    { position: [200, 268], shapes: createPlinth(186, 176), children: [bird, plaque] },
    createScanningPhone(),
    createSparkle([330, 296], 19, popBetween(78, 114)),
    createSparkle([70, 390], 13, popBetween(82, 112)),
  ]);
}
