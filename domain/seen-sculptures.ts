import type { CollectibleObject } from './content';
import type { ObjectStates } from './progress';

export interface SeenSculpture {
  sculptureId: string;
  /** The first time that its plaque was scanned or typed. */
  seenAt: number;
  favoritedAt: number | null;
}

/** Keyed by `sculptureId`. An unseen sculpture has no entry. */
export type SeenSculptures = Record<string, SeenSculpture>;

/** Adds the sculpture of each found object that has no entry, as seen at the time of the find. */
export function addSculpturesOfFoundObjects(
  seenSculptures: SeenSculptures,
  objects: readonly CollectibleObject[],
  objectStates: ObjectStates,
): SeenSculptures {
  const result = { ...seenSculptures };
  for (const { id, sculptureId } of objects) {
    const { foundAt } = objectStates[id];
    if (foundAt !== null) {
      result[sculptureId] ??= { sculptureId, seenAt: foundAt, favoritedAt: null };
    }
  }
  return result;
}
