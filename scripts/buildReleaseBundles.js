const fs = require('node:fs');
const path = require('node:path');
const {
    BUILD_DIRECTORY,
    PLATFORMS,
    PROJECT_DIRECTORY,
    REACT_NATIVE_DIRECTORY,
    reportFailure,
    runCommand,
    runReactNativeScript,
} = require('./project');

const MAX_BUNDLE_BYTE_COUNT = 3_200_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];
const HERMESC_PATHS = {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount) {
    return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform) {
    const bundlePath = path.join(BUILD_DIRECTORY, `${platform}.bundle`);
    runReactNativeScript('cli.js', [
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=true',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
    ]);
    return bundlePath;
}

function compileBytecode(bundlePath) {
    const bytecodePath = `${bundlePath}.hbc`;
    const hermescPath = require.resolve(`hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`, {
        paths: [REACT_NATIVE_DIRECTORY],
    });
    runCommand(hermescPath, [
        '-emit-binary',
        '-O',
        '-w',
        '-max-diagnostic-width=80',
        '-out',
        bytecodePath,
        bundlePath,
    ]);
    return bytecodePath;
}

function checkSources(bundlePath) {
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
    sources
        .map(source => path.relative(PROJECT_DIRECTORY, path.resolve(PROJECT_DIRECTORY, source)))
        .filter(source => DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]))
        .forEach(source => reportFailure(`${bundlePath} contains the development file ${source}`));
}

function checkSize(bundlePath) {
    const byteCount = fs.statSync(bundlePath).size;
    if (byteCount > MAX_BUNDLE_BYTE_COUNT) {
        reportFailure(`${bundlePath} has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}`);
    }
}

fs.mkdirSync(BUILD_DIRECTORY, { recursive: true });
for (const platform of PLATFORMS) {
    const bundlePath = buildBundle(platform);
    const bytecodePath = compileBytecode(bundlePath);
    const bundleSize = formatMegabytes(fs.statSync(bundlePath).size);
    const bytecodeSize = formatMegabytes(fs.statSync(bytecodePath).size);
    console.log(`${platform}: ${bundleSize} of minified JavaScript, ${bytecodeSize} of Hermes bytecode`);
    checkSources(bundlePath);
    checkSize(bundlePath);
}
