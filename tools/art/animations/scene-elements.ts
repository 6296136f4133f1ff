import { MathUtils } from 'three';

import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../lottie/encode-animation';
import type { Animated, Keyframes, Point } from '../lottie/properties';
import {
  createDottedStroke,
  createEllipse,
  createFill,
  createGradientFill,
  createPath,
  createRectangle,
  createStar,
  createStroke,
  groupShapes,
  type Shape,
} from '../lottie/shapes';

const SHADOW_COLOR = '#4A3B22';
/** The height of a plinth's top face divided by its width, as seen by the sprite camera. */
const PLINTH_FORESHORTENING = 0.2;
const TRANSITION_FRAME_COUNT = 7;

/** Reduced motion shows only frame 60, so that frame must explain the card by itself. */
export function createTutorialScene(nodes: SceneNode[]): Scene {
  return { width: 400, height: 500, frameCount: 120, nodes };
}

/** Rises from 0 to 1 after `startFrame` and is back at 0 on `endFrame`. */
export function createFade(startFrame: number, endFrame: number): Keyframes<number> {
  return {
    [startFrame]: 0,
    [startFrame + TRANSITION_FRAME_COUNT]: 1,
    [endFrame - TRANSITION_FRAME_COUNT]: 1,
    [endFrame]: 0,
  };
}

/** Like `createFade`, but overshoots to 1.2 as it rises. */
export function createPop(startFrame: number, endFrame: number): Keyframes<number> {
  const peakFrame = startFrame + TRANSITION_FRAME_COUNT;
  return { ...createFade(startFrame, endFrame), [peakFrame]: 1.2, [peakFrame + 5]: 1 };
}

export function createSparkle(
  position: Point,
  radius: number,
  scale: Keyframes<number>,
): SceneNode {
  return {
    position,
    scale,
    shapes: [groupShapes(createStar(radius), createFill(colorTokens.gold))],
  };
}

export function createGlow(radius: number): Shape {
  const color = colorTokens.goldLight;
  return groupShapes(
    createEllipse(2 * radius),
    createGradientFill(
      'radial',
      [0, 0],
      [radius, 0],
      [
        [0, color, 0.95],
        [0.5, color, 0.6],
        [0.8, color, 0.14],
        [1, color, 0],
      ],
    ),
  );
}

export function createTrail(points: Point[], opacity: Keyframes<number>): SceneNode {
  return {
    opacity,
    shapes: [groupShapes(createPath(points, 0.22), createDottedStroke(colorTokens.gold, 5))],
  };
}

/** A smooth line through `points` with an arrowhead at each end. */
export function createArrow(points: Point[], opacity: Animated<number>): SceneNode {
  const stroke = createStroke(colorTokens.gold, 5);
  // prettier-ignore
  const arrowhead = groupShapes(createPath([[-12, -10], [0, 0], [-12, 10]]), stroke);
  return {
    opacity,
    shapes: [groupShapes(createPath(points, 0.18), stroke)],
    children: [points, points.toReversed()].map(([[x, y], [innerX, innerY]]) => ({
      position: [x, y],
      rotation: MathUtils.radToDeg(Math.atan2(y - innerY, x - innerX)),
      shapes: [arrowhead],
    })),
  };
}

export function createCard(width: number, height: number, cornerRadius: number): Shape[] {
  return [
    groupShapes(
      createRectangle(width + 3, height + 3, cornerRadius + 2, [0, 2]),
      createFill(SHADOW_COLOR, 0.08),
    ),
    groupShapes(createRectangle(width, height, cornerRadius), createFill(colorTokens.card)),
  ];
}

/** The gold frame of a selected square tile. */
export function createHighlight(size: number, cornerRadius: number): Shape {
  return groupShapes(
    createRectangle(size, size, cornerRadius),
    createStroke(colorTokens.gold, 3),
    createFill(colorTokens.goldLight, 0.25),
  );
}

export function createCheckBadge(position: Point, scale: Keyframes<number>): SceneNode {
  return {
    position,
    scale,
    shapes: [
      groupShapes(
        createEllipse(36),
        createStroke(colorTokens.card, 3),
        createFill(colorTokens.gold),
      ),
      groupShapes(
        createPath([
          [-7, 1],
          [-2, 6],
          [8, -5],
        ]),
        createStroke(colorTokens.text, 3.5),
      ),
    ],
  };
}

/** A white cylinder whose top face is centred on the origin. */
export function createPlinth(width: number, height: number): Shape[] {
  const depth = width * PLINTH_FORESHORTENING;
  const sideFill = createGradientFill(
    'linear',
    [-width / 2, 0],
    [width / 2, 0],
    [
      [0, '#E6E0D5'],
      [0.3, '#FAF8F4'],
      [1, '#D5CEC1'],
    ],
  );
  return [
    groupShapes(
      createEllipse(width + 16, depth + 6, [5, height + 2]),
      createFill(SHADOW_COLOR, 0.08),
    ),
    groupShapes(createEllipse(width, depth, [0, height]), sideFill),
    groupShapes(createRectangle(width, height, 0, [0, height / 2]), sideFill),
    groupShapes(createEllipse(width, depth), createFill(colorTokens.card)),
  ];
}
