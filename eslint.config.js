import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', 'mobile/src/testing/**'];

// Each directory of mobile/src, with the directories that it must not import.
const FORBIDDEN_APP_IMPORTS = {
  services: ['screens', 'navigation', 'components', 'hooks', 'data', 'stores'],
  stores: ['screens', 'components'],
  data: ['screens'],
  hooks: ['screens'],
  components: ['screens'],
};

const importZones = [
  { target: ['./core', './mobile'], from: ['./dev', './e2e'], message: 'Production code must not import tooling.' },
  { target: './core', from: './mobile', message: 'core/ is platform-free and must not import the app.' },
  { target: './dev', from: './e2e', message: 'e2e/ builds on dev/, not the reverse.' },
  ...Object.entries(FORBIDDEN_APP_IMPORTS).map(([directory, higherDirectories]) => ({
    target: `./mobile/src/${directory}`,
    from: higherDirectories.map((name) => `./mobile/src/${name}`),
    message: `${directory}/ must not import ${higherDirectories.join('/, ')}/.`,
  })),
];

export default defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'core/src/api/generated/',
    'dev/.state/',
    'e2e/.output/',
    'mobile/android/',
    'mobile/ios/',
    'server/',
  ]),
  expoConfig,
  {
    files: TYPESCRIPT_FILES,
    // Parsing the exports of packages is slow, and tsc already checks them.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/namespace': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal', 'unknown'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: importZones }],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react-native|expo)\\b', message: 'core/ is platform-free.' }] },
      ],
    },
  },
  {
    files: ['mobile/src/{screens,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: 'Call the API through a hook in data/.' },
        {
          name: '@tanstack/react-query',
          importNames: ['useQuery', 'useInfiniteQuery', 'useMutation'],
          message: 'Call the API through a hook in data/.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
