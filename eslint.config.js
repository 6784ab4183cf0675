const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The top-level directories that each directory must not import. */
const FORBIDDEN_IMPORTS = {
  app: ['services', 'modules', 'dev'],
  features: ['app', 'services', 'modules', 'dev'],
  components: ['app', 'features', 'services', 'modules', 'dev'],
  constants: ['app', 'features', 'components', 'services', 'modules', 'dev'],
  lib: ['app', 'features', 'components', 'services', 'modules', 'dev'],
  services: ['app', 'features', 'components', 'dev'],
  modules: ['app', 'features', 'components', 'services', 'dev'],
  'index.tsx': ['dev'],
};

const zones = Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
  target,
  from: [...sources, 'test', 'e2e', 'bench'],
}));

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'lib/api/schema.d.ts', 'lib/database/migrations', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-globals': ['error', '__DEV__'],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['lib/**', 'constants/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react-native|node:)' }] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
