import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { errors, studio } from '@/locales/en';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

/** Opens the form as a visitor does: from Home, through the Workshop. */
async function openSignForm() {
  const app = await renderApp('all_collected', { draftCount: 1, isArSupported: false });
  act(() => router.push('/workshop'));
  await pressButton('Finish');
  return app;
}

function typeNames(artistName: string, title: string) {
  fireEvent.changeText(screen.getByLabelText('Artist name'), artistName);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

test('prefills the last artist name', async () => {
  const { stores } = await renderApp('with_creations', { url: '/sign/creation-4' });

  const { lastArtistName } = stores.preferences.getState();
  expect(lastArtistName).not.toBe('');
  expect(screen.getByLabelText('Artist name')).toHaveDisplayValue(lastArtistName);
});

test('writes the typed names on the label', async () => {
  await openSignForm();

  typeNames('Mia', 'Moon Walker');

  expect(screen.getByText('Mia', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByText('Moon Walker', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('shows no error before the first attempt to save', async () => {
  await openSignForm();

  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['Mia', '   ', 'Give your work a title.'],
  ['\u200B', 'Moon Walker', 'Sign with an artist name.'],
  ['Mia', 'a'.repeat(51), 'Shorten the title to 50 characters.'],
])('blocks saving %p and %p with an inline error', async (artistName, title, expectedError) => {
  const { stores } = await openSignForm();
  typeNames(artistName, title);

  await pressButton('Save to Studio');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(stores.creations.getState().creations[0].status).toBe('draft');
});

test('announces a name that becomes too long while typing', async () => {
  await openSignForm();

  typeNames('a'.repeat(31), '');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Shorten your name to 30 characters.',
  );
});

test('counts a composed emoji as one character', async () => {
  await openSignForm();

  typeNames(FAMILY_EMOJI.repeat(30), '');

  expect(screen.getByLabelText('30 of 30 characters')).toHaveTextContent('30/30');
});

test('presents the saved creation in its detail', async () => {
  await openSignForm();
  typeNames(' Mia ', ' Moon Walker ');

  await pressButton('Save to Studio');

  expect(screen.getByRole('heading', { name: 'Moon Walker' })).toBeOnTheScreen();
  expect(screen.getByText(studio.detail.justSigned)).toBeOnTheScreen();
});

test('goes back to the Studio after saving, not to the Workshop', async () => {
  await openSignForm();
  typeNames('Mia', 'Moon Walker');
  await pressButton('Save to Studio');

  act(() => router.back());
  await advanceTime(0);

  expect(screen).toHavePathname('/studio');
});

test('keeps the signed creation on screen, with an error, when the write fails', async () => {
  const { faults } = await openSignForm();
  faults.failWhen(({ kind }) => kind === 'write');
  typeNames('Mia', 'Moon Walker');

  await pressButton('Save to Studio');

  expect(screen.getByRole('heading', { name: 'Moon Walker' })).toBeOnTheScreen();
  expect(screen.getByText(errors.writeFailed)).toBeOnTheScreen();
});

test('offers no form for a draft whose parts are all lost', async () => {
  const { dependencies, restartApp } = await renderApp('all_collected', { draftCount: 1 });
  await (await dependencies.databaseFile.openConnection()).execAsync('DELETE FROM Part');

  await restartApp('/sign/creation-1');

  expect(screen.getByText(studio.noParts.title)).toBeOnTheScreen();
});

test('signs a work by taps alone', async () => {
  const { stores } = await openSignForm();

  await pressButton('Eagle Eye');
  await pressButton('Dream Creature');
  await pressButton(studio.form.signSubmit);

  expect(stores.creations.getState().creations).toMatchObject([
    { status: 'finished', artistName: 'Eagle Eye', title: 'Dream Creature' },
  ]);
});

test('speaks a tapped title but no typed name', async () => {
  const { stores, speech } = await openSignForm();
  act(() => stores.preferences.getState().updatePreferences({ isReadAloudEnabled: true }));

  typeNames('Mia', 'Moon Walker');
  await pressButton('Dream Creature');
  await advanceTime(10_000);

  expect(speech.spokenTexts).toEqual(['Dream Creature']);
});

test('saves the side to which the figure was turned as its front', async () => {
  const { stores } = await renderApp('all_collected', { url: '/sign/creation-1', draftCount: 1 });
  typeNames('Mia', 'Moon Walker');

  act(() => fireGestureHandler(getByGestureTestId('turntable-tap')));
  await advanceTime(1000);
  await pressButton(studio.form.signSubmit);

  expect(stores.creations.getState().creations[0].frontAzimuthRad).toBeCloseTo(-Math.PI / 3);
});

describe('Back', () => {
  test('returns to the Workshop at once when nothing was typed', async () => {
    await openSignForm();

    await pressButton('Back');

    expect(screen).toHavePathname('/workshop');
  });

  test('keeps typed text when the visitor keeps writing', async () => {
    await openSignForm();
    typeNames('Mia', '');
    await pressButton('Back');

    await pressButton('Keep writing');

    expect(screen.getByLabelText('Artist name')).toHaveDisplayValue('Mia');
  });

  test('returns to the Workshop when the visitor discards typed text', async () => {
    await openSignForm();
    typeNames('Mia', '');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen).toHavePathname('/workshop');
  });
});
