import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { SpokenText } from '@/components/spoken-text';
import { Icon } from '@/components/ui/icon';
import { colorTokens, shadows } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { usePictureInsets } from './photo-page';

interface QuizFeedbackProps {
  isCorrect: boolean;
  verdict: string;
  explanation: string;
}

/** Lies over the bottom of the picture, so that it neither moves nor covers an answer. */
export function QuizFeedback({ isCorrect, verdict, explanation }: QuizFeedbackProps): ReactElement {
  const insets = usePictureInsets();
  const hasLargeText = useHasLargeText();
  const color = isCorrect ? 'success' : 'error';
  const backgroundColor = colorTokens[`${color}Background`];

  return (
    <View testID="quiz-feedback" style={[styles.area, insets]}>
      <Animated.View
        entering={FadeInDown.duration(durationsMs.normal)}
        style={[styles.card, { backgroundColor }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          persistentScrollbar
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
  card: { flexShrink: 1, borderRadius: radii.medium, boxShadow: shadows.floating },
  content: { gap: spacing.xs, paddingVertical: spacing.sm + 2, paddingHorizontal: spacing.md },
  verdictRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // A card that fills the picture has the speaker toggle in this corner.
    paddingRight: sizes.iconButton,
  },
  verdict: { flex: 1 },
});
