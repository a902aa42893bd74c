const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const jest = require('eslint-plugin-jest');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const tailwind = require('eslint-plugin-tailwindcss');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer may import its own tier and the tiers after it. */
const LAYER_TIERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['actions'],
  ['rendering'],
  ['stores', 'services'],
  ['models', 'i18n', 'theme'],
  ['helpers'],
];

const layerZones = LAYER_TIERS.slice(1).map((tier, index) => ({
  target: tier.map((layer) => `./src/${layer}`),
  from: LAYER_TIERS.slice(0, index + 1)
    .flat()
    .map((layer) => `./src/${layer}`),
  message: 'Imports point one way; see docs/architecture.md.',
}));

const importZones = [
  ...layerZones,
  {
    target: ['./index.tsx', './app', './src'],
    from: ['./dev', './test', './e2e', './benchmarks'],
    message: 'Shipped code must not import development code.',
  },
  {
    target: ['./app/**', './src/*', './src/!(services)/**', './src/services/*'],
    from: './src/services/device/**',
    message: 'Only index.tsx imports the device services.',
  },
];

const TEXT_PROPS =
  '(aria-label|aria-valuetext|accessibility(Label|Hint)|label|title|subtitle|message|description|placeholder|valueText)';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'playwright-report/',
    'test-results/',
    'expo-env.d.ts',
  ]),
  expo,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      // The type checker reports these, and the rules parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.tsx', '{app,src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next, tailwindcss: tailwind },
    settings: {
      tailwindcss: { config: `${__dirname}/tailwind.config.ts`, cssFiles: [] },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'window', 'document', 'navigator', 'localStorage'],
      ],
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        ...[
          `JSXAttribute[name.name=/^${TEXT_PROPS}$/] > Literal[value=/\\w/]`,
          `JSXAttribute Property[key.name='label'] > Literal[value=/\\w/]`,
          `:matches(JSXElement, JSXAttribute[name.name=/^${TEXT_PROPS}$/]) > JSXExpressionContainer > Literal[value=/[a-z]/i]`,
          `CallExpression[callee.name='showToast'] > Literal:nth-child(2)`,
        ].map((selector) => ({
          selector,
          message: 'User-visible text must come from a translation key.',
        })),
      ],
      'tailwindcss/classnames-order': 'error',
      'tailwindcss/no-custom-classname': 'error',
    },
  },
  {
    files: TEST_FILES,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
      // A `jest.mock` factory can only load modules with `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  prettier,
]);
