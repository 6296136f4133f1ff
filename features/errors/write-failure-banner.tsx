import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ModalLayer } from '@/components/ui/modal-layer';
import { SheetHost } from '@/components/ui/sheet-host';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useWriteQueueStore } from '@/context/stores-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useEraseVisitor } from '@/hooks/use-erase-visitor';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useHasWriteFailure } from '@/hooks/use-has-write-failure';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { EraseConfirmationScreen } from './erase-confirmation-screen';

/**
 * Stays above every screen until a failed write has succeeded, or a corrupt database is erased. Its
 * height becomes the top inset of `children`, so it covers no control.
 */
export function WriteFailureBanner({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();
  const hasLargeText = useHasLargeText();
  const isLandscape = useIsLandscape();
  const eraseVisitor = useEraseVisitor();
  const isCorrupt = useWriteQueueStore((state) => state.isDatabaseCorrupt);
  const isVisible = useHasWriteFailure();
  const retryWrites = useWriteQueueStore((state) => state.retryWrites);
  const [bannerHeight, setBannerHeight] = useState(insets.top);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const message = t(isCorrupt ? 'errors.databaseCorrupt' : 'errors.writeFailed');
  const isStacked = hasLargeText && !isLandscape;
  useAnnouncement(isVisible ? message : null);

  const cancelErase = (): void => setIsConfirmingErase(false);

  function confirmErase(): void {
    setIsConfirmingErase(false);
    void eraseVisitor();
  }

  return (
    <SheetHost>
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: bannerHeight } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isVisible && (
        <View
          onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
          style={[
            styles.banner,
            sidePadding,
            { paddingTop: insets.top + spacing.xs },
            !isStacked && styles.row,
          ]}
        >
          <View style={[styles.row, !isStacked && styles.expanding]}>
            <Icon name="alert-circle" color="error" />
            <AppText role="alert" variant="captionStrong" color="error" style={styles.expanding}>
              {message}
            </AppText>
          </View>
          <Button
            variant={isCorrupt ? 'destructive' : 'primary'}
            size="small"
            label={t(isCorrupt ? 'errors.erase' : 'common.retry')}
            onPress={isCorrupt ? () => setIsConfirmingErase(true) : retryWrites}
          />
        </View>
      )}
      {isConfirmingErase && (
        <ModalLayer onClose={cancelErase}>
          <EraseConfirmationScreen onErase={confirmErase} onCancel={cancelErase} />
        </ModalLayer>
      )}
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  expanding: { flex: 1 },
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    gap: spacing.xs,
    paddingBottom: spacing.xs,
    backgroundColor: colorTokens.errorBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
