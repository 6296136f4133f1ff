import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage, playTickHaptic } from '@/components/feedback';
import { ScreenHeader } from '@/components/screen-header';
import { AppText } from '@/components/ui/app-text';
import { colorTokens } from '@/constants/colors';
import { contentColumn, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { usePreferencesStore } from '@/context/stores-context';
import { useProgressSummary } from '@/hooks/use-progress-summary';

import { HintRow } from './hint-row';
import { MovableRow } from './movable-row';
import { useRowDrag } from './use-row-drag';

const MIN_ROW_HEIGHT = 78;

interface HintOrderScreenProps {
  /** Replaces the navigation of the back button, where the screen is not a route. */
  onClose?: () => void;
}

export function HintOrderScreen({ onClose }: HintOrderScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const { objects } = useContent();
  const { nextObject } = useProgressSummary();
  const hintOrder = usePreferencesStore((state) => state.hintOrder);
  const moveHint = usePreferencesStore((state) => state.moveHint);
  // Every row grows to the tallest one, which depends on the language and the font scale.
  const [rowHeight, setRowHeight] = useState(MIN_ROW_HEIGHT);
  const rowPitch = rowHeight + spacing.sm;
  const { scrollRef, draggedRow, measureViewport, createDragGesture } = useRowDrag({
    rowCount: objects.length,
    rowPitch,
    onDrop: moveRow,
  });

  function moveRow(objectId: string, toIndex: number): void {
    moveHint(objectId, toIndex);
    if (toIndex === 0) {
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    }
    playTickHaptic();
    announceMessage(t('hintOrder.moved', { position: toIndex + 1 }));
  }

  function growRows(measuredHeight: number): void {
    // Rounding down keeps pixel snapping from growing the rows without end.
    setRowHeight((height) => Math.max(height, Math.floor(measuredHeight)));
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <ScreenHeader title={t('hintOrder.title')} onBack={onClose} />
      <AppText variant="callout" color="textSecondary" style={styles.instruction}>
        {t('hintOrder.instruction')}
      </AppText>
      <Animated.ScrollView ref={scrollRef} onLayout={measureViewport}>
        <View style={[contentColumn, { height: objects.length * rowPitch }]}>
          {/* A fixed React order: after Viro has mounted, iOS strips gestures from moved views. */}
          {objects.map((object) => {
            const index = hintOrder.indexOf(object.id);
            return (
              <MovableRow
                key={object.id}
                rowId={object.id}
                orderedIds={hintOrder}
                rowPitch={rowPitch}
                draggedRow={draggedRow}
              >
                <HintRow
                  object={object}
                  index={index}
                  isNext={object.id === nextObject?.id}
                  minHeight={rowHeight}
                  dragGesture={createDragGesture(object.id, index)}
                  onMove={(toIndex) => moveRow(object.id, toIndex)}
                  onHeightChange={growRows}
                />
              </MovableRow>
            );
          })}
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.page },
  instruction: { ...contentColumn, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
