import { colorTokens } from '@/constants/colors';

import type { SceneNode } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import { createPath, createStroke, groupShapes, type Shape } from '../../lottie/shapes';
import { createCard } from '../scene-elements';

const TRAY_CENTER: Point = [200, 438];

/** The top of the plinth on a card that shows the tray or the action bar. */
export const PLINTH_POSITION: Point = [200, 344];

export function getTilePosition(index: number): Point {
  return [77 + 82 * index, TRAY_CENTER[1]];
}

export function createTray(): SceneNode {
  return { position: TRAY_CENTER, shapes: createCard(344, 92, 26) };
}

/** Draws each of `lines` through its points with straight segments. */
export function createIcon(lines: Point[][], color: string = colorTokens.text): Shape {
  return groupShapes(...lines.map((points) => createPath(points)), createStroke(color, 3));
}
