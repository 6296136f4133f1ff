import {
  findById,
  getById,
  type CollectibleObject,
  type ContentPackage,
  type Sculpture,
} from '@/domain/content';
import type { ObjectStates } from '@/domain/progress';

import { STABLE_TRACKING_MS, type RecognizedMarker } from './tracking-state';

/** `object` is the sculpture's hidden object. While stabilizing, it is null unless still locked. */
export type ScanResult = { sculpture: Sculpture } & (
  | { type: 'stabilizing'; object: CollectibleObject | null }
  | { type: 'tappable'; object: CollectibleObject }
  | { type: 'alreadyFound'; object: CollectibleObject }
  | { type: 'noObject'; object: null }
);

export function getScanResult(
  { sculptureId, stableMs }: RecognizedMarker,
  content: ContentPackage,
  objectStates: ObjectStates,
): ScanResult {
  const sculpture = getById(content.sculptures, sculptureId);
  const object = findById(content.objects, sculpture.hiddenObjectId) ?? null;
  const isLocked = object !== null && objectStates[object.id].status === 'locked';

  if (stableMs < STABLE_TRACKING_MS) {
    return { type: 'stabilizing', sculpture, object: isLocked ? object : null };
  }
  if (!object) {
    return { type: 'noObject', sculpture, object };
  }
  return { type: isLocked ? 'tappable' : 'alreadyFound', sculpture, object };
}

/** Returns the object that `result` shows in front of its sculpture. */
export function getLockedObject(result: ScanResult | null): CollectibleObject | null {
  return result?.type === 'stabilizing' || result?.type === 'tappable' ? result.object : null;
}
