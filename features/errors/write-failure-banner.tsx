import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { useAnnouncement } from '@/components/use-announcement';
import { colorTokens } from '@/constants/colors';
import { contentColumn, spacing } from '@/constants/layout';
import { useWriteQueueStore } from '@/context/stores-context';

/** Stays above every screen, without covering it, until the failed write has succeeded. */
export function WriteFailureBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasFailed = useWriteQueueStore((state) => state.status === 'failed');
  const retryWrites = useWriteQueueStore((state) => state.retryWrites);
  const message = t('errors.writeFailed');
  useAnnouncement(hasFailed ? message : null);

  if (!hasFailed) {
    return null;
  }

  return (
    <View style={[styles.banner, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        <Icon name="alert-circle" color="error" />
        <AppText role="alert" variant="captionStrong" color="error" style={styles.message}>
          {message}
        </AppText>
        <Button
          variant="destructive"
          size="small"
          label={t('common.retry')}
          onPress={() => retryWrites()}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colorTokens.errorBackground },
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1 },
  button: { maxWidth: '48%' },
});
