module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: ['react-native-worklets/plugin'],
    env: {
        // Rewrites Paper imports so that unused components stay out of release bundles.
        production: { plugins: ['react-native-paper/babel'] },
    },
};
