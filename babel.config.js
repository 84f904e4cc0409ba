const { version: runtimeVersion } = require('@babel/runtime/package.json');

// The files through which the libraries on the way to Home re-export all that they have.
const BARRELS =
  /node_modules.(@react-navigation|@tanstack|react-i18next|react-native-(screens|svg))\b.*[\\/](index|elements|ReactNativeSVG)\.[jt]sx?$/;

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
      // Metro loads a re-export at once. Babel can defer it, at too high a cost in code for all files.
      test: BARRELS,
      presets: [preset({ lazyImportExportTransform: () => true })],
    },
    {
      test: /App\.tsx$|src.(components|hooks|i18n|navigation|screens|theme)\b/,
      exclude: /node_modules/,
      plugins: ['babel-plugin-react-compiler'],
    },
  ],
});
