import { buildTower } from '@/tests/support/build-figure';

import { deletePart, getJoinCandidates } from './part-tree';

const { parts } = buildTower();
const [base, , top] = parts;

test('re-parents the children of a deleted part and leaves them where they are', () => {
  expect(deletePart(parts, 'middle')).toEqual([base, { ...top, parentPartId: 'base' }]);
});

test('excludes a part and its descendants from its join candidates', () => {
  expect(getJoinCandidates(parts, 'middle')).toEqual([base]);
});
