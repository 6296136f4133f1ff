import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useProgressStore } from '@/context/stores-context';
import type { CollectibleObject } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHint } from '@/hooks/use-hint';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { useLocalizeField } from '@/locales/use-language';

import { DragHandle, DragHandleIcon } from './drag-handle';

// At the default font size, a narrower screen has no room for the button beside the texts.
const MIN_SINGLE_LINE_WIDTH = 360;
const BORDER_WIDTH = 2;

interface HintRowProps {
  object: CollectibleObject;
  index: number;
  height: number;
  dragGesture?: PanGesture;
  onMove: (toIndex: number) => void;
  onRequiredHeightChange?: (height: number) => void;
}

export function HintRow({
  object,
  index,
  height,
  dragGesture,
  onMove,
  onRequiredHeightChange,
}: HintRowProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const { roomName } = useHint(object);
  const isNext = useProgressSummary().nextObject?.id === object.id;
  const status = useProgressStore((state) => state.objectStates[object.id].status);
  const isStacked =
    useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_SINGLE_LINE_WIDTH;
  const hasLargeText = useHasLargeText();
  const isLocked = status === 'locked';
  const title = localizeField(object, isLocked ? 'clue' : 'name');
  const statusText = t(`hintOrder.statuses.${status}`);

  return (
    <View
      style={[
        styles.row,
        { minHeight: height },
        isLocked && styles.lockedRow,
        isNext && styles.nextRow,
      ]}
    >
      {!hasLargeText && (
        <View style={styles.imageTile}>
          <Image
            source={isLocked ? object.silhouette : object.image}
            tintColor={isLocked ? colorTokens.text : undefined}
            contentFit="contain"
            style={styles.image}
          />
        </View>
      )}
      <View
        onLayout={({ nativeEvent }) =>
          onRequiredHeightChange?.(nativeEvent.layout.height + 2 * BORDER_WIDTH)
        }
        style={[styles.body, !isStacked && styles.singleLineBody]}
      >
        <View accessible style={styles.texts}>
          <AppText variant="label" color={isLocked ? 'text' : 'textSecondary'}>
            {title}
          </AppText>
          <View style={styles.details}>
            {roomName !== '' && (
              <AppText variant="caption" color="textSecondary">
                {roomName}
              </AppText>
            )}
            {isLocked && (
              <AppText variant="captionStrong" color="overline">
                {statusText}
              </AppText>
            )}
          </View>
        </View>
        {isNext && <Badge variant="gold" label={t('hintOrder.next')} />}
        {isLocked && !isNext && (
          <Button
            variant="secondary"
            size="small"
            label={t('hintOrder.moveToFront')}
            aria-label={t('hintOrder.moveToFrontLabel', { title })}
            onPress={() => onMove(0)}
          />
        )}
        {!isLocked && <Badge variant="raised" icon="checkmark" label={statusText} />}
      </View>
      {dragGesture ? (
        <DragHandle title={title} index={index} gesture={dragGesture} onMove={onMove} />
      ) : (
        <DragHandleIcon />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: BORDER_WIDTH,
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
    marginLeft: -spacing.xs,
    marginRight: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colorTokens.tile,
  },
  image: { width: 46, height: 46 },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.sm },
  singleLineBody: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: { flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
