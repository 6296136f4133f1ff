import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { createHand, createTapRipple } from '../hand';
import {
  createFade,
  createHighlight,
  createPlinth,
  createPop,
  createSparkle,
  createTrail,
  createTutorialScene,
} from '../scene-elements';
import { createJointDot, mirrorNode, renderKing, SHOULDER } from './king';
import { createIcon, createTray, getTilePosition, PLINTH_POSITION } from './workshop-elements';

const MIRROR_BUTTON_INDEX = 2;

/** Parts, Duplicate, Mirror and Delete. */
// prettier-ignore
const ACTION_ICONS: Point[][][] = [
  [-10, 0, 10].flatMap((y): Point[][] => [[[-14, y], [-13, y]], [[-5, y], [14, y]]]),
  [[[-6, -6], [14, -6], [14, 14], [-6, 14], [-6, -6]], [[-14, 6], [-14, -14], [6, -14]]],
  [[[-16, -9], [16, -9]], [[8, -17], [16, -9], [8, -1]], [[16, 9], [-16, 9]], [[-8, 1], [-16, 9], [-8, 17]]],
  [[[-14, -9], [14, -9]], [[-10, -9], [-8, 15], [8, 15], [10, -9]], [[-4, -9], [-4, -15], [4, -15], [4, -9]]],
];

function createActionButtons(): SceneNode[] {
  return ACTION_ICONS.map((lines, index) => ({
    position: getTilePosition(index),
    shapes:
      index === MIRROR_BUTTON_INDEX
        ? [createHighlight(72, 16), createIcon(lines)]
        : [createIcon(lines, colorTokens.textSecondary)],
  }));
}

/** A tap on Mirror gives the figure its second arm. */
export async function createMirrorScene(renderer: FigureRenderer): Promise<Scene> {
  const { body, arm, head, crown } = await renderKing(renderer);
  const [buttonX, buttonY] = getTilePosition(MIRROR_BUTTON_INDEX);
  return createTutorialScene([
    {
      position: PLINTH_POSITION,
      shapes: createPlinth(180, 16),
      children: [
        createTrail(
          [
            [0, -334],
            [0, -260],
          ],
          createFade(26, 112),
        ),
        { position: SHOULDER, children: [arm] },
        mirrorNode({ position: SHOULDER, scale: createPop(34, 116), children: [arm] }),
        body,
        head,
        crown,
        createJointDot(),
        mirrorNode(createJointDot(createPop(32, 116))),
      ],
    },
    createTray(),
    ...createActionButtons(),
    createTapRipple([buttonX, buttonY], 28),
    createSparkle([340, 104], 19, createPop(40, 108)),
    createSparkle([338, 196], 11, createPop(45, 104)),
    createHand(
      { 4: [buttonX + 56, buttonY - 50], 22: [buttonX + 20, buttonY - 10] },
      createFade(2, 56),
      [[28, 32]],
    ),
  ]);
}
