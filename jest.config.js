import { availableParallelism } from 'node:os';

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
  jsc: {
    parser: { syntax: 'typescript', tsx: true },
    transform: { react: { runtime: 'automatic' }, useDefineForClassFields: false },
  },
};

/** Android runs the code that calls the platform, and the screens of an exam. iOS runs every test. */
const ANDROID_TEST_PATTERNS = [
  '<rootDir>/mobile/*.test.tsx',
  '<rootDir>/mobile/src/{components,services}/**/*.test.tsx',
  '<rootDir>/mobile/src/screens/{guidedExam,listen,record,result,reviewRecording,stethoscope}/*.test.tsx',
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
  // `npm test` runs Vitest at the same time, and each worker repeats the imports and transforms.
  maxWorkers: availableParallelism() > 2 ? 2 : 1,
  testTimeout: 120_000,
};
