const { readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache does not notice a change in Babel's settings.
  cacheVersion: readFileSync(require.resolve('./babel.config.js'), 'utf8'),
  transformer: {
    // Each module loads on first use, and not at launch.
    getTransformOptions: async () => ({
      transform: {
        experimentalImportSupport: true,
        inlineRequires: true,
        // Without 'react-native', each of whose parts is a module too.
        nonInlinedRequires: ['react', 'react/jsx-runtime', 'react/compiler-runtime'],
      },
    }),
  },
});

module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
});
