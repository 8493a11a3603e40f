// The workers inherit it.
process.env.TZ = 'UTC';

/** These packages hold Flow types or read constants that Expo's Babel preset inlines. */
const BABEL_PACKAGES = ['react-native/', '@react-native', 'expo', '@expo'];

/** These packages need only their modules and JSX converted, which SWC does much faster. */
const SWC_PACKAGES = [
  '@exodus/bytes',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'react-error-boundary',
  'react-native-',
  'react-redux',
  'standard-navigation',
];

const SWC_OPTIONS = {
  // Every test file loads its modules again, so they hold no inline map and load on first use.
  sourceMaps: true,
  module: { lazy: { patterns: ['.'] } },
  jsc: {
    parser: { syntax: 'typescript', tsx: true },
    transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
  },
};

/** Android runs the code that calls the platform, and the flows of an exam. iOS runs every test. */
const ANDROID_TEST_PATTERNS = [
  '<rootDir>/mobile/*.test.tsx',
  '<rootDir>/mobile/src/{components,services}/**/*.test.tsx',
  '<rootDir>/mobile/src/screens/{guidedExam,listen,record,reviewRecording}/*.test.tsx',
  '<rootDir>/mobile/src/screens/result/*.offline.test.tsx',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/dev/src'],
    testMatch,
    testEnvironment: '<rootDir>/mobile/test/environment.cjs',
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
    transform: {
      [`/node_modules/(${SWC_PACKAGES.join('|')}).*\\.[cm]?[jt]sx?$`]: ['@swc/jest', SWC_OPTIONS],
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          // Without engine, the preset also rewrites the classes and async functions that Hermes runs.
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    // Reading a global of Jest's sandbox is slow, so modules receive the most used ones as arguments.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: [
      '<rootDir>/mobile/test/mockNativeModules.ts',
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/setupTests.ts'],
  };
}

export default {
  projects: [
    createProject('ios', ['**/*.test.tsx']),
    createProject('android', ANDROID_TEST_PATTERNS),
  ],
  maxWorkers: 2,
  // Each test file leaves compiled modules on its worker's heap.
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
