const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const UI_DIRECTORIES = ['assets', 'locales', 'constants', 'components', 'hooks'];

// The `@/` paths that each directory may import: `values` freely, `types` with `import type`.
const IMPORT_RULES = {
  app: { values: [...UI_DIRECTORIES, 'features', 'context'], types: ['domain'] },
  features: {
    values: [...UI_DIRECTORIES, 'context', 'store', 'domain', 'rendering/three'],
    types: ['services'],
  },
  components: {
    values: [...UI_DIRECTORIES, 'context', 'domain', 'rendering/three'],
    types: ['services'],
  },
  hooks: { values: [...UI_DIRECTORIES, 'context', 'store', 'domain'], types: ['services'] },
  constants: { values: ['constants'], types: [] },
  context: { values: ['context', 'store', 'domain', 'locales'], types: ['services'] },
  store: { values: ['store', 'domain'], types: ['services'] },
  domain: { values: ['domain'], types: [] },
  locales: { values: ['locales', 'domain'], types: [] },
  services: { values: ['services', 'domain', 'content/generated'], types: [] },
  'rendering/three': {
    values: ['rendering/three', 'assets', 'constants', 'domain'],
    types: ['services'],
  },
  'rendering/viro': {
    values: ['rendering/viro', 'services/ar', 'assets', 'constants', 'domain'],
    types: ['services'],
  },
};

const DOMAIN_PACKAGE_PATTERN = {
  regex: '^(?!\\.|@/|three$|unicode-segmenter)',
  message: 'domain/ imports only three and unicode-segmenter.',
};

function createImportConfig([directory, { values, types }]) {
  const message = `${directory}/ may import only: ${values.join(', ')}.`;
  const patterns = [
    { regex: `^@/(?!(${[...values, ...types].join('|')})(/|$))`, message },
    ...types.map((path) => ({
      regex: `^@/(?!(${values.join('|')})/)${path}/`,
      allowTypeImports: true,
      message,
    })),
    ...(directory === 'locales' ? [] : [{ regex: '^\\.\\./', message: 'Use an @/ path.' }]),
    ...(directory === 'domain' ? [DOMAIN_PACKAGE_PATTERN] : []),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

// A feature may import its own subdirectories, but no other feature.
const featureImportRules = require('node:fs')
  .readdirSync(`${__dirname}/features`)
  .map((name) => [
    `features/${name}`,
    { ...IMPORT_RULES.features, values: [...IMPORT_RULES.features.values, `features/${name}`] },
  ]);

// These type-check and pass in Node, but Hermes does not implement them.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...['WebAssembly', 'FinalizationRegistry', 'Iterator'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
    ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
      name,
      message: 'The app is offline.',
    })),
    { name: '__DEV__', message: 'Pass development behaviour in from dev/.' },
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'crypto', property: 'randomUUID' },
    ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])`,
      message: 'Hermes does not implement iterator helpers: spread the iterator into an array.',
    },
    {
      selector: `JSXOpeningElement:has(> JSXAttribute[name.name='aria-hidden'][value.expression]):not(:has(> JSXAttribute[name.name=/^(collapsable|accessible)$/]))`,
      message:
        'Add collapsable={false}: a change of aria-hidden otherwise re-parents the native children, which ends GL contexts and gestures on iOS.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '**/.expo', 'screenshots', 'test-results']),
  expoConfig,
  {
    // tsc and Jest check these, and the plugin parses every dependency to do so.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/**', 'tools/**', '*.config.ts'],
    rules: phoneRules,
  },
  ...[...Object.entries(IMPORT_RULES), ...featureImportRules].map(createImportConfig),
  {
    // jest.mock factories cannot use imports.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'tests/**'],
    ignores: ['tests/content/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@/services/bundled-content',
          message: 'A museum replaces bundledContent. Use testContent from tests/support.',
        },
      ],
    },
  },
]);
