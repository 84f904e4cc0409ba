// Each layer may import only those after it.
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'db', 'domain'];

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
  message: 'Only src/services/device imports a device library.',
}));

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import each icon by itself: the barrel bundles them all.',
};

const NOT_IN_HERMES = 'Hermes lacks it, though Node and Chromium have it.';

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(above => `src/${above}`),
  })),
  { target: 'src/domain', from: 'src', except: ['domain'] },
  {
    target: ['src/i18n', 'src/locales', 'src/theme', 'src/utils'],
    from: LAYERS.slice(0, -1).map(layer => `src/${layer}`),
  },
  { target: ['server', 'content'], from: 'src', except: ['domain'] },
  { target: ['index.js', 'App.tsx', 'src', 'server', 'content'], from: ['dev', 'test'] },
  {
    target: ['App.tsx', 'dev/**', 'src/!(services)/**', 'src/services/*.ts'],
    from: 'src/services/device/**',
    message: 'Only index.js hands in the device services.',
  },
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['android', 'ios', '/build', 'test-results', '!.*.js'],
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
    ],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', 'index.js'],
      excludedFiles: ['*.test.ts', 'test/**'],
      rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.ts', 'test/**'],
      rules: {
        '@typescript-eslint/consistent-type-imports': [
          'error',
          { fixStyle: 'inline-type-imports' },
        ],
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
      excludedFiles: '*.test.ts',
      rules: {
        '@typescript-eslint/no-restricted-imports': ['error', ICON_BARREL, ...DEVICE_LIBRARIES],
        'import/no-nodejs-modules': 'error',
        'react-native/no-color-literals': 'error',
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
      files: 'src/services/device/*.ts',
      rules: { '@typescript-eslint/no-restricted-imports': 'off' },
    },
    {
      files: 'src/domain/**/*.ts',
      excludedFiles: '*.test.ts',
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { patterns: [{ group: ['*react*', 'zustand'], message: 'The rules stay pure.' }] },
        ],
      },
    },
    { files: ['server/**', 'content/**', 'dev/**', 'test/**', '*.test.ts'], env: { node: true } },
    { files: ['dev/**', 'test/**'], env: { browser: true } },
  ],
};
