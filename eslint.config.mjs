import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'server/test/**', 'e2e/**', 'bench/**'];
const SOURCE = ['{core,server}/src/**/*.ts', 'phone/**/*.{ts,tsx}', 'scripts/**/*.ts'];

const folder = (names) => `^(@carwash/|(@/|\\.\\./)+)(${names})(/|$)`;
const NODE = '^node:';
const REACT = '^(react|expo|@react|@expo)';
const BEYOND_CORE = '^(?!zod$|\\.\\.?/(api/)?[\\w-]+$)';
const TEST_CODE = `${folder('test|e2e|bench|scripts')}|(\\.test|stand-in)$|^(vitest|fast-check|@playwright/)`;
const DEMO = '^\\.\\.?/(\\.\\./)*demo/';

const NOT_TESTS = [TEST_CODE, 'Source imports no test, benchmark or build code.'];
const SERVER = [
  [`${REACT}|^@/|${folder('phone')}`, 'The server shares code through core only.'],
  NOT_TESTS,
];
const OWN_CLOCK = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'MemberExpression[object.name="Date"][property.name="now"]',
].map((selector) => ({ selector, message: 'Take the time from clock.ts.' }));

/** Covers `import()` too. For a file that several of these match, the last replaces the others. */
const forbid = (files, imports, syntax = []) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: imports.map(([regex, message]) => ({ regex, message })) },
    ],
    'no-restricted-syntax': [
      'error',
      ...syntax,
      ...imports.map(([regex, message]) => ({
        selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\x2f')}/]`,
        message,
      })),
    ],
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
  forbid(['core/**'], [[BEYOND_CORE, 'core does no I/O and knows neither side.']]),
  forbid(
    ['phone/**'],
    [[`${NODE}|${folder('server')}`, 'The app shares code through core only.'], NOT_TESTS],
  ),
  forbid(['server/**'], [...SERVER, [DEMO, 'Stand-ins are for the demo and tests.']], OWN_CLOCK),
  forbid(['server/src/cli/demo.ts'], SERVER, OWN_CLOCK),
  forbid(['server/src/clock.ts'], SERVER),
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
