import { useEffect, useState } from 'react';

import type { ModelLibrary } from '@/services/model-library';

import { useDependencies } from '@/context/dependencies-context';

export type ModelLibraryState =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; modelLibrary: ModelLibrary };

export function useModelLibrary(): ModelLibraryState {
  const { loadModelLibrary, logError } = useDependencies();
  const [state, setState] = useState<ModelLibraryState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      loadModelLibrary().then(
        (modelLibrary) => setState({ status: 'ready', modelLibrary }),
        (error: unknown) => {
          logError('models.load', error);
          setState({ status: 'failed', retry: () => setState({ status: 'loading' }) });
        },
      );
    }
  }, [isLoading, loadModelLibrary, logError]);

  return state;
}
