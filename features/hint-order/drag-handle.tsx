import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { Icon } from '@/components/ui/icon';
import { sizes } from '@/constants/layout';
import type { CollectibleObject } from '@/domain/content';
import { useHint } from '@/hooks/use-hint';

interface DragHandleProps {
  object: CollectibleObject;
  index: number;
  rowCount: number;
  gesture: PanGesture;
  onMove: (toIndex: number) => void;
}

/** Moves its row by a drag, or by one index per screen reader action. */
export function DragHandle({
  object,
  index,
  rowCount,
  gesture,
  onMove,
}: DragHandleProps): ReactElement {
  const { t } = useTranslation();
  const { clue } = useHint(object);

  function moveByOneIndex({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = nativeEvent.actionName === 'increment' ? index + 1 : index - 1;
    if (toIndex >= 0 && toIndex < rowCount) {
      onMove(toIndex);
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('hintOrder.handleLabel', { title: clue })}
        aria-valuetext={t('hintOrder.position', { position: index + 1, rowCount })}
        accessibilityActions={[
          { name: 'increment', label: t('hintOrder.moveDown') },
          { name: 'decrement', label: t('hintOrder.moveUp') },
        ]}
        onAccessibilityAction={moveByOneIndex}
        style={styles.handle}
      >
        <DragHandleIcon />
      </View>
    </GestureDetector>
  );
}

export function DragHandleIcon(): ReactElement {
  return (
    <View style={styles.handle}>
      <Icon name="reorder-two" size={24} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
