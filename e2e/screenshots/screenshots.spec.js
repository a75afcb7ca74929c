const { launchApp } = require('../support/app');
const { expect, test } = require('../support/test');
const { openFirstApplication } = require('./sceneSteps');

// A scene is `{ parameters, steps }`: how the preview is launched, and what is done before the picture.
const SCENES = {
    ...require('./listScenes'),
    ...require('./applicationScenes'),
    ...require('./settingsScenes'),
};
const MAIN_SCENE_NAMES = [
    'list-full',
    'detail',
    'form-new',
    'follow-ups',
    'insights',
    'cv',
    'settings',
    'settings-delete-dialog',
];

const DEVICES = [
    { viewport: { width: 390, height: 844 }, frame: 'bars', sceneNames: Object.keys(SCENES) },
    { viewport: { width: 320, height: 568 }, frame: 'none', sceneNames: Object.keys(SCENES) },
    { viewport: { width: 844, height: 390 }, frame: 'none', sceneNames: MAIN_SCENE_NAMES },
    { viewport: { width: 820, height: 1180 }, frame: 'none', sceneNames: MAIN_SCENE_NAMES },
];

const SCENE_TIME = new Date(2027, 0, 9, 9, 41);
const ANIMATION_TIMEOUT_MS = 400;

async function captureThemes(page, sceneName) {
    const { width, height } = page.viewportSize();
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.evaluate(
            () => new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 100))),
        );
        await page.screenshot({
            path: `build/screenshots/${width}x${height}-${colorScheme}/${sceneName}.png`,
        });
    }
}

DEVICES.forEach(({ viewport, frame, sceneNames }) => {
    test.describe(`${viewport.width}x${viewport.height}`, () => {
        test.use({ viewport });
        test.beforeEach(({ page }) => page.clock.setSystemTime(SCENE_TIME));

        sceneNames.forEach(sceneName => {
            test(sceneName, async ({ page }) => {
                const { parameters, steps = [] } = SCENES[sceneName];
                await launchApp(page, { data: 'sample', frame, ...parameters });
                for (const runStep of steps) {
                    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
                    await runStep(page);
                }
                await captureThemes(page, sceneName);
            });
        });

        test('loading', async ({ page }) => {
            // A request that never succeeds keeps the app waiting for its documents.
            await page.addInitScript(() => {
                IDBObjectStore.prototype.get = () => ({});
            });
            await page.goto(`/?frame=${frame}`);
            await expect(page.getByLabel('Loading')).toBeVisible();
            await captureThemes(page, 'loading');
        });

        test.describe(() => {
            test.use({ allowsConsoleErrors: true });
            test('error-boundary', async ({ page }) => {
                await launchApp(page, { data: 'sample', frame });
                await page.evaluate(() => {
                    // The detail screen needs this method, so it throws while it renders.
                    Object.getPrototypeOf(new Date()).getMinutes = null;
                });
                await openFirstApplication(page);
                await captureThemes(page, 'error-boundary');
            });
        });
    });
});
