import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryThumbnailStorage } from '@/dev/storage/memory-thumbnail-storage';
import { studio } from '@/locales/en';
import { UNUSUAL_NAMES } from '@/tests/storage/unusual-names';
import { setAppState } from '@/tests/support/device-events';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

function renderStudioWithDraft() {
  return renderApp('all_collected', { url: '/studio', draftCount: 1, isArSupported: false });
}

async function selectMenuAction(label: string) {
  fireEvent.press(screen.getAllByRole('button', { name: /^Actions for / })[0]);
  await pressButton(label);
}

function queryThumbnail() {
  return screen.queryByTestId('creation-thumbnail', { includeHiddenElements: true });
}

test('shows the empty state without creations', async () => {
  await renderApp('in_progress', { url: '/studio' });

  expect(screen.getByText('No artworks yet – build your first figure')).toBeOnTheScreen();
});

test('labels a card with its title, artist name, date and draft status', async () => {
  const getTimestamp = () => new Date(2027, 0, 9, 12).getTime();
  await renderApp('all_collected', {
    url: '/studio',
    draftCount: 1,
    dependencies: { getTimestamp },
  });

  expect(
    screen.getByRole('button', { name: 'Untitled, Unsigned, 9 Jan 2027, Draft' }),
  ).toBeOnTheScreen();
});

test('opens the detail from a card', async () => {
  await renderStudioWithDraft();

  await pressButton(/^Untitled, /);

  expect(screen).toHavePathname('/creation/creation-1');
});

test.each([
  ['Open', '/workshop?creationId=creation-1'],
  ['Rename', '/rename/creation-1'],
])('navigates from the menu action %s to %s', async (label, expectedUrl) => {
  await renderStudioWithDraft();

  await selectMenuAction(label);

  expect(screen).toHavePathnameWithParams(expectedUrl);
});

test('starts a new figure although a draft exists', async () => {
  await renderStudioWithDraft();

  await pressButton('New figure');

  expect(screen).toHavePathnameWithParams('/workshop?new=1');
});

test('lists a duplicate', async () => {
  await renderStudioWithDraft();

  await selectMenuAction('Duplicate');

  expect(screen.getByRole('button', { name: 'Actions for Untitled (copy 1)' })).toBeOnTheScreen();
});

test('reports a duplicate whose parts cannot be read', async () => {
  const { faults } = await renderStudioWithDraft();
  faults.failWhen(({ kind }) => kind === 'read');

  await selectMenuAction('Duplicate');

  expect(screen.getByText(studio.actions.duplicateFailed)).toBeOnTheScreen();
});

describe('Delete', () => {
  test('keeps the creation when cancelled', async () => {
    await renderStudioWithDraft();
    await selectMenuAction('Delete');

    await pressButton('Cancel');

    expect(screen.getByText('1 of 50 works')).toBeOnTheScreen();
  });

  test('removes the creation when confirmed', async () => {
    await renderStudioWithDraft();
    await selectMenuAction('Delete');

    await pressButton('Delete');

    expect(screen.getByText('0 of 50 works')).toBeOnTheScreen();
  });
});

test.each([
  ['New figure', pressButton],
  ['Duplicate', selectMenuAction],
])('%s asks to delete a creation first at the limit', async (label, selectAction) => {
  await renderApp('creation_limit_reached', { url: '/studio' });

  await selectAction(label);

  expect(screen.getByText(/Delete one first/)).toBeOnTheScreen();
});

describe('a thumbnail', () => {
  test('is not rendered while another screen is visible', async () => {
    const { dependencies } = await renderApp('with_creations', { url: '/creation/creation-1' });

    expect(await dependencies.thumbnailStorage.listFileNames()).toEqual([]);
  });

  test('is not rendered in the background', async () => {
    const { stores, dependencies } = await renderStudioWithDraft();
    await setAppState('background');

    await act(() => stores.creations.getState().duplicateCreation('creation-1'));
    await advanceTime(0);

    expect(await dependencies.thumbnailStorage.listFileNames()).toHaveLength(1);
  });

  test('that failed is rendered when the Studio is visible again', async () => {
    const thumbnailStorage = createMemoryThumbnailStorage();
    jest.spyOn(thumbnailStorage, 'writeThumbnail').mockRejectedValueOnce(new Error('ENOSPC'));
    await renderApp('all_collected', {
      url: '/studio',
      draftCount: 1,
      dependencies: { thumbnailStorage },
    });
    expect(queryThumbnail()).toBeNull();

    await setAppState('background');
    await setAppState('active');
    await advanceTime(0);

    expect(queryThumbnail()).not.toBeNull();
  });
});

test.each(Object.entries(UNUSUAL_NAMES))('shows names with %s as typed', async (_kind, name) => {
  const { stores } = await renderStudioWithDraft();
  const { finishCreation } = stores.creations.getState();
  await act(async () => finishCreation('creation-1', { title: name, artistName: name }));
  expect(screen.getAllByText(name)).toHaveLength(2);

  await pressButton(`Actions for ${name}`);
  await pressButton('Delete');

  expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
});
