import { MAX_CREATION_COUNT, type Creation, type Part } from './creation';

export function isAtCreationLimit(creations: readonly Creation[]): boolean {
  return creations.length >= MAX_CREATION_COUNT;
}

export function createDraft(id: string, createdAt: number): Creation {
  return {
    id,
    title: null,
    artistName: null,
    status: 'draft',
    createdAt,
    updatedAt: createdAt,
    builtAt: createdAt,
    copyNumber: null,
    frontAzimuthRad: 0,
    thumbnailPath: null,
  };
}

/** Sorts by descending `builtAt`. `id` breaks ties, so that a restart keeps the order. */
export function sortNewestFirst(creations: readonly Creation[]): Creation[] {
  return [...creations].sort(
    (first, second) => second.builtAt - first.builtAt || (first.id < second.id ? 1 : -1),
  );
}

/** Returns the number for a new copy of `original`: one more than any copy of the same title. */
export function getNextCopyNumber(creations: readonly Creation[], original: Creation): number {
  const sameTitleCreations = creations.filter(({ title }) => title === original.title);
  return Math.max(0, ...sameTitleCreations.map(({ copyNumber }) => copyNumber ?? 0)) + 1;
}

/** A copy that gets a title of its own loses its `copyNumber`. */
export function applyNames(
  creation: Creation,
  names: Pick<Creation, 'title' | 'artistName'>,
): Creation {
  const copyNumber = names.title === creation.title ? creation.copyNumber : null;
  return { ...creation, ...names, copyNumber };
}

/** Copies `parts` into the creation `creationId`, with new ids and the same joins and twins. */
export function copyParts(
  parts: readonly Part[],
  creationId: string,
  generateId: () => string,
): Part[] {
  const copyIds = Object.fromEntries(parts.map((part) => [part.id, generateId()]));
  return parts.map((part) => ({
    ...part,
    id: copyIds[part.id],
    creationId,
    parentPartId: part.parentPartId === null ? null : copyIds[part.parentPartId],
    twinPartId: part.twinPartId === null ? null : copyIds[part.twinPartId],
  }));
}
