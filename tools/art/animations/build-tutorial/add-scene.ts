import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Keyframes, Point } from '../../lottie/properties';
import { createFill, createRectangle, groupShapes } from '../../lottie/shapes';
import type { CutoutRenderer } from '../../pictures/cutout-renderer';
import { createHand, createTapRipple } from '../hand';
import {
  createPlinth,
  createSparkle,
  createTutorialScene,
  popBetween,
  showBetween,
} from '../scene-elements';
import { renderObjectSprite } from '../sprites';
import { createTray, getTilePosition } from './workshop-elements';

/** Each tap on the tray stacks that object on the plinth. */
export async function createAddScene(renderer: CutoutRenderer): Promise<Scene> {
  const stack = [
    { shape: 'flowerpot', size: 124, y: 266, tapFrame: 12 },
    { shape: 'pebble', size: 132, y: 178, tapFrame: 34 },
    { shape: 'crescent', size: 104, y: 99, tapFrame: 56 },
  ] as const;
  const tileShape = groupShapes(createRectangle(72, 72, 16), createFill(colorTokens.tile));
  const bottle = await renderObjectSprite(renderer, 'bottle', 54);
  const tiles: SceneNode[] = [
    { position: getTilePosition(3), shapes: [tileShape], children: [{ sprite: bottle }] },
  ];
  const addedParts: SceneNode[] = [];
  const handPosition: Keyframes<Point> = {};
  for (const [index, { shape, size, y, tapFrame }] of stack.entries()) {
    const sprite = await renderObjectSprite(renderer, shape, size);
    const tile = getTilePosition(index);
    const tileScale = 52 / size;
    tiles.push({
      position: tile,
      shapes: [tileShape],
      children: [{ sprite, scale: tileScale }, createTapRipple([0, 0], tapFrame - 2)],
    });
    addedParts.push({
      sprite,
      position: {
        [tapFrame]: [200, y - 44],
        [tapFrame + 12]: [200, y + 3],
        [tapFrame + 17]: [200, y],
      },
      scale: { [tapFrame - 2]: 0, [tapFrame + 4]: 1 },
      opacity: { 108: 1, 116: 0 },
    });
    handPosition[tapFrame - 5] = handPosition[tapFrame + 6] = [tile[0] + 8, tile[1] - 10];
  }
  return createTutorialScene([
    { position: [200, 318], shapes: createPlinth(236, 18) },
    ...addedParts,
    createTray(),
    ...tiles,
    createSparkle([300, 92], 18, popBetween(52, 108)),
    createSparkle([96, 140], 12, popBetween(56, 104)),
    createHand(
      handPosition,
      showBetween(0, 84),
      stack.map(({ tapFrame }) => [tapFrame - 2, tapFrame + 1]),
    ),
  ]);
}
