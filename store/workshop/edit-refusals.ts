import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import type { ProgressState } from '@/store/progress-store';

/** Why an edit was not applied. Each value has a message for the visitor. */
export type EditRefusal =
  | 'noSelection'
  | 'partLimit'
  | 'objectLocked'
  | 'ownReflection'
  | 'lastPart'
  | 'minScale'
  | 'maxScale';

/** Applies to the tray, Duplicate and Mirror. */
export function getAddRefusal(
  parts: readonly Part[],
  objectId: string,
  objectStates: ProgressState['objectStates'],
): EditRefusal | null {
  if (parts.length >= MAX_PART_COUNT) {
    return 'partLimit';
  }
  // A saved part can refer to an object that a content update removed.
  return objectStates[objectId]?.status === 'collected' ? null : 'objectLocked';
}
