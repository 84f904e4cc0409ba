const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// The browser preview. It maps one name, the renderer's, and swaps nothing of the app's.
module.exports = mergeConfig(getDefaultConfig(path.dirname(__dirname)), {
  reporter: { update() {} },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: {
    assetRegistryPath: 'react-native-web/asset-registry',
    // Modules load on first use: the charts would otherwise demand a native gradient at import.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
});
