module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      // The preview leaves imports to Metro, which loads each module on first use.
      { disableImportExportTransform: api.caller(caller => caller?.platform === 'web') },
    ],
  ],
  // zod re-exports whole namespaces, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
});
