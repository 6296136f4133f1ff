import { colorTokens } from '@/constants/colors';

import type { SceneNode } from '../lottie/encode-animation';
import type { Animated, Keyframes, Point } from '../lottie/properties';
import { createEllipse, createFill, createPath, createStroke, groupShapes } from '../lottie/shapes';

// Clockwise from the wrist. The tip of the index finger is at the origin.
// prettier-ignore
const HAND_OUTLINE: Point[] = [
  [4, 80], [-8, 66], [-24, 45], [-24, 36], [-15, 36], [-7, 44], [-7, 30], [-7, 3], [0, -5], [7, 3],
  [7, 22], [14, 19], [20, 25], [27, 23], [33, 30], [40, 29], [45, 37], [45, 58], [38, 80],
];
const PRESSED_SCALE = 0.86;

/** A pointing hand. Each of `presses` is the frame of a touch and the frame of its release. */
export function createHand(
  position: Animated<Point>,
  opacity: Keyframes<number>,
  presses: [startFrame: number, endFrame: number][],
): SceneNode {
  const scale: Keyframes<number> = {};
  for (const [startFrame, endFrame] of presses) {
    scale[startFrame - 4] = 1;
    scale[startFrame] = PRESSED_SCALE;
    scale[endFrame] = PRESSED_SCALE;
    scale[endFrame + 4] = 1;
  }
  const stroke = createStroke(colorTokens.text, 3);
  const knuckles = [0, 1, 2].map((index) =>
    createPath([
      [7 + 13 * index, 22 + 4 * index],
      [7 + 13 * index, 38 + index],
    ]),
  );
  return {
    position,
    opacity,
    scale,
    rotation: -22,
    shapes: [
      groupShapes(createPath(HAND_OUTLINE, 0.16, true), stroke, createFill(colorTokens.card)),
      groupShapes(...knuckles, stroke),
    ],
  };
}

export function createTapRipple(position: Point, frame: number): SceneNode {
  return {
    position,
    scale: { [frame]: 0.3, [frame + 14]: 1 },
    opacity: { [frame - 1]: 0, [frame]: 1, [frame + 6]: 1, [frame + 16]: 0 },
    shapes: [
      groupShapes(
        createEllipse(66),
        createStroke(colorTokens.gold, 4),
        createFill(colorTokens.card, 0.35),
      ),
    ],
  };
}
