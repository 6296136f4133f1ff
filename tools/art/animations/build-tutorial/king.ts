import { colorTokens } from '@/constants/colors';

import type { SceneNode } from '../../lottie/encode-animation';
import type { Keyframes, Point } from '../../lottie/properties';
import { createEllipse, createFill, createStroke, groupShapes } from '../../lottie/shapes';
import type { FigureRenderer } from '../../photo/figure-renderer';
import { KING } from '../../pictures/figures';
import { assembleFigure } from '../../sculptures/assemble-figure';
import { createGlow } from '../scene-elements';
import { renderFigureNode, type FigureNode } from '../sprites';

const UNITS_PER_CM = 3.2;
/** The index of the raised arm in `KING`. The body comes before it, and the other arm follows. */
const ARM_INDEX = 3;

/** Where the raised arm meets the body, relative to the origin of the figure. */
export const SHOULDER: Point = [-43, -134];

/** The figure that the Build tutorial assembles. `arm` is relative to `SHOULDER`. */
export async function renderKing(
  renderer: FigureRenderer,
): Promise<Record<'body' | 'arm' | 'head' | 'crown', FigureNode>> {
  const parts = assembleFigure(KING);
  const renderParts = (startIndex: number, endIndex?: number): Promise<FigureNode> =>
    renderFigureNode(renderer, parts.slice(startIndex, endIndex), UNITS_PER_CM);
  const { sprite, position } = await renderParts(ARM_INDEX, ARM_INDEX + 1);
  return {
    body: await renderParts(0, ARM_INDEX),
    arm: { sprite, position: [position[0] - SHOULDER[0], position[1] - SHOULDER[1]] },
    head: await renderParts(ARM_INDEX + 2, -1),
    crown: await renderParts(-1),
  };
}

/** Reflects `node` in the figure's vertical axis. */
export function mirrorNode(node: SceneNode): SceneNode {
  return { scale: [-1, 1], children: [node] };
}

export function createJointDot(scale: Keyframes<number> | number = 1): SceneNode {
  return {
    position: SHOULDER,
    scale,
    shapes: [
      createGlow(26),
      groupShapes(
        createEllipse(16),
        createStroke(colorTokens.card, 4),
        createFill(colorTokens.gold),
      ),
    ],
  };
}
