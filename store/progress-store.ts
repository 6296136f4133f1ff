import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  advanceToCollected,
  advanceToFound,
  type ObjectState,
  type ObjectStates,
} from '@/domain/progress';
import { mergeQuizResult, type QuizResult, type QuizResults } from '@/domain/quiz';
import {
  addSculpturesOfFoundObjects,
  type SeenSculpture,
  type SeenSculptures,
} from '@/domain/seen-sculptures';

import type { StoreDependencies } from './store-dependencies';

export interface ProgressState {
  objectStates: ObjectStates;
  quizResults: QuizResults;
  seenSculptures: SeenSculptures;
  /** Keeps the time of the first call. */
  markSculptureSeen: (sculptureId: string) => void;
  /** Ignores a sculpture that is not seen. */
  toggleFavorite: (sculptureId: string) => void;
  /** The object's sculpture then counts as seen. */
  markObjectFound: (objectId: string) => void;
  collectObject: (objectId: string) => void;
  recordQuizAnswer: (quizId: string, isCorrect: boolean) => void;
  skipQuiz: (quizId: string) => void;
}

export function createProgressStore({
  content,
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
        const nextStates = { ...objectStates, [objectId]: state };
        set({
          objectStates: nextStates,
          seenSculptures: addSculpturesOfFoundObjects(
            get().seenSculptures,
            content.objects,
            nextStates,
          ),
        });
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

    function saveSeenSculpture(seenSculpture: SeenSculpture): void {
      const { sculptureId } = seenSculpture;
      set({ seenSculptures: { ...get().seenSculptures, [sculptureId]: seenSculpture } });
      enqueueWrite(`sculpture:${sculptureId}`, () =>
        progressRepository.saveSeenSculpture(seenSculpture),
      );
    }

    return {
      objectStates: savedData.objectStates,
      quizResults: savedData.quizResults,
      seenSculptures: savedData.seenSculptures,
      markSculptureSeen(sculptureId) {
        if (!get().seenSculptures[sculptureId]) {
          saveSeenSculpture({ sculptureId, seenAt: getTimestamp(), favoritedAt: null });
        }
      },
      toggleFavorite(sculptureId) {
        const seenSculpture = get().seenSculptures[sculptureId];
        if (seenSculpture) {
          const favoritedAt = seenSculpture.favoritedAt === null ? getTimestamp() : null;
          saveSeenSculpture({ ...seenSculpture, favoritedAt });
        }
      },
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
