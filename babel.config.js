const { version: runtimeVersion } = require('@babel/runtime/package.json');

// The names of the files through which libraries re-export all that they have.
const BARRELS = /node_modules.*[\\/](index|exports|browser|elements|ReactNativeSVG)\.[jt]sx?$/;

const isPhoneBundle = caller => ['android', 'ios'].includes(caller?.platform);

const preset = options => [
  'module:@react-native/babel-preset',
  // Lets every module share Babel's helpers, where each would otherwise carry copies.
  { enableBabelRuntime: runtimeVersion, ...options },
];

module.exports = api => ({
  // Imports are left to Metro, which loads each module on first use.
  presets: [
    preset({ disableImportExportTransform: api.caller(caller => caller?.name === 'metro') }),
  ],
  overrides: [
    {
      // Metro loads a re-export at once. Babel defers it, but would add 1 MB if given every file.
      test: BARRELS,
      presets: api.caller(isPhoneBundle) ? [preset({ lazyImportExportTransform: () => true })] : [],
    },
    {
      test: /App\.tsx$|src.(components|hooks|i18n|navigation|screens|theme)\b/,
      exclude: /node_modules/,
      plugins: ['babel-plugin-react-compiler'],
    },
  ],
});
