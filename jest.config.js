// The workers inherit it.
process.env.TZ = 'UTC';

const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@reduxjs',
  '@noble',
  'react-redux',
  'react-error-boundary',
  'immer',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/mobile', '<rootDir>/dev/src'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/mobile/test/environment.cjs',
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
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
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  testTimeout: 120_000,
};
