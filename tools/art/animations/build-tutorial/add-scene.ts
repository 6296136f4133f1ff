import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import { createFill, createRectangle, groupShapes } from '../../lottie/shapes';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { createHand, createTapRipple } from '../hand';
import {
  createFade,
  createPlinth,
  createPop,
  createSparkle,
  createTrail,
  createTutorialScene,
} from '../scene-elements';
import { renderObjectSprite } from '../sprites';
import { createJointDot, renderKing, SHOULDER } from './king';
import { createTray, getTilePosition, PLINTH_POSITION } from './workshop-elements';

const TRAY_SHAPES = ['spoon', 'crescent', 'pebble', 'bottle'] as const;

async function renderTiles(renderer: FigureRenderer): Promise<SceneNode[]> {
  const tiles: SceneNode[] = [];
  for (const [index, shape] of TRAY_SHAPES.entries()) {
    tiles.push({
      position: getTilePosition(index),
      shapes: [groupShapes(createRectangle(72, 72, 16), createFill(colorTokens.tile))],
      children: [{ sprite: await renderObjectSprite(renderer, shape, 52) }],
    });
  }
  return tiles;
}

/** A tap on the tray adds the crown. Then a spoon is dragged from the tray to the shoulder. */
export async function createAddScene(renderer: FigureRenderer): Promise<Scene> {
  const { body, arm, head, crown } = await renderKing(renderer);
  const [spoonTile, crescentTile] = [getTilePosition(0), getTilePosition(1)];
  const [crownX, crownY] = crown.position;
  const shoulder: Point = [PLINTH_POSITION[0] + SHOULDER[0], PLINTH_POSITION[1] + SHOULDER[1]];
  return createTutorialScene([
    createTray(),
    ...(await renderTiles(renderer)),
    createTapRipple(crescentTile, 10),
    createTrail(
      [
        [72, 388],
        [66, 322],
        [92, 262],
      ],
      createFade(40, 104),
    ),
    {
      position: { 34: [spoonTile[0] + 12, spoonTile[1] + 20], 56: shoulder },
      scale: { 32: 0.45, 44: 1 },
      opacity: createFade(28, 117),
      children: [arm],
    },
    {
      position: PLINTH_POSITION,
      shapes: createPlinth(180, 16),
      children: [
        body,
        head,
        {
          sprite: crown.sprite,
          position: { 12: [crownX, crownY - 20], 24: crown.position },
          scale: createPop(11, 117),
        },
        createJointDot(createPop(52, 104)),
      ],
    },
    createSparkle([296, 76], 18, createPop(20, 108)),
    createSparkle([66, 104], 12, createPop(54, 104)),
    // The hand turns so that it does not cover the joint.
    {
      ...createHand(
        {
          14: crescentTile,
          28: spoonTile,
          34: spoonTile,
          56: [shoulder[0] - 34, shoulder[1] - 30],
        },
        createFade(0, 88),
        [
          [10, 13],
          [32, 70],
        ],
      ),
      rotation: { 34: -22, 50: 34 },
    },
  ]);
}
