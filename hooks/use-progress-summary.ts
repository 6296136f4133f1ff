import { useMemo } from 'react';

import { useContent } from '@/context/dependencies-context';
import { usePreferencesStore, useProgressStore } from '@/context/stores-context';
import { getProgressSummary, type ProgressSummary } from '@/domain/progress';

export function useProgressSummary(): ProgressSummary {
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const hintOrder = usePreferencesStore((state) => state.hintOrder);
  return useMemo(
    () => getProgressSummary(objects, objectStates, hintOrder),
    [objects, objectStates, hintOrder],
  );
}
