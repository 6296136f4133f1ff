import { useState, type ReactElement } from 'react';

import { FactSheet } from '@/components/sculpture/fact-sheet';
import { QuizSheet } from '@/components/sculpture/quiz-sheet';
import { useContent } from '@/context/dependencies-context';
import { findById, getById, type CollectibleObject } from '@/domain/content';
import type { ModelLibrary } from '@/services/model-library';

import { ObjectDetailSheet } from './object-detail-sheet';

interface CollectedObjectSheetsProps {
  object: CollectibleObject;
  /** While it is null, the object's image is shown. */
  modelLibrary: ModelLibrary | null;
  onClose: () => void;
}

/** The detail sheet of `object`, and the Fact sheet and Quiz that open from it and return to it. */
export function CollectedObjectSheets(props: CollectedObjectSheetsProps): ReactElement {
  const content = useContent();
  const [sheetName, setSheetName] = useState<'detail' | 'facts' | 'quiz'>('detail');
  const sculpture = getById(content.sculptures, props.object.sculptureId);
  const quiz = findById(content.quizzes, sculpture.quizId);

  const showDetail = (): void => setSheetName('detail');

  if (sheetName === 'facts') {
    return <FactSheet sculpture={sculpture} onContinue={showDetail} />;
  }
  if (sheetName === 'quiz' && quiz) {
    return <QuizSheet sculpture={sculpture} quiz={quiz} onClose={showDetail} />;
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
