import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type PressableProps } from 'react-native';
import { createStore, useStore } from 'zustand';

import { colorTokens } from '@/constants/colors';
import { DOUBLE_TAP_WINDOW_MS } from '@/constants/motion';

/** The largest offset between the two taps of a double tap, on each axis. */
const MAX_TAP_OFFSET = 36;

/** In window coordinates. */
interface TapPoint {
  x: number;
  y: number;
}

/** What a second tap cannot reach. `controls` leaves gesture handlers free for a drag. */
type BlockScope = 'none' | 'controls' | 'all';

interface RecentTap {
  point: TapPoint;
  blockScope: BlockScope;
}

const recentTapStore = createStore<RecentTap | null>(() => null);

/** Blocks `blockScope` around `point` for `DOUBLE_TAP_WINDOW_MS`. */
export function registerTap(point: TapPoint, blockScope: BlockScope): void {
  recentTapStore.setState({ point, blockScope }, true);
  setTimeout(() => {
    if (recentTapStore.getState()?.point === point) {
      recentTapStore.setState(null, true);
    }
  }, DOUBLE_TAP_WINDOW_MS);
}

function isPointBlocked({ x, y }: TapPoint): boolean {
  const tap = recentTapStore.getState();
  return (
    tap !== null &&
    tap.blockScope !== 'none' &&
    Math.max(Math.abs(x - tap.point.x), Math.abs(y - tap.point.y)) < MAX_TAP_OFFSET
  );
}

/**
 * Returns `Pressable` handlers that call `onPress` once per double tap. With `isRepeatable`, every
 * tap counts until the control unmounts. A press without a touch, as from TalkBack, always counts.
 */
export function useGuardedPress(
  onPress: PressableProps['onPress'],
  isRepeatable = false,
): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const pendingTouch = useRef<{ point: TapPoint; isBlocked: boolean } | null>(null);
  const lastTapPoint = useRef<TapPoint | null>(null);

  useEffect(
    () => () => {
      const tap = recentTapStore.getState();
      if (tap?.point === lastTapPoint.current) {
        recentTapStore.setState({ ...tap, blockScope: 'all' }, true);
      }
    },
    [],
  );

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    const point = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    // A key press has no coordinates. A touch that was hit-tested while JavaScript was busy
    // arrives before `DoubleTapBlocker` is mounted, so `point` is checked here too.
    pendingTouch.current = Number.isFinite(point.x)
      ? { point, isBlocked: isPointBlocked(point) }
      : null;
  }

  function handlePress(event: GestureResponderEvent): void {
    const touch = pendingTouch.current;
    pendingTouch.current = null;
    if (touch?.isBlocked) {
      return;
    }
    if (touch) {
      lastTapPoint.current = touch.point;
      registerTap(touch.point, isRepeatable ? 'none' : 'all');
    }
    onPress?.(event);
  }

  return { onPressIn: handlePressIn, onPress: handlePress };
}

/**
 * An invisible view over the last tap, above every screen and sheet. It wins the native hit test,
 * so a second tap reaches no control, text field or gesture handler that has appeared below it.
 */
export function DoubleTapBlocker(): ReactElement | null {
  const tap = useStore(recentTapStore);
  if (tap?.blockScope !== 'all') {
    return null;
  }

  const position = { left: tap.point.x - MAX_TAP_OFFSET, top: tap.point.y - MAX_TAP_OFFSET };
  return <View aria-hidden testID="double-tap-blocker" style={[styles.blocker, position]} />;
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: 2 * MAX_TAP_OFFSET,
    height: 2 * MAX_TAP_OFFSET,
    backgroundColor: colorTokens.touchBarrier,
  },
});
