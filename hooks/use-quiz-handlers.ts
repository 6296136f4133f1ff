import { useProgressStore } from '@/context/stores-context';

interface QuizHandlers {
  onAnswer: (isCorrect: boolean) => void;
  onSkip: () => void;
  onContinue: () => void;
}

/** Returns a function that creates the `QuizSheet` callbacks that record the quiz's result. */
export function useQuizHandlers(): (quizId: string, onClose: () => void) => QuizHandlers {
  const recordQuizAnswer = useProgressStore((state) => state.recordQuizAnswer);
  const skipQuiz = useProgressStore((state) => state.skipQuiz);

  return (quizId, onClose) => ({
    onAnswer: (isCorrect) => recordQuizAnswer(quizId, isCorrect),
    onSkip: () => {
      skipQuiz(quizId);
      onClose();
    },
    onContinue: onClose,
  });
}
