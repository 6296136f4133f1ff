import { parseYear } from './plan-package';

test.each([
  ['1938', 1938],
  ['c. 1911, cast 1966', 1911],
  ['1920s', 1920],
  ['no. 12345', null],
  ['n.d.', null],
])('the year of "%s" is %s', (date, expectedYear) => {
  expect(parseYear(date)).toBe(expectedYear);
});
