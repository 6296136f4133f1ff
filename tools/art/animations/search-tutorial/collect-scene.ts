import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import { createEllipse, createStroke, groupShapes } from '../../lottie/shapes';
import type { ShapeId } from '../../objects/sample-objects';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { SILHOUETTE_COLOR } from '../../pictures/figures';
import { createHand, createTapRipple } from '../hand';
import {
  createCard,
  createCheckBadge,
  createFade,
  createGlow,
  createHighlight,
  createPop,
  createSparkle,
  createTrail,
  createTutorialScene,
} from '../scene-elements';
import { renderObjectSprite } from '../sprites';

const SLOT_SIZE = 78;
const SLOT_CORNER_RADIUS = 17;
const COLLECTED_SHAPES: ShapeId[] = ['flowerpot', 'spoon', 'snail_shell'];
const LOCKED_SHAPES: ShapeId[] = ['bottle', 'crescent', 'branch', 'cone'];

function getSlotPosition(index: number): Point {
  return [71 + 86 * (index % 4), 346 + 86 * Math.floor(index / 4)];
}

/** The slot after the collected objects is the shell's. */
async function renderGallerySlots(renderer: FigureRenderer): Promise<SceneNode[]> {
  const shapes: ShapeId[] = [...COLLECTED_SHAPES, 'scallop_shell', ...LOCKED_SHAPES];
  const slots: SceneNode[] = [];
  for (const [index, shape] of shapes.entries()) {
    const silhouetteColor = COLLECTED_SHAPES.includes(shape) ? undefined : SILHOUETTE_COLOR;
    const sprite = await renderObjectSprite(renderer, shape, 52, { silhouetteColor });
    slots.push({
      position: getSlotPosition(index),
      shapes: createCard(SLOT_SIZE, SLOT_SIZE, SLOT_CORNER_RADIUS),
      children: [{ sprite }],
    });
  }
  return slots;
}

/** A tap sends the glowing shell to its Gallery slot, and a second tap collects it. */
export async function createCollectScene(renderer: FigureRenderer): Promise<Scene> {
  const startPosition: Point = [176, 146];
  const tapPoint: Point = [196, 164];
  const slot = getSlotPosition(COLLECTED_SHAPES.length);
  const slotTapPoint: Point = [slot[0] - 10, slot[1] + 20];
  const nodes: SceneNode[] = [
    ...(await renderGallerySlots(renderer)),
    {
      position: slot,
      opacity: createFade(50, 104),
      shapes: [createHighlight(SLOT_SIZE, SLOT_CORNER_RADIUS)],
    },
    {
      position: startPosition,
      scale: createFade(2, 72),
      shapes: [createGlow(138), groupShapes(createEllipse(200), createStroke(colorTokens.gold, 4))],
    },
    createTrail(
      [
        [288, 172],
        [320, 224],
        [329, 294],
      ],
      createFade(50, 80),
    ),
    {
      sprite: await renderObjectSprite(renderer, 'scallop_shell', 146),
      position: { 63: startPosition, 80: slot },
      scale: { 2: 0, 12: 1.08, 18: 1, 63: 1, 80: 0.38, 90: 0.38, 95: 0.48, 101: 0.38 },
      opacity: createFade(0, 119),
    },
    createSparkle([290, 62], 19, createPop(12, 72)),
    createSparkle([58, 214], 13, createPop(18, 70)),
    createTapRipple(tapPoint, 54),
    createCheckBadge([slot[0] + 32, slot[1] - 34], createPop(91, 119)),
    createHand(
      { 28: [250, 216], 48: tapPoint, 68: tapPoint, 86: slotTapPoint },
      createFade(28, 106),
      [
        [54, 58],
        [90, 92],
      ],
    ),
  ];
  // The view follows the shell, which brings the Gallery to the centre.
  return createTutorialScene([
    { position: { 62: [0, 0], 82: [0, -136], 106: [0, -136], 119: [0, 0] }, children: nodes },
  ]);
}
