import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { getById, OBJECT_COUNT, type CollectibleObject } from '@/domain/content';
import { useLocalizeField } from '@/locales/use-language';

// At the default font size, a narrower screen has no room for the button beside the texts.
const MIN_SINGLE_LINE_WIDTH = 360;

interface HintRowProps {
  object: CollectibleObject;
  index: number;
  isNext: boolean;
  minHeight: number;
  dragGesture: PanGesture;
  onMove: (toIndex: number) => void;
  onHeightChange: (height: number) => void;
}

export function HintRow({
  object,
  index,
  isNext,
  minHeight,
  dragGesture,
  onMove,
  onHeightChange,
}: HintRowProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const sculpture = getById(useContent().sculptures, object.sculptureId);
  const status = useProgressStore((state) => state.objectStates[object.id].status);
  const isStacked =
    useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_SINGLE_LINE_WIDTH;
  const isLocked = status === 'locked';
  const title = localizeField(object, isLocked ? 'clue' : 'name');
  const statusText = t(`hintOrder.statuses.${status}`);
  const details = [localizeField(sculpture, 'room'), isLocked && statusText]
    .filter(Boolean)
    .join(' · ');

  function moveOneStep({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = nativeEvent.actionName === 'increment' ? index + 1 : index - 1;
    if (toIndex >= 0 && toIndex < OBJECT_COUNT) {
      onMove(toIndex);
    }
  }

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.row, { minHeight }, isLocked && styles.lockedRow, isNext && styles.nextRow]}
    >
      <View style={styles.imageTile}>
        <Image
          source={object.silhouette}
          tintColor={isLocked ? colorTokens.text : colorTokens.textDisabled}
          style={styles.silhouette}
        />
      </View>
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View accessible style={styles.texts}>
          <AppText variant="label" color={isLocked ? 'text' : 'textSecondary'}>
            {title}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          )}
        </View>
        {isNext && <Badge variant="gold" label={t('hintOrder.next')} />}
        {isLocked && !isNext && (
          <Button
            variant="secondary"
            size="small"
            label={t('hintOrder.makeNext')}
            aria-label={t('hintOrder.makeNextLabel', { title })}
            onPress={() => onMove(0)}
          />
        )}
        {!isLocked && <Badge variant="raised" icon="checkmark" label={statusText} />}
      </View>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label={t('hintOrder.handleLabel', { title })}
          aria-valuetext={t('hintOrder.position', { position: index + 1 })}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={moveOneStep}
          style={styles.handle}
        >
          <Icon name="reorder-two" size={24} color="textSecondary" />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colorTokens.control,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.control,
  },
  lockedRow: {
    borderColor: colorTokens.card,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.card,
  },
  nextRow: { borderColor: colorTokens.gold },
  imageTile: {
    marginLeft: spacing.sm,
    marginRight: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colorTokens.tile,
  },
  silhouette: { width: 46, height: 46 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  texts: { flexShrink: 1 },
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
