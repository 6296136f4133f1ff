import { act, fireEvent, screen } from '@testing-library/react-native';

import { studio } from '@/locales/en';
import { buildPart } from '@/tests/support/build-part';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const CREATION_ID = 'creation-1';
const [surface] = testContent.surfaces;

function renderDetail() {
  return renderApp('all_collected', {
    url: `/creation/${CREATION_ID}`,
    finishedCreationCount: 1,
    isArSupported: false,
    dependencies: { getTimestamp: () => new Date(2027, 0, 9, 12).getTime() },
  });
}

function renderDraftDetail() {
  return renderApp('all_collected', { url: `/creation/${CREATION_ID}`, draftCount: 1 });
}

test.each([
  [[surface.id, surface.id], `${surface.nameEn}, 2 parts`],
  [[null], 'Found objects, 1 part'],
  [[surface.id, null], 'Mixed media, 2 parts'],
  [['removed_surface'], 'Mixed media, 1 part'],
])('captions parts with the surfaces %j as %p', async (surfaceIds, expectedMaterial) => {
  const { stores } = await renderDetail();
  const parts = surfaceIds.map((surfaceId, order) =>
    buildPart({ id: `part-${order}`, creationId: CREATION_ID, surfaceId, order }),
  );

  await act(async () => stores.creations.getState().saveParts(CREATION_ID, parts));

  expect(screen.getByText(`9 January 2027 · ${expectedMaterial}`)).toBeOnTheScreen();
});

test('opens the creation in the Workshop', async () => {
  await renderDetail();

  await pressButton('Open in Workshop');

  expect(screen).toHavePathnameWithParams(`/workshop?creationId=${CREATION_ID}`);
});

test('shows both new names after Rename', async () => {
  await renderDetail();
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Artist name'), 'Mia');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Moon Walker');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Moon Walker' })).toBeOnTheScreen();
  expect(screen.getByText('Mia')).toBeOnTheScreen();
});

test('shows one copy in the Studio after a double tap on Duplicate', async () => {
  await renderDetail();
  const button = screen.getByRole('button', { name: 'Duplicate' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);

  expect(await screen.findByText('2 of 50 works')).toBeOnTheScreen();
});

test('returns to the Studio after Delete', async () => {
  await renderDetail();
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText('0 of 50 works')).toBeOnTheScreen();
});

test('offers to sign a draft', async () => {
  await renderDraftDetail();

  await pressButton('Sign your work');

  expect(screen).toHavePathname(`/sign/${CREATION_ID}`);
});

test('renames a draft without an artist name', async () => {
  await renderDraftDetail();
  await pressButton('Rename');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Moon Walker');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Moon Walker' })).toBeOnTheScreen();
});

test('names a copy as one in the Delete confirmation', async () => {
  await renderDraftDetail();
  await pressButton('Duplicate');
  await pressButton('Actions for Untitled (copy 1)');

  await pressButton('Delete');

  expect(screen.getByRole('heading', { name: 'Delete “Untitled (copy 1)”?' })).toBeOnTheScreen();
});

test('returns to the Studio from the Workshop after the draft was emptied there', async () => {
  const { stores } = await renderDraftDetail();
  await pressButton('Open in Workshop');
  act(() => stores.creations.getState().saveParts(CREATION_ID, []));
  await advanceTime(0);

  await pressButton('Back');

  expect(screen).toHavePathname('/studio');
});

test('does not claim a deletion that could not be stored', async () => {
  const { faults } = await renderDraftDetail();
  faults.failWhen(({ kind }) => kind === 'write');
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
});

test.each(['creation', 'sign', 'rename'])(
  'leads from /%s with an unknown id to the Studio',
  async (route) => {
    await renderApp('with_creations', { url: `/${route}/missing` });
    expect(screen.getByText(studio.notFound.title)).toBeOnTheScreen();

    await pressButton('Go to Studio');

    expect(screen).toHavePathname('/studio');
  },
);

test('shows the figure on Retry after its parts could not be read', async () => {
  const { faults } = await renderApp('all_collected', { url: '/studio', draftCount: 1 });
  faults.failWhen(({ kind }) => kind === 'read');
  await pressButton(/^Untitled, /);
  expect(screen.getByText(studio.readFailure.title)).toBeOnTheScreen();

  faults.clearFaults();
  await pressButton('Retry');

  expect(await screen.findByRole('img', { name: studio.figureLabel })).toBeOnTheScreen();
});
