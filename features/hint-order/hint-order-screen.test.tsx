import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const { objects } = testContent;

async function dragFirstRow(translationY: number, finalState: State = State.END) {
  act(() =>
    fireGestureHandler(getByGestureTestId(`hint-drag-${objects[0].id}`), [
      { state: State.BEGAN, absoluteY: 0 },
      { state: State.ACTIVE, absoluteY: 0 },
      { state: State.ACTIVE, absoluteY: translationY },
      { state: finalState, absoluteY: translationY },
    ]),
  );
  await advanceTime(20);
}

test('lists all 12 objects, the found ones last', async () => {
  await renderApp('in_progress', { url: '/hint-order', foundCount: 4 });
  const expectedTitles = [
    ...objects.slice(4).map(({ clueEn }) => clueEn),
    ...objects.slice(0, 4).map(({ nameEn }) => nameEn),
  ];

  const titles = screen.getAllByText(new RegExp(`^(${expectedTitles.join('|')})$`));

  expect(titles.map(({ props }) => props.children)).toEqual(expectedTitles);
});

test('hides the name of a locked object', async () => {
  await renderApp('nothing_found', { url: '/hint-order' });

  expect(screen.queryByText(objects[0].nameEn)).not.toBeOnTheScreen();
});

test('offers "Make next" only for the locked objects that are not next', async () => {
  await renderApp('in_progress', { url: '/hint-order', foundCount: 4 });

  expect(screen.getAllByRole('button', { name: /^Make next/ })).toHaveLength(7);
});

test('keeps the order after a restart', async () => {
  const { restartApp } = await renderApp('nothing_found', { url: '/hint-order' });

  await pressButton(`Make next: ${objects[7].clueEn}`);

  expect((await restartApp()).preferences.getState().hintOrder[0]).toBe(objects[7].id);
});

test('clamps a drag beyond the list to the last index', async () => {
  const { stores } = await renderApp('nothing_found', { url: '/hint-order' });

  await dragFirstRow(5000);

  expect(stores.preferences.getState().hintOrder.at(-1)).toBe(objects[0].id);
});

test('keeps the order when a drag is cancelled', async () => {
  const { stores } = await renderApp('nothing_found', { url: '/hint-order' });

  await dragFirstRow(300, State.CANCELLED);

  expect(stores.preferences.getState().hintOrder[0]).toBe(objects[0].id);
});

test.each([
  ['increment', [5, 7, 6, 8]],
  ['decrement', [6, 5, 7, 8]],
])('moves a row past one locked row on the action %s', async (actionName, expectedIndices) => {
  const { stores } = await renderApp('nothing_found', { url: '/hint-order', foundCount: 5 });
  // Puts a found object between the moved row and each neighbour.
  act(() => stores.preferences.getState().moveHint(objects[0].id, 5));
  act(() => stores.preferences.getState().moveHint(objects[1].id, 6));
  const handle = screen.getByRole('adjustable', { name: `Position of ${objects[6].clueEn}` });

  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);

  const { hintOrder } = stores.preferences.getState();
  const indices = hintOrder.map((id) => objects.findIndex((object) => object.id === id));
  expect(indices.filter((index) => index >= 5).slice(0, 4)).toEqual(expectedIndices);
});
