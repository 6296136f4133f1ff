import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { colorTokens } from '@/constants/colors';
import { durationsMs } from '@/constants/motion';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const { objects, quizzes } = testContent;

describe('the finale', () => {
  test('recaps the visit', async () => {
    const { stores } = await renderApp('all_found', { url: '/finale', seenWithoutObjectCount: 5 });

    act(() => {
      stores.progress.getState().recordQuizAnswer(quizzes[0].id, true);
      stores.progress.getState().recordQuizAnswer(quizzes[1].id, false);
    });

    expect(screen.getByLabelText('12 objects found')).toBeOnTheScreen();
    expect(screen.getByLabelText('17 sculptures seen')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 quiz right first time')).toBeOnTheScreen();
  });

  test('marks the recap entry that is being read aloud', async () => {
    const { stores } = await renderApp('all_found', { url: '/finale' });

    act(() => stores.preferences.getState().updatePreferences({ isReadAloudEnabled: true }));

    const entry = screen.getByLabelText('12 objects found');
    await waitFor(() => expect(entry).toHaveStyle({ backgroundColor: colorTokens.highlight }), {
      timeout: 10_000,
    });
  });

  test('shows no count of zero', async () => {
    await renderApp('all_found', { url: '/finale' });

    expect(screen.queryByText(/right first time/)).toBeNull();
  });

  test('leads through Collect all into a Workshop with all objects', async () => {
    await renderApp('all_found', { url: '/finale', collectedCount: 0, isArSupported: false });

    await pressButton('Collect them in the Gallery');
    await pressButton('Collect all');
    await advanceTime(durationsMs.reward);
    await pressButton('Open the Workshop');

    expect(await screen.findAllByRole('button', { name: /^Add / })).toHaveLength(objects.length);
  });

  test('does not open while an object is locked', async () => {
    await renderApp('in_progress', { url: '/finale' });

    expect(screen).toHavePathname('/');
  });

  async function restartAfterTwelfthFind() {
    const app = await renderApp('in_progress', { url: '/settings', foundCount: 11 });
    act(() => app.stores.progress.getState().markObjectFound(objects[11].id));
    await advanceTime(0);
    await app.restartApp();
    return app;
  }

  test('opens at the next start when the app closed before it', async () => {
    await restartAfterTwelfthFind();

    expect(screen).toHavePathname('/finale');
  });

  test('opens only once', async () => {
    const { restartApp } = await restartAfterTwelfthFind();

    await restartApp();

    expect(screen).toHavePathname('/');
  });
});

describe('while a find is uncollected', () => {
  const TITLE = 'One find is waiting in the Gallery';

  test.each([
    ['/', 'Workshop'],
    ['/studio', 'New figure'],
    ['/creation/creation-1', 'Open in Workshop'],
  ])('on %s, "%s" offers the Gallery first', async (url, buttonName) => {
    await renderApp('in_progress', { url, finishedCreationCount: 1 });

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
  });

  test('the offer opens the Gallery', async () => {
    await renderApp('in_progress');
    await pressButton('Workshop');

    await pressButton('To the Gallery');

    expect(screen.getByRole('button', { name: `Collect ${objects[3].nameEn}` })).toBeOnTheScreen();
  });

  test('declining it opens the requested figure', async () => {
    await renderApp('in_progress', { url: '/creation/creation-1', finishedCreationCount: 1 });
    await pressButton('Open in Workshop');

    await pressButton('Go on to the Workshop');

    expect(screen).toHavePathnameWithParams('/workshop?creationId=creation-1');
  });

  test('Back from the Workshop skips the declined offer', async () => {
    await renderApp('in_progress');
    await pressButton('Workshop');
    await pressButton('Go on to the Workshop');

    act(() => router.back());
    await advanceTime(0);

    expect(screen).toHavePathname('/');
  });

  test('the offer does not lead into an empty Workshop', async () => {
    await renderApp('nothing_found', { foundCount: 1 });

    await pressButton('Workshop');

    expect(screen.queryByRole('button', { name: 'Go on to the Workshop' })).toBeNull();
  });
});
