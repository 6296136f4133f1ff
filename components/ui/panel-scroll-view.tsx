import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { Icon } from './icon';

const FADE_COLORS = [colorTokens.transparent, colorTokens.card, colorTokens.card] as const;
const BOTTOM_PADDING = spacing.lg;

type PanelScrollViewProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** A scroll view for a white panel, with a chevron while more content follows below. */
export function PanelScrollView({
  style,
  contentContainerStyle,
  children,
}: PanelScrollViewProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [offsetY, setOffsetY] = useState(0);
  const hiddenHeight = viewport ? contentHeight - offsetY - viewport.height : 0;

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        testID="panel-scroll-view"
        alwaysBounceVertical={false}
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setOffsetY(nativeEvent.contentOffset.y)}
        contentContainerStyle={[contentContainerStyle, styles.content]}
      >
        {children}
      </ScrollView>
      {hiddenHeight > BOTTOM_PADDING + spacing.xs && (
        <LinearGradient testID="scroll-indicator" colors={FADE_COLORS} style={styles.indicator}>
          <Icon name="chevron-down" size={18} color="textSecondary" />
        </LinearGradient>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1 },
  content: { paddingBottom: BOTTOM_PADDING },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    // Covers a last row of pixels that rounding would leave visible.
    bottom: -1,
    alignItems: 'center',
    paddingTop: spacing.lg,
    pointerEvents: 'none',
  },
});
