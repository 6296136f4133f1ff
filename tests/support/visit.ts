import { fireEvent, screen } from '@testing-library/react-native';

import { durationsMs } from '@/constants/motion';
import { getById } from '@/domain/content';
import { testContent } from '@/tests/support/test-content';

import { advanceTime, pressButton } from './render-app';

const { objects, sculptures, facts, quizzes } = testContent;

/** The object whose `defaultOrder` is 5, which the acceptance checks use, and its content. */
export const object = objects[4];
export const sculpture = getById(sculptures, object.sculptureId);
export const firstFact = getById(facts, sculpture.factIds[0]);
export const quiz = getById(quizzes, sculpture.quizId!);
export const correctAnswer = quiz.answers[quiz.correctIndex];
export const incorrectAnswer = quiz.answers.find((answer) => answer !== correctAnswer)!;

export async function tapObject() {
  await pressButton('Tap the object');
  await advanceTime(durationsMs.reward);
}

export async function signWork(artistName: string, title: string) {
  fireEvent.changeText(await screen.findByLabelText('Artist name'), artistName);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Save to Studio');
}
