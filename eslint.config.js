const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const importSort = require('eslint-plugin-simple-import-sort');
const typescriptEslint = require('typescript-eslint');

/** A directory may import only from those that follow it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'stores', 'services', 'sync', 'domain'];
const PRODUCT_PATHS = [
  ...APP_LAYERS,
  'navigation',
  'constants',
  'locales',
  'functions',
  'App.tsx',
  'index.ts',
];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: [...APP_LAYERS.slice(0, index + 1), 'navigation'],
  })),
  { target: 'functions', from: [...APP_LAYERS.slice(0, -1), 'navigation', 'constants'] },
  { target: PRODUCT_PATHS.filter((path) => path !== 'functions'), from: 'functions' },
  { target: PRODUCT_PATHS, from: ['dev', 'test'] },
];

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const FIREBASE_IMPORTS = { regex: '^firebase', message: 'Only services/ may use Firebase.' };
const REACT_IMPORTS = {
  regex: '^(react|expo)',
  message: 'This layer must run without React or a device.',
};

const typeCheckedRules = Object.assign(
  {},
  ...typescriptEslint.configs.recommendedTypeChecked.map(({ rules }) => rules)
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/lib/', '**/.expo/', 'android/', 'ios/']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      curly: ['error', 'multi-line', 'consistent'],
      'simple-import-sort/imports': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // TypeScript checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['functions/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...typeCheckedRules,
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: [`{${APP_LAYERS},navigation,constants}/**/*.{ts,tsx}`],
    rules: { 'no-console': 'error', 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  {
    files: ['{screens,components,hooks,stores,navigation}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS] }] },
  },
  {
    files: ['{sync,domain}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, REACT_IMPORTS] }] },
  },
  {
    files: ['{screens,components}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/^(label|title|subtitle|message|hint|placeholder|aria-label)$/] > Literal[value=/./]',
          message: 'User text must come from t().',
        },
      ],
    },
  },
]);
