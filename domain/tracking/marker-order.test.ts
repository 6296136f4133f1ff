import type { Sculpture } from '@/domain/content';

import { getMarkerOrder } from './marker-order';

const SCULPTURES = ['a1', 'a2', 'b1', 'b2', 'c1', 'c2'].map(
  (id) => ({ id, roomId: id[0], markerImage: 1 }) as Sculpture,
);

test('puts the hinted sculpture first', () => {
  expect(getMarkerOrder(SCULPTURES, ['c2', 'a1'], {})[0]).toBe('c2');
});

test('continues with the latest room, the locked objects and the hinted room, and ends with seen works', () => {
  const seenSculptures = { b1: { sculptureId: 'b1', seenAt: 1, favoritedAt: null } };

  expect(getMarkerOrder(SCULPTURES, ['c2', 'a2'], seenSculptures)).toEqual([
    'c2',
    'b2',
    'a2',
    'c1',
    'a1',
    'b1',
  ]);
});

test('omits a sculpture without a marker', () => {
  expect(getMarkerOrder([{ ...SCULPTURES[0], markerImage: null }], ['a1'], {})).toEqual([]);
});
