import { Quaternion, Vector3 } from 'three';

import { getById } from '@/domain/content';
import type { Part } from '@/domain/creation';

import { memoizeByIdentity } from './memoize-by-identity';

const groupByParentId = memoizeByIdentity((parts: readonly Part[]) => {
  const groups = new Map<string | null, Part[]>();
  for (const part of parts) {
    const siblings = groups.get(part.parentPartId) ?? [];
    siblings.push(part);
    groups.set(part.parentPartId, siblings);
  }
  return groups;
});

/** A null `partId` selects the parts that have no parent. */
export function getChildren(parts: readonly Part[], partId: string | null): readonly Part[] {
  return groupByParentId(parts).get(partId) ?? [];
}

/** Returns the part `partId`, followed by its descendants. A parent precedes its children. */
export function getSubtree(parts: readonly Part[], partId: string): Part[] {
  const subtree = [getById(parts, partId)];
  for (let index = 0; index < subtree.length; index++) {
    subtree.push(...getChildren(parts, subtree[index].id));
  }
  return subtree;
}

/** Returns the part `partId`, followed by its ancestors up to the root. */
export function getAncestry(parts: readonly Part[], partId: string): Part[] {
  const part = getById(parts, partId);
  return part.parentPartId === null ? [part] : [part, ...getAncestry(parts, part.parentPartId)];
}

export function getRoot(parts: readonly Part[], partId: string): Part {
  const ancestry = getAncestry(parts, partId);
  return ancestry[ancestry.length - 1];
}

/** Returns the parts outside the subtree of `partId`: joining it to one of them forms no cycle. */
export function getJoinCandidates(parts: readonly Part[], partId: string): Part[] {
  const subtree = new Set(getSubtree(parts, partId));
  return parts.filter((part) => !subtree.has(part));
}

/** Returns `parts` with each of `replacements` substituted for the part of the same id. */
export function replaceParts(parts: readonly Part[], replacements: readonly Part[]): Part[] {
  const replacementsById = new Map(replacements.map((part) => [part.id, part]));
  return parts.map((part) => replacementsById.get(part.id) ?? part);
}

/** Returns how much higher the part `partId` is in `after` than in `before`. */
export function getRise(before: readonly Part[], after: readonly Part[], partId: string): number {
  return getById(after, partId).position[1] - getById(before, partId).position[1];
}

export function offsetPart(part: Part, offset: Vector3): Part {
  const { position } = part;
  return {
    ...part,
    position: [position[0] + offset.x, position[1] + offset.y, position[2] + offset.z],
  };
}

/** Moves the part `partId` and its descendants, without checking bounds or contact. */
export function offsetSubtree(parts: readonly Part[], partId: string, offset: Vector3): Part[] {
  const movedParts = getSubtree(parts, partId).map((part) => offsetPart(part, offset));
  return replaceParts(parts, movedParts);
}

/** Substitutes `movedPart` for the part of the same id, whose descendants follow it rigidly. */
export function moveSubtree(parts: readonly Part[], movedPart: Part): readonly Part[] {
  const [part, ...descendants] = getSubtree(parts, movedPart.id);
  const oldCenter = new Vector3().fromArray(part.position);
  const newCenter = new Vector3().fromArray(movedPart.position);
  if (movedPart.rotation === part.rotation) {
    const offset = newCenter.sub(oldCenter);
    return replaceParts(parts, [
      movedPart,
      ...descendants.map((member) => offsetPart(member, offset)),
    ]);
  }

  const rotation = new Quaternion()
    .fromArray(movedPart.rotation)
    .multiply(new Quaternion().fromArray(part.rotation).invert())
    .normalize();
  const position = new Vector3();
  const orientation = new Quaternion();
  const movedDescendants = descendants.map((member): Part => ({
    ...member,
    position: position
      .fromArray(member.position)
      .sub(oldCenter)
      .applyQuaternion(rotation)
      .add(newCenter)
      .toArray(),
    rotation: orientation.fromArray(member.rotation).premultiply(rotation).toArray(),
  }));
  return replaceParts(parts, [movedPart, ...movedDescendants]);
}
