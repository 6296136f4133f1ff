import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/screen-header';
import { contentColumn, spacing } from '@/constants/layout';

interface SettingsPageProps extends PropsWithChildren {
  title: string;
}

export function SettingsPage({ title, children }: SettingsPageProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <>
      <ScreenHeader title={title} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
