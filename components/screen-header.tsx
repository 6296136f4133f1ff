import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '@/constants/layout';

import { navigateBack } from './navigate-back';
import { AppText } from './ui/app-text';
import { IconButton } from './ui/icon-button';

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
}

/** The back button and title of a stack screen, below the status bar. */
export function ScreenHeader({ title, onBack = navigateBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <AppText role="heading" variant="headline" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg - 2,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
});
