import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/dependencies-context';

export type LoadState<Result> =
  { status: 'loading' } | { status: 'failed'; retry: () => void } | ({ status: 'ready' } & Result);

/**
 * Calls `load` on mount and whenever it changes, and keeps the previous result meanwhile. A failure
 * is logged as `operation` and lasts until `retry`. A null `load` leaves the state unchanged.
 */
export function useLoadState<Result extends object>(
  operation: string,
  load: (() => Promise<Result>) | null,
): LoadState<Result> {
  const { logError } = useDependencies();
  const [state, setState] = useState<LoadState<Result>>({ status: 'loading' });
  const hasFailed = state.status === 'failed';

  useEffect(() => {
    if (!load || hasFailed) {
      return;
    }
    // The result of a replaced `load` may arrive after that of its successor.
    let isCurrent = true;
    load().then(
      (result) => isCurrent && setState({ status: 'ready', ...result }),
      (error: unknown) => {
        logError(operation, error);
        if (isCurrent) {
          setState({ status: 'failed', retry: () => setState({ status: 'loading' }) });
        }
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [operation, load, hasFailed, logError]);

  return state;
}
