export interface QuizResult {
  quizId: string;
  /** Null until the first answer. */
  firstAnswerCorrect: boolean | null;
  /** True only while the quiz has no answer. */
  skipped: boolean;
  answeredAt: number;
}

/** Keyed by `quizId`. A quiz that was neither answered nor skipped has no entry. */
export type QuizResults = Record<string, QuizResult | undefined>;

/** The first answer is final, and replaces a skip. Returns `savedResult` itself otherwise. */
export function mergeQuizResult(
  savedResult: QuizResult | undefined,
  newResult: QuizResult,
): QuizResult {
  if (!savedResult) {
    return newResult;
  }
  return savedResult.skipped && !newResult.skipped ? newResult : savedResult;
}

export function countCorrectFirstAnswers(quizResults: QuizResults): number {
  return Object.values(quizResults).filter((result) => result?.firstAnswerCorrect).length;
}
