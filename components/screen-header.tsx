import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { navigateBack } from './navigate-back';
import { AppText } from './ui/app-text';
import { IconButton } from './ui/icon-button';

interface ScreenHeaderProps {
  title: string;
  /** A badge or a button at the end of the row. */
  accessory?: ReactNode;
  onBack?: () => void;
}

/** The back button and title of a stack screen, below the status bar. */
export function ScreenHeader({
  title,
  accessory,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();

  return (
    <View style={[styles.header, sidePadding, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
