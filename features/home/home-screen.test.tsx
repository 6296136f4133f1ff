import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { getById } from '@/domain/content';
import { removeOptionalContent } from '@/tests/support/content-variants';
import { setWindow } from '@/tests/support/device-events';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

test('counts collected objects as found', async () => {
  await renderApp('in_progress', { foundCount: 5, collectedCount: 4 });

  expect(screen.getByRole('button', { name: /^5\/12 found, 4\/12 collected/ })).toBeOnTheScreen();
});

test('shows the hint of the first locked object', async () => {
  await renderApp('in_progress', { foundCount: 5 });

  expect(screen.getByText(testContent.objects[5].hintEn)).toBeOnTheScreen();
});

describe('the hint', () => {
  const [object] = testContent.objects;
  const sculpture = getById(testContent.sculptures, object.sculptureId);
  const queryPhoto = () => screen.queryByRole('img', { name: sculpture.altTextEn });

  test('shows a close-up and not the sculpture', async () => {
    await renderApp('nothing_found');

    expect(screen.getByRole('img', { name: /^Close-up/ })).toBeOnTheScreen();
    expect(queryPhoto()).toBeNull();
  });

  test('reveals the whole sculpture on request', async () => {
    await renderApp('nothing_found');

    await pressButton('Show the whole sculpture');

    expect(queryPhoto()).toBeOnTheScreen();
  });

  test.each([
    { width: 320, height: 568, expectedRiddleCount: 0 },
    { width: 375, height: 667, expectedRiddleCount: 1 },
  ])(
    'shows $expectedRiddleCount riddle below the whole sculpture at width $width',
    async ({ width, height, expectedRiddleCount }) => {
      await renderApp('nothing_found');
      setWindow({ width, height });

      await pressButton('Show the whole sculpture');

      expect(screen.queryAllByText(object.hintEn)).toHaveLength(expectedRiddleCount);
    },
  );

  test('starts with a close-up again for the next object', async () => {
    const { stores } = await renderApp('nothing_found');
    await pressButton('Show the whole sculpture');

    act(() => stores.progress.getState().markObjectFound(object.id));

    expect(screen.getByRole('img', { name: /^Close-up/ })).toBeOnTheScreen();
  });

  test('is the whole sculpture when the content has no close-up', async () => {
    const content = removeOptionalContent(testContent);

    await renderApp('nothing_found', { dependencies: { content } });

    expect(queryPhoto()).toBeOnTheScreen();
    expect(screen.queryByText('Show the whole sculpture')).toBeNull();
  });

  test('opens the floor plan from its room', async () => {
    await renderApp('nothing_found');

    await pressButton(new RegExp(`^${sculpture.roomEn}`));

    expect(screen).toHavePathname('/floor-plan');
  });

  test('is read aloud once the speaker is on', async () => {
    const { speech } = await renderApp('nothing_found');

    fireEvent.press(screen.getByRole('switch'));
    await advanceTime(30_000);

    expect(speech.spokenTexts.join(' ')).toContain(`Look for: ${object.clueEn} ${object.hintEn}`);
  });
});

test('links to the Gallery while a find is uncollected', async () => {
  await renderApp('in_progress');

  await pressButton(/One find is waiting in the Gallery/);

  expect(screen).toHavePathname('/gallery');
});

test('points to the Workshop when every object is found', async () => {
  await renderApp('all_found');

  expect(screen.getByText('All found – head to the Workshop')).toBeOnTheScreen();
});

test("shows the collection's own objects when every one is found", async () => {
  await renderApp('all_found');
  const picture = screen.getByTestId('collection-picture', { includeHiddenElements: true });

  act(() => picture.props.onLayout({ nativeEvent: { layout: { width: 360, height: 400 } } }));

  const sources = picture.findAllByType(Image).map(({ props }) => props.source);
  expect(sources).toEqual(testContent.objects.map(({ image }) => image));
});

test.each([
  ['Hunt', '/hunt'],
  ['Start scanning', '/hunt'],
  ['Gallery', '/gallery'],
  ['Workshop', '/workshop'],
  ['Studio', '/studio'],
  ['Settings', '/settings'],
  ['Change order', '/hint-order'],
])('the button "%s" opens %s', async (buttonName, expectedPathname) => {
  await renderApp('nothing_found');

  await pressButton(buttonName);

  expect(screen).toHavePathname(expectedPathname);
});
