import { hasPassed } from './check';
import { checkBundleModules } from './check-bundle';

const VALID_MODULE_PATHS = [
  'index.ts',
  'node_modules/three/build/three.core.js',
  'node_modules/three/build/three.module.js',
];

function getFailures(modulePaths: string[]): string[] {
  return checkBundleModules(modulePaths)
    .filter((check) => !hasPassed(check))
    .map(({ description }) => description);
}

test('accepts a production bundle', () => {
  expect(getFailures(VALID_MODULE_PATHS)).toEqual([]);
});

test('rejects a module from dev/', () => {
  expect(getFailures([...VALID_MODULE_PATHS, 'dev/ar/fake.ts'])).toEqual([
    'has no development module',
  ]);
});

test("accepts a library's own dev directory", () => {
  expect(getFailures([...VALID_MODULE_PATHS, 'node_modules/expo/dev/index.js'])).toEqual([]);
});

test('rejects a second copy of three', () => {
  const nestedCopy = 'node_modules/@react-three/fiber/node_modules/three/build/three.core.js';

  expect(getFailures([...VALID_MODULE_PATHS, nestedCopy])).toEqual(['has one copy of three']);
});

test('rejects a package that the licence list omits', () => {
  expect(getFailures([...VALID_MODULE_PATHS, 'node_modules/@acme/unlisted/index.js'])).toEqual([
    expect.stringContaining('shipped-packages.ts'),
  ]);
});

test('rejects paths that are not relative to the project, which would hide dev/ modules', () => {
  expect(getFailures(VALID_MODULE_PATHS.map((modulePath) => `home/app/${modulePath}`))).toEqual([
    'has the production entry',
  ]);
});
