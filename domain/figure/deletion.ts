import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { getCollider } from './collider';
import type { Figure } from './figure';
import { getJoint } from './joint';
import { getChildren, moveSubtree } from './part-tree';
import { seatPart } from './seating';
import { findLanding, settleTrees } from './standing';

/**
 * Removes the part `partId`. Each child falls onto the part below it, else joins the deleted part's
 * parent, else falls onto the plinth.
 */
export function deletePart(figure: Figure, partId: string): readonly Part[] {
  const { parentPartId } = getById(figure.parts, partId);
  // Lowest first, so that no child lands on one that has yet to fall.
  const childIds = [...getChildren(figure.parts, partId)]
    .sort((a, b) => a.position[1] - b.position[1])
    .map(({ id }) => id);
  const remainingParts = figure.parts
    .filter(({ id }) => id !== partId)
    .map((part) => (part.twinPartId === partId ? { ...part, twinPartId: null } : part))
    .map((part) => (part.parentPartId === partId ? { ...part, parentPartId: null } : part));

  const rejoinedParts =
    parentPartId === null
      ? remainingParts
      : childIds.reduce<readonly Part[]>(
          (parts, childId) =>
            moveSubtree(parts, rejoinChild({ ...figure, parts }, childId, parentPartId)),
          remainingParts,
        );
  return settleTrees({ ...figure, parts: rejoinedParts }, [parentPartId, ...childIds]);
}

function rejoinChild(figure: Figure, childId: string, parentPartId: string): Part {
  const child = getCollider(figure, childId);
  return (
    findLanding(figure, childId, Infinity) ??
    seatPart(child, getJoint(child, getCollider(figure, parentPartId))).part
  );
}
