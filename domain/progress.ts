import { getById, type CollectibleObject } from './content';

/** With this many collected objects, the visitor is invited once to build. */
export const MIN_INVITATION_OBJECT_COUNT = 3;

export type ObjectStatus = 'locked' | 'found' | 'collected';

export interface ObjectState {
  objectId: string;
  status: ObjectStatus;
  foundAt: number | null;
  collectedAt: number | null;
}

/** One entry for each object of the content package, keyed by `objectId`. */
export type ObjectStates = Record<string, ObjectState>;

export interface ProgressSummary {
  /** Includes collected objects. */
  foundCount: number;
  collectedCount: number;
  uncollectedCount: number;
  /** The first locked object in `hintOrder`, or null when all are found. */
  nextObject: CollectibleObject | null;
  collectedObjects: CollectibleObject[];
}

/** Locks each of `objectIds` that has no saved state, and ignores saved states of other ids. */
export function createObjectStates(
  objectIds: readonly string[],
  savedStates: readonly ObjectState[] = [],
): ObjectStates {
  const objectStates: ObjectStates = {};
  for (const objectId of objectIds) {
    objectStates[objectId] = savedStates.find((state) => state.objectId === objectId) ?? {
      objectId,
      status: 'locked',
      foundAt: null,
      collectedAt: null,
    };
  }
  return objectStates;
}

/** Returns `state` itself unless it is locked. */
export function advanceToFound(state: ObjectState, foundAt: number): ObjectState {
  return state.status === 'locked' ? { ...state, status: 'found', foundAt } : state;
}

/** Returns `state` itself unless it is found. */
export function advanceToCollected(state: ObjectState, collectedAt: number): ObjectState {
  return state.status === 'found' ? { ...state, status: 'collected', collectedAt } : state;
}

export function getProgressSummary(
  objects: readonly CollectibleObject[],
  objectStates: ObjectStates,
  hintOrder: readonly string[],
): ProgressSummary {
  const collectedObjects = objects.filter(({ id }) => objectStates[id].status === 'collected');
  const uncollectedCount = objects.filter(({ id }) => objectStates[id].status === 'found').length;
  const nextObjectId = hintOrder.find((id) => objectStates[id].status === 'locked');
  return {
    foundCount: collectedObjects.length + uncollectedCount,
    collectedCount: collectedObjects.length,
    uncollectedCount,
    nextObject: nextObjectId === undefined ? null : getById(objects, nextObjectId),
    collectedObjects,
  };
}
