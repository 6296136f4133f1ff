import { Vector3 } from 'three';

import { findById, getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { createCollider, createColliders } from './collider';
import { CONTACT_TOLERANCE_M, findContact, findJoinTarget, type Contact } from './contact';
import type { Figure } from './figure';
import { getClearance } from './figure-bounds';
import { getJoinCandidates, getSubtree, offsetSubtree, setParent } from './part-tree';
import { clampPartToBounds } from './reach';

/** Returns where the part `partId` is nearest to its parent, or null when it has none. */
export function getParentContact({ parts, getGeometry }: Figure, partId: string): Contact | null {
  const part = getById(parts, partId);
  const parent = findById(parts, part.parentPartId);
  if (!parent) {
    return null;
  }
  const [collider, parentCollider] = createColliders([part, parent], getGeometry);
  return findContact(collider, parentCollider, Infinity);
}

/** Moves the subtree of `partId` into contact with its parent, as far as reach allows. */
export function closeParentGap(figure: Figure, partId: string): readonly Part[] {
  const gap = getParentContact(figure, partId)?.gap;
  if (!gap || gap.length() <= CONTACT_TOLERANCE_M) {
    return figure.parts;
  }
  return clampPartToBounds({ ...figure, parts: offsetSubtree(figure.parts, partId, gap) }, partId);
}

/** Joins the part `partId` to a part within `maxGapM`, or detaches it. Moves nothing. */
export function updateParent(
  { parts, getGeometry }: Figure,
  partId: string,
  maxGapM: number,
): readonly Part[] {
  const collider = createCollider(getById(parts, partId), getGeometry);
  const candidates = createColliders(getJoinCandidates(parts, partId), getGeometry);
  const currentParent = candidates.filter(({ part }) => part.id === collider.part.parentPartId);
  const contact =
    findJoinTarget(collider, currentParent, maxGapM) ??
    findJoinTarget(collider, candidates, maxGapM);
  return setParent(parts, partId, contact?.targetPartId ?? null);
}

/**
 * Clamps the subtree of `partId` in `editedParts`. If it has no parent and stood on the plinth in
 * `figure`, it stands there again.
 */
export function restorePlinthContact(
  figure: Figure,
  editedParts: readonly Part[],
  partId: string,
): readonly Part[] {
  const getSubtreeClearance = (parts: readonly Part[]): number =>
    getClearance(getSubtree(parts, partId), figure.getGeometry);
  const wasStanding =
    getById(figure.parts, partId).parentPartId === null &&
    getSubtreeClearance(figure.parts) <= CONTACT_TOLERANCE_M;

  const parts = wasStanding
    ? offsetSubtree(editedParts, partId, new Vector3(0, -getSubtreeClearance(editedParts), 0))
    : editedParts;
  return clampPartToBounds({ ...figure, parts }, partId);
}
