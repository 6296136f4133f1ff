import { useEffect } from 'react';

import { convertPoseToFigureSpace } from '@/domain/tracking/figure-anchor';
import { getOverlayCircle } from '@/domain/tracking/marker-geometry';
import type { TrackingState } from '@/domain/tracking/tracking-state';
import type { HuntViewProps, WorkshopViewProps } from '@/services/ar-session';

import type { TrackingStore } from './tracking-store';

// These hooks subscribe to the store directly, so a camera frame causes no React render.

export function useOverlayCircleReports(
  trackingStore: TrackingStore,
  sculptureId: string | undefined,
  onOverlayMove: HuntViewProps['onOverlayMove'],
): void {
  useEffect(
    () =>
      subscribeToFrames(trackingStore, ({ anchors, viewport }) => {
        const anchor = anchors.find((candidate) => candidate.sculptureId === sculptureId);
        if (anchor && viewport) {
          onOverlayMove(getOverlayCircle(anchor, viewport));
        }
      }),
    [trackingStore, sculptureId, onOverlayMove],
  );
}

export function useCameraPoseReports(
  trackingStore: TrackingStore,
  onCameraPoseChange: WorkshopViewProps['onCameraPoseChange'],
): void {
  useEffect(
    () =>
      subscribeToFrames(trackingStore, ({ viewport, figureAnchor }) => {
        if (viewport && figureAnchor) {
          onCameraPoseChange(convertPoseToFigureSpace(viewport.cameraPose, figureAnchor));
        }
      }),
    [trackingStore, onCameraPoseChange],
  );
}

/** Calls `listener` now, and whenever the camera or the figure moves. */
function subscribeToFrames(
  trackingStore: TrackingStore,
  listener: (state: TrackingState) => void,
): () => void {
  listener(trackingStore.getState());
  return trackingStore.subscribe((state, { viewport, figureAnchor }) => {
    if (state.viewport !== viewport || state.figureAnchor !== figureAnchor) {
      listener(state);
    }
  });
}
