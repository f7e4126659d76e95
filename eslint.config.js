const js = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['app/dist*', '**/.expo', '**/test-results', 'storage', '.cache']),
  js.configs.recommended,
  { ignores: ['app/src/**'], languageOptions: { globals: globals.node } },
  { ignores: ['app/**'], languageOptions: { sourceType: 'commonjs' } },
  { files: ['app/**/*.js'], extends: [expo] },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
]);
