const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

/** Globals that React Native provides on Hermes; any other global is an error. */
const HERMES_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'TextEncoder',
    'atob',
    'btoa',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'requestAnimationFrame',
    'require',
    'setInterval',
    'setTimeout',
  ].map(name => [name, 'readonly']),
);

const PROPERTIES_MISSING_FROM_HERMES = [
  {property: 'toSorted'},
  {property: 'throwIfAborted'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Object', property: 'groupBy'},
].map(entry => ({...entry, message: 'Unavailable on Hermes.'}));

const USER_INTERFACE = ['app', 'screens', 'navigation', 'hooks', 'components'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_DIRECTORIES = {
  utils: [...USER_INTERFACE, 'actions', 'store', 'report', 'backup', 'domain'],
  domain: [...USER_INTERFACE, 'actions', 'store', 'report', 'backup'],
  store: [...USER_INTERFACE, 'actions', 'report', 'backup'],
  report: [...USER_INTERFACE, 'actions', 'store', 'backup'],
  backup: [...USER_INTERFACE, 'actions', 'store', 'report'],
  actions: USER_INTERFACE,
  components: ['screens', 'navigation', 'hooks', 'actions', 'store', 'backup'],
  hooks: ['screens'],
};

const restrictImports = directories => ({
  'no-restricted-imports': [
    'error',
    {
      paths: ['date-fns', 'lucide-react-native'].map(name => ({
        name,
        message: 'Import the single module; the package root is not shaken.',
      })),
      patterns: directories.map(directory => ({
        regex: `^(\\./src/|(\\.\\./)+|\\./(?=dev/))${directory}(/|$)`,
        message: 'See "Dependency direction" in docs/architecture.md.',
      })),
    },
  ],
});

module.exports = [
  {ignores: ['android', 'ios', 'output', '.preview-data']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: {'react-hooks': reactHooks},
    settings: {react: {version: 'detect'}},
    languageOptions: {ecmaVersion: 'latest', globals: HERMES_GLOBALS},
    rules: {
      complexity: ['error', {max: 15, variant: 'modified'}],
      curly: 'error',
      eqeqeq: 'error',
      'max-depth': ['error', 3],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['App.js', 'index.js', 'src/**'],
    rules: {
      ...restrictImports(['dev', 'services']),
      'no-console': 'error',
      // It would reach the undeclared globals, such as `fetch`.
      'no-restricted-globals': ['error', 'globalThis'],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES],
      'react/jsx-no-literals': 'error',
    },
  },
  ...Object.entries(FORBIDDEN_DIRECTORIES).map(([directory, forbidden]) => ({
    files: [`src/${directory}/**`],
    rules: restrictImports(['dev', 'services', ...forbidden]),
  })),
  {files: ['index.js', 'src/services/**'], rules: restrictImports(['dev'])},
  {
    files: ['*.config.js', '.prettierrc.js', '{dev,scripts,__tests__}/**'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {files: ['__tests__/**'], ...jest.configs['flat/recommended']},
  {
    files: ['__tests__/**'],
    rules: {
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
    },
  },
];
