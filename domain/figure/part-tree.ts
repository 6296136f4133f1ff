import type { Vector3 } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

/** Returns the part `partId`, followed by its descendants. */
export function getSubtree(parts: readonly Part[], partId: string): Part[] {
  const descendants = getChildren(parts, partId).flatMap((child) => getSubtree(parts, child.id));
  return [getById(parts, partId), ...descendants];
}

export function getChildren(parts: readonly Part[], partId: string): Part[] {
  return parts.filter((part) => part.parentPartId === partId);
}

/** Returns the parts outside the subtree of `partId`: joining it to one of them forms no cycle. */
export function getJoinCandidates(parts: readonly Part[], partId: string): Part[] {
  const subtree = getSubtree(parts, partId);
  return parts.filter((part) => !subtree.includes(part));
}

/** Returns `parts` with each of `replacements` substituted for the part of the same id. */
export function replaceParts(parts: readonly Part[], replacements: readonly Part[]): Part[] {
  const replacementsById = new Map(replacements.map((part) => [part.id, part]));
  return parts.map((part) => replacementsById.get(part.id) ?? part);
}

export function offsetPart(part: Part, offset: Vector3): Part {
  const [x, y, z] = part.position;
  return { ...part, position: [x + offset.x, y + offset.y, z + offset.z] };
}

/** Moves the part `partId` and its descendants, without checking reach or contact. */
export function offsetSubtree(parts: readonly Part[], partId: string, offset: Vector3): Part[] {
  const movedParts = getSubtree(parts, partId).map((part) => offsetPart(part, offset));
  return replaceParts(parts, movedParts);
}

export function setParent(
  parts: readonly Part[],
  partId: string,
  parentPartId: string | null,
): Part[] {
  return replaceParts(parts, [{ ...getById(parts, partId), parentPartId }]);
}

/** The children of the part `partId` stay where they are and take its parent. */
export function deletePart(parts: readonly Part[], partId: string): Part[] {
  const { parentPartId } = getById(parts, partId);
  const children = getChildren(parts, partId).map((child) => ({ ...child, parentPartId }));
  return replaceParts(parts, children).filter((part) => part.id !== partId);
}
