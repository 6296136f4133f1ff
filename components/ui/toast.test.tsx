import { act, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

import { showToast } from './toast';

const MESSAGE = 'Toast message';

function showActionToast(onPress = jest.fn()) {
  act(() => showToast({ message: MESSAGE, action: { label: 'Toast action', onPress } }));
}

test.each(['/', '/settings'])('shows a toast once on %s', async (url) => {
  await renderApp('in_progress', { url });

  act(() => showToast({ message: MESSAGE }));

  expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
});

test('hides a short toast after 4 s', async () => {
  await renderApp('in_progress');
  act(() => showToast({ message: MESSAGE }));

  await advanceTime(4000);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('reads a long toast aloud to its end', async () => {
  const { speech, stores } = await renderApp('in_progress', { url: '/settings' });
  act(() => stores.preferences.getState().updatePreferences({ isReadAloudEnabled: true }));
  const message = 'This first sentence alone takes longer to speak than a short toast stays. End.';

  act(() => showToast({ message }));
  await advanceTime(0);
  await advanceTime(4000);
  await advanceTime(4000);

  expect(speech.spokenTexts.join(' ')).toBe(message);
});

test('keeps a toast without an action on the next screen', async () => {
  await renderApp('in_progress');
  act(() => showToast({ message: MESSAGE }));

  await pressButton('Settings');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('runs the action of a toast', async () => {
  const onPress = jest.fn();
  await renderApp('in_progress');
  showActionToast(onPress);

  await pressButton('Toast action');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['its screen is left', 'Back'],
  ['a sheet opens', 'Reset progress'],
])('hides a toast with an action when %s', async (_cause, buttonName) => {
  await renderApp('in_progress', { url: '/settings' });
  showActionToast();

  await pressButton(buttonName);

  expect(screen.queryByText(MESSAGE, { includeHiddenElements: true })).toBeNull();
});
