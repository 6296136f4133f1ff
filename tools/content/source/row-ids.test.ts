import { isSameInventoryNumber } from './row-ids';

test.each([
  ['69.140', '69.14'],
  ['94.121', '94121'],
  ['69.140', '69,14'],
  ['007', '7'],
  ['B 585', 'b585'],
])('%s and %s are the same inventory number', (firstId, secondId) => {
  expect(isSameInventoryNumber(firstId, secondId)).toBe(true);
});

test.each([
  ['12', '120'],
  ['S1', 'S10'],
  ['69.104', '69.14'],
])('%s and %s are different inventory numbers', (firstId, secondId) => {
  expect(isSameInventoryNumber(firstId, secondId)).toBe(false);
});
