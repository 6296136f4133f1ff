import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

interface QuizAnswerProps {
  letter: string;
  text: string;
  /** Null until the visitor picks this answer. */
  verdict: 'correct' | 'incorrect' | null;
  isDisabled: boolean;
  onPress: () => void;
}

export function QuizAnswer({
  letter,
  text,
  verdict,
  isDisabled,
  onPress,
}: QuizAnswerProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Touchable
      label={text}
      aria-valuetext={verdict ? t(`facts.${verdict}Answer`) : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.answer, verdict && styles[`${verdict}Answer`]]}
    >
      <View style={[styles.disc, verdict && styles[`${verdict}Disc`]]}>
        {verdict ? (
          <Icon name={verdict === 'correct' ? 'checkmark' : 'close'} size={20} color="textOnDark" />
        ) : (
          <AppText variant="label">{letter}</AppText>
        )}
      </View>
      <AppText
        variant="label"
        color={isDisabled && !verdict ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1.5,
    borderColor: colorTokens.border,
    borderRadius: radii.medium,
  },
  correctAnswer: {
    borderColor: colorTokens.success,
    backgroundColor: colorTokens.successBackground,
  },
  incorrectAnswer: { borderColor: colorTokens.error, backgroundColor: colorTokens.errorBackground },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    minHeight: 32,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.control,
  },
  correctDisc: { backgroundColor: colorTokens.success },
  incorrectDisc: { backgroundColor: colorTokens.error },
  text: { flex: 1 },
});
