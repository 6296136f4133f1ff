import { fireEvent, screen } from '@testing-library/react-native';

import { getById, type ContentPackage } from '@/domain/content';
import { removeOptionalContent } from '@/tests/support/content-variants';
import { pressHardwareBack } from '@/tests/support/device-events';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const { objects, sculptures, facts, quizzes, museum } = testContent;
const sculpture = getById(sculptures, objects[0].sculptureId);
const quiz = getById(quizzes, sculpture.quizId!);
const url = `/sculpture/${sculpture.id}`;

function openPage(content: ContentPackage = testContent) {
  return renderApp('nothing_found', { url, foundCount: 1, dependencies: { content } });
}

test('shows the museum label', async () => {
  await openPage();

  expect(screen.getByText(`${sculpture.dateEn} · ${sculpture.materialEn}`)).toBeOnTheScreen();
});

test('shows every fact', async () => {
  await openPage();

  for (const factId of sculpture.factIds) {
    expect(screen.getByText(getById(facts, factId).textEn)).toBeOnTheScreen();
  }
});

test('names only the shapes that the visitor has found', async () => {
  await openPage();

  expect(screen.getByRole('img', { name: objects[0].nameEn })).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: 'A shape you haven’t found yet' })).toHaveLength(
    sculpture.shapeIds.length - 1,
  );
});

test('has no heading for shapes that the content does not list', async () => {
  await openPage(removeOptionalContent(testContent));

  expect(screen.queryByText('Built from')).toBeNull();
});

test('says that a seen work is no longer on display', async () => {
  const offDisplay = { ...sculpture, isOnDisplay: false, roomId: null };

  await openPage({
    ...testContent,
    sculptures: sculptures.map((other) => (other === sculpture ? offDisplay : other)),
  });

  expect(screen.getByText(/Not on display right now/)).toBeOnTheScreen();
});

test('keeps the heart after a restart', async () => {
  const { restartApp } = await openPage();

  fireEvent.press(screen.getByRole('switch', { name: 'Favourite' }));
  await advanceTime(0);
  await restartApp(url);

  expect(screen.getByRole('switch', { name: 'Favourite' })).toBeChecked();
});

test('records the answer to its quiz', async () => {
  const { stores } = await openPage();
  await pressButton('Play the quiz');

  await pressButton(quiz.answers[quiz.correctIndex].en);

  expect(stores.progress.getState().quizResults[quiz.id]?.firstAnswerCorrect).toBe(true);
});

test("returns from the enlarged photo on Android's back button", async () => {
  await openPage();
  await pressButton('Enlarge the photo');

  await pressHardwareBack();

  expect(screen.getByRole('heading', { name: sculpture.titleEn })).toBeOnTheScreen();
});

test.each([sculpture.id, 'missing', 'constructor'])(
  'shows a notice for the unseen or unknown id "%s"',
  async (sculptureId) => {
    await renderApp('nothing_found', { url: `/sculpture/${sculptureId}` });

    expect(screen.getByText('This work isn’t in your album yet')).toBeOnTheScreen();
  },
);

describe("the artist's page", () => {
  test('is headed by the name', async () => {
    await renderApp('nothing_found', { url: '/artist' });

    expect(screen.getByRole('heading', { name: museum.artistNameEn })).toBeOnTheScreen();
  });

  test('leads to the album when the content names no artist', async () => {
    const content = removeOptionalContent(testContent);

    await renderApp('nothing_found', { url: '/artist', dependencies: { content } });

    expect(screen).toHavePathname('/gallery');
  });
});
