const { test: baseTest, expect } = require('@playwright/test');

/** Fails any test in which the page prints a warning, throws, or requests a file from another origin. */
const test = baseTest.extend({
    allowsConsoleErrors: [false, { option: true }],
    page: async ({ page, baseURL, allowsConsoleErrors }, runTest) => {
        const consoleMessages = [];
        const externalRequests = [];
        page.on('console', message => {
            if (['warning', 'error'].includes(message.type())) {
                consoleMessages.push(message.text());
            }
        });
        page.on('pageerror', error => consoleMessages.push(error.stack));
        page.on('request', request => {
            if (new URL(request.url()).origin !== baseURL && !request.url().startsWith('data:')) {
                externalRequests.push(request.url());
            }
        });

        await runTest(page);

        expect(externalRequests).toEqual([]);
        if (!allowsConsoleErrors) {
            expect(consoleMessages).toEqual([]);
        }
    },
});

module.exports = { test, expect };
