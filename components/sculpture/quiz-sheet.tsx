import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, playErrorHaptic, playSuccessHaptic } from '@/components/feedback';
import { SpokenText } from '@/components/spoken-text';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ModalLayer } from '@/components/ui/modal-layer';
import { spacing } from '@/constants/layout';
import { useProgressStore } from '@/context/stores-context';
import type { Quiz, Sculpture } from '@/domain/content';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { useReadAloud } from '@/hooks/use-read-aloud';
import { useScreenLayout } from '@/hooks/use-screen-layout';
import { useLanguage, useLocalizeField } from '@/locales/use-language';

import { PhotoPage, usePictureInsets } from './photo-page';
import { QuizAnswer } from './quiz-answer';
import { QuizFeedback } from './quiz-feedback';
import { SculpturePhoto } from './sculpture-photo';

const ANSWER_LETTERS = 'ABCD';
const TEXT_VARIANTS = {
  small: { question: 'label', answer: 'label' },
  compact: { question: 'headline', answer: 'label' },
  regular: { question: 'title', answer: 'headline' },
  large: { question: 'display', answer: 'title' },
} as const;

interface QuizSheetProps {
  sculpture: Sculpture;
  quiz: Quiz;
  /** Called on Skip and on Continue, after the result is recorded. */
  onClose: () => void;
}

/** Nothing in the panel changes size after an answer, so the answers keep their positions. */
export function QuizSheet({ sculpture, quiz, onClose }: QuizSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const localizeField = useLocalizeField();
  const recordQuizAnswer = useProgressStore((state) => state.recordQuizAnswer);
  const skipQuiz = useProgressStore((state) => state.skipQuiz);
  const pictureInsets = usePictureInsets();
  const isShortScreen = useIsShortScreen();
  const hasLargeText = useHasLargeText();
  const { isTablet } = useScreenLayout();
  const phoneSize = isShortScreen ? 'compact' : 'regular';
  const variants = TEXT_VARIANTS[hasLargeText ? 'small' : isTablet ? 'large' : phoneSize];
  const [pickedIndices, setPickedIndices] = useState<readonly number[]>([]);
  const lastPickedIndex = pickedIndices.at(-1);
  const isSolved = lastPickedIndex === quiz.correctIndex;
  const question = localizeField(quiz, 'question');
  const answers = quiz.answers.map((answer) => answer[language]);
  const explanation = localizeField(quiz, 'explanation');
  const verdict = t(isSolved ? 'facts.correct' : 'facts.incorrect');
  useReadAloud(
    lastPickedIndex === undefined
      ? [question, ...answers]
      : [answers[lastPickedIndex], verdict, explanation],
  );

  const getVerdict = (index: number): 'correct' | 'incorrect' =>
    index === quiz.correctIndex ? 'correct' : 'incorrect';

  function pickAnswer(index: number): void {
    const isCorrect = index === quiz.correctIndex;
    setPickedIndices([...pickedIndices, index]);
    recordQuizAnswer(quiz.id, isCorrect);
    announceMessage(`${t(`facts.${getVerdict(index)}`)} ${explanation}`);
    if (isCorrect) {
      playSuccessHaptic();
    } else {
      playErrorHaptic();
    }
  }

  function leaveQuiz(): void {
    if (pickedIndices.length === 0) {
      skipQuiz(quiz.id);
    }
    onClose();
  }

  const feedback = pickedIndices.length > 0 && (
    <QuizFeedback
      key={pickedIndices.length}
      isCorrect={isSolved}
      verdict={verdict}
      explanation={explanation}
    />
  );

  return (
    <ModalLayer onClose={leaveQuiz}>
      <PhotoPage
        picture={<SculpturePhoto sculpture={sculpture} insets={pictureInsets} />}
        overlay={feedback}
        isTextPreferred
        footer={
          <Button
            variant={isSolved ? 'primary' : 'secondary'}
            size={isShortScreen ? 'medium' : 'large'}
            label={t(isSolved ? 'common.continue' : 'common.skip')}
            onPress={leaveQuiz}
          />
        }
      >
        <View style={styles.titles}>
          <AppText variant="overline" color="overline" numberOfLines={1}>
            {t('facts.quiz', { title: localizeField(sculpture, 'title') })}
          </AppText>
          <SpokenText role="heading" variant={variants.question}>
            {question}
          </SpokenText>
        </View>
        <View style={styles.answers}>
          {answers.map((answer, index) => (
            <QuizAnswer
              key={index}
              letter={ANSWER_LETTERS[index]}
              text={answer}
              textVariant={variants.answer}
              verdict={pickedIndices.includes(index) ? getVerdict(index) : null}
              isCompact={isShortScreen}
              isDisabled={isSolved}
              onPress={() => pickAnswer(index)}
            />
          ))}
        </View>
      </PhotoPage>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  answers: { gap: spacing.sm },
});
