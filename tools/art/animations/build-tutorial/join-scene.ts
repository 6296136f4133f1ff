import { colorTokens } from '@/constants/colors';

import type { Scene } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import { createEllipse, createFill, createStroke, groupShapes } from '../../lottie/shapes';
import type { CutoutRenderer } from '../../pictures/cutout-renderer';
import { BOTTLE_KING } from '../../pictures/figures';
import { assembleFigure } from '../../sculptures/assemble-figure';
import { createHand } from '../hand';
import {
  createGlow,
  createPlinth,
  createSparkle,
  createTrail,
  createTutorialScene,
  popBetween,
  showBetween,
} from '../scene-elements';
import { renderFigureNode } from '../sprites';
import { createSelectionRing } from './workshop-elements';

/** The crown is dragged onto the head, where a gold dot marks the joint. */
export async function createJoinScene(renderer: CutoutRenderer): Promise<Scene> {
  const parts = assembleFigure(BOTTLE_KING, renderer.getGeometry);
  const body = await renderFigureNode(renderer, parts.slice(0, -1), 4.8);
  const crown = await renderFigureNode(renderer, parts.slice(-1), 4.8);
  const joint: Point = [0, -243];
  const start: Point = [148, -96];
  const getGripPoint = ([x, y]: Point): Point => [x + 52, y + 24];
  return createTutorialScene([
    {
      position: { 20: [122, 432], 46: [186, 432], 104: [186, 432], 119: [122, 432] },
      shapes: createPlinth(210, 20),
      children: [
        body,
        createTrail(
          [
            [160, -70],
            [158, -140],
            [132, -196],
          ],
          showBetween(36, 100),
        ),
        {
          position: { 20: start, 46: crown.position },
          opacity: showBetween(0, 118),
          children: [
            { sprite: crown.sprite },
            { opacity: showBetween(14, 100), shapes: [createSelectionRing(186)] },
          ],
        },
        {
          position: joint,
          scale: popBetween(44, 104),
          shapes: [
            createGlow(36),
            groupShapes(
              createEllipse(22),
              createStroke(colorTokens.card, 4),
              createFill(colorTokens.gold),
            ),
          ],
        },
        createSparkle([-108, -232], 16, popBetween(47, 100)),
        createSparkle([124, -376], 12, popBetween(50, 96)),
        createHand(
          { 20: getGripPoint(start), 46: getGripPoint(crown.position) },
          showBetween(4, 88),
          [[16, 68]],
        ),
      ],
    },
  ]);
}
