import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/constants/layout';
import { useWriteQueueStore } from '@/context/stores-context';
import { MAX_PART_COUNT } from '@/domain/creation';
import { useEditorState } from '@/features/workshop/workshop-context';
import { useHasLargeText } from '@/hooks/use-has-large-text';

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

  // With large text, only the icon has room to show the status.
  const hasLargeText = useHasLargeText();
  const statusLabel = t(`workshop.saveStatus.${status}`);
  const partCountLabel = t('workshop.partCount', { partCount, maxPartCount: MAX_PART_COUNT });
  return (
    <Pill
      variant={isOverCamera ? 'overlay' : 'plain'}
      icon={STATUS_ICONS[status]}
      iconSize={14}
      iconColor={isOverCamera ? undefined : 'textSecondary'}
      label={hasLargeText ? partCountLabel : `${statusLabel} · ${partCountLabel}`}
      textVariant="small"
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {
    marginTop: 'auto',
    marginBottom: spacing.xs,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    pointerEvents: 'none',
  },
});
