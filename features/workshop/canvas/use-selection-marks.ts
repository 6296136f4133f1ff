import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { findById } from '@/domain/content';
import { getParentContact } from '@/domain/figure/joining';
import { projectPoint, type ScreenPoint } from '@/domain/figure/projection';
import type { SelectionLayout } from '@/domain/figure/selection-handles';
import { useEditorStores, useWorkshopStore } from '@/features/workshop/workshop-context';
import { getViewport } from '@/store/workshop/view-store';

import { getCurrentSelectionLayout } from './canvas-layout';

export interface SelectionMarks extends Partial<SelectionLayout> {
  contactPoint?: ScreenPoint | null;
}

/** Follows the camera and the part `partId` through a shared value, without rendering. */
export function useSelectionMarks(partId: string): SharedValue<SelectionMarks> {
  const stores = useEditorStores();
  const marks = useSharedValue<SelectionMarks>({});
  const parts = useWorkshopStore((state) => state.history.present);
  const getGeometry = useWorkshopStore((state) => state.getFigure().getGeometry);
  const joinPoint = useMemo(
    // A part that is being dragged out of the tray is not committed yet.
    () => findById(parts, partId) && getParentContact({ parts, getGeometry }, partId)?.point,
    [parts, getGeometry, partId],
  );

  useEffect(() => {
    function updateMarks(): void {
      const view = stores.viewStore.getState();
      const viewport = getViewport(view);
      const selection = getCurrentSelectionLayout(stores);
      const contactPoint = view.isEditGestureActive ? view.dragContactPoint : joinPoint;
      marks.set({
        ring: selection?.ring,
        handles: view.isEditGestureActive ? undefined : selection?.handles,
        contactPoint: viewport && contactPoint && projectPoint(viewport, contactPoint),
      });
    }

    updateMarks();
    const unsubscribeFromParts = stores.workshopStore.subscribe(updateMarks);
    const unsubscribeFromView = stores.viewStore.subscribe(updateMarks);
    return () => {
      unsubscribeFromParts();
      unsubscribeFromView();
    };
  }, [stores, marks, joinPoint]);

  return marks;
}
