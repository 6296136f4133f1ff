import path from 'node:path';

import { colorTokens } from '@/constants/colors';
import { convertImage } from '@/tools/content/images/convert-image';

import type { Scene, SceneNode, Sprite } from '../../lottie/encode-animation';
import {
  createEllipse,
  createFill,
  createPath,
  createStroke,
  groupShapes,
} from '../../lottie/shapes';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { applyMaterial, KING, SILHOUETTE_COLOR } from '../../pictures/figures';
import { SOURCE_DIRECTORY } from '../../sample-source';
import { assembleFigure } from '../../sculptures/assemble-figure';
import {
  createCard,
  createFade,
  createGlow,
  createPlinth,
  createPop,
  createSparkle,
  createTutorialScene,
} from '../scene-elements';
import { renderFigureNode } from '../sprites';
import { renderBird } from './bird';

const CLOSE_UP_SIZE = 104;
const CLOSE_UP_SIZE_PX = 176;
const TAIL_REGION = { x: 0.26, y: 0.48, radius: 0.16 };

async function renderCloseUp(): Promise<Sprite> {
  const roundedMask = Buffer.from(
    `<svg width="${CLOSE_UP_SIZE_PX}" height="${CLOSE_UP_SIZE_PX}"><rect width="100%" height="100%" rx="14%"/></svg>`,
  );
  const webp = await convertImage(
    path.join(SOURCE_DIRECTORY, 'photos/shore_bird.jpg'),
    CLOSE_UP_SIZE_PX,
    (image) => image.composite([{ input: roundedMask, blend: 'dest-in' }]).webp({ quality: 70 }),
    { cropRegion: TAIL_REGION },
  );
  return {
    webp,
    widthPx: CLOSE_UP_SIZE_PX,
    heightPx: CLOSE_UP_SIZE_PX,
    pixelsPerUnit: CLOSE_UP_SIZE_PX / CLOSE_UP_SIZE,
  };
}

function createHintCard(closeUp: Sprite): SceneNode {
  return {
    position: [156, 426],
    rotation: -4,
    scale: { 2: 1, 9: 1.06, 18: 1 },
    shapes: [
      ...createCard(264, 124, 22),
      groupShapes(
        createPath([
          [2, -24],
          [52, -24],
        ]),
        createStroke(colorTokens.gold, 8),
      ),
      groupShapes(
        createPath([
          [2, 0],
          [110, 0],
        ]),
        createPath([
          [2, 22],
          [80, 22],
        ]),
        createStroke(SILHOUETTE_COLOR, 9),
      ),
    ],
    children: [{ sprite: closeUp, position: [-70, 0] }],
  };
}

function createFootprint(index: number): SceneNode {
  const side = index % 2 === 0 ? -1 : 1;
  return {
    position: [78 + 23 * index + 3 * side, 342 - 7 * index + 8 * side],
    rotation: -17,
    opacity: createFade(10 + 5 * index, 112),
    shapes: [
      groupShapes(
        createEllipse(17, 11, [5, 0]),
        createEllipse(8, 9, [-9, 0]),
        createFill(colorTokens.gold),
      ),
    ],
  };
}

/** Footprints lead from the close-up on a hint card to the sculpture that hides the object. */
export async function createHintScene(renderer: FigureRenderer): Promise<Scene> {
  const { body, tail } = await renderBird(renderer, 2.2);
  const kingParts = assembleFigure(applyMaterial(KING, 'patina'));
  const king = await renderFigureNode(renderer, kingParts, 1.25);
  const glow = { position: tail.position, opacity: createFade(42, 114), shapes: [createGlow(72)] };
  return createTutorialScene([
    { position: [72, 186], shapes: createPlinth(68, 62), children: [king] },
    { position: [292, 244], shapes: createPlinth(116, 84), children: [glow, tail, body] },
    ...Array.from({ length: 6 }, (_, index) => createFootprint(index)),
    createHintCard(await renderCloseUp()),
    createSparkle([226, 66], 15, createPop(46, 110)),
    createSparkle([176, 170], 10, createPop(50, 106)),
  ]);
}
