import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import {
  createEllipse,
  createFill,
  createStroke,
  createTrim,
  groupShapes,
  type Shape,
} from '../../lottie/shapes';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { createHand, createTapRipple } from '../hand';
import {
  createArrow,
  createCard,
  createFade,
  createPlinth,
  createTutorialScene,
} from '../scene-elements';
import { createJointDot, renderKing, SHOULDER } from './king';
import { createIcon } from './workshop-elements';

const TURN_HANDLE_POSITION: Point = [52, 372];
const STEPPER_POSITION: Point = [350, 372];
const PLUS_POSITION: Point = [350, 340];

// prettier-ignore
const TURN_ICON: Shape[] = [
  groupShapes(createEllipse(26), createTrim(0.8), createStroke(colorTokens.text, 3)),
  createIcon([[[-18, 1], [-12.5, -6], [-6, 0]]]),
  groupShapes(createEllipse(7), createFill(colorTokens.gold)),
];
// prettier-ignore
const STEPPER_ICON = createIcon([[[-10, -32], [10, -32]], [[0, -42], [0, -22]], [[-10, 32], [10, 32]]]);

function createTurnHandle(): SceneNode {
  return {
    position: TURN_HANDLE_POSITION,
    shapes: [
      ...createCard(60, 60, 30),
      groupShapes(createEllipse(60), createStroke(colorTokens.gold, 3)),
      ...TURN_ICON,
    ],
  };
}

/** The plus button enlarges the arm, then a drag on the Turn handle swings it about its joint. */
export async function createTransformScene(renderer: FigureRenderer): Promise<Scene> {
  const { body, arm, head, crown } = await renderKing(renderer);
  const [handleX, handleY] = TURN_HANDLE_POSITION;
  const selectedArm: SceneNode = {
    position: SHOULDER,
    scale: { 12: 0.7, 16: 0.84, 22: 0.84, 26: 1, 108: 1, 119: 0.7 },
    rotation: { 46: 0, 66: -52, 88: 4, 100: 0 },
    children: [arm],
  };
  return createTutorialScene([
    {
      position: [214, 416],
      scale: 1.1,
      shapes: createPlinth(164, 16),
      children: [
        selectedArm,
        body,
        head,
        crown,
        createJointDot(),
        createArrow(
          [
            [-118, -248],
            [-154, -216],
            [-172, -172],
          ],
          createFade(40, 102),
        ),
      ],
    },
    createTurnHandle(),
    { position: STEPPER_POSITION, shapes: [...createCard(56, 128, 28), STEPPER_ICON] },
    createTapRipple(PLUS_POSITION, 12),
    createHand([PLUS_POSITION[0] - 8, PLUS_POSITION[1] + 10], createFade(0, 36), [
      [12, 14],
      [22, 24],
    ]),
    createHand(
      {
        46: [handleX + 12, handleY + 8],
        66: [handleX + 12, handleY + 38],
        88: [handleX + 12, handleY + 6],
      },
      createFade(34, 104),
      [[44, 92]],
    ),
  ]);
}
