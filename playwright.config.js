const { defineConfig } = require('@playwright/test');
const { PHONE_CONTEXT, findChromium } = require('./e2e/support/browser');

// Not the port of `npm run dev`, so that both can run at once.
const port = process.env.E2E_PORT ?? '8090';

// Journeys use the development build, which prints React's warnings. Screenshots use the faster one.
const isProduction = process.argv.includes('--project=screenshots');

module.exports = defineConfig({
    outputDir: 'build/e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        ...PHONE_CONTEXT,
        baseURL: `http://127.0.0.1:${port}`,
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromium() },
    },
    projects: [
        { name: 'journeys', testDir: 'e2e/journeys' },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    ],
    webServer: {
        command: `node dev/server/serve.js ${isProduction ? '--production' : ''}`,
        env: { PORT: port },
        wait: { stdout: /Preview ready/ },
        timeout: 600_000,
    },
});
