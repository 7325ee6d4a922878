const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

// Imports run one way: each folder may import only from those after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'utils', 'rules'];
const oneWayImports = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'phone', 'server', 'dev'],
  })),
  { target: 'phone', from: ['app', 'components', 'hooks', 'context', 'server', 'dev'] },
  { target: 'server', from: [...LAYERS.slice(0, -1), 'phone', 'dev'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'import/no-restricted-paths': ['error', { zones: oneWayImports }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['server/**', 'dev/**', 'tests/**', 'bench/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/app/**', 'tests/phone/**', 'tests/utils/**'],
    languageOptions: { globals: globals.jest },
  },
]);
