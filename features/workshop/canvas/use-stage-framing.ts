import { useLayoutEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MathUtils } from 'three';

import { interpolateFraming } from '@/domain/figure/stage-camera';
import { useEditorStores } from '@/features/workshop/workshop-context';

import { getOverviewFraming } from './canvas-layout';

const FRAMING_DURATION_MS = 280;

/** Keeps the whole figure in view. The camera moves after an edit, never during one. */
export function useStageFraming(): void {
  const stores = useEditorStores();
  const isMotionReduced = useReducedMotion();

  useLayoutEffect(() => {
    const { workshopStore, viewStore } = stores;
    let frameRequestId = 0;

    function showOverview(isAnimated: boolean): void {
      const { stageCamera, updateStageCamera } = viewStore.getState();
      const overview = getOverviewFraming(stores);
      const startTime = performance.now();

      function drawFrame(): void {
        const progress = isAnimated ? (performance.now() - startTime) / FRAMING_DURATION_MS : 1;
        if (progress >= 1) {
          updateStageCamera(overview);
          return;
        }
        const easedProgress = MathUtils.smoothstep(progress, 0, 1);
        updateStageCamera(interpolateFraming(stageCamera, overview, easedProgress));
        frameRequestId = requestAnimationFrame(drawFrame);
      }

      cancelAnimationFrame(frameRequestId);
      viewStore.setState({ isZoomed: false });
      drawFrame();
    }

    showOverview(false);
    const unsubscribeFromEdits = workshopStore.subscribe(({ history }, previousState) => {
      const isPartAdded = history.present.length > previousState.history.present.length;
      if (isPartAdded || (history !== previousState.history && !viewStore.getState().isZoomed)) {
        showOverview(!isMotionReduced);
      }
    });
    const unsubscribeFromLayout = viewStore.subscribe(({ layout }, previousState) => {
      if (layout !== previousState.layout) {
        showOverview(!isMotionReduced && layout.sheetHeight !== previousState.layout.sheetHeight);
      }
    });

    return () => {
      unsubscribeFromEdits();
      unsubscribeFromLayout();
      cancelAnimationFrame(frameRequestId);
      viewStore.setState({ cameraPose: null });
    };
  }, [stores, isMotionReduced]);
}
