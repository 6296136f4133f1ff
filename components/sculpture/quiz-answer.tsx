import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colorTokens } from '@/constants/colors';
import type { TextVariant } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';

/** The disc has a fixed size, so that replacing its letter with an icon reflows no text. */
const MAX_LETTER_FONT_SCALE = 1.4;

interface QuizAnswerProps {
  letter: string;
  text: string;
  textVariant: TextVariant;
  /** Null until the visitor picks this answer. */
  verdict: 'correct' | 'incorrect' | null;
  isCompact: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function QuizAnswer({
  letter,
  text,
  textVariant,
  verdict,
  isCompact,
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
      style={[
        styles.answer,
        !isCompact && styles.regularAnswer,
        verdict && styles[`${verdict}Answer`],
      ]}
    >
      <View style={[styles.disc, verdict && styles[`${verdict}Disc`]]}>
        {verdict ? (
          <Icon name={verdict === 'correct' ? 'checkmark' : 'close'} size={20} color="textOnDark" />
        ) : (
          <AppText variant="label" maxFontSizeMultiplier={MAX_LETTER_FONT_SCALE}>
            {letter}
          </AppText>
        )}
      </View>
      <SpokenText
        variant={textVariant}
        color={isDisabled && !verdict ? 'textSecondary' : 'text'}
        style={styles.text}
      >
        {text}
      </SpokenText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderWidth: 1.5,
    borderColor: colorTokens.border,
    borderRadius: radii.medium,
  },
  regularAnswer: { minHeight: 56 },
  correctAnswer: {
    borderColor: colorTokens.success,
    backgroundColor: colorTokens.successBackground,
  },
  incorrectAnswer: { borderColor: colorTokens.error, backgroundColor: colorTokens.errorBackground },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: radii.pill,
    backgroundColor: colorTokens.control,
  },
  correctDisc: { backgroundColor: colorTokens.success },
  incorrectDisc: { backgroundColor: colorTokens.error },
  text: { flex: 1 },
});
