const metroWorker = require('metro-transform-worker');

// Metro's inlining of `Platform.select` prefers a `native` key to `default`, which is wrong in a browser.
module.exports = {
    ...metroWorker,
    transform: (config, projectRoot, fileName, source, options) =>
        metroWorker.transform(config, projectRoot, fileName, source, { ...options, inlinePlatform: false }),
};
