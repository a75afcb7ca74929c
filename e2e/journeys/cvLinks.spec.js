const {
    failNextWrite,
    launchApp,
    readStoredRecords,
    restartWithRecords,
    tapTab,
    waitForLayout,
} = require('../support/app');
const { expect, test } = require('../support/test');
const { dragBy, longPress, startTouch } = require('../support/touch');

const SAMPLE_LABELS = ['GitHub', 'LinkedIn', 'Portfolio', 'Conference talk'];
const ROW_HEIGHT = 66;

function getDisplayedLabels(page) {
    return page
        .getByRole('link')
        .evaluateAll(links =>
            links
                .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
                .map(link => link.ariaLabel.split(',')[0]),
        );
}

async function getStoredPositions(page) {
    return Object.fromEntries(
        (await readStoredRecords(page, 'cvLinks')).map(link => [link.label, link.position]),
    );
}

async function openFirstHandle(page) {
    await tapTab(page, 'CV');
    await waitForLayout(page);
    return page.getByTestId('drag-handle').first();
}

test.beforeEach(({ page }) => launchApp(page, { data: 'sample' }));

test('a long press copies the URL', async ({ page }) => {
    await tapTab(page, 'CV');

    await longPress(page.getByRole('link', { name: 'LinkedIn' }));

    await expect(page.getByText('Link copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('https://linkedin.com/in/example');
});

test('neighbours make room during a drag', async ({ page }) => {
    const touch = await startTouch(await openFirstHandle(page));
    const neighbour = page.getByRole('link', { name: 'LinkedIn' });
    const { y } = await neighbour.boundingBox();

    await touch.moveBy({ y: ROW_HEIGHT * 1.3 });

    await expect.poll(async () => (await neighbour.boundingBox()).y).toBeLessThanOrEqual(y - ROW_HEIGHT);
});

test('a drag stores the new order, numbered from 0', async ({ page }) => {
    await dragBy(await openFirstHandle(page), { y: ROW_HEIGHT * 2.3 });

    await expect
        .poll(() => getStoredPositions(page))
        .toEqual({ LinkedIn: 0, Portfolio: 1, GitHub: 2, 'Conference talk': 3 });
});

test('a failed write restores the order', async ({ page }) => {
    await failNextWrite(page);

    await dragBy(await openFirstHandle(page), { y: ROW_HEIGHT * 2.3 });

    await expect(page.getByText("Couldn't save, try again")).toBeVisible();
    await expect.poll(() => getDisplayedLabels(page)).toEqual(SAMPLE_LABELS);
});

test('a long list scrolls while a link is held at its edge', async ({ page }) => {
    await restartWithRecords(page, 'cvLinks', ([link]) =>
        Array.from({ length: 16 }, (_, position) => ({
            ...link,
            id: `link-${position}`,
            label: `Link ${position}`,
            position,
        })),
    );
    const touch = await startTouch(await openFirstHandle(page));

    await touch.moveBy({ y: 600 });
    await touch.moveBy({ y: 60 });

    await expect(page.getByRole('link', { name: 'Link 15' })).toBeInViewport();
});
