import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { durationsMs } from '@/constants/motion';
import { getById } from '@/domain/content';
import { MARKER_RETENTION_MS } from '@/domain/tracking/marker-tracks';
import { pressHardwareBack } from '@/tests/support/device-events';
import { openHunt } from '@/tests/support/hunt';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import { tapObject } from '@/tests/support/visit';

const TOAST = 'Object ready to collect in the Gallery';

const { objects, sculptures, facts, quizzes } = testContent;
const sculpture = getById(sculptures, objects[0].sculptureId);
const quiz = getById(quizzes, sculpture.quizId!);
const correctAnswer = quiz.answers[quiz.correctIndex].en;
const incorrectAnswer = quiz.answers[(quiz.correctIndex + 1) % quiz.answers.length].en;

async function tapFirstObject() {
  const app = await openHunt('nothing_found');
  await app.scanSculpture(sculpture.id);
  await pressButton('Tap the object');
  return app;
}

async function openFactSheet() {
  const app = await tapFirstObject();
  await advanceTime(durationsMs.reward);
  return app;
}

async function openQuiz() {
  const { stores } = await openFactSheet();
  await pressButton('Continue');
  return { getQuizResult: () => stores.progress.getState().quizResults[quiz.id] };
}

describe('a find', () => {
  test('is stored before the Fact sheet opens', async () => {
    const { restartApp } = await tapFirstObject();

    const stores = await restartApp();

    expect(stores.progress.getState().objectStates[objects[0].id].status).toBe('found');
  });

  test('shows every fact after the reward', async () => {
    await openFactSheet();

    for (const factId of sculpture.factIds) {
      expect(screen.getByText(getById(facts, factId).textEn)).toBeVisible();
    }
  });

  test('keeps the AR view mounted below the sheets', async () => {
    await openQuiz();

    expect(screen.getByTestId('fake-hunt-view', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('ends with the next hint', async () => {
    await openQuiz();

    await pressButton('Skip');

    expect(screen.getByText(objects[1].hintEn)).toBeVisible();
  });

  test('opens no card for the marker that is still in view', async () => {
    await openQuiz();

    await pressButton('Skip');
    await advanceTime(2 * MARKER_RETENTION_MS);

    expect(screen.queryByText(/Already found/)).toBeNull();
  });

  test('ends with a toast', async () => {
    await openQuiz();

    await pressButton('Skip');

    expect(screen.getByText(TOAST)).toBeOnTheScreen();
  });

  test('leads to the Gallery from its toast', async () => {
    await openQuiz();
    await pressButton('Skip');

    await pressButton('Gallery');

    expect(screen).toHavePathname('/gallery');
  });
});

describe('the twelfth find', () => {
  async function findLastObject(hasSeenFinale: boolean) {
    const app = await openHunt('nothing_found', { foundCount: objects.length - 1 });
    act(() => app.stores.preferences.getState().updatePreferences({ hasSeenFinale }));
    await app.scanSculpture(objects.at(-1)!.sculptureId);
    await tapObject();
    await pressButton('Continue');
    await pressButton('Skip');
  }

  test('leads to the finale after its Quiz', async () => {
    await findLastObject(false);

    expect(screen).toHavePathname('/finale');
  });

  test('stays in Hunt when the finale has been seen', async () => {
    await findLastObject(true);

    expect(screen).toHavePathname('/hunt');
  });
});

describe('the back button', () => {
  test('continues from the reward to the Fact sheet', async () => {
    await tapFirstObject();

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: sculpture.titleEn })).toBeVisible();
  });

  test('continues from the Fact sheet to the Quiz', async () => {
    await openFactSheet();

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: quiz.questionEn })).toBeVisible();
  });

  test('skips the Quiz', async () => {
    const { getQuizResult } = await openQuiz();

    await pressHardwareBack();

    expect(getQuizResult()).toMatchObject({ skipped: true, firstAnswerCorrect: null });
  });
});

describe('the Quiz', () => {
  test('marks a wrong answer for screen readers', async () => {
    await openQuiz();

    await pressButton(incorrectAnswer);

    expect(screen.getByRole('button', { name: incorrectAnswer })).toHaveAccessibilityValue({
      text: 'Wrong answer',
    });
  });

  test('announces its feedback with the explanation', async () => {
    await openQuiz();

    await pressButton(correctAnswer);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `That’s right! ${quiz.explanationEn}`,
    );
  });

  test('accepts no further answer after the right one', async () => {
    await openQuiz();

    await pressButton(correctAnswer);

    expect(screen.getByRole('button', { name: incorrectAnswer })).toBeDisabled();
  });

  test('does not count Skip after a wrong answer as skipped', async () => {
    const { getQuizResult } = await openQuiz();
    await pressButton(incorrectAnswer);

    await pressButton('Skip');

    expect(getQuizResult()).toMatchObject({ skipped: false, firstAnswerCorrect: false });
  });
});

test('a sculpture scanned again shows only its facts', async () => {
  const { scanSculpture } = await openHunt('in_progress');
  await scanSculpture(sculpture.id);
  await pressButton('Read more');

  await pressButton('Continue');

  expect(screen.queryByText(quiz.questionEn)).toBeNull();
  expect(screen.queryByText(TOAST)).toBeNull();
});
