const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A directory of src/ imports only from its own layer and the layers before it. */
const LAYERS = [
  ['engine'],
  ['config', 'utils'],
  ['styles'],
  ['i18n', 'data'],
  ['components'],
  ['services'],
  ['storage'],
  ['stores', 'context'],
  ['screens'],
  ['navigation'],
];

const TOOLING_DIRECTORIES = ['./dev', './test', './e2e', './bench', './scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(layerIndex + 1)
    .flat()
    .map((laterDirectory) => ({
      target: layer.map((directory) => `./src/${directory}`),
      from: `./src/${laterDirectory}`,
      except: layer.includes('screens') ? ['./types.ts'] : [],
    })),
);

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const MUTABLE_FORM_MEMBERS = ['formState', 'getValues', 'getFieldState', 'watch'].map((property) => ({
  property,
  message: 'React Compiler caches this read. Use useWatch, useController or useFormState.',
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: { 'simple-import-sort/imports': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: '.', from: TOOLING_DIRECTORIES }] },
      ],
      'no-restricted-globals': [
        'error',
        'fetch',
        'XMLHttpRequest',
        'WebSocket',
        'window',
        'document',
        '__DEV__',
      ],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES, ...MUTABLE_FORM_MEMBERS],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Hermes on iOS does not implement this Intl.NumberFormat option.',
        },
      ],
    },
  },
  {
    files: ['src/engine/**'],
    ignores: TEST_FILES,
    rules: {
      'no-loop-func': 'error',
      'no-restricted-globals': ['error', 'Date'],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'The engine has no dependencies.' }] },
      ],
      // The worklets plugin turns function declarations into constants, which are not hoisted.
      '@typescript-eslint/no-use-before-define': 'error',
    },
  },
  { files: TEST_FILES, extends: [jest.configs['flat/recommended']] },
]);
