import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { announceMessage, playTickHaptic } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { usePreferencesStore, useProgressStore } from '@/context/stores-context';
import { getById } from '@/domain/content';

import { DragHandle, DragHandleIcon } from './drag-handle';
import { HintRow } from './hint-row';
import { MovableRow } from './movable-row';
import { useRowDrag } from './use-row-drag';

const MIN_ROW_HEIGHT = 78;

interface HintListProps {
  contentStyle: StyleProp<ViewStyle>;
}

/** The locked objects in an order that the visitor can change, above the found ones. */
export function HintList({ contentStyle }: HintListProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const { objects } = useContent();
  const hintOrder = usePreferencesStore((state) => state.hintOrder);
  const moveHint = usePreferencesStore((state) => state.moveHint);
  const objectStates = useProgressStore((state) => state.objectStates);
  const lockedIds = useMemo(
    () => hintOrder.filter((id) => objectStates[id].status === 'locked'),
    [hintOrder, objectStates],
  );
  const lockedObjects = objects.filter(({ id }) => lockedIds.includes(id));
  const foundObjects = objects.filter(({ id }) => !lockedIds.includes(id));
  const [listTop, setListTop] = useState(0);
  const [requiredHeights, setRequiredHeights] = useState<Record<string, number>>({});
  // Every row takes the height of the tallest, which depends on the width and the font scale.
  const rowHeight = Math.max(MIN_ROW_HEIGHT, ...Object.values(requiredHeights));
  const rowPitch = rowHeight + spacing.sm;
  const { scrollRef, positions, draggedRowId, measureViewport, createDragGesture } = useRowDrag({
    orderedIds: lockedIds,
    rowPitch,
    listTop,
    onDrop: moveRow,
  });

  function moveRow(objectId: string, toIndex: number): void {
    // `toIndex` counts only locked objects, while `hintOrder` also holds the found ones.
    moveHint(objectId, toIndex === 0 ? 0 : hintOrder.indexOf(lockedIds[toIndex]));
    if (toIndex === 0) {
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }
    playTickHaptic();
    announceMessage(t('hintOrder.moved', { position: toIndex + 1 }));
  }

  function updateRowHeight(objectId: string, height: number): void {
    setRequiredHeights((heights) => ({ ...heights, [objectId]: Math.round(height) }));
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      onLayout={measureViewport}
      contentContainerStyle={contentStyle}
    >
      <View onLayout={(event) => setListTop(event.nativeEvent.layout.height)}>
        <AppText variant="callout" color="textSecondary" style={styles.instruction}>
          {t(lockedIds.length > 0 ? 'hintOrder.instruction' : 'common.allFound')}
        </AppText>
      </View>
      <View style={{ height: lockedIds.length * rowPitch }}>
        {/* A fixed order and no zIndex: on iOS, Viro strips the gestures of a reordered view. */}
        {lockedObjects.map((object) => (
          <MovableRow key={object.id} rowId={object.id} positions={positions}>
            <HintRow
              object={object}
              minHeight={rowHeight}
              onMoveToFront={() => moveRow(object.id, 0)}
              onRequiredHeightChange={(height) => updateRowHeight(object.id, height)}
            >
              <DragHandle
                object={object}
                index={lockedIds.indexOf(object.id)}
                rowCount={lockedIds.length}
                gesture={createDragGesture(object.id)}
                onMove={(toIndex) => moveRow(object.id, toIndex)}
              />
            </HintRow>
          </MovableRow>
        ))}
        {draggedRowId !== null && (
          <MovableRow
            key={`${draggedRowId}-copy`}
            isLiftedCopy
            rowId={draggedRowId}
            positions={positions}
          >
            <HintRow object={getById(objects, draggedRowId)} minHeight={rowHeight}>
              <DragHandleIcon />
            </HintRow>
          </MovableRow>
        )}
      </View>
      <View style={styles.foundRows}>
        {foundObjects.map((object) => (
          <HintRow key={object.id} object={object} minHeight={MIN_ROW_HEIGHT} />
        ))}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  foundRows: { gap: spacing.sm },
});
