import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';

import { getDisplayedIds } from './row-positions';
import type { RowPositions } from './use-row-drag';

const TIMING = { duration: durationsMs.normal };

interface MovableRowProps extends PropsWithChildren {
  rowId: string;
  positions: RowPositions;
  /** True for the untouchable copy of the dragged row that is drawn above the others. */
  isLiftedCopy?: boolean;
}

/** Positions a row under the finger while it is dragged, else at its index. */
export function MovableRow({
  rowId,
  positions: { rowPitch, rowIds, drag },
  isLiftedCopy = false,
  children,
}: MovableRowProps): ReactElement {
  // In rows and not points, so that a change of `rowPitch` is not animated.
  const rowOffset = useDerivedValue(() => {
    const state = drag.get();
    const index = getDisplayedIds(rowIds.get(), state, rowPitch).indexOf(rowId);
    return state?.rowId === rowId ? state.top / rowPitch : withTiming(index, TIMING);
  });
  // `top` and not a transform: TalkBack orders sibling views by their layout position.
  const positionStyle = useAnimatedStyle(() => ({ top: rowOffset.get() * rowPitch }));

  return (
    <Animated.View
      aria-hidden={isLiftedCopy}
      collapsable={false}
      style={[styles.row, isLiftedCopy && styles.liftedCopy, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0 },
  liftedCopy: {
    borderRadius: radii.medium,
    boxShadow: shadows.floating,
    transform: [{ scale: 1.02 }],
    pointerEvents: 'none',
  },
});
