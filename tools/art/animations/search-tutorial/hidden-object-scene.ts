import type { Scene, SceneNode } from '../../lottie/encode-animation';
import type { FigureRenderer } from '../../photo/figure-renderer';
import {
  createFade,
  createGlow,
  createPlinth,
  createPop,
  createSparkle,
  createTrail,
  createTutorialScene,
} from '../scene-elements';
import { renderBird } from './bird';

/** A shell lights up in the bronze bird and floats out of it. */
export async function createHiddenObjectScene(renderer: FigureRenderer): Promise<Scene> {
  const { body, tail, shell } = await renderBird(renderer, 3.6);
  const floatingShell: SceneNode = {
    position: { 26: shell.position, 52: [-108, -322], 76: [-108, -314], 100: [-108, -322] },
    opacity: createFade(8, 116),
    shapes: [createGlow(100)],
    children: [{ sprite: shell.sprite, rotation: { 26: 0, 54: 42 } }],
  };
  return createTutorialScene([
    {
      position: [222, 430],
      shapes: createPlinth(210, 22),
      children: [
        createTrail(
          [
            [-112, -226],
            [-118, -246],
            [-116, -266],
          ],
          createFade(44, 112),
        ),
        tail,
        floatingShell,
        body,
      ],
    },
    createSparkle([196, 52], 19, createPop(44, 106)),
    createSparkle([34, 160], 13, createPop(48, 110)),
    createSparkle([42, 44], 9, createPop(52, 102)),
  ]);
}
