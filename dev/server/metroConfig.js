const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

// The only mapping is the platform itself. Every stand-in is passed to the app by dev/index.js.
function resolveRequest(context, moduleName, platform) {
    const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
    return context.resolveRequest({ ...context, preferNativePlatform: false }, webModuleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
    watchFolders: [projectRoot],
    resolver: {
        platforms: ['web'],
        resolverMainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser'],
        resolveRequest,
    },
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
    transformerPath: require.resolve('./transformWorker'),
});
