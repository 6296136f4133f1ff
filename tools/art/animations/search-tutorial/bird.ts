import type { FigureRenderer } from '../../photo/figure-renderer';
import type { PlacedPart } from '../../photo/placed-part';
import { BIRD } from '../../pictures/figures';
import { assembleFigure } from '../../sculptures/assemble-figure';
import { renderFigureNode, type FigureNode } from '../sprites';

function isTail({ objectId }: PlacedPart): boolean {
  return objectId === 'scallop_shell';
}

/** `shell` is `tail` in the colours of the real object. */
export async function renderBird(
  renderer: FigureRenderer,
  unitsPerCm: number,
): Promise<Record<'body' | 'tail' | 'shell', FigureNode>> {
  const parts = assembleFigure(BIRD);
  const bodyParts = parts.filter((part) => !isTail(part));
  const shellParts = parts.filter(isTail).map((part) => ({ ...part, materialId: part.objectId }));
  return {
    body: await renderFigureNode(renderer, bodyParts, unitsPerCm),
    tail: await renderFigureNode(renderer, parts.filter(isTail), unitsPerCm),
    shell: await renderFigureNode(renderer, shellParts, unitsPerCm),
  };
}
