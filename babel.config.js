const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Lets every module share Babel's helpers, where each would otherwise carry copies.
        enableBabelRuntime: runtimeVersion,
        // The preview leaves imports to Metro, which loads each module on first use.
        disableImportExportTransform: api.caller(caller => caller?.platform === 'web'),
      },
    ],
  ],
  overrides: [
    {
      test: /App\.tsx$|src.(components|hooks|i18n|navigation|screens|theme)\b/,
      exclude: /node_modules/,
      plugins: ['babel-plugin-react-compiler'],
    },
  ],
});
