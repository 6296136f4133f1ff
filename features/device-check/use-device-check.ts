import { useCallback, useEffect, useRef, useState } from 'react';

import { useDependencies } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

import { addResult, CHECK_IDS, type CheckId, type CheckResults } from './checks/check-result';
import { runCheck } from './checks/run-check';

export interface DeviceCheck {
  results: CheckResults;
  startedAt: number;
  isComplete: boolean;
  /** Null when complete, and while the screen is not visible. */
  runningCheckId: CheckId | null;
  reportFrameRate: (framesPerSecond: number) => void;
  restartChecks: () => void;
}

/** Runs the checks one by one. One that is interrupted starts over when the screen returns. */
export function useDeviceCheck(): DeviceCheck {
  const dependencies = useDependencies();
  const { probeDatabase } = useStores();
  const isVisible = useIsScreenVisible();
  const [results, setResults] = useState<CheckResults>({});
  const [startedAt, setStartedAt] = useState(dependencies.getTimestamp);
  const resolveFrameRateRef = useRef<(framesPerSecond: number) => void>(null);
  const nextCheckId = CHECK_IDS.find((checkId) => !results[checkId]) ?? null;
  const runningCheckId = isVisible ? nextCheckId : null;

  useEffect(() => {
    if (runningCheckId === null) {
      return;
    }
    const abortController = new AbortController();
    const { signal } = abortController;
    const waitForFrameRate = (): Promise<number> =>
      new Promise((resolve) => (resolveFrameRateRef.current = resolve));
    const context = { ...dependencies, probeDatabase, waitForFrameRate, signal };

    void runCheck(runningCheckId, context).then((result) => {
      if (!signal.aborted) {
        setResults((previousResults) => addResult(previousResults, runningCheckId, result));
      }
    });
    return () => abortController.abort();
  }, [runningCheckId, dependencies, probeDatabase]);

  return {
    results,
    startedAt,
    isComplete: nextCheckId === null,
    runningCheckId,
    reportFrameRate: useCallback((frameRate) => resolveFrameRateRef.current?.(frameRate), []),
    restartChecks() {
      setResults({});
      setStartedAt(dependencies.getTimestamp());
    },
  };
}
