import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from '@/components/screen-header';
import { ToastOutlet } from '@/components/ui/toast';
import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useScreenLayout } from '@/hooks/use-screen-layout';

const MIN_COLUMN_WIDTH = 300;

interface SettingsPageProps extends PropsWithChildren {
  title: string;
}

export function SettingsPage({ title, children }: SettingsPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { sidePadding } = useScreenLayout();

  return (
    <>
      <ScreenHeader title={title} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          sidePadding,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
      >
        {children}
      </ScrollView>
      {/* Shortens the scroll view instead of covering a row. */}
      <ToastOutlet
        style={[styles.toast, sidePadding, { paddingBottom: insets.bottom + spacing.sm }]}
      />
    </>
  );
}

interface SettingsColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Puts `second` beside `first` where the window is wide enough, and otherwise below it. */
export function SettingsColumns({ first, second }: SettingsColumnsProps): ReactElement {
  const { contentWidth } = useScreenLayout();
  const minColumnWidth = MIN_COLUMN_WIDTH * (useHasLargeText() ? 1.5 : 1);
  const isSideBySide = contentWidth >= 2 * minColumnWidth;
  const columnStyle = [styles.stack, isSideBySide && styles.column];

  return (
    <View style={[styles.stack, isSideBySide && styles.row]}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  // The shadow fades the clipped edge of the scroll view.
  toast: { paddingTop: spacing.xs, boxShadow: `0px 0px 16px 16px ${colorTokens.page}` },
  stack: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xxl },
  column: { flex: 1 },
});
