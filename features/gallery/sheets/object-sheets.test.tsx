import { screen } from '@testing-library/react-native';

import { getById } from '@/domain/content';
import { gallery } from '@/locales/en/gallery';
import { pressHardwareBack } from '@/tests/support/device-events';
import { pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const { objects, sculptures, facts, quizzes } = testContent;

describe('the sheet of a locked object', () => {
  const object = objects[4];

  async function openSheet() {
    const app = await renderApp('nothing_found', { url: '/gallery' });
    await pressButton(`Hidden object 5: ${object.clueEn}`);
    return app;
  }

  test('shows the hint', async () => {
    await openSheet();

    expect(screen.getByText(object.hintEn)).toBeOnTheScreen();
  });

  test('does not name the object', async () => {
    await openSheet();

    expect(screen.queryByText(object.nameEn)).toBeNull();
  });

  test('moves the object to index 0 of hintOrder on "Make next"', async () => {
    const { stores } = await openSheet();

    await pressButton('Make next');

    expect(stores.preferences.getState().hintOrder[0]).toBe(object.id);
  });

  test('leads to the Hunt once the object is next', async () => {
    await openSheet();
    await pressButton('Make next');

    await pressButton('Start scanning');

    expect(screen).toHavePathname('/hunt');
  });
});

describe('the sheet of a collected object', () => {
  const [object] = objects;
  const sculpture = getById(sculptures, object.sculptureId);
  const quiz = getById(quizzes, sculpture.quizId!);

  async function openSheet() {
    const app = await renderApp('camera_denied', { url: '/gallery' });
    await pressButton(object.nameEn);
    return app;
  }

  test('shows the name, the material type and the sculpture', async () => {
    await openSheet();

    expect(screen.getByRole('heading', { name: object.nameEn })).toBeOnTheScreen();
    expect(screen.getByText(gallery.kinds[object.kind])).toBeOnTheScreen();
    expect(screen.getByText(sculpture.titleEn)).toBeOnTheScreen();
  });

  test('labels the 3D view', async () => {
    await openSheet();

    expect(await screen.findByRole('img', { name: `${object.nameEn} in 3D` })).toBeOnTheScreen();
  });

  test("opens the sculpture's facts", async () => {
    await openSheet();

    await pressButton('Facts');

    expect(screen.getByText(getById(facts, sculpture.factIds[0]).textEn)).toBeOnTheScreen();
  });

  test('returns after the facts', async () => {
    await openSheet();
    await pressButton('Facts');

    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: object.nameEn })).toBeOnTheScreen();
  });

  test('records a quiz answer with the camera denied', async () => {
    const { stores } = await openSheet();
    await pressButton('Quiz');

    await pressButton(quiz.answers[quiz.correctIndex].en);

    expect(stores.progress.getState().quizResults[quiz.id]?.firstAnswerCorrect).toBe(true);
  });

  test('records a skipped quiz', async () => {
    const { stores } = await openSheet();
    await pressButton('Quiz');

    await pressButton('Skip');

    expect(stores.progress.getState().quizResults[quiz.id]?.skipped).toBe(true);
  });

  test("closes on Android's back button", async () => {
    await openSheet();

    await pressHardwareBack();

    expect(screen.getByRole('heading', { name: 'Gallery' })).toBeOnTheScreen();
  });
});
