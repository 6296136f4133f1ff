import { MAX_PART_COUNT, type Part } from '@/domain/creation';

/** For each permanent scene node, the part that it draws. */
export type PartSlots = readonly (Part | null)[];

export const EMPTY_SLOTS: PartSlots = Array.from({ length: MAX_PART_COUNT }, () => null);

/**
 * Keeps each part in its slot and puts new parts into free ones, so that deleting one part reloads
 * no other model. Returns `slots` itself when nothing changed.
 */
export function assignSlots(slots: PartSlots, parts: readonly Part[]): PartSlots {
  const partsById = new Map(parts.map((part) => [part.id, part]));
  const slottedIds = new Set(slots.map((part) => part?.id));
  const newParts = parts.filter((part) => !slottedIds.has(part.id));

  const nextSlots = slots.map(
    (previousPart) => (previousPart && partsById.get(previousPart.id)) ?? newParts.shift() ?? null,
  );
  return nextSlots.every((part, index) => part === slots[index]) ? slots : nextSlots;
}
