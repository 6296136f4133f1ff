import type { StoreApi } from 'zustand';

import type { Sculpture } from '@/domain/content';

import { SCAN_DISTANCE_IN_WIDTHS, type VisitorState } from './camera-scene';

const START_DISTANCE_M = 2;
/** The visitor first looks at the whole sculpture. */
const APPROACH_DELAY_MS = 2000;
const APPROACH_MS = 1200;
const STEP_INTERVAL_MS = 40;

/**
 * Walks for `walkMs`, looks at `sculpture` from afar and then steps up to its plaque. Stops when
 * something else steers the visitor, or when the returned function is called.
 */
export function walkToSculpture(
  visitorStore: StoreApi<VisitorState>,
  sculpture: Sculpture,
  walkMs: number,
): () => void {
  const arrivesAt = performance.now() + walkMs;
  const scanDistanceM = SCAN_DISTANCE_IN_WIDTHS * sculpture.markerWidthM;
  let step: Pick<VisitorState, 'aimedSculptureId' | 'distanceM'> = {
    aimedSculptureId: null,
    distanceM: START_DISTANCE_M,
  };
  visitorStore.setState(step);

  const intervalId = setInterval(() => {
    const { aimedSculptureId, distanceM } = visitorStore.getState();
    if (
      aimedSculptureId !== step.aimedSculptureId ||
      distanceM !== step.distanceM ||
      distanceM === null
    ) {
      clearInterval(intervalId);
      return;
    }
    const elapsedMs = performance.now() - arrivesAt;
    const progress = Math.max(0, (elapsedMs - APPROACH_DELAY_MS) / APPROACH_MS);
    step = {
      aimedSculptureId: elapsedMs < 0 ? null : sculpture.id,
      distanceM:
        progress < 1 ? START_DISTANCE_M * (scanDistanceM / START_DISTANCE_M) ** progress : null,
    };
    visitorStore.setState(step);
  }, STEP_INTERVAL_MS);

  return () => clearInterval(intervalId);
}
