import { buildPart } from '@/tests/support/build-part';

import { createHistory, MAX_UNDO_STEP_COUNT, recordEdit, redoEdit, undoEdit } from './history';

const history = recordEdit(createHistory([]), [buildPart()]);

test('restores the previous parts on undo', () => {
  expect(undoEdit(history).present).toEqual([]);
});

test('returns to the same history after undo and redo', () => {
  expect(redoEdit(undoEdit(history))).toEqual(history);
});

test('records no step for an edit that changes nothing', () => {
  expect(recordEdit(history, [buildPart()])).toBe(history);
});

test('clears redo at a new edit', () => {
  expect(recordEdit(undoEdit(history), [buildPart({ scale: 2 })]).future).toEqual([]);
});

test('keeps the latest MAX_UNDO_STEP_COUNT steps', () => {
  const snapshots = Array.from({ length: 150 }, (_, order) => [buildPart({ order })]);

  const { past } = snapshots.reduce(recordEdit, createHistory([]));

  expect(past).toEqual(snapshots.slice(-MAX_UNDO_STEP_COUNT - 1, -1));
});
