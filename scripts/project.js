const { spawnSync } = require('node:child_process');
const path = require('node:path');

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const REACT_NATIVE_DIRECTORY = path.dirname(require.resolve('react-native/package.json'));

/** Runs `executable` in the project directory and returns its stdout. Throws with its output on failure. */
function runCommand(executable, commandArguments) {
    const { error, status, stdout, stderr } = spawnSync(executable, commandArguments, {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
    });
    if (error) {
        throw error;
    }
    if (status !== 0) {
        const command = [executable, ...commandArguments].join(' ');
        throw new Error(`Command "${command}" exited with status ${status}\n${stdout}${stderr}`);
    }
    return stdout;
}

/** Runs the script at `scriptPath`, relative to the react-native package. */
function runReactNativeScript(scriptPath, scriptArguments) {
    return runCommand(process.execPath, [path.join(REACT_NATIVE_DIRECTORY, scriptPath), ...scriptArguments]);
}

/** Prints `message` and makes the process fail once the remaining checks have run. */
function reportFailure(message) {
    console.error(message);
    process.exitCode = 1;
}

module.exports = {
    BUILD_DIRECTORY,
    PLATFORMS,
    PROJECT_DIRECTORY,
    REACT_NATIVE_DIRECTORY,
    reportFailure,
    runCommand,
    runReactNativeScript,
};
