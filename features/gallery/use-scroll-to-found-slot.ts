import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useContent } from '@/context/dependencies-context';
import { useStores } from '@/context/stores-context';

import { getSlotPosition, type GridLayout } from './grid/grid-layout';

/** A slot whose top is within this distance of the grid's top is in view on the smallest phone. */
const VISIBLE_SLOT_OFFSET = 160;

/** Returns a ref for the grid's scroll view, which shows the first found slot on each focus. */
export function useScrollToFoundSlot(layout: GridLayout): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  const { objects } = useContent();
  const { progress } = useStores();

  useFocusEffect(
    useCallback(() => {
      // Not a subscription: the grid must not scroll away from a Collect animation.
      const { objectStates } = progress.getState();
      const index = objects.findIndex(({ id }) => objectStates[id].status === 'found');
      if (index >= 0) {
        const { top } = getSlotPosition(layout, index);
        scrollViewRef.current?.scrollTo({ y: Math.max(top - VISIBLE_SLOT_OFFSET, 0) });
      }
    }, [objects, progress, layout]),
  );

  return scrollViewRef;
}
