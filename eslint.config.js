const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Shipped directories, from the top layer down. Each imports only from those after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'contexts',
  'stores',
  'constants',
  'lib',
  'services',
  'modules',
];
const UNSHIPPED_DIRECTORIES = ['content', 'dev', 'test', 'e2e', 'benchmarks', 'scripts'];

const SHIPPED_FILES = ['index.tsx', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '**/*.spec.ts'];

const getPaths = (directories) => directories.map((directory) => `./${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: getPaths([...LAYERS.slice(0, index), ...UNSHIPPED_DIRECTORIES]),
  })),
  { target: './index.tsx', from: getPaths(UNSHIPPED_DIRECTORIES) },
  {
    target: getPaths(LAYERS.slice(0, LAYERS.indexOf('services'))),
    from: ['./services/ios', './modules'],
    message: 'Only index.tsx creates iOS adapters. Use the injected services.',
  },
  {
    target: './content',
    from: getPaths([...LAYERS.slice(0, LAYERS.indexOf('lib')), 'dev', 'test']),
  },
];

const HERMES_MESSAGE =
  'Hermes lacks this feature: it passes in Node and Chromium and crashes on iOS.';
const ITERATOR_HELPERS = 'map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray';

const HERMES_RULES = {
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
    { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
    { object: 'Iterator', message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    {
      selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]',
      message: HERMES_MESSAGE,
    },
    {
      selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
      message: HERMES_MESSAGE,
    },
  ],
};

const PACKAGE_ROOTS = ['date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path. The package root adds every module of the package to the bundle.',
}));

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'ios', 'output']),
  expoConfig,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(json|db|pack|wasm|woff2)$'] },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'no-restricted-imports': ['error', { paths: PACKAGE_ROOTS, patterns: ['node:*'] }],
    },
  },
  {
    files: ['lib/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_ROOTS, patterns: ['node:*', 'react', 'react-*', 'expo', 'expo-*'] },
      ],
    },
  },
]);
