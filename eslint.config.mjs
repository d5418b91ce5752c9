import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'server/test/**', 'e2e/**', 'bench/**'];
const SOURCE = ['{core,server}/src/**/*.ts', 'phone/**/*.{ts,tsx}', 'scripts/**/*.ts'];

const NODE = '^node:';
const REACT = '^(react|expo|@react|@expo)';
const folder = (name) => `^(@carwash/|(\\.\\./)+)${name}/`;
const forbidImports = (files, message, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: patterns.map((regex) => ({ regex, message })) }],
  },
});

export default defineConfig(
  globalIgnores([
    'dist',
    'carwash-data',
    '**/test-results',
    'phone/{.expo,android,ios,dist,expo-env.d.ts}',
  ]),
  {
    files: ['phone/**'],
    extends: [expo],
    // TypeScript resolves imports, with their platform suffixes, and reports the ones that fail.
    rules: Object.fromEntries(
      ['no-unresolved', 'namespace', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: SOURCE,
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      // Handlers are async by contract, whether or not this one waits for anything.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  forbidImports(
    ['core/**'],
    'core does no I/O and knows neither side.',
    NODE,
    REACT,
    folder('server'),
    folder('phone'),
  ),
  forbidImports(['server/**'], 'The server shares code through core only.', REACT, folder('phone')),
  forbidImports(['phone/**'], 'The app shares code through core only.', NODE, folder('server')),
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          'NewExpression[callee.name="Date"][arguments.length=0]',
          'MemberExpression[object.name="Date"][property.name="now"]',
        ].map((selector) => ({ selector, message: 'Take the time from clock.ts.' })),
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
