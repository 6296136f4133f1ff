import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../lottie/encode-animation';
import type { Keyframes, Point } from '../lottie/properties';
import {
  createDottedStroke,
  createEllipse,
  createFill,
  createPath,
  createRectangle,
  createStroke,
  createTrim,
  groupShapes,
} from '../lottie/shapes';
import type { Shape } from '../lottie/shapes';
import type { CutoutRenderer } from '../pictures/cutout-renderer';
import { applyMaterial, BOTTLE_KING, KING } from '../pictures/figures';
import { assembleFigure } from '../sculptures/assemble-figure';
import { createHand, createTapRipple } from './hand';
import {
  createCard,
  createGlow,
  createPlinth,
  createSparkle,
  createTrail,
  createTutorialScene,
  popBetween,
  showBetween,
} from './scene-elements';
import { renderFigureNode, renderObjectSprite } from './sprites';

const TRAY_CENTER: Point = [200, 428];

function getTilePosition(index: number): Point {
  return [77 + 82 * index, TRAY_CENTER[1]];
}

function createTray(): SceneNode {
  return { position: TRAY_CENTER, shapes: createCard(344, 96, 26) };
}

function createSelectionRing(diameter: number): Shape {
  return groupShapes(createEllipse(diameter), createDottedStroke(colorTokens.gold, 3.5));
}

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

/** A fingertip with an arrow that points away from the part. */
function createPinchPoint(rotation: number): SceneNode {
  const fingertip: SceneNode = {
    position: { 10: [0, -34], 36: [0, -92] },
    shapes: [
      groupShapes(
        createEllipse(38),
        createStroke(colorTokens.text, 3),
        createFill(colorTokens.card, 0.85),
      ),
      groupShapes(
        createPath([
          [0, -30],
          [0, -74],
        ]),
        createPath([
          [-10, -63],
          [0, -74],
          [10, -63],
        ]),
        createStroke(colorTokens.text, 4),
      ),
    ],
  };
  return { rotation, opacity: showBetween(2, 76), children: [fingertip] };
}

function createRotationHandle(position: Keyframes<Point>): SceneNode {
  const stroke = createStroke(colorTokens.text, 3);
  return {
    position,
    shapes: [
      ...createCard(52, 52, 26),
      groupShapes(createEllipse(24), createTrim(0.8), stroke),
      groupShapes(
        createPath([
          [-17, 1],
          [-11.5, -6],
          [-5, 0],
        ]),
        stroke,
      ),
    ],
  };
}

function createScaleStepper(): SceneNode {
  const minus = createPath([
    [-48, 0],
    [-28, 0],
  ]);
  const plus = [
    createPath([
      [28, 0],
      [48, 0],
    ]),
    createPath([
      [38, -10],
      [38, 10],
    ]),
  ];
  return {
    position: [192, 432],
    shapes: [
      ...createCard(156, 56, 28),
      groupShapes(createRectangle(2, 28, 1), createFill(colorTokens.border)),
      groupShapes(minus, ...plus, createStroke(colorTokens.text, 3)),
    ],
  };
}

/** Two fingers enlarge a part, then its handle turns it. */
export async function createTransformScene(renderer: CutoutRenderer): Promise<Scene> {
  const sprite = await renderObjectSprite(renderer, 'scallop_shell', 200);
  const ringRadius = 128;
  const smallScale = 0.55;
  const nearHandle: Point = [ringRadius * smallScale, 0];
  const farHandle: Point = [ringRadius, 0];
  const selection: SceneNode = {
    rotation: { 52: 0, 80: 50, 100: 50, 118: 0 },
    children: [
      {
        scale: { 10: smallScale, 36: 1, 100: 1, 118: smallScale },
        shapes: [createSelectionRing(2 * ringRadius)],
        children: [{ sprite }],
      },
      createRotationHandle({ 10: nearHandle, 36: farHandle, 100: farHandle, 118: nearHandle }),
      {
        ...createHand({ 36: [130, 50], 46: [136, 18] }, showBetween(36, 96), [[50, 84]]),
        rotation: { 52: -10, 80: -60 },
      },
    ],
  };
  return createTutorialScene([
    createScaleStepper(),
    { position: [192, 216], children: [selection, createPinchPoint(32), createPinchPoint(212)] },
  ]);
}

// prettier-ignore
const SIGNATURE: Point[] = [
  [-58, 4], [-36, -12], [-27, -29], [-38, -20], [-46, 10], [-24, -14], [-22, 5], [-9, -8], [-6, 4],
  [5, -6], [9, 3], [26, -6], [30, -18], [21, -10], [30, 2], [58, -6],
];

function createSignedLabel(): SceneNode {
  return {
    position: [302, 318],
    rotation: -4,
    opacity: showBetween(26, 116),
    shapes: [
      ...createCard(152, 84, 8),
      groupShapes(
        createPath([
          [-56, 26],
          [14, 26],
        ]),
        createStroke(colorTokens.silhouette, 6),
      ),
      groupShapes(
        createPath(SIGNATURE, 0.2),
        createTrim({ 32: 0, 64: 1 }),
        createStroke(colorTokens.text, 2.6),
      ),
    ],
  };
}

/** A tap on a swatch casts the king in bronze, then the label is signed. */
export async function createFinishScene(renderer: CutoutRenderer): Promise<Scene> {
  const king = await renderFigureNode(renderer, assembleFigure(KING, renderer.getGeometry), 3.05);
  const bronzeParts = assembleFigure(applyMaterial(KING, 'bronze'), renderer.getGeometry);
  const bronzeKing = await renderFigureNode(renderer, bronzeParts, 3.05);
  const swatches: SceneNode[] = [];
  for (const [index, material] of (['patina', 'bronze', 'wood', 'blue'] as const).entries()) {
    const sprite = await renderObjectSprite(renderer, 'sphere', 56, { material });
    swatches.push({ sprite, position: getTilePosition(index) });
  }
  const [swatchX, swatchY] = getTilePosition(1);
  return createTutorialScene([
    {
      position: [152, 324],
      shapes: createPlinth(190, 16),
      children: [
        { ...king, opacity: { 24: 1, 26: 0, 108: 0, 110: 1 } },
        { ...bronzeKing, opacity: showBetween(18, 117) },
      ],
    },
    createTray(),
    ...swatches,
    {
      position: [swatchX, swatchY],
      opacity: showBetween(15, 117),
      shapes: [groupShapes(createEllipse(68), createStroke(colorTokens.text, 3))],
    },
    createSignedLabel(),
    createSparkle([262, 84], 20, popBetween(22, 108)),
    createSparkle([304, 142], 11, popBetween(26, 104)),
    createSparkle([52, 232], 13, popBetween(30, 110)),
    createHand(
      { 0: [swatchX + 50, swatchY - 20], 12: [swatchX + 6, swatchY - 6] },
      showBetween(0, 38),
      [[16, 19]],
    ),
  ]);
}
