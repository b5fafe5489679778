const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only its own entry and the entries after it. */
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['stores', 'services'],
  ['report'],
  ['domain'],
  ['constants', 'types'],
];
const toDirectories = (names) => names.map((name) => `./src/${name}`);
const layerZones = layers.slice(1).map((names, index) => ({
  target: toDirectories(names),
  from: toDirectories(layers.slice(0, index + 1).flat()),
}));

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];
const hermesMessage = 'Hermes does not implement this built-in.';
const hermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

module.exports = defineConfig([
  { ignores: ['server/', 'output/', '**/dist/', '**/.expo/', 'src/types/api.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc reports these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './server'] },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...hermesProperties.map((entry) => ({ ...entry, message: hermesMessage })),
        { object: 'Alert', property: 'alert', message: 'Use requestConfirmation.' },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Buffer'].map((name) => ({ name, message: hermesMessage })),
        { name: '__DEV__', message: 'Pass the dependency from the entry point in dev/app.' },
      ],
    },
  },
  {
    files: ['src/{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color from constants/theme.',
        },
        {
          selector:
            'Property[key.name=/^(fontSize|(min|max)?([wW]idth|[hH]eight)|(row|column)?[gG]ap|(margin|padding).*|border.*(Radius|Width))$/] > Literal[raw=/^[1-9]/]',
          message: 'Use a size from constants/theme.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,report}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', '@react-native*', 'expo*', '@expo*'] },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/app/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
