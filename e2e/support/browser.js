const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const PHONE_CONTEXT = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
};

function findChromium() {
    const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
    );
    const executablePath =
        process.env.CHROMIUM_PATH ?? candidatePaths.find(candidate => fs.existsSync(candidate));
    if (!executablePath) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
    }
    return executablePath;
}

module.exports = { PHONE_CONTEXT, findChromium };
