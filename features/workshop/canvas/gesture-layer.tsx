import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { registerTap } from '@/components/ui/double-tap-guard';
import type { ScreenPoint } from '@/domain/figure/projection';
import type { Editor } from '@/features/workshop/editor/create-editor';
import type { GestureSession } from '@/features/workshop/editor/editor-core';
import { useEditor } from '@/features/workshop/workshop-context';

const PAN_ACTIVATION_DISTANCE = 8;
/** Young visitors press for longer than the default of 500 ms. */
const MAX_TAP_DURATION_MS = 2000;

/** Receives every touch on the figure, above either renderer. */
export function GestureLayer(): ReactElement {
  const editor = useEditor();
  const gesture = useMemo(() => createCanvasGesture(editor), [editor]);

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

function createCanvasGesture(editor: Editor): ComposedGesture {
  // An object, because the worklets Babel plugin gives each callback a copy of a captured variable.
  const state: TouchState = {
    touchDownPoint: { x: 0, y: 0 },
    panSession: null,
    pinchSession: null,
  };

  const tap = Gesture.Tap()
    .withTestId('workshop-tap')
    .runOnJS(true)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      const { history } = editor.getState();
      editor.selectPartAt({ x, y });
      // A selection reveals controls, and a tap on a ghost the next ghost, possibly under the finger.
      const hasEdited = editor.getState().history !== history;
      registerTap({ x: absoluteX, y: absoluteY }, hasEdited ? 'all' : 'controls');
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
      const point = state.touchDownPoint;
      state.panSession = editor.beginMoveAt(point) ?? editor.beginOrbit(point);
    })
    .onUpdate(({ x, y }) => state.panSession?.update({ x, y }))
    // Android cancels the pan at a second finger. Any other cancellation, such as a rotation of the
    // device, keeps what the visitor sees.
    .onEnd(({ numberOfPointers }) =>
      numberOfPointers > 1 ? state.panSession?.cancel() : state.panSession?.finish(),
    );

  const pinch = Gesture.Pinch()
    .withTestId('workshop-pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      // iOS lets the pan continue with the first finger.
      state.panSession?.cancel();
      state.pinchSession = beginPinch(editor, { x: focalX, y: focalY });
    })
    .onUpdate(({ scale }) => {
      // Two fingers on the same point make the scale 0 or NaN.
      if (scale > 0) {
        state.pinchSession?.update(scale);
      }
    })
    .onEnd(() => state.pinchSession?.finish());

  // Simultaneous, because the first finger of a pinch often moves before the second one lands.
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** In a zoomed view a pinch always zooms, because there may be no empty space to deselect in. */
function beginPinch(editor: Editor, focalPoint: ScreenPoint): GestureSession<number> | null {
  const { isZoomed, renderer } = editor.getState();
  const scaleSession = isZoomed && renderer === 'stage' ? null : editor.beginScale();
  return scaleSession ?? editor.beginZoom(focalPoint);
}
