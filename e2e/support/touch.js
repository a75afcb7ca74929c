const MOVE_STEP_COUNT = 12;
const STEP_SECONDS = 0.016;
const REST_MS = 200;
const LONG_PRESS_MS = 800;

function waitForFrame(page) {
    return page.evaluate(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

/** Puts a finger on the centre of `locator`, once it has stopped moving. Playwright itself can only tap. */
async function startTouch(locator) {
    const page = locator.page();
    await (await locator.elementHandle()).waitForElementState('stable');
    const box = await locator.boundingBox();
    const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const client = await page.context().newCDPSession(page);
    // Evenly spaced timestamps give the same finger speed on a fast and on a busy machine.
    let timestamp = Date.now() / 1000;
    function dispatchTouch(type, touchPoints) {
        timestamp += STEP_SECONDS;
        return client.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    }

    await dispatchTouch('touchStart', [point]);
    await waitForFrame(page);

    async function moveBy({ x = 0, y = 0 }) {
        for (let step = 0; step < MOVE_STEP_COUNT; step += 1) {
            point.x += x / MOVE_STEP_COUNT;
            point.y += y / MOVE_STEP_COUNT;
            await dispatchTouch('touchMove', [point]);
            await waitForFrame(page);
        }
    }

    // A finger that lifts while moving starts a fling, and Chromium spends the next tap on stopping it.
    async function release() {
        await page.waitForTimeout(REST_MS);
        await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    return { moveBy, release };
}

async function dragBy(locator, distance) {
    const touch = await startTouch(locator);
    await touch.moveBy(distance);
    await touch.release();
}

async function longPress(locator) {
    const touch = await startTouch(locator);
    await locator.page().waitForTimeout(LONG_PRESS_MS);
    await waitForFrame(locator.page());
    await touch.release();
}

module.exports = { dragBy, longPress, startTouch };
