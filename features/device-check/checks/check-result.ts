import type { Language } from '@/domain/language';
import type { CameraProblem } from '@/hooks/use-ar-camera';

/** In the order in which they run. The 3D checks end well before the AR view is mounted. */
export const CHECK_IDS = [
  'storage',
  'preferences',
  'models',
  'frameRate',
  'thumbnail',
  'voices',
  'camera',
  'arStart',
  'markers',
] as const;

export type CheckId = (typeof CHECK_IDS)[number];

/** The checks that are skipped when a check fails. */
const DEPENDENT_CHECK_IDS: Partial<Record<CheckId, CheckId[]>> = {
  models: ['frameRate', 'thumbnail'],
  camera: ['arStart', 'markers'],
  arStart: ['markers'],
};

export type Measurement =
  | { type: 'roundTrip' | 'arStart'; durationMs: number }
  | { type: 'models'; modelCount: number; durationMs: number }
  | { type: 'frameRate'; partCount: number; framesPerSecond: number }
  | { type: 'thumbnail'; coverage: number; durationMs: number }
  | { type: 'voices'; voiceCount: number; languageCount: number }
  | { type: 'cameraAccess' }
  | {
      type: 'markers';
      readyMarkerCount: number;
      markerCount: number;
      markerDurationMs: number | null;
      durationMs: number;
    };

/** Each has a cause and a remedy in `locales/`. */
export type FailureCause =
  | CameraProblem
  | `voiceMissing_${Language | 'all'}`
  | 'storageFull'
  | 'storageCorrupt'
  | 'notSaved'
  | 'modelsUnreadable'
  | 'frameRateLow'
  | 'thumbnailBlank'
  | 'markersSlow'
  | 'notTracking'
  | 'timeout'
  | 'unexpectedError';

export type CheckResult =
  | { status: 'passed'; measurement: Measurement }
  | { status: 'failed'; cause: FailureCause; measurement?: Measurement }
  | { status: 'skipped'; prerequisiteId: CheckId };

export type CheckResults = Partial<Record<CheckId, CheckResult>>;

/** A null `cause` passes. */
export function createResult(measurement: Measurement, cause: FailureCause | null): CheckResult {
  return cause ? { status: 'failed', cause, measurement } : { status: 'passed', measurement };
}

export function addResult(
  results: CheckResults,
  checkId: CheckId,
  result: CheckResult,
): CheckResults {
  const nextResults = { ...results, [checkId]: result };
  if (result.status === 'failed') {
    for (const dependentId of DEPENDENT_CHECK_IDS[checkId] ?? []) {
      nextResults[dependentId] = { status: 'skipped', prerequisiteId: checkId };
    }
  }
  return nextResults;
}
