// Android restarts its session for each added marker. The picture freezes during the restarts, and
// nothing is recognised until tracking has recovered after the last one. So markers are added in
// batches, which share one recovery, and the session is left to scan between two batches.

/** Between the markers of one batch. Dozens of simultaneous additions freeze iOS. */
const ADDITION_INTERVAL_MS = 100;
/** How long Android scans between two batches while the visitor can see the camera. */
const SCAN_WINDOW_MS = 1000;
/** Longer after the hinted marker: the visitor is still raising the phone to its plaque. */
export const FIRST_SCAN_WINDOW_MS = 2500;
/** A tracked frame that follows an addition sooner than this may precede the restart. */
export const ACKNOWLEDGEMENT_DELAY_MS = 150;
/** Ends a batch when tracking does not recover, as with the lens against a coat. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
/** The longest frozen picture that one batch should cause. */
const FREEZE_BUDGET_MS = 1900;
/** Applies until a restart has been measured. */
const ASSUMED_RESTART_MS = 600;
/** Limits the effect of a restart that was measured too short. */
const MAX_BATCH_SIZE = 10;

interface MarkerBatch {
  startedAt: number;
  lastAddedAt: number;
  size: number;
  maxSize: number;
  /** When frames resumed after the last addition. */
  resumedAt: number | null;
}

/** Markers are named by their sculpture ids. */
export interface MarkerSchedule {
  /** The likeliest first. */
  pendingIds: readonly string[];
  /** Only grows, because Viro can neither reorder nor cheaply remove a marker. */
  addedIds: readonly string[];
  /** The additions that no tracked frame has acknowledged yet. */
  batch: MarkerBatch | null;
  restartMs: number | null;
  /** Since when the camera has tracked with neither a batch nor a marker. */
  scanningSince: number | null;
  completedAt: number | null;
}

export interface ScheduleConditions {
  restartsPerMarker: boolean;
  isCameraRunning: boolean;
  isCameraTracking: boolean;
  /** A sheet or screen hides the camera image. */
  isCovered: boolean;
  hasMarker: boolean;
}

export const EMPTY_SCHEDULE: MarkerSchedule = {
  pendingIds: [],
  addedIds: [],
  batch: null,
  restartMs: null,
  scanningSince: null,
  completedAt: null,
};

export function requestMarkers(
  schedule: MarkerSchedule,
  sculptureIds: readonly string[],
): MarkerSchedule {
  return { ...schedule, pendingIds: sculptureIds.filter((id) => !schedule.addedIds.includes(id)) };
}

/** Call on a frame without tracking, which is the first one after a restart. */
export function recordResumedFrames(schedule: MarkerSchedule, now: number): MarkerSchedule {
  const { batch } = schedule;
  return batch ? { ...schedule, batch: { ...batch, resumedAt: batch.resumedAt ?? now } } : schedule;
}

/** Call on each tracked frame. */
export function acknowledgeBatch(schedule: MarkerSchedule, now: number): MarkerSchedule {
  const { batch, addedIds } = schedule;
  if (!batch || now < batch.lastAddedAt + ACKNOWLEDGEMENT_DELAY_MS) {
    return schedule;
  }
  const includesSessionStart = batch.size === addedIds.length;
  const restartMs = ((batch.resumedAt ?? now) - batch.startedAt) / batch.size;
  return endBatch({ ...schedule, restartMs: includesSessionStart ? null : restartMs }, now);
}

/** Adds the next marker if its time has come. Call after each event and at each deadline. */
export function advanceSchedule(
  previousSchedule: MarkerSchedule,
  conditions: ScheduleConditions,
  now: number,
): MarkerSchedule {
  const schedule =
    now >= getBatchTimeout(previousSchedule) ? endBatch(previousSchedule, now) : previousSchedule;
  const isScanning = conditions.isCameraTracking && !conditions.hasMarker && !schedule.batch;
  const scanningSince = isScanning ? (schedule.scanningSince ?? now) : null;
  const nextSchedule = { ...schedule, scanningSince };
  return now >= getNextAdditionTime(nextSchedule, conditions)
    ? addNextMarker(nextSchedule, now)
    : nextSchedule;
}

export function getScheduleDeadline(
  schedule: MarkerSchedule,
  conditions: ScheduleConditions,
): number {
  return Math.min(getNextAdditionTime(schedule, conditions), getBatchTimeout(schedule));
}

function getBatchTimeout({ batch }: MarkerSchedule): number {
  return batch ? batch.lastAddedAt + ACKNOWLEDGEMENT_TIMEOUT_MS : Infinity;
}

function getNextAdditionTime(
  { pendingIds, addedIds, batch, scanningSince }: MarkerSchedule,
  { restartsPerMarker, isCameraRunning, isCovered, hasMarker }: ScheduleConditions,
): number {
  if (pendingIds.length === 0 || (hasMarker && !isCovered)) {
    return Infinity;
  }
  if (batch) {
    return batch.size < batch.maxSize ? batch.lastAddedAt + ADDITION_INTERVAL_MS : Infinity;
  }
  // The first marker does not wait for the camera, so it shares the recovery of the start.
  if (addedIds.length === 0 || (isCovered && isCameraRunning)) {
    return -Infinity;
  }
  const scanWindowMs = addedIds.length === 1 ? FIRST_SCAN_WINDOW_MS : SCAN_WINDOW_MS;
  return (scanningSince ?? Infinity) + (restartsPerMarker ? scanWindowMs : 0);
}

function addNextMarker(schedule: MarkerSchedule, now: number): MarkerSchedule {
  const [sculptureId, ...pendingIds] = schedule.pendingIds;
  const batch = schedule.batch ?? { startedAt: now, size: 0, maxSize: getMaxBatchSize(schedule) };
  return {
    ...schedule,
    pendingIds,
    addedIds: [...schedule.addedIds, sculptureId],
    batch: { ...batch, size: batch.size + 1, lastAddedAt: now, resumedAt: null },
    scanningSince: null,
  };
}

function getMaxBatchSize({ addedIds, restartMs }: MarkerSchedule): number {
  if (addedIds.length === 0) {
    return 1;
  }
  const size = Math.floor(FREEZE_BUDGET_MS / (restartMs ?? ASSUMED_RESTART_MS));
  return Math.min(Math.max(size, 1), MAX_BATCH_SIZE);
}

function endBatch(schedule: MarkerSchedule, now: number): MarkerSchedule {
  return { ...schedule, batch: null, completedAt: schedule.pendingIds.length === 0 ? now : null };
}
