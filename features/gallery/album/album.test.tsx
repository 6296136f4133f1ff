import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getById } from '@/domain/content';
import { removeOptionalContent, resizeCollection } from '@/tests/support/content-variants';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const { objects, sculptures, museum } = testContent;
const seenSculpture = getById(sculptures, objects[0].sculptureId);
const url = '/gallery?section=sculptures';

test('opens from the Objects section', async () => {
  await renderApp('in_progress', { url: '/gallery', seenWithoutObjectCount: 2 });

  fireEvent.press(screen.getByRole('radio', { name: 'Sculptures' }));

  expect(await screen.findByText(`6/${sculptures.length} seen`)).toBeOnTheScreen();
});

test('says how to fill it while it is empty', async () => {
  await renderApp('nothing_found', { url });

  expect(screen.getByText('What you scan goes into your album.')).toBeOnTheScreen();
});

test('offers no page for an unseen sculpture', async () => {
  await renderApp('nothing_found', { url });

  expect(screen.queryByRole('button', { name: seenSculpture.titleEn })).toBeNull();
});

test.each([
  [seenSculpture.titleEn, `/sculpture/${seenSculpture.id}`],
  [`Meet the artist: ${museum.artistNameEn}`, '/artist'],
  ['Floor plan', '/floor-plan'],
])('the button "%s" opens %s', async (buttonName, expectedPathname) => {
  await renderApp('in_progress', { url });

  await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPathname);
});

test("shows a new favourite after a return from the sculpture's page", async () => {
  await renderApp('in_progress', { url });
  await pressButton(seenSculpture.titleEn);

  fireEvent.press(screen.getByRole('switch', { name: 'Favourite' }));
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: `${seenSculpture.titleEn}, favourite` }),
  ).toBeOnTheScreen();
});

test('is replaced by the Objects section when another screen opens the Gallery', async () => {
  await renderApp('in_progress', { url });
  await pressButton('Hunt');

  act(() => router.dismissTo('/gallery'));
  await advanceTime(0);

  expect(screen.getByRole('radio', { name: 'Objects' })).toBeChecked();
});

describe('without rooms and an artist', () => {
  beforeEach(() =>
    renderApp('in_progress', {
      url,
      dependencies: { content: removeOptionalContent(testContent) },
    }),
  );

  test('lists all works under one heading', () => {
    expect(screen.getByRole('heading', { name: /^All works, 4\// })).toBeOnTheScreen();
  });

  test('has no button that would lead to an empty page', () => {
    expect(screen.queryByRole('button', { name: /Meet the artist|Floor plan/ })).toBeNull();
  });
});

test.each([0, 1, 6])('mounts under 40 of 720 seen sculptures in %d rooms', async (roomCount) => {
  const content = resizeCollection(testContent, 720, roomCount);

  await renderApp('all_collected', { url, seenWithoutObjectCount: 720, dependencies: { content } });

  expect(screen.getByText('720/720 seen')).toBeOnTheScreen();
  expect(screen.getAllByTestId('sculpture-tile').length).toBeLessThan(40);
});
