import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useTabScreenInsets } from '@/hooks/use-tab-screen-insets';

import { getSlotPosition, type GridLayout } from './grid/grid-layout';

/**
 * Whenever the grid comes into view, scrolls a single uncollected slot clear of the navigation bar.
 * With several, it scrolls to "Collect all". `gridTop` is null while the grid is not laid out.
 */
export function useScrollToFoundSlot<Row>(
  listRef: RefObject<FlatList<Row> | null>,
  layout: GridLayout,
  gridTop: number | null,
): void {
  const { objects } = useContent();
  const objectStates = useProgressStore((state) => state.objectStates);
  const { uncollectedCount } = useProgressSummary();
  const insets = useTabScreenInsets();
  const visibleHeight = useSafeAreaFrame().height - insets.top - insets.bottom;
  const isGridVisible = useIsFocused() && gridTop !== null;

  // Not a dependency of the effect: the grid must not scroll away from a Collect animation.
  const scrollToCollectButton = useEffectEvent(() => {
    const index = objects.findIndex(({ id }) => objectStates[id].status === 'found');
    if (index >= 0 && gridTop !== null) {
      const slotBottom = gridTop + getSlotPosition(layout, index).top + layout.slotHeight;
      const offset = uncollectedCount === 1 ? Math.max(slotBottom - visibleHeight, 0) : 0;
      listRef.current?.scrollToOffset({ offset });
    }
  });

  useEffect(() => {
    if (isGridVisible) {
      scrollToCollectButton();
    }
  }, [isGridVisible, layout]);
}
