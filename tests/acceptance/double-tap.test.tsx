import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { openHunt } from '@/tests/support/hunt';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import { doubleTapButtons } from '@/tests/support/touch';
import {
  correctAnswer,
  incorrectAnswer,
  object,
  quiz,
  sculpture,
  tapObject,
} from '@/tests/support/visit';

// Each test aims the second tap at the control that has appeared, wherever the layout puts it.

const { objects } = testContent;

function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

test('Delete in a work’s menu does not confirm the deletion', async () => {
  await renderApp('with_creations', { url: '/studio' });
  await pressButton(`Actions for ${SAMPLE_FIGURES[0].title}`);

  await doubleTapButtons('Delete');

  expect(getHeading(/^Delete .*\?$/)).toBeOnTheScreen();
});

test('Reset does not answer the second dialog', async () => {
  await renderApp('with_creations', { url: '/settings' });
  await pressButton('Reset progress');

  await doubleTapButtons('Reset', 'Delete artworks');

  expect(getHeading('Delete your artworks too?')).toBeOnTheScreen();
});

test('Save does not duplicate the work', async () => {
  const { stores } = await renderApp('with_creations', { url: '/creation/creation-1' });
  const creationCount = stores.creations.getState().creations.length;
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Moon Walker');

  await doubleTapButtons('Save', 'Duplicate');

  expect(stores.creations.getState().creations).toHaveLength(creationCount);
});

test('Save to Studio does not duplicate the work', async () => {
  const { stores } = await renderApp('with_creations', { url: '/sign/creation-4' });
  const creationCount = stores.creations.getState().creations.length;
  fireEvent.changeText(screen.getByLabelText('Title'), 'Moon Walker');

  await doubleTapButtons('Save to Studio', 'Duplicate');

  expect(stores.creations.getState().creations).toHaveLength(creationCount);
});

test('Continue on the Fact sheet does not answer the Quiz', async () => {
  const { stores, scanSculpture } = await openHunt('in_progress');
  await scanSculpture(sculpture.id);
  await tapObject();

  await doubleTapButtons('Continue', correctAnswer.en);

  expect(stores.progress.getState().quizResults[quiz.id]).toBeUndefined();
});

describe('in the Quiz', () => {
  async function openQuiz() {
    await renderApp('all_collected', { url: '/gallery' });
    await pressButton(object.nameEn);
    await pressButton('Quiz');
  }

  test('a wrong answer does not give a second answer', async () => {
    await openQuiz();

    await doubleTapButtons(incorrectAnswer.en, correctAnswer.en);

    expect(screen.getByRole('button', { name: correctAnswer.en })).toBeEnabled();
  });

  test('the right answer does not press Continue', async () => {
    await openQuiz();

    await doubleTapButtons(correctAnswer.en, 'Continue');

    expect(getHeading(quiz.questionEn)).toBeOnTheScreen();
  });
});

test('Let’s go does not skip the first tutorial card', async () => {
  await renderApp('first_launch');

  await doubleTapButtons('Let’s go', 'Next');

  expect(getHeading('You are the artist')).toBeOnTheScreen();
});

test('Skip does not open Settings', async () => {
  await renderApp('first_launch');
  await pressButton('Let’s go');

  await doubleTapButtons('Skip', 'Settings');

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('Done does not add a part', async () => {
  await renderApp('ar_unsupported', { url: '/workshop', buildTutorialDone: false });
  while (screen.queryByRole('button', { name: 'Next' })) {
    await pressButton('Next');
  }

  await doubleTapButtons('Done', `Add ${objects[0].nameEn}`);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('Retry on the storage error screen does not open Settings', async () => {
  await renderApp('database_unreadable');
  await advanceTime(0);

  await doubleTapButtons('Retry', 'Settings');

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('Make next does not move the row that takes its position', async () => {
  const { stores } = await renderApp('nothing_found', { url: '/hint-order' });

  await doubleTapButtons(`Make next: ${objects[3].clueEn}`, `Make next: ${objects[2].clueEn}`);

  expect(stores.preferences.getState().hintOrder[0]).toBe(objects[3].id);
});
