import { mergeQuizResult, type QuizResult } from './quiz';

function buildResult(firstAnswerCorrect: boolean | null): QuizResult {
  return {
    quizId: 'quiz',
    firstAnswerCorrect,
    skipped: firstAnswerCorrect === null,
    answeredAt: 1,
  };
}

test('records the first result', () => {
  const skip = buildResult(null);

  expect(mergeQuizResult(undefined, skip)).toBe(skip);
});

test('keeps a wrong first answer after a correct one', () => {
  const wrongAnswer = buildResult(false);

  expect(mergeQuizResult(wrongAnswer, buildResult(true))).toBe(wrongAnswer);
});

test('keeps an answer after a skip', () => {
  const wrongAnswer = buildResult(false);

  expect(mergeQuizResult(wrongAnswer, buildResult(null))).toBe(wrongAnswer);
});

test('replaces a skip with a later answer', () => {
  const correctAnswer = buildResult(true);

  expect(mergeQuizResult(buildResult(null), correctAnswer)).toBe(correctAnswer);
});
