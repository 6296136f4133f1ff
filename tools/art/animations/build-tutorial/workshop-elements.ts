import { colorTokens } from '@/constants/colors';

import type { SceneNode } from '../../lottie/encode-animation';
import type { Point } from '../../lottie/properties';
import { createDottedStroke, createEllipse, groupShapes } from '../../lottie/shapes';
import type { Shape } from '../../lottie/shapes';
import { createCard } from '../scene-elements';

const TRAY_CENTER: Point = [200, 428];

export function getTilePosition(index: number): Point {
  return [77 + 82 * index, TRAY_CENTER[1]];
}

export function createTray(): SceneNode {
  return { position: TRAY_CENTER, shapes: createCard(344, 96, 26) };
}

export function createSelectionRing(diameter: number): Shape {
  return groupShapes(createEllipse(diameter), createDottedStroke(colorTokens.gold, 3.5));
}
