import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const APP = ['app', 'components', 'hooks', 'stores', 'lib', 'constants'];
const filesOf = (...folders) => folders.map((folder) => `${folder}/**/*.js`);
const banImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const above = (...folders) => ({
  regex: `^(@/|#|(\\.\\./)+)(${folders.join('|')})/`,
  message: 'Imports run one way: app, components, hooks, lib, domain.',
});
const REACT_QUERY = {
  group: ['@tanstack/react-query'],
  importNamePattern: '^use',
  message: 'Only hooks/ calls React Query.',
};
const REACT = { regex: '^react$', message: 'This layer has no React.' };
const WHOLE_DATE_FNS = {
  regex: '^date-fns(/locale)?$',
  message: 'Import date-fns by function, to keep the bundle small.',
};
const serverLayer = (names) => ({
  regex: `/(${names})(/|\\.js$)`,
  message: 'Imports run one way: routes, rules, queries, db.',
});

const HERMES = 'Hermes lacks this.';
const missingInHermes = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'Iterator'].map((name) => ({ name, message: HERMES })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES },
    ...[
      'Object.groupBy',
      'Map.groupBy',
      'Array.fromAsync',
      'Intl.RelativeTimeFormat',
      'Intl.ListFormat',
      'Intl.Segmenter',
    ].map((name) => {
      const [object, property] = name.split('.');
      return { object, property, message: HERMES };
    }),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: HERMES },
    {
      // An iterator helper, such as map.values().filter(…).
      selector:
        'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
      message: HERMES,
    },
  ],
};

export default defineConfig([
  {
    ignores: [
      'dist/',
      '.expo/',
      'test-results/',
      'playwright-report/',
      'ios/',
      'android/',
    ],
  },
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: {
      'import/resolver': { typescript: { project: 'jsconfig.json' } },
    },
    rules: {
      'import/named': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
      eqeqeq: ['error', 'smart'],
    },
  },
  { files: filesOf(...APP, 'domain'), rules: missingInHermes },
  {
    files: filesOf(...APP, 'domain'),
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': [
        ...missingInHermes['no-restricted-globals'],
        ...['document', 'window', 'localStorage', 'location', 'navigator'].map(
          (name) => ({
            name,
            message: 'Phones lack this. Use it in a .web.js twin.',
          })
        ),
      ],
    },
  },
  {
    files: filesOf('app'),
    rules: banImports(above('server'), REACT_QUERY, WHOLE_DATE_FNS),
  },
  {
    files: filesOf('components'),
    rules: banImports(above('server', 'app'), REACT_QUERY, WHOLE_DATE_FNS),
  },
  {
    files: filesOf('hooks', 'stores'),
    rules: banImports(above('server', 'app', 'components'), WHOLE_DATE_FNS),
  },
  {
    files: filesOf('lib'),
    rules: banImports(
      above('server', 'app', 'components', 'hooks'),
      REACT,
      WHOLE_DATE_FNS
    ),
  },
  {
    files: filesOf('domain'),
    rules: banImports(above('server', ...APP), WHOLE_DATE_FNS, {
      regex: '^(node:|react|expo)',
      message: 'domain/ runs on phones and on the server.',
    }),
  },
  {
    files: ['server/features/**/{rules,rules/**/*}.js'],
    rules: banImports(serverLayer('routes')),
  },
  {
    files: ['server/features/**/{queries,queries/**/*}.js'],
    rules: banImports(serverLayer('routes|rules')),
  },
  {
    files: filesOf('server/db'),
    rules: banImports(serverLayer('features|plugins')),
  },
  {
    files: [...filesOf('server', 'scripts', 'bench', 'e2e'), '*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    // Server tests and Playwright have `use…` functions that are not React's.
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  {
    files: filesOf('__tests__'),
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
