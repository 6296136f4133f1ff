import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useWriteQueueStore } from '@/context/stores-context';
import { MAX_PART_COUNT } from '@/domain/creation';
import { useEditorState } from '@/features/workshop/workshop-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsNarrowScreen } from '@/hooks/use-is-narrow-screen';

import { MAX_FLOATING_FONT_SCALE } from './round-control';

const STATUS_ICONS = {
  idle: 'checkmark-circle',
  writing: 'ellipsis-horizontal-circle',
  failed: 'alert-circle',
} satisfies Record<string, IconName>;

interface SaveIndicatorProps {
  isOverCamera: boolean;
}

export function SaveIndicator({ isOverCamera }: SaveIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const partCount = useEditorState((state) => state.history.present.length);
  const isAutosavePending = useEditorState((state) => state.isAutosavePending);
  const writeStatus = useWriteQueueStore((state) => state.status);
  const status = writeStatus === 'idle' && isAutosavePending ? 'writing' : writeStatus;

  const hasLargeText = useHasLargeText();
  const hasIcon = !useIsNarrowScreen() && !hasLargeText;
  const statusLabel = t(`workshop.saveStatus.${status}`);
  const partCountLabel = t('workshop.partCount', { partCount, maxPartCount: MAX_PART_COUNT });
  // The failure's label is the longest, and fits one line only without the count.
  const label = status === 'failed' ? statusLabel : `${statusLabel} · ${partCountLabel}`;
  const color = isOverCamera ? 'textOnDark' : 'textSecondary';

  return (
    <View style={[styles.indicator, isOverCamera && styles.overCamera]}>
      {hasIcon && <Icon name={STATUS_ICONS[status]} size={14} color={color} />}
      <AppText
        variant="small"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FLOATING_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    // The text wraps before it reaches the labels of the handles.
    maxWidth: '55%',
    marginTop: 'auto',
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.small,
    // A zoomed figure can lie behind the text.
    backgroundColor: colorTokens.card,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
  overCamera: { backgroundColor: colorTokens.cameraPanel },
});
