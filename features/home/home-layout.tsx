import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { TextVariant } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { ProgressCard } from './progress-card';

export function useHeadingVariant(): TextVariant {
  const hasLargeText = useHasLargeText();
  const phoneVariant = useIsShortScreen() ? 'headline' : 'title';
  const regularVariant = useScreenLayout().isTablet ? 'display' : phoneVariant;
  return hasLargeText ? 'label' : regularVariant;
}

interface HomeLayoutProps {
  /** Fills its frame. */
  picture: ReactNode;
  /** The texts and the main action. */
  children: ReactNode;
}

/** Arranges Home's picture, texts and progress. The picture takes the space that the others leave. */
export function HomeLayout({ picture, children }: HomeLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const hasLargeText = useHasLargeText();
  const isShortScreen = useIsShortScreen();
  const { isTablet } = useScreenLayout();
  const textStyle = [
    styles.texts,
    isShortScreen && styles.compactTexts,
    isTablet && styles.tabletTexts,
  ];

  if (isLandscape) {
    return (
      <View style={[styles.columns, isTablet && styles.tabletGap]}>
        <View
          style={[
            styles.pictureFrame,
            isTablet && !hasLargeText ? styles.widePicture : styles.narrowPicture,
          ]}
        >
          {picture}
        </View>
        <View style={[styles.textColumn, isTablet && styles.tabletGap]}>
          <Card style={[styles.expanding, styles.centered, textStyle]}>{children}</Card>
          <ProgressCard />
        </View>
      </View>
    );
  }
  // Large text fills the first screen, so the riddle and the main action come before the rest.
  if (hasLargeText) {
    return (
      <>
        <Card style={textStyle}>{children}</Card>
        <View style={[styles.pictureFrame, styles.squarePicture]}>{picture}</View>
        <ProgressCard />
      </>
    );
  }
  return (
    <>
      <ProgressCard />
      <Card style={styles.expanding}>
        <View style={[styles.pictureFrame, styles.cardPicture]}>{picture}</View>
        <View style={textStyle}>{children}</View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: spacing.md },
  textColumn: { flex: 1, gap: spacing.sm },
  tabletGap: { gap: spacing.xl },
  expanding: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  pictureFrame: { borderRadius: radii.large, overflow: 'hidden' },
  widePicture: { flex: 1.25 },
  narrowPicture: { flex: 0.6 },
  squarePicture: { width: '100%', aspectRatio: 1 },
  cardPicture: {
    flexGrow: 1,
    minHeight: 120,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  texts: { gap: spacing.xs, padding: spacing.lg },
  compactTexts: { gap: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  tabletTexts: { gap: spacing.md, padding: spacing.xxl + spacing.sm },
});
