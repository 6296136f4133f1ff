import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import { useCreationsStore } from '@/context/stores-context';
import type { Creation, Part } from '@/domain/creation';

export type CreationPartsState =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; parts: Part[] };

/**
 * Reads the parts of `creation`, and reads them again whenever a save replaces `creation`. The
 * previous parts stay ready meanwhile. Without a `creation`, the state does not change.
 */
export function useCreationParts(creation: Creation | undefined): CreationPartsState {
  const { logError } = useDependencies();
  const loadParts = useCreationsStore((state) => state.loadParts);
  const [state, setState] = useState<CreationPartsState>({ status: 'loading' });
  const hasFailed = state.status === 'failed';

  useEffect(() => {
    if (creation && !hasFailed) {
      loadParts(creation.id).then(
        (parts) => setState({ status: 'ready', parts }),
        (error: unknown) => {
          logError('creations.loadParts', error);
          setState({ status: 'failed', retry: () => setState({ status: 'loading' }) });
        },
      );
    }
  }, [creation, hasFailed, loadParts, logError]);

  return state;
}
