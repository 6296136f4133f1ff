import { useCallback } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import type { ModelLibrary } from '@/services/model-library';

import { useLoadState, type LoadState } from './use-load-state';

export type ModelLibraryState = LoadState<{ modelLibrary: ModelLibrary }>;

export function useModelLibrary(): ModelLibraryState {
  const { loadModelLibrary } = useDependencies();
  const load = useCallback(
    async () => ({ modelLibrary: await loadModelLibrary() }),
    [loadModelLibrary],
  );

  return useLoadState('models.load', load);
}
