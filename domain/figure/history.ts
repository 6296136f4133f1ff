import type { Part } from '@/domain/creation';

export const MAX_UNDO_STEP_COUNT = 100;

type Snapshot = readonly Part[];

export interface History {
  /** Oldest first. */
  past: readonly Snapshot[];
  present: Snapshot;
  /** Next first. */
  future: readonly Snapshot[];
}

export function createHistory(parts: Snapshot): History {
  return { past: [], present: parts, future: [] };
}

/** Returns `history` itself when `parts` equal its present. */
export function recordEdit(history: History, parts: Snapshot): History {
  const { present } = history;
  const isUnchanged = (part: Part, index: number): boolean =>
    part === present[index] || JSON.stringify(part) === JSON.stringify(present[index]);
  if (parts.length === present.length && parts.every(isUnchanged)) {
    return history;
  }
  const past = [...history.past, present].slice(-MAX_UNDO_STEP_COUNT);
  return { past, present: parts, future: [] };
}

export function undoEdit(history: History): History {
  const { past, present, future } = history;
  if (past.length === 0) {
    return history;
  }
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoEdit(history: History): History {
  const { past, present, future } = history;
  if (future.length === 0) {
    return history;
  }
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
