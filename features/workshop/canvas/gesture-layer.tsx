import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import type { ScreenPoint } from '@/domain/figure/projection';
import { useEditorStores, type EditorStores } from '@/features/workshop/workshop-context';
import { getViewport } from '@/store/workshop/view-store';

import type { GestureSession } from './gesture-session';
import { handleTap, startPan, startPinch, type CanvasTouch } from './touch-routing';

const PAN_ACTIVATION_DISTANCE = 8;
/** Young visitors press for longer than the default of 500 ms. */
const MAX_TAP_DURATION_MS = 2000;

interface GestureLayerProps {
  canMoveCamera: boolean;
  onMoveHandleTap: () => void;
}

/** Receives every touch on the figure, above either renderer. */
export function GestureLayer({ canMoveCamera, onMoveHandleTap }: GestureLayerProps): ReactElement {
  const stores = useEditorStores();
  const gesture = useMemo(
    () => createCanvasGesture(stores, { canMoveCamera, onMoveHandleTap }),
    [stores, canMoveCamera, onMoveHandleTap],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

interface TouchState {
  touchDownPoint: ScreenPoint;
  panSession: GestureSession<ScreenPoint> | null;
  pinchSession: GestureSession<number> | null;
}

function createCanvasGesture(
  stores: EditorStores,
  { canMoveCamera, onMoveHandleTap }: GestureLayerProps,
): ComposedGesture {
  // An object, because the worklets Babel plugin gives each callback a copy of a captured variable.
  const state: TouchState = {
    touchDownPoint: { x: 0, y: 0 },
    panSession: null,
    pinchSession: null,
  };

  function createTouch(point: ScreenPoint): CanvasTouch | null {
    const viewport = getViewport(stores.viewStore.getState());
    return viewport && { stores, viewport, point, canMoveCamera };
  }

  function endPan(isCompleted: boolean): void {
    state.panSession?.end?.(isCompleted);
    state.panSession = null;
  }

  const tap = Gesture.Tap()
    .withTestId('workshop-tap')
    .runOnJS(true)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((event) => {
      const touch = createTouch(event);
      if (touch) {
        handleTap(touch, onMoveHandleTap);
      }
    });

  const pan = Gesture.Pan()
    .withTestId('workshop-pan')
    .runOnJS(true)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .maxPointers(1)
    // Both platforms reset the translation on activation, when the finger may have left the part.
    .onBegin(({ x, y }) => {
      state.touchDownPoint = { x, y };
    })
    .onStart(() => {
      const touch = state.pinchSession ? null : createTouch(state.touchDownPoint);
      state.panSession = touch && startPan(touch);
    })
    .onUpdate((event) => state.panSession?.update(event))
    .onEnd((_, isCompleted) => endPan(isCompleted));

  const pinch = Gesture.Pinch()
    .withTestId('workshop-pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      // Android cancels the pan at the second finger, but iOS lets it continue with the first.
      endPan(false);
      const touch = createTouch({ x: focalX, y: focalY });
      state.pinchSession = touch && startPinch(touch);
    })
    .onUpdate(({ scale }) => state.pinchSession?.update(scale))
    .onEnd((_, isCompleted) => {
      state.pinchSession?.end?.(isCompleted);
      state.pinchSession = null;
    });

  // Simultaneous, because the first finger of a pinch often moves before the second one lands.
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
