const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Forbids the files in `target` from importing the directories in `sources`. */
function forbidImports(target, sources) {
  return { target, from: sources.map((source) => `./src/${source}`) };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/*.gen.ts', 'server/', 'screenshots/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The type checker covers these rules, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './index.ts', './App.tsx'],
              from: ['./dev', './test', './scripts'],
            },
            forbidImports('./src/screens', ['app']),
            forbidImports('./src/components', ['app', 'screens', 'features']),
            forbidImports('./src/features', ['app', 'screens', 'components']),
            forbidImports(
              ['./src/api', './src/platform', './src/content', './src/storage', './src/format'],
              ['app', 'screens', 'components', 'features'],
            ),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'zod', message: 'Import zod/mini, which keeps the bundle small.' },
            { name: 'date-fns', message: 'Import date-fns/<function>.' },
            { name: '@expo/vector-icons', message: 'Use the Icon component.' },
            { name: 'react-native', importNames: ['Alert'], message: 'Use useDialog.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes does not implement groupBy.' },
        { object: 'Math', property: 'random', message: 'Use the random service.' },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
]);
