const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'stores', 'services', 'utils', 'types'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const entryZones = [
  {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './bench', './scripts'],
    message: 'The shipped app must not import development code.',
  },
  {
    target: [...LAYERS, 'constants', 'theme'].map((layer) => `./src/${layer}`),
    from: './src/phone',
    message: 'Only an entry point may import the phone adapters.',
  },
];

/** Chromium or Node has these, so a test would pass where Hermes throws or differs. */
const GLOBALS_MISSING_ON_PHONES = [
  'Blob',
  'Buffer',
  'crypto',
  'document',
  'Intl',
  'localStorage',
  'navigator',
  'OffscreenCanvas',
  'process',
  'WebAssembly',
  'window',
  'Worker',
];

const PROPERTIES_UNSAFE_ON_PHONES = [
  { property: 'toSorted', message: 'Hermes lacks it.' },
  { property: 'MakeOffscreen', message: 'A GPU texture may be smaller than a photo.' },
  { property: 'fromURI', message: 'On Android it never settles for a missing file.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...entryZones] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports these, and each parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,plugins,scripts,bench}/**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': ['error', ...PROPERTIES_UNSAFE_ON_PHONES],
    },
  },
]);
