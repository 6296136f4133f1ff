import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { HandoverSheet } from '@/components/loan/handover-sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { spacing } from '@/constants/layout';
import { usePreferencesStore } from '@/context/stores-context';

/** Below this window width, the label does not fit beside the wordmark and two icon buttons. */
const MIN_WIDTH_FOR_LABEL = 375;

/** Renders nothing outside loan mode. */
export function NextVisitorButton(): ReactElement | null {
  const { t } = useTranslation();
  const isLoanModeEnabled = usePreferencesStore((state) => state.isLoanModeEnabled);
  const { fontScale } = useWindowDimensions();
  const { width } = useSafeAreaFrame();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLabelVisible = width >= MIN_WIDTH_FOR_LABEL * fontScale;
  const buttonProps = {
    variant: 'outlined',
    icon: 'people',
    label: t('loan.nextVisitor'),
    onPress: () => setIsSheetOpen(true),
  } as const;

  if (!isLoanModeEnabled) {
    return null;
  }
  return (
    <>
      {isLabelVisible ? (
        <Button size="small" style={styles.button} {...buttonProps} />
      ) : (
        <IconButton {...buttonProps} />
      )}
      {isSheetOpen && <HandoverSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs },
});
