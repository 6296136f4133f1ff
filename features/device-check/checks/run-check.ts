import { getStorageFailureCause } from '@/domain/storage-failure';

import { checkArStart, checkCamera, checkMarkers } from './ar-checks';
import type { CheckContext } from './check-context';
import type { CheckId, CheckResult, FailureCause } from './check-result';
import { checkFrameRate, checkModels, checkThumbnail } from './rendering-checks';
import { checkPreferences, checkStorage } from './storage-checks';
import { checkVoices } from './voice-check';

export const CHECK_TIMEOUT_MS = 20_000;

interface Check {
  run: (context: CheckContext) => Promise<CheckResult>;
  /** What an error means, unless it names a full or corrupt storage. */
  errorCause?: FailureCause;
  /** True when `run` has a time limit of its own, or waits for a person. */
  isExemptFromTimeout?: boolean;
}

const CHECKS: Record<CheckId, Check> = {
  storage: { run: checkStorage, errorCause: 'notSaved' },
  preferences: { run: checkPreferences, errorCause: 'notSaved' },
  models: { run: checkModels, errorCause: 'modelsUnreadable' },
  frameRate: { run: checkFrameRate },
  thumbnail: { run: checkThumbnail },
  voices: { run: checkVoices },
  camera: { run: checkCamera, isExemptFromTimeout: true },
  arStart: { run: checkArStart },
  markers: { run: checkMarkers, isExemptFromTimeout: true },
};

/** Never rejects: an error is logged and becomes a failed result. */
export async function runCheck(checkId: CheckId, context: CheckContext): Promise<CheckResult> {
  const { run, errorCause = 'unexpectedError', isExemptFromTimeout } = CHECKS[checkId];
  const resultPromise = run(context).catch((error: unknown): CheckResult => {
    context.logError(`deviceCheck.${checkId}`, error);
    const causes = { full: 'storageFull', corrupt: 'storageCorrupt', unknown: errorCause } as const;
    return { status: 'failed', cause: causes[getStorageFailureCause(error)] };
  });
  return isExemptFromTimeout
    ? resultPromise
    : Promise.race([resultPromise, failAfterTimeout(context.signal)]);
}

function failAfterTimeout(signal: AbortSignal): Promise<CheckResult> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(
      () => resolve({ status: 'failed', cause: 'timeout' }),
      CHECK_TIMEOUT_MS,
    );
    signal.addEventListener('abort', () => clearTimeout(timeoutId));
  });
}
