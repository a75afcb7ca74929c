const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');
const {
    BUILD_DIRECTORY,
    PLATFORMS,
    PROJECT_DIRECTORY,
    reportFailure,
    runReactNativeScript,
} = require('./project');

function readDependency(name) {
    const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
    const { codegenConfig } = JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
    const isNative = fs
        .readdirSync(directory)
        .some(entry => entry === 'android' || entry.endsWith('.podspec'));
    return { name, isNative, codegenName: codegenConfig?.name };
}

function checkAutolinking(platform, nativeDependencies, cliConfig) {
    nativeDependencies
        .filter(({ name }) => !cliConfig.dependencies[name]?.platforms[platform])
        .forEach(({ name }) => reportFailure(`react-native config does not list ${name} for ${platform}`));
}

function checkCodegen(platform, codegenDependencies) {
    const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
    fs.rmSync(outputDirectory, { recursive: true, force: true });
    runReactNativeScript('scripts/generate-codegen-artifacts.js', [
        `--path=${PROJECT_DIRECTORY}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
    ]);
    const generatedPaths = fs.readdirSync(outputDirectory, { recursive: true });
    codegenDependencies
        .filter(
            ({ codegenName }) => !generatedPaths.some(generatedPath => generatedPath.includes(codegenName)),
        )
        .forEach(({ name }) => reportFailure(`Codegen produced no ${platform} output for ${name}`));
}

function checkNativeModules() {
    const nativeDependencies = Object.keys(dependencies)
        .filter(name => name !== 'react-native')
        .map(readDependency)
        .filter(({ isNative }) => isNative);
    const codegenDependencies = nativeDependencies.filter(({ codegenName }) => codegenName);
    const cliConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));
    for (const platform of PLATFORMS) {
        checkAutolinking(platform, nativeDependencies, cliConfig);
        checkCodegen(platform, codegenDependencies);
        console.log(
            `${platform}: checked autolinking of ${nativeDependencies.length} libraries` +
                ` and codegen of ${codegenDependencies.length}`,
        );
    }
}

checkNativeModules();
