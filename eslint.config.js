const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const { readdirSync } = require('node:fs');

/** A directory may import from its own layer and the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['editor'],
  ['components', 'context'],
  ['services'],
  ['model'],
  ['theme', 'utils'],
];
const TEST_FILES = ['**/__tests__/**', 'test/**'];
const NODE_FILES = [
  '*.config.js',
  'bench/**',
  'e2e/**',
  'scripts/**',
  'functions/**',
  'dev/*.config.js',
  'dev/functions/**',
  'dev/servers/**',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: layer,
  from: [...LAYERS.slice(0, index).flat(), 'platform', 'dev', 'test', 'e2e', 'bench'],
}));
const screenZones = readdirSync(`${__dirname}/screens`).map((name) => ({
  target: `screens/${name}`,
  from: 'screens',
  except: [name],
  message: 'Screens do not import each other.',
}));
const entryZones = [
  {
    target: ['index.js', 'App.js', 'platform', 'functions', 'pdf-viewer'],
    from: ['dev', 'test', 'e2e', 'bench'],
  },
  { target: 'App.js', from: 'platform' },
  { target: 'platform', from: ['navigation', 'screens', 'editor', 'services'] },
];

module.exports = defineConfig([
  globalIgnores(['build/', 'android/', 'ios/', 'dev/dist/', 'dev/public/', '**/.expo/']),
  expoConfig,
  {
    // Without this, the import rules parse every dependency.
    settings: { 'import/ignore': ['node_modules', '\\.(json|html|png)$'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...screenZones, ...entryZones] }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['model/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@shopify/*'] }],
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  // Playwright's fixtures receive a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
]);
