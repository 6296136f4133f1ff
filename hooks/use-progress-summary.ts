import { useMemo } from 'react';

import { getProgressSummary, type ProgressSummary } from '@/domain/progress';

import { useContent } from '@/context/dependencies-context';
import { usePreferencesStore, useProgressStore } from '@/context/stores-context';

export function useProgressSummary(): ProgressSummary {
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const hintOrder = usePreferencesStore((state) => state.hintOrder);
  return useMemo(
    () => getProgressSummary(objects, objectStates, hintOrder),
    [objects, objectStates, hintOrder],
  );
}
