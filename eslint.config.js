const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const FEATURES = ['glucose', 'activity', 'health', 'photos', 'meals', 'sync', 'timeline', 'exchange', 'settings'];

// Lowest first: a layer imports only those before it.
const LAYERS = [
  'src/styles',
  'src/lib',
  'src/components',
  'src/ui-kit',
  ...FEATURES.map((name) => `src/features/${name}`),
  'src/providers',
  'app',
];

const oneWayImports = LAYERS.slice(0, -1).map((layer, index) => ({ target: layer, from: LAYERS.slice(index + 1) }));

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'test-results', 'ios', 'android', '.expo'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: oneWayImports }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/styles/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Colours live in the token file.' },
      ],
    },
  },
  {
    files: ['src/features/glucose/rules/**', 'src/features/activity/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|zustand)', message: 'Rules import neither React nor a platform.' }] },
      ],
    },
  },
  {
    files: ['*.js', 'scripts/**', 'bench/**', 'e2e/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
