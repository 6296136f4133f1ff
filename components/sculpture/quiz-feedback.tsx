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

import { usePictureInsets } from './photo-page';

interface QuizFeedbackProps {
  isCorrect: boolean;
  verdict: string;
  explanation: string;
}

/**
 * Lies over the bottom of the picture, so that it neither moves nor covers an answer. It can be
 * dismissed, because the next attempt may need the part of the photo that it covers.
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
  const color = isCorrect ? 'success' : 'error';
  const backgroundColor = colorTokens[`${color}Background`];

  if (isDismissed) {
    return null;
  }
  return (
    <View testID="quiz-feedback" style={[styles.area, insets]}>
      <Animated.View
        entering={FadeInDown.duration(durationsMs.normal)}
        style={[styles.card, { backgroundColor }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
          style={styles.texts}
          contentContainerStyle={styles.content}
        >
          <View style={styles.verdictRow}>
            <Icon name={isCorrect ? 'checkmark-circle' : 'refresh'} size={20} color={color} />
            <SpokenText
              variant={hasLargeText ? 'captionStrong' : 'label'}
              color={color}
              style={styles.verdict}
            >
              {verdict}
            </SpokenText>
          </View>
          <SpokenText variant={hasLargeText ? 'caption' : 'callout'}>{explanation}</SpokenText>
        </ScrollView>
        <IconButton
          variant="raised"
          icon="image-outline"
          label={t('facts.showPhoto')}
          onPress={() => setIsDismissed(true)}
          style={styles.dismissButton}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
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
