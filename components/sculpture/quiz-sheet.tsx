import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, playErrorHaptic, playSuccessHaptic } from '@/components/feedback';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { colorTokens } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import type { Quiz, Sculpture } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useLanguage, useLocalizeField } from '@/locales/use-language';

import { QuizAnswer } from './quiz-answer';
import { SculptureSheet } from './sculpture-sheet';

const ANSWER_LETTERS = 'ABCD';

interface QuizSheetProps {
  sculpture: Sculpture;
  quiz: Quiz;
  onAnswer: (isCorrect: boolean) => void;
  /** Leaves before the right answer, possibly after a wrong one. */
  onSkip: () => void;
  /** Leaves after the right answer. */
  onContinue: () => void;
}

export function QuizSheet({
  sculpture,
  quiz,
  onAnswer,
  onSkip,
  onContinue,
}: QuizSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const language = useLanguage();
  const localizeField = useLocalizeField();
  const [pickedIndices, setPickedIndices] = useState<readonly number[]>([]);
  const hasFeedback = pickedIndices.length > 0;
  const isSolved = pickedIndices.includes(quiz.correctIndex);
  const explanation = localizeField(quiz, 'explanation');
  const feedbackColor = isSolved ? 'success' : 'error';

  const getVerdict = (index: number): 'correct' | 'incorrect' =>
    index === quiz.correctIndex ? 'correct' : 'incorrect';

  const pickAnswer = (index: number): void => {
    const isCorrect = index === quiz.correctIndex;
    setPickedIndices([...pickedIndices, index]);
    onAnswer(isCorrect);
    announceMessage(`${t(`facts.${getVerdict(index)}`)} ${explanation}`);
    if (isCorrect) {
      playSuccessHaptic();
    } else {
      playErrorHaptic();
    }
  };

  return (
    <SculptureSheet
      sculpture={sculpture}
      onBack={isSolved ? onContinue : onSkip}
      scrollsToEnd={hasFeedback}
    >
      <View>
        <View style={hasLargeText ? styles.stackedHeader : styles.header}>
          <AppText
            variant="overline"
            color="overline"
            numberOfLines={2}
            style={styles.flexibleText}
          >
            {t('facts.quiz', { title: localizeField(sculpture, 'title') })}
          </AppText>
          {!isSolved && (
            <Button variant="secondary" size="medium" label={t('common.skip')} onPress={onSkip} />
          )}
        </View>
        <AppText role="heading" variant="title" style={styles.question}>
          {localizeField(quiz, 'question')}
        </AppText>
      </View>
      <View style={styles.answers}>
        {quiz.answers.map((answer, index) => (
          <QuizAnswer
            key={index}
            letter={ANSWER_LETTERS[index]}
            text={answer[language]}
            verdict={pickedIndices.includes(index) ? getVerdict(index) : null}
            isDisabled={isSolved}
            onPress={() => pickAnswer(index)}
          />
        ))}
      </View>
      {hasFeedback && (
        <View style={styles.feedback}>
          <View style={styles.verdict}>
            <Icon
              name={isSolved ? 'checkmark-circle' : 'refresh'}
              size={18}
              color={feedbackColor}
            />
            <AppText variant="label" color={feedbackColor} style={styles.flexibleText}>
              {t(isSolved ? 'facts.correct' : 'facts.incorrect')}
            </AppText>
          </View>
          <AppText variant="callout">{explanation}</AppText>
        </View>
      )}
      {isSolved && <Button label={t('common.continue')} onPress={onContinue} />}
    </SculptureSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  stackedHeader: { flexDirection: 'column-reverse', gap: spacing.md },
  flexibleText: { flexGrow: 1, flexShrink: 1 },
  question: { marginTop: spacing.xs },
  answers: { gap: spacing.sm },
  feedback: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colorTokens.tile,
  },
  verdict: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
