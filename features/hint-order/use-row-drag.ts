import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getAutoScrollSpeed, getDisplayedIds } from './row-positions';

interface RowDragOptions {
  orderedIds: string[];
  /** The distance between the top edges of two adjacent rows. */
  rowPitch: number;
  /** The top edge of the first row in the scroll view's content. */
  listTop: number;
  onDrop: (rowId: string, toIndex: number) => void;
}

interface RowDragState {
  rowId: string;
  top: number;
  startTop: number;
  startScrollOffset: number;
  /** The event's own translation omits the distance moved before the gesture activates. */
  touchDownY: number;
  translationY: number;
}

export interface RowPositions {
  rowPitch: number;
  /** The UI thread's copy of `orderedIds`, which a drop updates before React commits. */
  rowIds: SharedValue<string[]>;
  drag: SharedValue<RowDragState | null>;
}

interface RowDrag {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  positions: RowPositions;
  draggedRowId: string | null;
  measureViewport: (event: LayoutChangeEvent) => void;
  createDragGesture: (rowId: string) => PanGesture;
}

/** Drags one row of a scrolling list of equally tall rows, scrolling near the viewport's edges. */
export function useRowDrag({ orderedIds, rowPitch, listTop, onDrop }: RowDragOptions): RowDrag {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [draggedRowId, setDraggedRowId] = useState<string | null>(null);
  const rowIds = useSharedValue(orderedIds);
  const drag = useSharedValue<RowDragState | null>(null);
  const listHeight = orderedIds.length * rowPitch;

  useEffect(() => rowIds.set(orderedIds), [rowIds, orderedIds]);

  function updateDrag(state: RowDragState, translationY: number): RowDragState {
    'worklet';
    const distance = translationY + scrollOffset.get() - state.startScrollOffset;
    const top = clamp(state.startTop + distance, 0, listHeight - rowPitch);
    const nextState = { ...state, translationY, top };
    drag.set(nextState);
    return nextState;
  }

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const state = drag.get();
    if (state) {
      const topGap = listTop + updateDrag(state, state.translationY).top - scrollOffset.get();
      const bottomGap = viewportHeight - topGap - rowPitch;
      const speed = getAutoScrollSpeed(state.translationY, topGap, bottomGap);
      const maxOffset = Math.max(scrollOffset.get(), listTop + listHeight - viewportHeight);
      const offset = scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0);
      scrollTo(scrollRef, 0, clamp(offset, 0, maxOffset), false);
    }
  }, false);

  useEffect(() => autoScroll.setActive(draggedRowId !== null), [autoScroll, draggedRowId]);

  // The first finger owns `drag` until it lifts. The gestures of other rows do nothing meanwhile.
  function createDragGesture(rowId: string): PanGesture {
    return Gesture.Pan()
      .withTestId(`hint-drag-${rowId}`)
      .minDistance(1)
      .maxPointers(1)
      .onBegin(({ absoluteY }) => {
        if (!drag.get()) {
          const top = rowIds.get().indexOf(rowId) * rowPitch;
          drag.set({
            rowId,
            top,
            startTop: top,
            startScrollOffset: scrollOffset.get(),
            touchDownY: absoluteY,
            translationY: 0,
          });
          scheduleOnRN(setDraggedRowId, rowId);
        }
      })
      .onUpdate(({ absoluteY }) => {
        const state = drag.get();
        if (state?.rowId === rowId) {
          updateDrag(state, absoluteY - state.touchDownY);
        }
      })
      .onFinalize((_event, isCompleted) => {
        const state = drag.get();
        if (state?.rowId !== rowId) {
          return;
        }
        const droppedIds = getDisplayedIds(rowIds.get(), state, rowPitch);
        if (isCompleted && droppedIds.indexOf(rowId) !== rowIds.get().indexOf(rowId)) {
          rowIds.set(droppedIds);
          scheduleOnRN(onDrop, rowId, droppedIds.indexOf(rowId));
        }
        drag.set(null);
        scheduleOnRN(setDraggedRowId, null);
      });
  }

  return {
    scrollRef,
    positions: { rowPitch, rowIds, drag },
    draggedRowId,
    measureViewport: (event) => setViewportHeight(event.nativeEvent.layout.height),
    createDragGesture,
  };
}
