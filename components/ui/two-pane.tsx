import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';
import { useIsLandscape } from '@/hooks/use-is-landscape';

interface TwoPaneProps {
  /** Rendered in a pane that takes the remaining space. Give it `flex: 1`. */
  picture: ReactNode;
  /** The least height of `picture` in portrait, below which `children` scroll instead. */
  minPictureHeight?: ViewStyle['minHeight'];
  children: ReactNode;
  /** Stays below `children` while they scroll. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * Fills its parent with a picture above the text in portrait and beside it in landscape. A
 * rotation changes styles only, so both panes keep their state.
 */
export function TwoPane({
  picture,
  minPictureHeight = '25%',
  children,
  footer,
  style,
}: TwoPaneProps): ReactElement {
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.panes, isLandscape && styles.landscapePanes, style]}>
      <View style={[styles.pane, !isLandscape && { minHeight: minPictureHeight }]}>{picture}</View>
      <View style={[styles.textPane, isLandscape ? styles.pane : styles.portraitTextPane]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.text}
        >
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, gap: spacing.lg },
  landscapePanes: { flexDirection: 'row', gap: spacing.xxl },
  pane: { flex: 1 },
  textPane: { gap: spacing.md },
  portraitTextPane: { flexShrink: 1 },
  text: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
