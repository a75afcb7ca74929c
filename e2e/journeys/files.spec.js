const {
    chooseFile,
    deleteAllData,
    downloadFile,
    getButton,
    getFixturePath,
    getRow,
    launchApp,
    readStoredRecords,
    tapButton,
    waitForSheetToClose,
} = require('../support/app');
const { expect, test } = require('../support/test');

async function readFieldValues(page) {
    const applications = await readStoredRecords(page, 'applications');
    const fieldNames = ['title', 'company', 'dateApplied', 'status', 'postingUrl', 'notes', 'archivedReason'];
    return applications.map(application => JSON.stringify(application, fieldNames)).sort();
}

test('a saved backup restores the applications after Delete all data', async ({ page }) => {
    await launchApp(page, { data: 'sample' });
    const applications = await readStoredRecords(page, 'applications');
    await tapButton(page, 'Settings');
    const backupPath = await downloadFile(page, /Save a backup/);
    await deleteAllData(page);

    await tapButton(page, 'Settings');
    await chooseFile(page, 'Restore a backup', backupPath);
    await tapButton(page, 'Restore');

    await expect(page.getByText('Backup restored')).toBeVisible();
    expect(await readStoredRecords(page, 'applications')).toEqual(applications);
});

test('an export imports into an empty app with the same field values', async ({ page }) => {
    await launchApp(page, { data: 'sample' });
    const fieldValues = await readFieldValues(page);
    await tapButton(page, 'Settings');
    const spreadsheetPath = await downloadFile(page, 'Export to a spreadsheet');
    await deleteAllData(page);

    await chooseFile(page, 'Import from a spreadsheet', spreadsheetPath);
    await tapButton(page, 'Import 33 applications');

    await expect(page.getByText('33 applications imported')).toBeVisible();
    expect(await readFieldValues(page)).toEqual(fieldValues);
});

test('a file with ambiguous dates imports once the order is chosen', async ({ page }) => {
    await launchApp(page, {});
    await chooseFile(page, 'Import from a spreadsheet', getFixturePath('spreadsheets/ambiguous-dates.csv'));
    await expect(getButton(page, 'Choose a date order first')).toBeDisabled();

    await page.getByRole('radio', { name: '3 Apr 2026' }).tap();
    await tapButton(page, 'Import 2 applications');

    await expect(getRow(page, 'Mobile Developer at Tandem, Applied, applied 3 Apr 2026')).toBeVisible();
});

test('a status word can be mapped to another status', async ({ page }) => {
    await launchApp(page, {});
    await chooseFile(page, 'Import from a spreadsheet', getFixturePath('spreadsheets/incomplete-rows.csv'));

    await tapButton(page, /^on hold/);
    await page.getByRole('radio', { name: 'Interview' }).tap();
    await waitForSheetToClose(page);
    await tapButton(page, 'Import 2 applications');

    await expect(getRow(page, 'Platform Engineer at Harbor Bank, Interview')).toBeVisible();
});
