import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];
const SOURCE = ['packages/*/src/**/*.ts', 'apps/**/*.{ts,tsx}', 'bench/**/*.ts', 'scripts/**/*.ts'];

/** Imports run one way; `banned` names the layers above these files. */
const layer = (files, banned, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: banned, message }] }] },
});

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'apps/mobile/{ios,android}/',
      'data/',
      '**/expo-env.d.ts',
      'test-results/',
    ],
  },
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } } },
    // tsc resolves imports, including the platform twins that this plugin can't.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { ignores: ['apps/mobile/**'], extends: [ts.configs.recommended] },
  {
    files: SOURCE,
    ignores: [...TESTS, 'apps/mobile/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['packages/*/src/**', 'apps/mobile/{app,components,lib,constants,modules}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes has none: use expo-crypto.' }],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  // Jest's mock factories are hoisted above imports, so they have to require.
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  layer(['packages/*/src/**'], '^(node:|react|@roads/(server|mobile))', 'Shared packages are pure.'),
  layer(['apps/mobile/components/**'], '^@/app/|\\.\\./app/', 'Routes import components, never the reverse.'),
  layer(
    ['apps/mobile/{lib,constants}/**'],
    '^@/(app|components)/|\\.\\./(app|components)/',
    'lib knows no screens.',
  ),
  layer(['apps/server/src/{ingest,push,feeds}/**'], '\\.\\./http/', 'Only main imports http.'),
  layer(['apps/server/src/db/**'], '\\.\\./(http|ingest|push|feeds|providers)/', 'db imports only core.'),
  layer(
    ['apps/server/src/{providers,regions}/**'],
    '\\.\\./(http|ingest|push|feeds|db)/',
    'Providers know no database.',
  ),
);
