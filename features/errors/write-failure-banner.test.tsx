import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, StatusBar } from 'react-native';

import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const lastObject = testContent.objects[11];

async function failHintOrderWrite() {
  const app = await renderApp('write_failure', { url: '/hint-order' });
  await pressButton(`Make next: ${lastObject.clueEn}`);
  return app;
}

test('appears when a write fails', async () => {
  await failHintOrderWrite();

  expect(screen.getByRole('alert', { name: /Not saved yet/ })).toBeOnTheScreen();
});

test('disappears after a successful Retry', async () => {
  await failHintOrderWrite();

  await pressButton('Retry');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('completes the write on Retry', async () => {
  const { restartApp } = await failHintOrderWrite();

  await pressButton('Retry');

  expect((await restartApp()).preferences.getState().hintOrder[0]).toBe(lastObject.id);
});

describe('over the camera', () => {
  function getStatusBarStyles() {
    return screen.UNSAFE_getAllByType(StatusBar).map(({ props }) => props.barStyle);
  }

  async function openHuntAfterFailure() {
    await failHintOrderWrite();
    await act(async () => router.push('/hunt'));
  }

  test('keeps the status bar text dark', async () => {
    await openHuntAfterFailure();

    expect(getStatusBarStyles()).not.toContain('light-content');
  });

  test('makes the status bar text light again after a successful Retry', async () => {
    await openHuntAfterFailure();

    await pressButton('Retry');

    expect(getStatusBarStyles()).toContain('light-content');
  });
});

describe('for a corrupt database', () => {
  async function failDeletionWithCorruption() {
    await renderApp('database_corrupt', { url: '/creation/creation-1', draftCount: 1 });
    await pressButton('Delete');
    await pressButton('Delete');
  }

  test('says that the data is damaged', async () => {
    await failDeletionWithCorruption();

    expect(screen.getByRole('alert', { name: /data is damaged/ })).toBeOnTheScreen();
  });

  test('moves the screen reader to the question before erasing', async () => {
    await failDeletionWithCorruption();

    await pressButton('Erase');
    await advanceTime(1000);

    const [focusedNode] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall!;
    expect(Reflect.get(focusedNode, 'props').children).toBe('Erase all finds and figures?');
  });

  test('leads to Welcome once erasing is confirmed', async () => {
    await failDeletionWithCorruption();
    await pressButton('Erase');

    await pressButton('Erase everything');

    expect(screen).toHavePathname('/welcome');
  });
});
