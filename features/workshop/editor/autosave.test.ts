import { createTestEditor, getCommittedParts } from '@/tests/support/create-test-editor';

import { AUTOSAVE_DEBOUNCE_MS } from './autosave';

jest.useFakeTimers();

function createSavingEditor() {
  const saveParts = jest.fn();
  return { editor: createTestEditor({ saveParts }), saveParts };
}

test('saves AUTOSAVE_DEBOUNCE_MS after an edit', () => {
  const { editor, saveParts } = createSavingEditor();
  editor.addPart('rod');

  jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS);

  expect(saveParts.mock.calls).toEqual([[getCommittedParts(editor)]]);
});

test('restarts the debounce at each edit', () => {
  const { editor, saveParts } = createSavingEditor();
  editor.addPart('rod');

  jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS - 1);
  editor.addPart('rod');
  jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS - 1);

  expect(saveParts).not.toHaveBeenCalled();
});

test('does not save a preview', () => {
  const { editor, saveParts } = createSavingEditor();
  editor.addPart('rod');
  editor.beginAdd('cube', { x: 40, y: 400 });

  jest.advanceTimersByTime(AUTOSAVE_DEBOUNCE_MS);

  expect(saveParts.mock.lastCall[0]).toHaveLength(4);
});

test('does not save an unedited figure', () => {
  const { editor, saveParts } = createSavingEditor();
  editor.selectPart('top');

  editor.save();

  expect(saveParts).not.toHaveBeenCalled();
});
