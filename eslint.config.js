const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['dev', 'test', 'e2e', 'benchmarks', '__tests__'],
  ['index.js', 'App.js'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['redux', 'services'],
  ['utils', 'constants', 'localization'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'test-results/', 'services/api/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['navigation/**', 'screens/**', 'components/**', 'hooks/**', 'utils/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Define colors in constants/theme.js.',
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['**/*.config.js', '.ci/**', 'e2e/**', 'benchmarks/**', 'test/**', '__tests__/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['benchmarks/**', 'test/**', '__tests__/**'],
    languageOptions: { globals: globals.jest },
  },
]);
