import { fireEvent, screen } from '@testing-library/react-native';

import { openHunt } from '@/tests/support/hunt';
import { pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import {
  correctAnswer,
  firstFact,
  incorrectAnswer,
  object,
  quiz,
  sculpture,
  tapObject,
} from '@/tests/support/visit';

async function findObject() {
  const app = await openHunt('nothing_found');
  await app.scanSculpture(sculpture.id);
  await tapObject();
  return app;
}

describe('1. first launch', () => {
  async function chooseEnglish() {
    await renderApp('first_launch', { dependencies: { deviceLanguage: 'de' } });
    fireEvent.press(screen.getByRole('radio', { name: 'English' }));
    await pressButton('Let’s go');
  }

  test('shows the Search tutorial after choosing English', async () => {
    await chooseEnglish();

    expect(screen.getByRole('heading', { name: 'How to search' })).toBeOnTheScreen();
  });

  test('shows Home with 0/12 found and the first hint after Done', async () => {
    const firstObject = testContent.objects.find(({ defaultOrder }) => defaultOrder === 1)!;
    await chooseEnglish();

    for (const buttonName of ['Next', 'Next', 'Next', 'Done']) {
      await pressButton(buttonName);
    }

    expect(screen.getByText('0/12 found')).toBeOnTheScreen();
    expect(screen.getByText(firstObject.hintEn)).toBeOnTheScreen();
  });
});

describe('2. reorder hints', () => {
  test('shows the hint of object 5 on Home after "Make next"', async () => {
    await renderApp('nothing_found');
    await pressButton('Change order');

    await pressButton(`Make next: ${object.clueEn}`);
    await pressButton('Back');

    expect(screen.getByText(object.hintEn)).toBeOnTheScreen();
  });
});

describe('3. find an object', () => {
  test('opens the Fact sheet after the tap', async () => {
    await findObject();

    expect(screen.getByText(firstFact.textEn)).toBeOnTheScreen();
  });

  test('opens the Quiz after the Fact sheet', async () => {
    await findObject();

    await pressButton('Continue');

    expect(screen.getByText(quiz.questionEn)).toBeOnTheScreen();
  });

  test('shows the Gallery slot as found', async () => {
    await findObject();
    await pressButton('Continue');
    await pressButton('Skip');

    await pressButton('Gallery');

    expect(screen.getByRole('button', { name: `Collect ${object.nameEn}` })).toBeOnTheScreen();
  });
});

describe('4. quiz', () => {
  async function answerIncorrectly() {
    const app = await findObject();
    await pressButton('Continue');
    await pressButton(incorrectAnswer.en);
    return app;
  }

  test('shows feedback for a wrong answer', async () => {
    await answerIncorrectly();

    expect(screen.getByText('Not quite – try again')).toBeOnTheScreen();
  });

  test('shows feedback for the right answer after a wrong one', async () => {
    await answerIncorrectly();

    await pressButton(correctAnswer.en);

    expect(screen.getByText('That’s right!')).toBeOnTheScreen();
  });

  test('stores firstAnswerCorrect as false', async () => {
    const { restartApp } = await answerIncorrectly();
    await pressButton(correctAnswer.en);

    const { quizResults } = (await restartApp()).progress.getState();

    expect(quizResults[quiz.id]).toMatchObject({ firstAnswerCorrect: false, skipped: false });
  });
});

describe('10. camera denied', () => {
  test('explains why Hunt needs the camera', async () => {
    await openHunt('camera_denied');

    expect(screen.getByRole('heading', { name: 'The hunt needs your camera' })).toBeOnTheScreen();
  });

  test('opens the system settings on "Open settings"', async () => {
    const { cameraPermission } = await openHunt('camera_denied');

    await pressButton('Open settings');

    expect(cameraPermission.getOpenSettingsCount()).toBe(1);
  });
});
