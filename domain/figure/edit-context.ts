import type { CameraPose } from '@/domain/camera-pose';
import { createPart, MAX_PART_COUNT, type Part } from '@/domain/creation';

import type { Figure } from './figure';

/** The committed figure, and everything else that an edit depends on. */
export interface EditContext extends Figure {
  /** Defines left, right and visible. */
  cameraPose: CameraPose;
  isSymmetryEnabled: boolean;
  creationId: string;
  generateId: () => string;
  isObjectCollected: (objectId: string) => boolean;
}

export type FigureEditError =
  | 'partLimit'
  | 'objectLocked'
  | 'minScale'
  | 'maxScale'
  /** The part is centred, or its mirrored position already holds a part. */
  | 'mirrorOccupied'
  /** A move step leads off the parent's surface or out of POSITION_BOUNDS. */
  | 'moveBlocked';

export type EditResult =
  | { isApplied: true; parts: readonly Part[]; selectedPartId: string | null }
  | { isApplied: false; error: FigureEditError };

/** Returns why one part for each of `objectIds` cannot be added, or null. */
export function getAddError(
  { parts, isObjectCollected }: Pick<EditContext, 'parts' | 'isObjectCollected'>,
  objectIds: readonly string[],
): FigureEditError | null {
  if (parts.length + objectIds.length > MAX_PART_COUNT) {
    return 'partLimit';
  }
  return objectIds.every(isObjectCollected) ? null : 'objectLocked';
}

export function getNextOrder(parts: readonly Part[]): number {
  return Math.max(-1, ...parts.map((part) => part.order)) + 1;
}

export function createNewPart(context: EditContext, objectId: string): Part {
  return createPart({
    id: context.generateId(),
    creationId: context.creationId,
    objectId,
    order: getNextOrder(context.parts),
  });
}
