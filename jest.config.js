const { museum } = require('./content/generated/content.json');

const NODE_ESM_PACKAGES = [
  'three',
  'property-graph',
  'iconv-lite',
  '@borgar/zip',
  '@jsfkit',
  'entities',
  'p-map',
  '@noble',
  'fontkit',
  'brotli',
  'dfa',
  'unicode-properties',
  'unicode-trie',
  'linebreak',
  'meshoptimizer',
  'watlas',
];

const NATIVE_ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'three',
  '@reactvision',
  '@gorhom',
  'lottie-react-native',
];

function createNativeProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
      '\\.(glb|hdr)$': require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${NATIVE_ESM_PACKAGES.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro resolves the package to its native build; Jest has to be told.
    moduleNameMapper: { '^@react-three/fiber$': '@react-three/fiber/native' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/mock-native-modules.ts'],
  };
}

// A museum's own content need not meet the editorial standard of the sample.
const isSampleBundled = museum.nameEn === 'Findling Sample Collection';
const SAMPLE_TEST_PATH = '<rootDir>/tests/content/sample-collection.test.ts';

// The file name selects the environment:
//   *.test.ts            plain Node
//   *.test.tsx           React Native as iOS
//   *.platform.test.tsx  React Native as iOS and as Android
module.exports = {
  // With a cold cache, the first test of a worker also transforms the app and its libraries.
  testTimeout: 600_000,
  // With `--expose-gc`, this collects garbage after each file. A worker with over 2 GB of heap
  // misses Jest's 500 ms exit timeout, as does one that `workerIdleMemoryLimit` has just restarted.
  logHeapUsage: true,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ...(isSampleBundled ? [] : [SAMPLE_TEST_PATH])],
      transform: {
        '/node_modules/.*\\.m?js$': '<rootDir>/tests/support/esbuild-transformer.js',
        '\\.[jt]sx?$': [
          'babel-jest',
          { presets: ['babel-preset-expo'], plugins: ['@babel/plugin-transform-dynamic-import'] },
        ],
        '\\.(glb|hdr|jpg|png|webp)$':
          require.resolve('jest-expo/src/preset/assetFileTransformer.js'),
      },
      transformIgnorePatterns: [`/node_modules/(?!(${NODE_ESM_PACKAGES.join('|')})/)`],
      moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/$1',
        // These packages export nothing to CommonJS.
        '^(@borgar/zip|@jsfkit/.*)$': '<rootDir>/node_modules/$1/dist/index.js',
      },
    },
    createNativeProject('ios', ['**/*.test.tsx']),
    createNativeProject('android', ['**/*.platform.test.tsx']),
  ],
};
