import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { contentColumn, spacing } from '@/constants/layout';
import { useWriteQueueStore } from '@/context/stores-context';
import { useAnnouncement } from '@/hooks/use-announcement';

/**
 * Stays above every screen until a failed write has succeeded. Its height becomes the top inset of
 * `children`, so it covers no control.
 */
export function WriteFailureBanner({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasFailed = useWriteQueueStore((state) => state.status === 'failed');
  const retryWrites = useWriteQueueStore((state) => state.retryWrites);
  const [bannerHeight, setBannerHeight] = useState(insets.top);
  const message = t('errors.writeFailed');
  useAnnouncement(hasFailed ? message : null);

  return (
    <>
      <SafeAreaInsetsContext value={hasFailed ? { ...insets, top: bannerHeight } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {hasFailed && (
        <View
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
          style={[styles.banner, { paddingTop: insets.top }]}
        >
          <View style={styles.row}>
            <Icon name="alert-circle" color="error" />
            <AppText role="alert" variant="captionStrong" color="error" style={styles.message}>
              {message}
            </AppText>
            <Button
              variant="destructive"
              size="small"
              label={t('common.retry')}
              onPress={retryWrites}
              style={styles.button}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colorTokens.errorBackground,
  },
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
