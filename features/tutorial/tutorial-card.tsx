import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LottieAnimation } from '@/components/lottie-animation';
import { SpokenText } from '@/components/spoken-text';
import { Backdrop } from '@/components/ui/backdrop';
import { Card } from '@/components/ui/card';
import { radii, spacing } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import type { TutorialCardContent } from './tutorial-cards';

const TEXT_VARIANTS = {
  small: { title: 'label', text: 'caption' },
  medium: { title: 'title', text: 'callout' },
  large: { title: 'display', text: 'lead' },
} as const;

interface TutorialCardProps extends TutorialCardContent {
  isCurrent: boolean;
}

export function TutorialCard({ textKey, animation, isCurrent }: TutorialCardProps): ReactElement {
  const { t } = useTranslation();
  const isScreenVisible = useIsScreenVisible();
  const isLandscape = useIsLandscape();
  const { isTablet } = useScreenLayout();
  const phoneSize = useHasLargeText() ? 'small' : 'medium';
  const variants = TEXT_VARIANTS[isTablet ? 'large' : phoneSize];
  const align = isLandscape ? 'left' : 'center';
  const title = t(`tutorial.cards.${textKey}.title`);
  const text = t(`tutorial.cards.${textKey}.text`);
  useReadAloud(isCurrent ? [title, text] : []);

  return (
    <Card aria-hidden={!isCurrent} collapsable={false} style={styles.card}>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <View style={styles.stage}>
          <Backdrop variant="stage" />
          <LottieAnimation
            source={animation}
            isLooping
            isPlaying={isCurrent && isScreenVisible}
            style={[StyleSheet.absoluteFill, styles.animation]}
          />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          style={isLandscape ? styles.landscapeTextPane : styles.portraitTextPane}
          contentContainerStyle={[styles.texts, (isLandscape || isTablet) && styles.wideTexts]}
        >
          <SpokenText role="heading" variant={variants.title} align={align}>
            {title}
          </SpokenText>
          <SpokenText variant={variants.text} color="textSecondary" align={align}>
            {text}
          </SpokenText>
        </ScrollView>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  panes: { flex: 1, borderRadius: radii.large, overflow: 'hidden' },
  landscapePanes: { flexDirection: 'row' },
  stage: { flex: 1, minHeight: '25%' },
  animation: { marginVertical: spacing.sm },
  portraitTextPane: { flexGrow: 0 },
  landscapeTextPane: { flex: 1 },
  texts: {
    flexGrow: 1,
    minHeight: 144,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  wideTexts: { paddingHorizontal: spacing.section, paddingVertical: spacing.xxl },
});
