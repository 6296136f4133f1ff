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

import { getAutoScrollSpeed } from './row-positions';

interface RowDragOptions {
  rowCount: number;
  /** The distance between the top edges of two adjacent rows. */
  rowPitch: number;
  onDrop: (rowId: string, toIndex: number) => void;
}

export interface DraggedRow {
  id: string;
  fromIndex: number;
  toIndex: number;
  top: number;
}

interface RowDrag {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  draggedRow: SharedValue<DraggedRow | null>;
  measureViewport: (event: LayoutChangeEvent) => void;
  createDragGesture: (rowId: string, index: number) => PanGesture;
}

/** Drags one row of a scrolling list of equally tall rows, scrolling near the viewport's edges. */
export function useRowDrag({ rowCount, rowPitch, onDrop }: RowDragOptions): RowDrag {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const dragStart = useSharedValue<{ id: string; index: number; scrollOffset: number } | null>(
    null,
  );
  // The event's own translation omits the distance moved before the gesture activates.
  const touchDownY = useSharedValue(0);
  const translationY = useSharedValue(0);
  const draggedRow = useSharedValue<DraggedRow | null>(null);

  function getDraggedRow(): DraggedRow | null {
    'worklet';
    const start = dragStart.get();
    if (!start) {
      return null;
    }
    const distance = translationY.get() + scrollOffset.get() - start.scrollOffset;
    const top = clamp(start.index * rowPitch + distance, 0, (rowCount - 1) * rowPitch);
    return { id: start.id, fromIndex: start.index, toIndex: Math.round(top / rowPitch), top };
  }

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const row = getDraggedRow();
    draggedRow.set(row);
    if (row) {
      const topGap = row.top - scrollOffset.get();
      const bottomGap = viewportHeight - topGap - rowPitch;
      const speed = getAutoScrollSpeed(translationY.get(), topGap, bottomGap);
      const maxOffset = Math.max(scrollOffset.get(), rowCount * rowPitch - viewportHeight);
      const offset = scrollOffset.get() + speed * (timeSincePreviousFrame ?? 0);
      scrollTo(scrollRef, 0, clamp(offset, 0, maxOffset), false);
    }
  }, false);

  // The row stays lifted until React has committed its new index, so it does not spring back first.
  useEffect(() => {
    frameCallback.setActive(isDragging);
    if (!isDragging) {
      draggedRow.set(null);
    }
  }, [draggedRow, frameCallback, isDragging]);

  function finishDrag(row: DraggedRow | null): void {
    setIsDragging(false);
    if (row && row.toIndex !== row.fromIndex) {
      onDrop(row.id, row.toIndex);
    }
  }

  function createDragGesture(rowId: string, index: number): PanGesture {
    return Gesture.Pan()
      .withTestId(`hint-drag-${rowId}`)
      .minDistance(1)
      .onBegin((event) => touchDownY.set(event.absoluteY))
      .onStart(() => {
        dragStart.set({ id: rowId, index, scrollOffset: scrollOffset.get() });
        translationY.set(0);
        scheduleOnRN(setIsDragging, true);
      })
      .onUpdate((event) => translationY.set(event.absoluteY - touchDownY.get()))
      .onEnd((_event, isCompleted) =>
        scheduleOnRN(finishDrag, isCompleted ? getDraggedRow() : null),
      );
  }

  return {
    scrollRef,
    draggedRow,
    measureViewport: (event) => setViewportHeight(event.nativeEvent.layout.height),
    createDragGesture,
  };
}
