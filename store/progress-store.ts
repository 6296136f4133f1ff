import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  advanceToCollected,
  advanceToFound,
  type ObjectState,
  type ObjectStates,
} from '@/domain/progress';
import { mergeQuizResult, type QuizResult, type QuizResults } from '@/domain/quiz';

import type { StoreDependencies } from './store-dependencies';

export interface ProgressState {
  objectStates: ObjectStates;
  quizResults: QuizResults;
  markObjectFound: (objectId: string) => void;
  collectObject: (objectId: string) => void;
  recordQuizAnswer: (quizId: string, isCorrect: boolean) => void;
  skipQuiz: (quizId: string) => void;
}

export function createProgressStore({
  storage: { savedData, progressRepository },
  enqueueWrite,
  getTimestamp,
}: StoreDependencies): StoreApi<ProgressState> {
  return createStore<ProgressState>((set, get) => {
    function advanceObject(
      objectId: string,
      advanceState: (state: ObjectState, timestamp: number) => ObjectState,
    ): void {
      const { objectStates } = get();
      const state = advanceState(objectStates[objectId], getTimestamp());
      if (state !== objectStates[objectId]) {
        set({ objectStates: { ...objectStates, [objectId]: state } });
        enqueueWrite(`object:${objectId}`, () => progressRepository.saveObjectState(state));
      }
    }

    function recordQuizResult(newResult: QuizResult): void {
      const { quizResults } = get();
      const { quizId } = newResult;
      const result = mergeQuizResult(quizResults[quizId], newResult);
      if (result !== quizResults[quizId]) {
        set({ quizResults: { ...quizResults, [quizId]: result } });
        enqueueWrite(`quiz:${quizId}`, () => progressRepository.saveQuizResult(result));
      }
    }

    return {
      objectStates: savedData.objectStates,
      quizResults: savedData.quizResults,
      markObjectFound: (objectId) => advanceObject(objectId, advanceToFound),
      collectObject: (objectId) => advanceObject(objectId, advanceToCollected),
      recordQuizAnswer: (quizId, isCorrect) =>
        recordQuizResult({
          quizId,
          firstAnswerCorrect: isCorrect,
          skipped: false,
          answeredAt: getTimestamp(),
        }),
      skipQuiz: (quizId) =>
        recordQuizResult({
          quizId,
          firstAnswerCorrect: null,
          skipped: true,
          answeredAt: getTimestamp(),
        }),
    };
  });
}
