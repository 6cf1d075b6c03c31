import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/test/**'];

const workspaces = (...names) => ({
  regex: `^(@fernhour/|(\\.\\./)+)(${names.join('|')})/|^@fernhour/(${names.join('|')})$`,
  message: 'See "Who imports whom" in docs/architecture.md.',
});
const layers = (...names) => ({
  regex: `^(@|@/src/|(\\.\\./)+)(${names.join('|')})(/|$)`,
  allowTypeImports: true,
  message: 'Imports run one way: pages, components and hooks, store, player and sync, api, helper.',
});
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [workspaces('dev', 'e2e', 'bench'), ...patterns] },
    ],
  },
});
const forbidInApp = (folders, ...patterns) =>
  forbid(
    [`app/src/${folders}`],
    workspaces('server', 'console'),
    { regex: '(^|/)release/', message: 'Adapters are handed to <App> by an entry point.' },
    ...patterns,
  );
const noHttp = { regex: '^axios$', message: 'HTTP calls belong in app/src/api.' };

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/*-env.d.ts']),
  expo,
  { settings: { react: { version: '19.2' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...tseslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    // The compiler and the test runners resolve imports; these rules would parse every dependency again.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.config.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // jest.mock factories cannot use import.
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['domain/**'], workspaces('app', 'server', 'console'), {
    regex: '^(node:|react)',
    message: 'The domain has no I/O and no React.',
  }),
  forbid(['server/**'], workspaces('app', 'console')),
  forbid(['console/**'], workspaces('app', 'server')),
  forbid(['app/**'], workspaces('server', 'console')),
  forbidInApp('**'),
  forbidInApp('pages/**', layers('api'), noHttp),
  forbidInApp('{components,hooks}/**', layers('pages'), noHttp),
  forbidInApp('{store,player,sync}/**', layers('pages', 'components', 'hooks'), noHttp),
  forbidInApp('api/**', layers('pages', 'components', 'hooks', 'store', 'player', 'sync')),
  forbidInApp(
    'helper/**',
    layers('pages', 'components', 'hooks', 'store', 'player', 'sync', 'api'),
  ),
]);
