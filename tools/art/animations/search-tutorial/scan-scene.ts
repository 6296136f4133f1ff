import sharp from 'sharp';

import { colorTokens } from '@/constants/colors';
import { renderTerrazzoSvg } from '@/tools/content/markers/terrazzo';

import type { Scene, SceneNode, Sprite } from '../../lottie/encode-animation';
import {
  createFill,
  createPath,
  createRectangle,
  createStroke,
  groupShapes,
  type Shape,
} from '../../lottie/shapes';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { BIRD } from '../../pictures/figures';
import { assembleFigure } from '../../sculptures/assemble-figure';
import {
  createCard,
  createCheckBadge,
  createFade,
  createPlinth,
  createPop,
  createSparkle,
  createTutorialScene,
} from '../scene-elements';
import { renderFigureNode } from '../sprites';

const PLAQUE_SIZE = 150;
const WALL_COLOR = '#4F675E';

/** The seed is no sculpture's id, so a second phone cannot scan this pattern. */
async function renderPlaque(birdSprite: Sprite): Promise<SceneNode> {
  const sizePx = 200;
  const svg = Buffer.from(renderTerrazzoSvg('tutorial plaque', sizePx));
  const webp = await sharp(svg).webp({ quality: 40, smartSubsample: true }).toBuffer();
  return {
    shapes: createCard(PLAQUE_SIZE + 10, PLAQUE_SIZE + 10, 6),
    children: [
      { sprite: { webp, widthPx: sizePx, heightPx: sizePx, pixelsPerUnit: sizePx / PLAQUE_SIZE } },
      {
        shapes: [
          groupShapes(
            createRectangle(76, 92, 6),
            createStroke(colorTokens.card, 3),
            createFill(WALL_COLOR),
          ),
        ],
      },
      { sprite: birdSprite, scale: 0.4 },
    ],
  };
}

/** As the phone comes closer, `plaque` grows on its screen until it fills the frame. */
function createScanningPhone(plaque: SceneNode): SceneNode {
  const corners = [-1, 1].flatMap((x) =>
    [-1, 1].map((y) =>
      createPath([
        [90 * x, 60 * y],
        [90 * x, 90 * y],
        [60 * x, 90 * y],
      ]),
    ),
  );
  const createFrame = (color: string): Shape => groupShapes(...corners, createStroke(color, 6));
  return {
    position: { 8: [278, 276], 44: [272, 288], 106: [272, 288], 119: [278, 276] },
    rotation: { 8: 4, 44: 0, 106: 0, 119: 4 },
    shapes: [
      groupShapes(
        createRectangle(212, 372, 32),
        createStroke(colorTokens.text, 9),
        createFill(WALL_COLOR),
      ),
      groupShapes(createRectangle(56, 14, 7, [0, -166]), createFill(colorTokens.text)),
      createFrame(colorTokens.card),
    ],
    children: [
      { ...plaque, scale: { 8: 0.34, 44: 1, 106: 1, 119: 0.34 } },
      { opacity: createFade(40, 110), shapes: [createFrame(colorTokens.gold)] },
      createCheckBadge([0, 128], createPop(52, 110)),
    ],
  };
}

export async function createScanScene(renderer: FigureRenderer): Promise<Scene> {
  const bird = await renderFigureNode(renderer, assembleFigure(BIRD), 2);
  const plaque = await renderPlaque(bird.sprite);
  return createTutorialScene([
    {
      position: [98, 236],
      shapes: createPlinth(108, 194),
      children: [bird, { ...plaque, position: [0, 70], scale: 0.4 }],
    },
    createScanningPhone(plaque),
    createSparkle([350, 58], 19, createPop(52, 110)),
    createSparkle([296, 44], 11, createPop(56, 108)),
  ]);
}
