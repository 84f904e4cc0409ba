const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

// A folder of src/ may import only those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'platform',
  'db',
  'domain',
  'theme',
  'i18n',
  'locales',
  'utils',
];

const TYPESCRIPT = ['**/*.{ts,tsx}'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-config',
  'react-native-fs',
  'react-native-localize',
  'react-native-quick-crypto',
  'react-native-sqlite-storage',
].map(name => ({
  name,
  allowTypeImports: true,
  message: 'Only src/platform/device imports a device library.',
}));

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by itself: the barrel bundles them all.',
};

const MEMOS = {
  name: 'react',
  importNames: ['memo', 'useCallback', 'useMemo'],
  message: 'React Compiler places the memos.',
};

const NOT_IN_HERMES = 'Hermes lacks it, though Node and Chromium have it.';

const inSource = folders => folders.map(folder => `src/${folder}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: inSource(LAYERS.slice(0, index + 1)),
    message: 'No import runs upward.',
  })),
  { target: 'src/domain', from: 'src', except: ['domain'], message: 'The rules stay pure.' },
  {
    target: 'src/components/ui',
    from: 'src',
    except: ['components/ui', 'i18n', 'theme', 'utils'],
    message: "The design system knows nothing of the app's data.",
  },
  { target: ['server', 'tools'], from: 'src', except: ['domain'] },
  { target: 'server', from: 'tools' },
  { target: ['index.js', 'App.tsx', 'src'], from: ['server', 'tools'] },
  { target: 'src', from: 'App.tsx' },
  { target: ['index.js', 'App.tsx', 'src', 'server', 'tools'], from: ['dev', 'test'] },
  {
    target: ['App.tsx', 'dev/**', 'src/!(platform)/**', 'src/platform/*.ts'],
    from: 'src/platform/device/**',
    message: 'Only index.js hands in the device services.',
  },
];

module.exports = [
  { ignores: ['android', 'ios', 'build', 'test-results'] },
  ...reactNative,
  importPlugin.flatConfigs.typescript,
  {
    languageOptions: { globals: globals.es2022 },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: [...TYPESCRIPT, 'index.js'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: TYPESCRIPT,
    ignores: TESTS,
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ICON_BARREL,
        MEMOS,
        ...DEVICE_LIBRARIES,
      ],
      'import/no-nodejs-modules': 'error',
      'react-native/no-color-literals': 'error',
      // React Compiler silently skips a component that breaks one of these.
      ...Object.fromEntries(
        ['globals', 'hooks', 'immutability', 'purity', 'refs', 'todo', 'unsupported-syntax'].map(
          rule => [`react-hooks/${rule}`, 'error'],
        ),
      ),
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto', 'Iterator'].map(name => ({
          name,
          message: NOT_IN_HERMES,
        })),
        { name: 'URL', message: "React Native's URL judges addresses differently from Node's." },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'AbortSignal' },
          { property: 'throwIfAborted' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'Segmenter' },
        ].map(ban => ({ ...ban, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
            '[object.callee.object.name!="Object"][property.name!="next"]',
          message: `An iterator helper: ${NOT_IN_HERMES}`,
        },
      ],
    },
  },
  {
    files: ['src/platform/device/*.ts'],
    rules: { '@typescript-eslint/no-restricted-imports': 'off' },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [{ group: ['*react*', 'zustand'], message: 'The rules stay pure.' }] },
      ],
    },
  },
  {
    files: ['*.js', 'server/**', 'tools/**', 'dev/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/**', 'test/**'], languageOptions: { globals: globals.browser } },
];
