const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'domain', 'content'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  message: `Imports run one way: ${LAYERS.join(', ')}.`,
}));

const METHODS_MISSING_FROM_HERMES = ['toSorted'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({
          property,
          message: 'Hermes does not implement this method.',
        })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
            {
              target: ['./src/domain', './src/content'],
              from: ['./assets', './src/constants', './src/locales', './src/navigation'],
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/content/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react*', 'expo*', '@react-*/*', '@expo*/*', 'zustand*', '@/*'],
              message: 'domain/ and content/ load in plain Node: use relative imports, no React.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    settings: { 'import/resolver': { typescript: { project: './test/tsconfig.json' } } },
  },
]);
