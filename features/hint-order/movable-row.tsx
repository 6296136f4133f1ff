import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

import { getDisplacedIndex } from './row-positions';
import type { DraggedRow } from './use-row-drag';

const TIMING = { duration: durationsMs.normal };

interface MovableRowProps extends PropsWithChildren {
  rowId: string;
  orderedIds: string[];
  rowPitch: number;
  draggedRow: SharedValue<DraggedRow | null>;
}

/** Positions a row by transform: under the finger while it is dragged, else at its index. */
export function MovableRow({
  rowId,
  orderedIds,
  rowPitch,
  draggedRow,
  children,
}: MovableRowProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const dragged = draggedRow.get();
    const isDragged = dragged?.id === rowId;
    const index = orderedIds.indexOf(rowId);
    const displayIndex = dragged
      ? getDisplacedIndex(index, orderedIds.indexOf(dragged.id), dragged.toIndex)
      : index;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: isDragged ? dragged.top : withTiming(displayIndex * rowPitch, TIMING) },
        { scale: withTiming(isDragged ? 1.02 : 1, TIMING) },
      ],
    };
  });
  const shadowStyle = useAnimatedStyle(() => ({
    opacity: withTiming(draggedRow.get()?.id === rowId ? 1 : 0, TIMING),
  }));

  return (
    <Animated.View style={[styles.row, positionStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.liftShadow, shadowStyle]} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: spacing.xs, left: spacing.lg, right: spacing.lg },
  liftShadow: { borderRadius: radii.medium, boxShadow: shadows.floating },
});
