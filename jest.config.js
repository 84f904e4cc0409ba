// Libraries that ship Flow, JSX or ES modules.
const UNCOMPILED = [
  '@react-native(-async-storage)?',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'lucide-react-native',
  'nitro-core',
  'react-native(-(config|fs|gifted-charts|linear-gradient|quick-base64))?',
  'standard-navigation',
];

// A library that no test reaches is then never compiled.
const LAZY_PRESET = ['module:@react-native/babel-preset', { lazyImportExportTransform: true }];

const phoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  roots: ['test/phone'],
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['./test/phone/setUp.ts'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { presets: [LAZY_PRESET] }] },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
});

module.exports = {
  testTimeout: 120_000,
  // The server's suites mostly wait, so every core gets a worker.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'unit',
      roots: ['src', 'server', 'tools', 'dev', 'test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/phone/'],
    },
    phoneProject('android'),
    phoneProject('ios'),
  ],
};
