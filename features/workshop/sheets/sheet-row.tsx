import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';
import { TILE_GAP } from '@/features/workshop/controls/use-panel-layout';

interface SheetRowProps {
  ref?: Ref<ScrollView>;
  onLayout?: () => void;
  children: ReactNode;
}

/** A row that scrolls sideways from the sheet's left edge to the screen's right edge. */
export function SheetRow(scrollViewProps: SheetRowProps): ReactElement {
  const rightPadding = spacing.xl + useSafeAreaInsets().right;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { marginRight: -rightPadding }]}
      contentContainerStyle={[styles.content, { paddingRight: rightPadding }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginLeft: -spacing.xl },
  content: { flexGrow: 1, gap: TILE_GAP, paddingLeft: spacing.xl },
});
