import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

function mayNotImport(files, group) {
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const layers = (...names) => names.map((name) => `**/${name}/**`);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', 'data/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['*/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['client/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // Metro, Babel and Jest's mock factories load CommonJS.
    files: ['client/*.js', 'client/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(['core/src/**'], ['node:*', 'react*', ...layers('server', 'client')]),
  mayNotImport(['server/src/**'], layers('trial')),
  mayNotImport(['server/src/models/**'], layers('services', 'controllers', 'routes', 'trial')),
  mayNotImport(
    ['server/src/services/**'],
    ['express', ...layers('controllers', 'routes', 'middleware', 'trial')],
  ),
  mayNotImport(['server/src/controllers/**'], layers('routes', 'trial')),
  mayNotImport(['server/src/routes/**'], layers('services', 'models', 'trial')),
  mayNotImport(['client/src/{components,store,lib}/**'], layers('screens')),
);
