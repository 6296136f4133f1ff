import type { ArState } from '@/domain/tracking/ar-state';

import type { CheckContext } from './check-context';
import { createResult, type CheckResult } from './check-result';

export const MAX_REGISTRATION_MS = 60_000;

export async function checkCamera(context: CheckContext): Promise<CheckResult> {
  const { arSession, cameraPermission } = context;
  // As in Hunt, a device that cannot scan is never asked for its camera.
  if (!(await arSession.isSupported())) {
    return { status: 'failed', cause: 'unsupported' };
  }
  const savedStatus = await cameraPermission.getStatus();
  const status =
    savedStatus === 'undetermined' ? await cameraPermission.requestAccess() : savedStatus;
  return status === 'granted'
    ? createResult({ type: 'cameraAccess' }, null)
    : { status: 'failed', cause: status };
}

export async function checkArStart(context: CheckContext): Promise<CheckResult> {
  const { startDurationMs } = await waitForArState(context, ({ status }) => status !== 'starting');
  return startDurationMs === null
    ? { status: 'failed', cause: 'startFailure' }
    : createResult({ type: 'arStart', durationMs: startDurationMs }, null);
}

export async function checkMarkers(context: CheckContext): Promise<CheckResult> {
  const { readyMarkerCount, markerCount, markerDurationMs, registrationDurationMs } =
    await waitForArState(
      context,
      (state) => state.status === 'running' && state.readyMarkerCount === state.markerCount,
    );
  const isComplete = readyMarkerCount === markerCount;
  const durationMs = isComplete ? (registrationDurationMs ?? 0) : MAX_REGISTRATION_MS;
  // Only a tracked frame acknowledges a marker. The first one is never timed.
  const isNotTracking = markerCount > 1 && markerDurationMs === null;
  const trackingCause = isNotTracking ? 'notTracking' : null;
  return createResult(
    { type: 'markers', readyMarkerCount, markerCount, markerDurationMs, durationMs },
    isComplete ? trackingCause : 'markersSlow',
  );
}

/** Resolves to the first state that satisfies `predicate`, or to that after `MAX_REGISTRATION_MS`. */
function waitForArState(
  { arSession, signal }: CheckContext,
  predicate: (state: ArState) => boolean,
): Promise<ArState> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(finishWaiting, MAX_REGISTRATION_MS);
    const unsubscribe = arSession.onStateChange(finishIfSatisfied);
    signal.addEventListener('abort', finishWaiting);
    finishIfSatisfied();

    function finishIfSatisfied(): void {
      if (predicate(arSession.getState())) {
        finishWaiting();
      }
    }

    function finishWaiting(): void {
      clearTimeout(timeoutId);
      unsubscribe();
      resolve(arSession.getState());
    }
  });
}
