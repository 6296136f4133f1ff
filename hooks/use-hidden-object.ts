import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { findById, type CollectibleObject, type Sculpture } from '@/domain/content';

interface HiddenObject {
  object: CollectibleObject;
  isFound: boolean;
}

/** Returns null for a sculpture that hides no object. */
export function useHiddenObject(sculpture: Sculpture): HiddenObject | null {
  const object = findById(useContent().objects, sculpture.hiddenObjectId);
  const objectStates = useProgressStore((state) => state.objectStates);
  return object ? { object, isFound: objectStates[object.id].status !== 'locked' } : null;
}
