import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadAloudToggle } from '@/components/read-aloud-toggle';
import { ScreenStatusBar } from '@/components/screen-status-bar';
import { PanelScrollView } from '@/components/ui/panel-scroll-view';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { PhotoInsets } from '@/domain/photo-layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useScreenLayout } from '@/hooks/use-screen-layout';

/** In portrait, the panel's rounded top lies over this much of the picture. */
const PANEL_OVERLAP = radii.large;

/** In portrait. At `large`, an upright photo fills the width of a tall phone. */
const MIN_PICTURE_HEIGHTS = { large: '56%', medium: '45%', small: '30%' } as const;
/** At `narrow`, an upright photo fills a phone's height. */
const LANDSCAPE_PICTURE_WIDTHS = { wide: '55.5%', narrow: '40.5%' } as const;

interface PhotoPageProps {
  /** Fills its pane. */
  picture: ReactNode;
  /** A wide photo leaves more of the height to the text. */
  pictureAspectRatio?: number;
  /** True shrinks the picture, in portrait, before the text scrolls. */
  isTextPreferred?: boolean;
  /** Aligned with the picture's bottom edge. If it is taller, it extends over the panel. */
  overlay?: ReactNode;
  /** Stays in view below `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The edges of a `PhotoPage`'s picture that the system or the panel covers. */
export function usePictureInsets(): PhotoInsets & { left: number; right: number } {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return useIsLandscape()
    ? { top: 0, bottom, left, right: 0 }
    : { top, bottom: PANEL_OVERLAP, left, right };
}

/**
 * An edge-to-edge picture with the speaker toggle, above a panel of text in portrait and beside it
 * in landscape. A rotation changes styles only.
 */
export function PhotoPage({
  picture,
  pictureAspectRatio = 1,
  isTextPreferred = false,
  overlay,
  footer,
  children,
}: PhotoPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pictureInsets = usePictureInsets();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const { isTablet } = useScreenLayout();
  const [pictureSize, handlePictureLayout] = useLayoutSize();
  const gutter = isTablet ? spacing.section : spacing.xl;
  const sidePadding = {
    paddingLeft: gutter + (isLandscape ? 0 : insets.left),
    paddingRight: gutter + insets.right,
  };
  const footerPadding = Math.max(insets.bottom + spacing.xs, isTablet ? gutter : spacing.md);
  const paddingBottom = footer ? footerPadding : insets.bottom;
  const photoHeight = useIsShortScreen() || pictureAspectRatio > 1 ? 'medium' : 'large';
  const minHeight = MIN_PICTURE_HEIGHTS[isTextPreferred || hasLargeText ? 'small' : photoHeight];
  const landscapeWidth = LANDSCAPE_PICTURE_WIDTHS[isTablet && !hasLargeText ? 'wide' : 'narrow'];
  const width = isLandscape ? landscapeWidth : '100%';

  return (
    <View style={[styles.page, isLandscape && styles.landscapePage]}>
      {/* In landscape, no status bar colour is legible on both the picture and the panel. */}
      <ScreenStatusBar style="light" hidden={isLandscape} />
      <View onLayout={handlePictureLayout} style={isLandscape ? { width } : { flex: 1, minHeight }}>
        {picture}
      </View>
      <Animated.View
        entering={FadeInDown.duration(durationsMs.normal)}
        style={[styles.panel, isLandscape ? styles.landscapePanel : styles.portraitPanel]}
      >
        <PanelScrollView
          style={isLandscape && { marginTop: insets.top }}
          contentContainerStyle={[
            styles.content,
            sidePadding,
            { paddingTop: hasLargeText ? spacing.md : gutter },
            isTablet && styles.tabletContent,
          ]}
        >
          {children}
        </PanelScrollView>
        <View style={[sidePadding, { paddingBottom }]}>{footer}</View>
      </Animated.View>
      <View style={[styles.overlay, { width, minHeight: pictureSize?.height }]}>
        {overlay}
        <ReadAloudToggle
          variant="overlay"
          style={[
            styles.toggle,
            { top: pictureInsets.top + spacing.sm, right: pictureInsets.right + spacing.md },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
  landscapePage: { flexDirection: 'row' },
  overlay: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxHeight: '100%',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toggle: { position: 'absolute' },
  panel: { overflow: 'hidden', backgroundColor: colorTokens.card },
  portraitPanel: {
    flexShrink: 1,
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
  landscapePanel: { flex: 1 },
  content: { gap: spacing.md },
  tabletContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
});
