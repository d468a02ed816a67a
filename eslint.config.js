const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The directories of src/. Each may import only from those that come after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['store'],
  ['apis'],
  ['adapters'],
  ['lib'],
  ['constants', 'locales'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `src/${directory}`),
  from: LAYERS.slice(0, index + 1).flatMap((layer) => layer.map((name) => `src/${name}`)),
  message: 'Imports point down the layers listed in eslint.config.js.',
}));

const releaseZone = {
  target: ['src', 'index.ts'],
  from: ['dev', 'test', 'e2e', 'scripts'],
  message: 'The release must work without dev/ and the tests.',
};

const nativeAdapterZone = {
  target: ['src/app', 'src/components', 'src/hooks', 'src/store', 'src/apis'],
  from: 'src/adapters/native',
  message: 'Use useAdapters(), so that an entry point can hand in another implementation.',
};

const environmentChecks = ["Identifier[name='__DEV__']", "Literal[value='web']"].map(
  (selector) => ({
    selector,
    message: 'src/ does not ask where it runs. Put the difference behind an adapter.',
  }),
);

const colorLiterals = [
  'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  'TemplateElement[value.raw=/(rgb|hsl)a?\\(/]',
].map((selector) => ({ selector, message: 'Colours are declared in src/constants.' }));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'playwright-report', 'src/apis/schema.ts']),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, releaseZone, nativeAdapterZone] },
      ],
      // tsc checks these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath, to keep the bundle small.' },
        { name: '@expo/vector-icons', message: 'Use Icon from @/components/core.' },
      ],
      'no-restricted-syntax': ['error', ...environmentChecks, ...colorLiterals],
    },
  },
  {
    files: ['src/constants/**'],
    rules: { 'no-restricted-syntax': ['error', ...environmentChecks] },
  },
  {
    // jest.mock() factories and the dev entry point load modules conditionally.
    files: ['test/**', 'dev/index.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
