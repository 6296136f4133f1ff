import { useEffect } from 'react';
import { useStore } from 'zustand';

import { convertPoseToFigureSpace } from '@/domain/tracking/figure-anchor';
import { getCorrectedFigureAnchor } from '@/domain/tracking/floor-state';
import { getOverlayCircle } from '@/domain/tracking/marker-geometry';
import type { TrackingState } from '@/domain/tracking/tracking-state';

import type { HuntViewProps, WorkshopViewProps } from './ar-session';
import type { TrackingStore } from './tracking-store';

// What each implementation of `ArViews` shares. No camera frame causes a React render here.

/** Feeds the marker schedule, and returns the sculpture ids whose markers must be mounted. */
export function useMarkerSchedule(
  trackingStore: TrackingStore,
  { sculptureIds, isCovered }: HuntViewProps,
): readonly string[] {
  const { dispatch } = trackingStore;
  const startedAt = useStore(trackingStore, (state) => state.startedAt);

  useEffect(() => {
    if (startedAt !== null) {
      dispatch({ type: 'markersRequested', sculptureIds });
    }
  }, [dispatch, startedAt, sculptureIds]);

  useEffect(() => dispatch({ type: 'coverChanged', isCovered }), [dispatch, startedAt, isCovered]);

  return useStore(trackingStore, (state) => state.schedule.addedIds);
}

export function useOverlayCircleReports(
  trackingStore: TrackingStore,
  { overlayObject, onOverlayMove }: Pick<HuntViewProps, 'overlayObject' | 'onOverlayMove'>,
): void {
  const sculptureId = overlayObject?.sculptureId;

  useEffect(() => {
    if (sculptureId === undefined || !onOverlayMove) {
      return;
    }
    return subscribeToFrames(trackingStore, ({ anchors, viewport }) => {
      const anchor = anchors.find((candidate) => candidate.sculptureId === sculptureId);
      onOverlayMove(anchor && viewport ? getOverlayCircle(anchor, viewport) : null);
    });
  }, [trackingStore, sculptureId, onOverlayMove]);
}

export function useCameraPoseReports(
  trackingStore: TrackingStore,
  { figureScale = 1, frontAzimuthRad = 0, onCameraPoseChange }: Omit<WorkshopViewProps, 'parts'>,
): void {
  useEffect(() => {
    if (!onCameraPoseChange) {
      return;
    }
    return subscribeToFrames(trackingStore, ({ viewport, floor }) => {
      const anchor = getCorrectedFigureAnchor(floor);
      const figureAnchor = anchor && { ...anchor, yawRadians: anchor.yawRadians - frontAzimuthRad };
      onCameraPoseChange(
        viewport &&
          figureAnchor &&
          convertPoseToFigureSpace(viewport.cameraPose, figureAnchor, figureScale),
      );
    });
  }, [trackingStore, figureScale, frontAzimuthRad, onCameraPoseChange]);
}

/** Calls `listener` now, and whenever the camera, a marker or the figure moves. */
function subscribeToFrames(
  trackingStore: TrackingStore,
  listener: (state: TrackingState) => void,
): () => void {
  listener(trackingStore.getState());
  return trackingStore.subscribe((state, { viewport, anchors, floor }) => {
    if (
      state.viewport !== viewport ||
      state.anchors !== anchors ||
      state.floor.figureAnchor !== floor.figureAnchor ||
      state.floor.nodeAnchor !== floor.nodeAnchor
    ) {
      listener(state);
    }
  });
}
