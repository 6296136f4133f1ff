import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { Keyframes, Point } from '../../lottie/properties';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { createHand } from '../hand';
import { createArrow, createFade, createPlinth, createTutorialScene } from '../scene-elements';
import { mirrorNode, renderKing, SHOULDER } from './king';

/** Values for the view from the front, from one side, from the front and from the other side. */
function createOrbitKeyframes<Value>(front: Value, right: Value, left: Value): Keyframes<Value> {
  return { 14: front, 44: right, 62: right, 78: front, 94: left, 100: left, 116: front };
}

/** A drag beside the figure turns the view. Its flat parts narrow, as they would in 3D. */
export async function createOrbitScene(renderer: FigureRenderer): Promise<Scene> {
  const { body, arm, head, crown } = await renderKing(renderer);
  const leftArm: SceneNode = { position: SHOULDER, children: [arm] };
  const foreshortening = createOrbitKeyframes<Point>([1, 1], [0.55, 1], [0.55, 1]);
  return createTutorialScene([
    {
      position: [200, 378],
      scale: 1.05,
      shapes: createPlinth(190, 16),
      children: [
        { scale: foreshortening, children: [leftArm, mirrorNode(leftArm)] },
        body,
        {
          position: createOrbitKeyframes<Point>([0, 0], [9, 0], [-9, 0]),
          scale: foreshortening,
          children: [head, crown],
        },
        createArrow(
          [
            [-140, 14],
            [-80, 46],
            [0, 56],
            [80, 46],
            [140, 14],
          ],
          1,
        ),
      ],
    },
    createHand(createOrbitKeyframes<Point>([200, 414], [306, 402], [94, 402]), createFade(0, 119), [
      [10, 112],
    ]),
  ]);
}
