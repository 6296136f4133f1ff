import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ReadAloudToggle } from '@/components/read-aloud-toggle';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import type { PhotoInsets } from '@/domain/photo-layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useScreenLayout } from '@/hooks/use-screen-layout';

const FADE_COLORS = [colorTokens.transparent, colorTokens.card] as const;
/** In portrait, the panel's rounded top lies over this much of the picture. */
const PANEL_OVERLAP = radii.large;

/** In portrait. At `large`, an upright photo fills the width of a tall phone. */
const MIN_PICTURE_HEIGHTS = { large: '56%', medium: '45%', small: '30%' } as const;
/** The picture's width over the panel's. At `narrow`, an upright photo fills a phone's height. */
const LANDSCAPE_PICTURE_RATIOS = { wide: 1.25, narrow: 0.68 } as const;

interface PhotoPageProps {
  /** Fills its pane. */
  picture: ReactNode;
  /** A wide photo leaves more of the height to the text. */
  pictureAspectRatio?: number;
  /** True shrinks the picture, in portrait, before the text scrolls. */
  isTextPreferred?: boolean;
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
  footer,
  children,
}: PhotoPageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pictureInsets = usePictureInsets();
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const { isTablet } = useScreenLayout();
  const gutter = isTablet ? spacing.section : spacing.xl;
  const sidePadding = {
    paddingLeft: gutter + (isLandscape ? 0 : insets.left),
    paddingRight: gutter + insets.right,
  };
  const paddingBottom = Math.max(insets.bottom + spacing.xs, isTablet ? gutter : spacing.md);
  const photoHeight = useIsShortScreen() || pictureAspectRatio > 1 ? 'medium' : 'large';
  const minHeight = MIN_PICTURE_HEIGHTS[isTextPreferred || hasLargeText ? 'small' : photoHeight];
  const pictureSize = isLandscape
    ? { flex: LANDSCAPE_PICTURE_RATIOS[isTablet && !hasLargeText ? 'wide' : 'narrow'] }
    : { flex: 1, minHeight };

  return (
    <View style={[styles.page, isLandscape && styles.landscapePage]}>
      {/* In landscape, no status bar colour is legible on both the picture and the panel. */}
      <StatusBar style="light" hidden={isLandscape} />
      <View style={pictureSize}>
        {picture}
        <ReadAloudToggle
          variant="overlay"
          style={[
            styles.toggle,
            { top: pictureInsets.top + spacing.sm, right: pictureInsets.right + spacing.md },
          ]}
        />
      </View>
      <Animated.View
        entering={FadeInDown.duration(durationsMs.normal)}
        style={[styles.panel, isLandscape ? styles.landscapePanel : styles.portraitPanel]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          style={isLandscape && { marginTop: insets.top }}
          contentContainerStyle={[
            styles.content,
            sidePadding,
            { paddingTop: gutter, paddingBottom: footer ? spacing.lg : paddingBottom },
            isTablet && styles.tabletContent,
          ]}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={[sidePadding, { paddingBottom }]}>
            <LinearGradient colors={FADE_COLORS} style={styles.fade} />
            {footer}
          </View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colorTokens.text },
  landscapePage: { flexDirection: 'row' },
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
  // Text that continues below the footer fades out, which shows that it scrolls.
  fade: {
    position: 'absolute',
    top: -spacing.xl,
    left: 0,
    right: 0,
    height: spacing.xl,
    pointerEvents: 'none',
  },
});
