import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import {
  createEllipse,
  createPath,
  createStroke,
  createTrim,
  groupShapes,
} from '../../lottie/shapes';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { applyMaterial, KING, SILHOUETTE_COLOR } from '../../pictures/figures';
import { assembleFigure } from '../../sculptures/assemble-figure';
import { createHand } from '../hand';
import {
  createCard,
  createFade,
  createPlinth,
  createPop,
  createSparkle,
  createTutorialScene,
} from '../scene-elements';
import { renderFigureNode, renderObjectSprite } from '../sprites';
import { createTray, getTilePosition } from './workshop-elements';

// prettier-ignore
const SIGNATURE: Point[] = [
  [-58, 4], [-36, -12], [-27, -29], [-38, -20], [-46, 10], [-24, -14], [-22, 5], [-9, -8], [-6, 4],
  [5, -6], [9, 3], [26, -6], [30, -18], [21, -10], [30, 2], [58, -6],
];

function createSignedLabel(): SceneNode {
  return {
    position: [302, 318],
    rotation: -4,
    opacity: createFade(26, 116),
    shapes: [
      ...createCard(152, 84, 8),
      groupShapes(
        createPath([
          [-56, 26],
          [14, 26],
        ]),
        createStroke(SILHOUETTE_COLOR, 6),
      ),
      groupShapes(
        createPath(SIGNATURE, 0.2),
        createTrim({ 32: 0, 64: 1 }),
        createStroke(colorTokens.text, 2.6),
      ),
    ],
  };
}

/** A tap on a swatch changes the king's surface to bronze, then the label is signed. */
export async function createFinishScene(renderer: FigureRenderer): Promise<Scene> {
  const king = await renderFigureNode(renderer, assembleFigure(KING), 3.05);
  const bronzeParts = assembleFigure(applyMaterial(KING, 'bronze'));
  const bronzeKing = await renderFigureNode(renderer, bronzeParts, 3.05);
  const swatches: SceneNode[] = [];
  for (const [index, material] of (['patina', 'bronze', 'wood', 'blue'] as const).entries()) {
    const sprite = await renderObjectSprite(renderer, 'sphere', 56, { material });
    swatches.push({ sprite, position: getTilePosition(index) });
  }
  const [swatchX, swatchY] = getTilePosition(1);
  return createTutorialScene([
    {
      position: [152, 334],
      shapes: createPlinth(190, 16),
      children: [
        { ...king, opacity: { 24: 1, 26: 0, 108: 0, 110: 1 } },
        { ...bronzeKing, opacity: createFade(18, 117) },
      ],
    },
    createTray(),
    ...swatches,
    {
      position: [swatchX, swatchY],
      opacity: createFade(15, 117),
      shapes: [groupShapes(createEllipse(68), createStroke(colorTokens.text, 3))],
    },
    createSignedLabel(),
    createSparkle([262, 84], 20, createPop(22, 108)),
    createSparkle([304, 142], 11, createPop(26, 104)),
    createSparkle([52, 232], 13, createPop(30, 110)),
    createHand(
      { 0: [swatchX + 50, swatchY - 20], 12: [swatchX + 6, swatchY - 6] },
      createFade(0, 38),
      [[16, 19]],
    ),
  ]);
}
