import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/layout';
import { TILE_GAP } from '@/features/workshop/controls/use-panel-layout';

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
  content: { flexGrow: 1, gap: TILE_GAP, paddingHorizontal: spacing.xl },
});
