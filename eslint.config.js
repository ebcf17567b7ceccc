import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { JEST_TEST_PATTERNS } from './jest.config.js';

const DEV_MODULES = ['**/dev/**', '**/tests/**', '@haulworthy/dev'];
const MOBILE_DATA_LAYERS = [
  '**/database/**',
  '**/api/**',
  '**/adapters/**',
  '**/context/database.js',
];

/** Imports go one way: `files` may import neither `layers` nor dev tooling. */
const forbidImports = (files, layers) => ({
  files,
  ignores: ['**/*.test.js'],
  rules: { 'no-restricted-imports': ['error', { patterns: [...DEV_MODULES, ...layers] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'screenshots/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      // These rules parse every imported package, which takes minutes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/ignore': ['node_modules/(?!@haulworthy)', '\\.(png|jpg|json)$'] },
  },
  {
    files: ['server/**', 'dev/**', 'tests/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...JEST_TEST_PATTERNS, 'tests/support/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // These rules are for code that Metro bundles.
    files: ['server/**', 'dev/**', 'tests/**', 'mobile/app.config.js'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  forbidImports(['domain/**'], ['node:*', 'react*', 'expo*', '@haulworthy/*']),
  forbidImports(['server/**'], ['@haulworthy/mobile']),
  forbidImports(['server/services/**'], ['**/routes/**']),
  forbidImports(['server/repositories/**'], ['**/routes/**', '**/services/**']),
  forbidImports(['mobile/**'], ['@haulworthy/server']),
  forbidImports(['mobile/screens/**'], MOBILE_DATA_LAYERS),
  forbidImports(['mobile/components/**'], [...MOBILE_DATA_LAYERS, '**/screens/**']),
  forbidImports(['mobile/hooks/**'], ['**/screens/**', '**/components/**']),
  forbidImports(['mobile/database/**', 'mobile/api/**'], ['**/hooks/**', 'react', 'react-native*']),
]);
