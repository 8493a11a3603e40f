import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'mobile/test/**'];

/** Forbids source files under a directory to import the given workspaces and other modules. */
function restrictImports(directory, workspaces, modulePatterns = []) {
  const workspacePatterns = workspaces.flatMap((name) => [`@thrum/${name}`, `../**/${name}`]);
  const group = [...workspacePatterns, ...modulePatterns];
  const message = 'See the import directions in docs/architecture.md.';
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

/** Forbids a directory of the app to import the given layers of mobile/src. */
function restrictAppImports(directory, layers, modulePatterns = []) {
  const layerPatterns = layers.flatMap((layer) => [`@/${layer}/**`, `../**/${layer}/**`]);
  return restrictImports(
    directory,
    ['analyzer', 'server', 'dev'],
    [...layerPatterns, '**/test', '**/testing', ...modulePatterns],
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
    ['@/**', 'node:*', ...builtinModules.map((name) => `/${name}`), 'react*', 'expo*'],
  ),
  restrictImports('analyzer', ['server', 'mobile', 'dev'], ['@/**']),
  restrictImports('server', ['mobile', 'dev'], ['@/**']),
  restrictAppImports('mobile', []),
  restrictAppImports('mobile/src/features', ['screens']),
  restrictAppImports('mobile/src/services', ['screens', 'features', 'navigation', 'store']),
  restrictAppImports('mobile/src/screens', ['services']),
  restrictAppImports(
    'mobile/src/{components,formatting,theme}',
    ['screens', 'features', 'services', 'navigation', 'store'],
    ['react-redux', '@react-navigation/*'],
  ),
);
