import { parse } from 'node:path';

import { getAssetPath } from './asset-paths';

const IDS = ['83.36.4.1', '83.36.41', '83-36-41', 'B 585 a-c', 'b 585 a-c', '../König', '彫刻'];
const baseNames = IDS.map((id) => parse(getAssetPath('photo', id, 'same input')).name);

test('gives similar ids distinct base names', () => {
  expect(new Set(baseNames).size).toBe(IDS.length);
});

test('uses only the characters of an Android resource name', () => {
  expect(baseNames.filter((name) => !/^[a-z][a-z0-9_]*$/.test(name))).toEqual([]);
});
