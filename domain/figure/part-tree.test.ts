import { buildTower } from '@/tests/support/build-figure';

import { getJoinCandidates } from './part-tree';

const { parts } = buildTower();
const [base] = parts;

test('excludes a part and its descendants from its join candidates', () => {
  expect(getJoinCandidates(parts, 'middle')).toEqual([base]);
});
