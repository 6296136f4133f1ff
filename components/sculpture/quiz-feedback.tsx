import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SpokenText } from '@/components/spoken-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useScreenLayout } from '@/hooks/use-screen-layout';

import { usePictureInsets } from './photo-page';

const TEXT_VARIANTS = {
  small: { verdict: 'captionStrong', explanation: 'caption' },
  regular: { verdict: 'label', explanation: 'callout' },
  large: { verdict: 'title', explanation: 'lead' },
} as const;

interface QuizFeedbackProps {
  isCorrect: boolean;
  verdict: string;
  explanation: string;
}

/**
 * The `overlay` of the Quiz's page, so that it moves no answer. It can be dismissed, because the
 * next attempt may need the part of the photo or the question that it covers.
 */
export function QuizFeedback({
  isCorrect,
  verdict,
  explanation,
}: QuizFeedbackProps): ReactElement | null {
  const { t } = useTranslation();
  const [isDismissed, setIsDismissed] = useState(false);
  const insets = usePictureInsets();
  const hasLargeText = useHasLargeText();
  const { isTablet } = useScreenLayout();
  const variants = TEXT_VARIANTS[hasLargeText ? 'small' : isTablet ? 'large' : 'regular'];
  const color = isCorrect ? 'success' : 'error';
  const backgroundColor = colorTokens[`${color}Background`];
  const margins = {
    marginTop: insets.top + spacing.xs,
    marginBottom: insets.bottom + spacing.sm,
    marginLeft: insets.left + spacing.sm,
    marginRight: insets.right + spacing.sm,
  };

  if (isDismissed) {
    return null;
  }
  return (
    <Animated.View
      testID="quiz-feedback"
      entering={FadeInDown.duration(durationsMs.normal)}
      style={[styles.card, margins, { backgroundColor }]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.texts}
        contentContainerStyle={styles.content}
      >
        <View style={styles.verdictRow}>
          <Icon name={isCorrect ? 'checkmark-circle' : 'refresh'} size={20} color={color} />
          <SpokenText variant={variants.verdict} color={color} style={styles.verdict}>
            {verdict}
          </SpokenText>
        </View>
        <SpokenText variant={variants.explanation}>{explanation}</SpokenText>
      </ScrollView>
      <IconButton
        variant="raised"
        icon="close"
        label={t('facts.hideExplanation')}
        onPress={() => setIsDismissed(true)}
        style={styles.dismissButton}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.medium,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
  content: { gap: spacing.xs, paddingVertical: spacing.sm + 2, paddingLeft: spacing.md },
  verdictRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  verdict: { flex: 1 },
  // A card that fills the picture has the speaker toggle in the upper corner.
  dismissButton: { alignSelf: 'flex-end', margin: spacing.xs },
});
