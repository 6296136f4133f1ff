import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';

function renderDraftDetail() {
  return renderApp('all_collected', { url: '/creation/creation-1', draftCount: 1 });
}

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
  act(() => stores.creations.getState().saveParts('creation-1', []));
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
