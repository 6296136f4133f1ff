import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { colorTokens } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useLayoutSize } from '@/hooks/use-layout-size';

import { Icon } from './icon';
import { Touchable } from './touchable';

const FADE_COLORS = [colorTokens.transparent, colorTokens.card, colorTokens.card] as const;
const BOTTOM_PADDING = spacing.lg;
/** The fraction of the viewport's height that one tap on the chevron scrolls. */
const SCROLL_STEP_RATIO = 0.7;

type PanelScrollViewProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** A scroll view for a white panel, with a chevron button while more content follows below. */
export function PanelScrollView({
  style,
  contentContainerStyle,
  children,
}: PanelScrollViewProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewport, handleLayout] = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [offsetY, setOffsetY] = useState(0);
  const viewportHeight = viewport?.height ?? Infinity;
  const hiddenHeight = contentHeight - offsetY - viewportHeight;

  function scrollDown(): void {
    const stepHeight = Math.min(viewportHeight * SCROLL_STEP_RATIO, hiddenHeight);
    scrollViewRef.current?.scrollTo({ y: offsetY + stepHeight });
  }

  return (
    <View style={[styles.container, style]}>
      <ScrollView
        ref={scrollViewRef}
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
        <View style={styles.indicator}>
          <LinearGradient colors={FADE_COLORS} style={styles.fade} />
          <Touchable label={t('common.showMore')} onPress={scrollDown} style={styles.button}>
            <Icon name="chevron-down" size={18} color="textSecondary" />
          </Touchable>
        </View>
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
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, top: spacing.md, pointerEvents: 'none' },
  button: { alignItems: 'center', justifyContent: 'flex-end' },
});
