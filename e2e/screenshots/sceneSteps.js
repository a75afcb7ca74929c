const { getField, getRows, tapButton, tapTab } = require('../support/app');

// A step is a function of the page. These three create one.
const pressButton = name => page => tapButton(page, name);
const openTab = name => page => tapTab(page, name);
const fillField = (label, text) => page => getField(page, label).fill(text);

function openFirstApplication(page) {
    return getRows(page)
        .first()
        .tap({ position: { x: 30, y: 24 } });
}

function foregroundApp(page) {
    return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function createTextFile(name, text) {
    return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

module.exports = {
    createTextFile,
    fillField,
    foregroundApp,
    openFirstApplication,
    openTab,
    pressButton,
};
