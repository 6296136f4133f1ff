import { MAX_PART_COUNT, type Part } from '@/domain/creation';
import type { ProgressState } from '@/store/progress-store';

/** Why an edit was not applied. Each value has a message for the visitor. */
export type EditRefusal =
  | 'noSelection'
  | 'partLimit'
  | 'objectLocked'
  | 'hiddenReflection'
  | 'lastPart'
  | 'minScale'
  | 'maxScale';

export function isAtPartLimit(parts: readonly Part[]): boolean {
  return parts.length >= MAX_PART_COUNT;
}

/** Applies to the tray, Duplicate and Mirror. */
export function getAddRefusal(
  parts: readonly Part[],
  objectId: string,
  objectStates: ProgressState['objectStates'],
): EditRefusal | null {
  if (isAtPartLimit(parts)) {
    return 'partLimit';
  }
  // A saved part can refer to an object that a content update removed.
  return objectStates[objectId]?.status === 'collected' ? null : 'objectLocked';
}
