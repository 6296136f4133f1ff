import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode, Sprite } from '../../lottie/encode-animation';
import {
  createEllipse,
  createFill,
  createPath,
  createRectangle,
  createStroke,
  groupShapes,
} from '../../lottie/shapes';
import type { CutoutRenderer } from '../../pictures/cutout-renderer';
import { applyMaterial, KING } from '../../pictures/figures';
import { assembleFigure } from '../../sculptures/assemble-figure';
import {
  createCard,
  createGlow,
  createPlinth,
  createSparkle,
  createTutorialScene,
  popBetween,
  showBetween,
} from '../scene-elements';
import { renderFigureNode, renderObjectSprite } from '../sprites';
import { renderBird } from './bird';

function createHintCard(silhouette: Sprite): SceneNode {
  return {
    position: [146, 424],
    rotation: -4,
    scale: { 2: 1, 9: 1.06, 18: 1 },
    shapes: [
      ...createCard(244, 104, 22),
      groupShapes(createRectangle(80, 80, 15, [-70, 0]), createFill(colorTokens.tile)),
      groupShapes(
        createPath([
          [-12, -24],
          [38, -24],
        ]),
        createStroke(colorTokens.gold, 8),
      ),
      groupShapes(
        createPath([
          [-12, 0],
          [98, 0],
        ]),
        createPath([
          [-12, 22],
          [68, 22],
        ]),
        createStroke(colorTokens.silhouette, 9),
      ),
    ],
    children: [{ sprite: silhouette, position: [-70, 0] }],
  };
}

function createFootprint(index: number): SceneNode {
  const side = index % 2 === 0 ? -1 : 1;
  return {
    position: [78 + 23 * index + 3 * side, 346 - 7 * index + 8 * side],
    rotation: -17,
    opacity: showBetween(10 + 5 * index, 112),
    shapes: [
      groupShapes(
        createEllipse(17, 11, [5, 0]),
        createEllipse(8, 9, [-9, 0]),
        createFill(colorTokens.gold),
      ),
    ],
  };
}

/** Footprints lead from the silhouette on a hint card to the sculpture that hides the object. */
export async function createHintScene(renderer: CutoutRenderer): Promise<Scene> {
  const { body, tail, shell } = await renderBird(renderer, 2.2);
  const kingParts = assembleFigure(applyMaterial(KING, 'patina'), renderer.getGeometry);
  const king = await renderFigureNode(renderer, kingParts, 1.25);
  const silhouette = await renderObjectSprite(renderer, 'scallop_shell', 60, {
    silhouetteColor: colorTokens.text,
  });
  const glowingShell = {
    position: shell.position,
    opacity: showBetween(42, 114),
    shapes: [createGlow(68)],
    children: [{ sprite: shell.sprite }],
  };
  return createTutorialScene([
    { position: [72, 186], shapes: createPlinth(68, 62), children: [king] },
    { position: [292, 244], shapes: createPlinth(116, 84), children: [tail, glowingShell, body] },
    ...Array.from({ length: 6 }, (_, index) => createFootprint(index)),
    createHintCard(silhouette),
    createSparkle([226, 66], 15, popBetween(46, 110)),
    createSparkle([176, 170], 10, popBetween(50, 106)),
  ]);
}
