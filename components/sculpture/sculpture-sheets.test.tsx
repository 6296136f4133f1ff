import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getById, type ContentPackage } from '@/domain/content';
import { removeOptionalContent } from '@/tests/support/content-variants';
import { typePlaqueCode } from '@/tests/support/hunt';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import {
  correctAnswer,
  incorrectAnswer,
  object,
  quiz,
  sculpture,
  tapObject,
} from '@/tests/support/visit';

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

const HIDDEN = { includeHiddenElements: true };
const READING_TIME_MS = 60_000;

function layOutView(testId: string, width: number, height: number) {
  const view = screen.getAllByTestId(testId, HIDDEN).at(-1)!;
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

async function openFactSheet(content: ContentPackage = testContent) {
  const app = await renderApp('ar_unsupported', { url: '/hunt', dependencies: { content } });
  await typePlaqueCode(sculpture.plaqueCode);
  await tapObject();
  layOutView('sculpture-photo', 390, 470);
  layOutView('object-pin', 150, 40);
  return app;
}

async function openQuiz() {
  const app = await openFactSheet();
  await pressButton('Continue');
  return app;
}

async function enableReadAloud({ stores }: Awaited<ReturnType<typeof renderApp>>) {
  act(() => stores.preferences.getState().updatePreferences({ isReadAloudEnabled: true }));
  await advanceTime(READING_TIME_MS);
}

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

describe('the Fact sheet after a find', () => {
  test('draws a spotlight on the object in the photo', async () => {
    await openFactSheet();

    expect(screen.getByTestId('spotlight', HIDDEN)).toBeOnTheScreen();
  });

  test('shows only the name label when the object has no region', async () => {
    await openFactSheet(removeOptionalContent(testContent));

    expect(screen.getByTestId('object-pin', HIDDEN)).toHaveTextContent(object.nameEn);
    expect(screen.queryByTestId('spotlight', HIDDEN)).toBeNull();
  });

  test('keeps the name label off the top of a small photo', async () => {
    await openFactSheet(removeOptionalContent(testContent));

    layOutView('sculpture-photo', 320, 200);

    const { top } = StyleSheet.flatten(screen.getByTestId('object-pin', HIDDEN).props.style);
    expect(top).toBeGreaterThan(100);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])('with reduced motion %s has %d flying objects', async (isMotionReduced, expectedCount) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    await openFactSheet();

    expect(screen.queryAllByTestId('flying-object', HIDDEN)).toHaveLength(expectedCount);
  });

  test('reads the find, the title and the facts aloud', async () => {
    const app = await openFactSheet();

    await enableReadAloud(app);

    const facts = sculpture.factIds.map((id) => getById(testContent.facts, id).textEn);
    expect(app.speech.spokenTexts.join(' ')).toBe(
      [`You found: ${object.nameEn}`, sculpture.titleEn, ...facts].join(' '),
    );
  });
});

describe('the Quiz', () => {
  test('reads the question and every answer aloud', async () => {
    const app = await openQuiz();

    await enableReadAloud(app);

    expect(app.speech.spokenTexts.join(' ')).toBe(
      [quiz.questionEn, ...quiz.answers.map(({ en }) => en)].join(' '),
    );
  });

  test('reads the picked answer and its feedback aloud', async () => {
    const app = await openQuiz();
    await pressButton(incorrectAnswer.en);

    await enableReadAloud(app);

    expect(app.speech.spokenTexts.join(' ')).toBe(
      `${incorrectAnswer.en} Not quite – try again ${quiz.explanationEn}`,
    );
  });

  test('hides the feedback on request', async () => {
    await openQuiz();
    await pressButton(incorrectAnswer.en);

    await pressButton('Hide the explanation');

    expect(screen.queryByTestId('quiz-feedback')).toBeNull();
  });

  test('shows dismissed feedback again when the same answer is picked', async () => {
    await openQuiz();
    await pressButton(incorrectAnswer.en);
    await pressButton('Hide the explanation');

    await pressButton(incorrectAnswer.en);

    expect(screen.getByText('Not quite – try again')).toBeOnTheScreen();
  });

  test('replaces the feedback to a wrong answer after the right one', async () => {
    await openQuiz();
    await pressButton(incorrectAnswer.en);

    await pressButton(correctAnswer.en);

    expect(
      within(screen.getByTestId('quiz-feedback')).getByText('That’s right!'),
    ).toBeOnTheScreen();
  });
});
