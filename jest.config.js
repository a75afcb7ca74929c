const UNTRANSPILED_PACKAGES = [
    'react-native[^/]*',
    '@react-native[^/]*',
    '@react-navigation',
    '@shopify/flash-list',
    '@reduxjs',
    '@exodus/bytes',
    'immer',
    'react-redux',
    'standard-navigation',
];

function createProject(platform, testPathIgnorePatterns = []) {
    return {
        displayName: platform,
        preset: '@react-native/jest-preset',
        haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
        resolver: 'react-native-reanimated/jest/resolver',
        testEnvironment: '<rootDir>/test/support/environment.js',
        testMatch: ['<rootDir>/test/**/*.test.js'],
        testPathIgnorePatterns,
        transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
        setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
        setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    };
}

// These directories test code that imports nothing from React Native, so one platform covers them.
const PLATFORM_INDEPENDENT_TESTS = ['<rootDir>/test/(domain|native|repository|store|theme|utils)/'];

module.exports = {
    projects: [createProject('ios'), createProject('android', PLATFORM_INDEPENDENT_TESTS)],
    testTimeout: 120_000,
};
