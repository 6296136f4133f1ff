import { colorTokens } from '@/constants/colors';

import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Keyframes, Point } from '../../lottie/properties';
import {
  createEllipse,
  createFill,
  createPath,
  createRectangle,
  createStroke,
  createTrim,
  groupShapes,
} from '../../lottie/shapes';
import type { CutoutRenderer } from '../../pictures/cutout-renderer';
import { createHand } from '../hand';
import { createCard, createTutorialScene, showBetween } from '../scene-elements';
import { renderObjectSprite } from '../sprites';
import { createSelectionRing } from './workshop-elements';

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
