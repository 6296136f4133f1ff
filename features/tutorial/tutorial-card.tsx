import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LottieAnimation } from '@/components/lottie-animation';
import { AppText } from '@/components/ui/app-text';
import { Backdrop } from '@/components/ui/backdrop';
import { Card } from '@/components/ui/card';
import { radii, spacing } from '@/constants/layout';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

import type { TutorialCardContent } from './tutorial-cards';

interface TutorialCardProps extends TutorialCardContent {
  isCurrent: boolean;
}

export function TutorialCard({ textKey, animation, isCurrent }: TutorialCardProps): ReactElement {
  const { t } = useTranslation();
  const isScreenVisible = useIsScreenVisible();

  return (
    <Card aria-hidden={!isCurrent} style={styles.card}>
      <ScrollView bounces={false} style={styles.clip} contentContainerStyle={styles.content}>
        <View style={styles.stage}>
          <Backdrop variant="stage" />

          <LottieAnimation
            source={animation}
            isLooping
            isPlaying={isCurrent && isScreenVisible}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={styles.texts}>
          <AppText role="heading" variant="title" align="center">
            {t(`tutorial.cards.${textKey}.title`)}
          </AppText>
          <AppText variant="callout" color="textSecondary" align="center">
            {t(`tutorial.cards.${textKey}.text`)}
          </AppText>
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  clip: { borderRadius: radii.large },
  content: { flexGrow: 1 },
  stage: { flexGrow: 1, minHeight: 160 },
  texts: { minHeight: 144, justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
