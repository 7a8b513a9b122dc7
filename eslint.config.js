const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const hermesParser = require('hermes-eslint');

// For each directory of src/, the other directories that it may import.
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'store', 'config', 'utils'],
  screens: ['components', 'hooks', 'store', 'domain', 'config', 'utils'],
  components: ['hooks', 'domain', 'config', 'utils'],
  hooks: ['store', 'domain', 'config', 'utils'],
  store: ['domain', 'config', 'utils'],
  services: ['api', 'protocol', 'domain', 'config', 'utils'],
  api: ['domain', 'config', 'utils'],
  protocol: ['domain', 'utils'],
  domain: ['utils'],
  config: [],
  utils: [],
};

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'react-native-background-timer',
  'react-native-ble-plx',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-maps',
  'react-native-permissions',
];

const HERMES_MESSAGE = 'Not available on Hermes.';
const GLOBALS_MISSING_ON_HERMES = [
  'Buffer',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];
const PROPERTIES_MISSING_ON_HERMES = [
  { property: 'formatToParts' },
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  { object: 'AbortSignal', property: 'any' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'signal', property: 'reason' },
];

module.exports = [
  { ignores: ['android/', 'ios/', 'server/', 'build/', '**/*.d.ts'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      globals: { ...globals.es2022, TextEncoder: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules', 'native/specs'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-bitwise': 'off',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.js', './src'], from: ['./dev', './test'] },
            ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
              target: `./src/${layer}`,
              from: './src',
              except: [layer, ...allowed].map(name => `./${name}`),
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Use an entry point in dev/.' },
        ...GLOBALS_MISSING_ON_HERMES.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_ON_HERMES.map(entry => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/services/native/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] },
  },
  {
    // React Native's codegen reads native module signatures in Flow syntax.
    files: ['src/services/native/specs/*.js'],
    languageOptions: { parser: hermesParser },
    // These two crash on ESLint 9, and this parser resolves type names itself.
    rules: {
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
    },
  },
  {
    files: ['*.config.js', '{bench,dev,scripts,test}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['test/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
];
