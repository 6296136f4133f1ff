import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import { findById, type CollectibleObject } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHint } from '@/hooks/use-hint';
import { useProgressSummary } from '@/hooks/use-progress-summary';
import { joinLabels } from '@/locales/join-labels';
import { useLocalizeField } from '@/locales/use-language';

// At the default font size, a narrower screen has no room for the button beside the texts.
const MIN_SINGLE_LINE_WIDTH = 360;
const BORDER_WIDTH = 2;

interface HintRowProps {
  object: CollectibleObject;
  minHeight?: number;
  /** The drag handle of a locked object. */
  children?: ReactNode;
  onMoveToFront?: () => void;
  onRequiredHeightChange?: (height: number) => void;
}

export function HintRow({
  object,
  minHeight,
  children,
  onMoveToFront,
  onRequiredHeightChange,
}: HintRowProps): ReactElement {
  const { t } = useTranslation();
  const localizeField = useLocalizeField();
  const room = findById(useContent().rooms, useHint(object).sculpture.roomId);
  const isNext = useProgressSummary().nextObject?.id === object.id;
  const status = useProgressStore((state) => state.objectStates[object.id].status);
  const isStacked =
    useSafeAreaFrame().width / useWindowDimensions().fontScale < MIN_SINGLE_LINE_WIDTH;
  const hasLargeText = useHasLargeText();
  const isLocked = status === 'locked';
  const title = localizeField(object, isLocked ? 'clue' : 'name');
  const statusText = t(`hintOrder.statuses.${status}`);
  const details = joinLabels([
    room ? localizeField(room, 'label') : '',
    isLocked ? statusText : '',
  ]);

  return (
    <View
      style={[
        styles.row,
        { minHeight },
        isLocked ? styles.lockedRow : styles.foundRow,
        isNext && styles.nextRow,
      ]}
    >
      {!hasLargeText && (
        <View style={[styles.imageFrame, isLocked && styles.silhouetteTile]}>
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
            label={t('hintOrder.moveToFront')}
            aria-label={t('hintOrder.moveToFrontLabel', { title })}
            onPress={onMoveToFront}
          />
        )}
        {!isLocked && <Badge variant="raised" icon="checkmark" label={statusText} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.medium,
  },
  foundRow: {
    paddingRight: spacing.md,
    borderColor: colorTokens.control,
    backgroundColor: colorTokens.control,
  },
  lockedRow: {
    borderColor: colorTokens.card,
    backgroundColor: colorTokens.card,
    boxShadow: shadows.card,
  },
  nextRow: { borderColor: colorTokens.gold },
  imageFrame: { marginLeft: -spacing.xs, marginRight: spacing.md, padding: spacing.xs },
  silhouetteTile: { borderRadius: radii.small, backgroundColor: colorTokens.tile },
  image: { width: 46, height: 46 },
  body: { flex: 1, alignItems: 'flex-start', gap: spacing.xs, paddingVertical: spacing.sm },
  singleLineBody: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  texts: { flexShrink: 1 },
});
