import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';

export const SHEET_ROW_GAP = spacing.sm;

interface SheetRowProps {
  ref?: Ref<ScrollView>;
  onLayout?: () => void;
  children: ReactNode;
}

/** A row that scrolls sideways from one edge of a sheet to the other. */
export function SheetRow(scrollViewProps: SheetRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xl },
  content: { gap: SHEET_ROW_GAP, paddingHorizontal: spacing.xl },
});
