import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { getSeenCounts, type SeenCounts } from '@/domain/album';

export function useSeenCounts(): SeenCounts {
  const seenSculptures = useProgressStore((state) => state.seenSculptures);
  return getSeenCounts(useContent().sculptures, seenSculptures);
}
