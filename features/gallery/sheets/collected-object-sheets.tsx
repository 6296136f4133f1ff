import { useState, type ReactElement } from 'react';

import { FactSheet } from '@/components/sculpture/fact-sheet';
import { QuizSheet } from '@/components/sculpture/quiz-sheet';
import { useContent } from '@/context/dependencies-context';
import { useProgressStore } from '@/context/stores-context';
import type { ModelLibraryState } from '@/context/use-model-library';
import { findById, getById, type CollectibleObject } from '@/domain/content';

import { ObjectDetailSheet } from './object-detail-sheet';

interface CollectedObjectSheetsProps {
  object: CollectibleObject;
  libraryState: ModelLibraryState;
  onClose: () => void;
}

/** The detail sheet of `object`, and the Fact sheet and Quiz that open from it and return to it. */
export function CollectedObjectSheets(props: CollectedObjectSheetsProps): ReactElement {
  const { sculptures, facts, quizzes } = useContent();
  const recordQuizAnswer = useProgressStore((state) => state.recordQuizAnswer);
  const skipQuiz = useProgressStore((state) => state.skipQuiz);
  const [sheetName, setSheetName] = useState<'detail' | 'facts' | 'quiz'>('detail');
  const sculpture = getById(sculptures, props.object.sculptureId);
  const quiz = findById(quizzes, sculpture.quizId);

  const showDetail = (): void => setSheetName('detail');

  if (sheetName === 'facts') {
    return (
      <FactSheet
        sculpture={sculpture}
        facts={sculpture.factIds.map((factId) => getById(facts, factId))}
        onContinue={showDetail}
      />
    );
  }
  if (sheetName === 'quiz' && quiz) {
    return (
      <QuizSheet
        sculpture={sculpture}
        quiz={quiz}
        onAnswer={(isCorrect) => recordQuizAnswer(quiz.id, isCorrect)}
        onSkip={() => {
          skipQuiz(quiz.id);
          showDetail();
        }}
        onContinue={showDetail}
      />
    );
  }
  return (
    <ObjectDetailSheet
      {...props}
      sculpture={sculpture}
      onOpenFacts={() => setSheetName('facts')}
      onOpenQuiz={() => setSheetName('quiz')}
    />
  );
}
