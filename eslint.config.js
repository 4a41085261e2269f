const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

// A layer imports only from itself and from the layers after it.
const LAYERS = [
  ['Routes'],
  ['Screens'],
  ['Widgets'],
  ['Components'],
  ['Hooks'],
  ['Api', 'Contexts'],
  ['Stores'],
  ['Services', 'Utils'],
  ['Constants', 'Types', 'Locales'],
];

const getLayerPaths = (directories) => directories.map((directory) => `./app/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getLayerPaths(layer),
  from: getLayerPaths(LAYERS.slice(0, index + 1).flat()),
}));

// The session builds on `Api/Client`, and the query hooks in the rest of `Api` read the session.
const apiZones = [
  { target: './app/Contexts', from: './app/Api', except: ['./Client'] },
  { target: './app/Api/Client', from: './app/Contexts' },
];

const screenZones = readdirSync(`${__dirname}/app/Screens`).map((screenName) => ({
  target: `./app/Screens/${screenName}`,
  from: './app/Screens',
  except: [`./${screenName}`],
}));

// TypeScript, Jest and the preview accept these, and a phone throws.
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'try' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'server', 'test-results', '**/.expo']),
  globalIgnores(['app/Types/schema.d.ts', '**/*.generated.*']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^\\u0000'], ['^node:'], ['^@?[a-z]'], ['^@[A-Z]'], ['^\\.']] },
      ],
      'max-params': ['error', 3],
      'max-lines': ['error', 300],
      // TypeScript checks these, without parsing every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'max-lines-per-function': ['error', 110],
    },
  },
  {
    files: ['app/**', 'App.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...apiZones,
            ...screenZones,
            { target: ['./app', './App.tsx'], from: './dev' },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '/Native/', caseSensitive: true, message: 'Only index.tsx imports adapters.' },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', beforeEach: 'readonly', jest: 'readonly' },
    },
  },
]);
