import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'mobile/test/**'];

/** The directories of mobile/src/features. Each may import only those listed before it. */
const FEATURE_ORDER = [
  'diagnostics',
  'session',
  'sync',
  'clinic',
  'settings',
  'stethoscope',
  'playback',
  'patients',
  'patientImport',
  'cardiacRecord',
  'examFindings',
  'visits',
  'analysis',
  'recording',
  'audioImport',
  'exam',
  'reports',
  'sharing',
];

/** Metro resolves these entry points to another build, so their library would be bundled twice. */
const DUPLICATING_IMPORTS = [
  { name: '@hookform/resolvers/zod', message: 'Call useSchemaForm.' },
  { name: '@reduxjs/toolkit/query', message: 'Import @reduxjs/toolkit/query/react.' },
];

/** Matches the import of a value from any service but the log. */
const SERVICE_VALUE_IMPORTS = {
  regex: '^@/services/(?!diagnostics/log$)',
  allowTypeImports: true,
  message: 'Reach the service through a feature or a context.',
};

/** Forbids source files under a directory to import the given workspaces and other modules. */
function restrictImports(directory, workspaces, modulePatterns = [], extraOptions = {}) {
  const { paths = [], patterns = [] } = extraOptions;
  const workspacePatterns = workspaces.flatMap((name) => [`@thrum/${name}`, `../**/${name}`]);
  const group = [...workspacePatterns, ...modulePatterns];
  const message = 'See the import directions in docs/architecture.md.';
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [{ group, message }, ...patterns] }],
    },
  };
}

/** Forbids a directory of the app to import the given layers of mobile/src. */
function restrictAppImports(directory, layers, modulePatterns = [], patterns = []) {
  const layerPatterns = layers.flatMap((layer) => [`@/${layer}/**`, `../**/${layer}/**`]);
  return restrictImports(
    directory,
    ['analyzer', 'server', 'dev'],
    [...layerPatterns, '**/test', '**/testing', ...modulePatterns],
    { paths: DUPLICATING_IMPORTS, patterns },
  );
}

/** Forbids a feature to import the features that follow it in FEATURE_ORDER. */
function restrictFeatureImports(feature) {
  const index = FEATURE_ORDER.indexOf(feature);
  if (index === -1) throw new Error(`FEATURE_ORDER must list mobile/src/features/${feature}`);
  const laterFeatures = FEATURE_ORDER.slice(index + 1);
  return restrictAppImports(
    `mobile/src/features/${feature}`,
    ['screens'],
    laterFeatures.flatMap((name) => [`@/features/${name}/**`, `../**/${name}/**`]),
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    '**/test-results',
    'dev/public/vendor',
    '{mobile,dev}/{ios,android}',
  ]),
  expoConfig,
  {
    // TypeScript already checks these, and the import plugin parses every dependency to do so.
    rules: {
      'import/no-unresolved': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(
    'core',
    ['analyzer', 'server', 'mobile', 'dev'],
    ['@/**', 'node:*', ...builtinModules.map((name) => `/${name}`), 'react*', 'expo', 'expo-*'],
  ),
  restrictImports('analyzer', ['server', 'mobile', 'dev'], ['@/**']),
  restrictImports('server', ['mobile', 'dev'], ['@/**']),
  restrictAppImports('mobile', []),
  readdirSync(new URL('mobile/src/features', import.meta.url)).map(restrictFeatureImports),
  restrictAppImports('mobile/src/services', ['screens', 'features', 'navigation', 'store']),
  // A screen's directory is private: another screen shares its parts through a feature.
  restrictAppImports('mobile/src/screens', ['screens'], ['../**'], [SERVICE_VALUE_IMPORTS]),
  restrictAppImports(
    'mobile/src/{components,formatting,theme}',
    ['screens', 'features', 'services', 'navigation', 'store'],
    ['react-redux', '@react-navigation/*'],
  ),
);
