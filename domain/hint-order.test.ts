import { moveHint, reconcileHintOrder } from './hint-order';

const HINT_ORDER = ['sphere', 'cone', 'ring'];

test.each([
  [0, ['cone', 'sphere', 'ring']],
  [2, ['sphere', 'ring', 'cone']],
  [-1, ['cone', 'sphere', 'ring']],
  [9, ['sphere', 'ring', 'cone']],
])('moves an object to the index nearest to %i', (toIndex, expectedOrder) => {
  expect(moveHint(HINT_ORDER, 'cone', toIndex)).toEqual(expectedOrder);
});

test('rejects moving an unknown object', () => {
  expect(() => moveHint(HINT_ORDER, 'spoon', 0)).toThrow('objectId "spoon"');
});

test('reconciles repeated, unknown and missing ids to a permutation', () => {
  const savedOrder = ['ring', 'spoon', 7, 'ring', 'sphere'];

  expect(reconcileHintOrder(savedOrder, HINT_ORDER)).toEqual(['ring', 'sphere', 'cone']);
});
