import { OBJECT_COUNT } from '@/domain/content';
import { MAX_CREATION_COUNT } from '@/domain/creation';
import { IDLE_TIMEOUT_MS } from '@/domain/loan';
import type { CameraPermissionStatus } from '@/services/camera-permission';

export interface Scenario {
  /** False leaves the language and the Search tutorial open, as on a first launch. */
  isOnboarded: boolean;
  buildTutorialDone: boolean;
  /** Counts the first objects in default order, collected ones included. */
  foundCount: number;
  collectedCount: number;
  /** Counts the first sculptures that hide no object. */
  seenWithoutObjectCount: number;
  finishedCreationCount: number;
  draftCount: number;
  /** True fills every creation to `MAX_PART_COUNT`. */
  hasFullCreations: boolean;
  isLoanModeEnabled: boolean;
  /** The time since the last touch, which matters in loan mode. */
  idleMs: number;
  cameraStatus: CameraPermissionStatus;
  isArSupported: boolean;
  canArStart: boolean;
  /** Retry succeeds after each failure except `newerDatabase` and `corruptDatabase`. */
  failure:
    | 'write'
    | 'corruptDatabase'
    | 'openDatabase'
    | 'newerDatabase'
    | 'readParts'
    | 'loadModels'
    | null;
}

const DEFAULT_SCENARIO: Scenario = {
  isOnboarded: true,
  buildTutorialDone: true,
  foundCount: 0,
  collectedCount: 0,
  seenWithoutObjectCount: 0,
  finishedCreationCount: 0,
  draftCount: 0,
  hasFullCreations: false,
  isLoanModeEnabled: false,
  idleMs: 0,
  cameraStatus: 'granted',
  isArSupported: true,
  canArStart: true,
  failure: null,
};

const IN_PROGRESS = { foundCount: 4, collectedCount: 3 };
const ALL_COLLECTED = { foundCount: OBJECT_COUNT, collectedCount: OBJECT_COUNT };
const LOAN_DEVICE = { ...ALL_COLLECTED, finishedCreationCount: 2, isLoanModeEnabled: true };

const NAMED_SCENARIOS: Record<string, Partial<Scenario>> = {
  first_launch: { isOnboarded: false, buildTutorialDone: false, cameraStatus: 'undetermined' },
  nothing_found: {},
  in_progress: IN_PROGRESS,
  all_found: { foundCount: OBJECT_COUNT, collectedCount: OBJECT_COUNT - 1 },
  all_collected: ALL_COLLECTED,
  with_creations: { ...ALL_COLLECTED, finishedCreationCount: 3, draftCount: 1 },
  creation_limit_reached: { ...ALL_COLLECTED, finishedCreationCount: MAX_CREATION_COUNT },
  loan_device: LOAN_DEVICE,
  loan_device_idle: { ...LOAN_DEVICE, idleMs: 2 * IDLE_TIMEOUT_MS },
  camera_undetermined: { ...IN_PROGRESS, cameraStatus: 'undetermined' },
  camera_denied: { ...IN_PROGRESS, cameraStatus: 'denied' },
  ar_unsupported: { ...IN_PROGRESS, isArSupported: false },
  ar_start_failure: { ...IN_PROGRESS, canArStart: false },
  write_failure: { ...IN_PROGRESS, failure: 'write' },
  database_unreadable: { ...IN_PROGRESS, failure: 'openDatabase' },
  database_corrupt: { ...IN_PROGRESS, failure: 'corruptDatabase' },
  database_too_new: { ...IN_PROGRESS, failure: 'newerDatabase' },
  model_load_failure: { ...ALL_COLLECTED, finishedCreationCount: 1, failure: 'loadModels' },
};

export function getScenario(name: string, overrides: Partial<Scenario> = {}): Scenario {
  if (!Object.hasOwn(NAMED_SCENARIOS, name)) {
    throw new Error(`scenario "${name}" is not one of: ${Object.keys(NAMED_SCENARIOS).join(', ')}`);
  }
  return { ...DEFAULT_SCENARIO, ...NAMED_SCENARIOS[name], ...overrides };
}
