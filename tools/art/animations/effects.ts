import { colorTokens } from '@/constants/colors';
import { createSeededRandom } from '@/tools/seeded-random';

import type { Scene, SceneNode } from '../lottie/encode-animation';
import type { Point } from '../lottie/properties';
import {
  createEllipse,
  createFill,
  createGradientFill,
  createRectangle,
  createStar,
  createStroke,
  groupShapes,
} from '../lottie/shapes';
import { createSparkle } from './scene-elements';

const EFFECT_SIZE = 400;
const CONFETTI_COLORS = [colorTokens.gold, '#2160E0', '#E62B22', colorTokens.goldLight, '#2FA283'];

/** `nodes` are positioned relative to the centre. */
function createEffectScene(frameCount: number, nodes: SceneNode[]): Scene {
  const center: Point = [EFFECT_SIZE / 2, EFFECT_SIZE / 2];
  return {
    width: EFFECT_SIZE,
    height: EFFECT_SIZE,
    frameCount,
    nodes: [{ position: center, children: nodes }],
  };
}

/** `turnFraction` runs clockwise from the top. */
function getPolarPoint(radius: number, turnFraction: number): Point {
  const angle = 2 * Math.PI * turnFraction;
  return [Math.round(radius * Math.sin(angle)), Math.round(-radius * Math.cos(angle))];
}

/** Loops. The centre stays transparent, because Hunt draws this above the 3D object. */
export function createFoundGlowScene(): Scene {
  const color = colorTokens.goldLight;
  const halo = groupShapes(
    createEllipse(EFFECT_SIZE),
    createGradientFill(
      'radial',
      [0, 0],
      [EFFECT_SIZE / 2, 0],
      [
        [0, color, 0],
        [0.42, color, 0],
        [0.55, color, 0.2],
        [0.65, color, 0.55],
        [0.82, color, 0.16],
        [1, color, 0],
      ],
    ),
  );
  return createEffectScene(72, [
    { shapes: [halo], scale: { 0: 0.93, 36: 1, 72: 0.93 }, opacity: { 0: 0.65, 36: 1, 72: 0.65 } },
    createSparkle(getPolarPoint(168, 0.13), 30, { 0: 0.35, 36: 1, 72: 0.35 }),
    createSparkle(getPolarPoint(162, 0.68), 21, { 6: 0, 30: 1, 62: 0 }),
    createSparkle(getPolarPoint(166, 0.87), 16, { 20: 0, 46: 1, 70: 0 }),
    createSparkle(getPolarPoint(164, 0.36), 20, { 0: 1, 30: 0, 44: 0, 72: 1 }),
  ]);
}

function createShockwave(startFrame: number, strokeWidth: number): SceneNode {
  return {
    scale: { [startFrame]: 0.3, [startFrame + 16]: 1 },
    opacity: { [startFrame]: 0, [startFrame + 2]: 1, [startFrame + 6]: 1, [startFrame + 17]: 0 },
    shapes: [groupShapes(createEllipse(320), createStroke(colorTokens.goldLight, strokeWidth))],
  };
}

/** Plays once and ends empty. */
export function createCollectBurstScene(): Scene {
  const sparkleCount = 12;
  const sparkles = Array.from({ length: sparkleCount }, (_, index): SceneNode => {
    const isLarge = index % 2 === 0;
    const turnFraction = (index + 0.3) / sparkleCount;
    return {
      ...createSparkle([0, 0], isLarge ? 24 : 14, { 0: 0, 6: 1, 13: 1, 23: 0 }),
      position: {
        0: getPolarPoint(60, turnFraction),
        16: getPolarPoint(isLarge ? 174 : 136, turnFraction),
      },
    };
  });
  return createEffectScene(25, [createShockwave(0, 12), createShockwave(4, 4), ...sparkles]);
}

/** Plays once and ends empty. */
export function createCelebrationScene(): Scene {
  const random = createSeededRandom('celebration');
  const outlines = [createRectangle(20, 9, 2), createStar(15), createEllipse(11)];
  const confettiCount = 24;
  const confetti = Array.from({ length: confettiCount }, (_, index): SceneNode => {
    const startFrame = Math.round(random(0, 12));
    const [x, y] = getPolarPoint(random(105, 168), index / confettiCount);
    return {
      position: { [startFrame]: [0, 0], [startFrame + 16]: [x, y - 16], 84: [1.1 * x, y + 20] },
      scale: { [startFrame]: 0, [startFrame + 8]: 1, [startFrame + 50]: 1, [startFrame + 68]: 0 },
      rotation: { [startFrame]: 0, 84: Math.round(random(-540, 540)) },
      shapes: [
        groupShapes(
          outlines[index % outlines.length],
          createFill(CONFETTI_COLORS[index % CONFETTI_COLORS.length]),
        ),
      ],
    };
  });
  return createEffectScene(84, [createShockwave(0, 8), ...confetti]);
}
