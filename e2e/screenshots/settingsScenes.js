const { chooseFile, getFixturePath } = require('../support/app');
const { startTouch } = require('../support/touch');
const { createTextFile, fillField, openTab, pressButton } = require('./sceneSteps');

const GERMAN_FILE = createTextFile(
    'bewerbungen.csv',
    'Firma;Stelle;Datum\nNordlicht;Entwicklerin;25.11.2026',
);
const OVERLONG_FILE = createTextFile(
    'job-search.csv',
    `Employer,Position,Applied on\nNorthwind,Backend Developer,2027-01-07\nCobalt,${'Engineer '.repeat(20)},2027-01-04`,
);

async function liftFirstLink(page) {
    const touch = await startTouch(page.getByTestId('drag-handle').first());
    await touch.moveBy({ y: 90 });
}

const openCvTab = openTab('CV');
const openSettings = pressButton('Settings');
const restoreFile = file => page => chooseFile(page, 'Restore a backup', file);
const importFile = file => page => chooseFile(page, 'Import from a spreadsheet', file);
const importFixture = name => importFile(getFixturePath(`spreadsheets/${name}.csv`));
const scrollToText = text => page => page.getByText(text).scrollIntoViewIfNeeded();
const holdFileChooser = page => page.on('filechooser', () => {});

module.exports = {
    cv: { steps: [openCvTab, pressButton('Copy GitHub')] },
    'cv-empty': { parameters: { data: 'empty' }, steps: [openCvTab] },
    'cv-read-failed': { parameters: { failRead: 'cvLinks' }, steps: [openCvTab] },
    'cv-dragging': { steps: [openCvTab, liftFirstLink] },
    'cv-menu': { steps: [openCvTab, pressButton('More for GitHub')] },
    'cv-delete-dialog': { steps: [openCvTab, pressButton('More for GitHub'), pressButton('Delete')] },
    'cv-form-duplicate': {
        steps: [openCvTab, pressButton('Add link'), fillField('URL', 'github.com/example')],
    },
    'cv-form-invalid': {
        steps: [openCvTab, pressButton('Add link'), fillField('URL', 'not a link'), pressButton('Save')],
    },
    settings: { steps: [openSettings] },
    'settings-delete-dialog': {
        steps: [openSettings, pressButton('Delete all data'), fillField('Type DELETE to confirm', 'DELETE')],
    },
    'settings-progress-dialog': { steps: [openSettings, holdFileChooser, pressButton('Restore a backup')] },
    'restore-dialog': { steps: [openSettings, restoreFile(getFixturePath('version1/backup.json'))] },
    'restore-refused': {
        steps: [
            openSettings,
            restoreFile(createTextFile('backup.json', '{"format":"offerbound-backup","sch')),
        ],
    },
    import: { steps: [openSettings, importFixture('saved-rows')] },
    'import-skipped-rows': {
        steps: [openSettings, importFixture('incomplete-rows'), scrollToText('Not recognised')],
    },
    'import-date-question': { steps: [openSettings, importFixture('ambiguous-dates')] },
    'import-shortened-and-duplicate': { steps: [openSettings, importFile(OVERLONG_FILE)] },
    'import-unmatched-columns': { steps: [openSettings, importFile(GERMAN_FILE)] },
    'import-column-sheet': { steps: [openSettings, importFile(GERMAN_FILE), pressButton(/^Job title/)] },
    'import-status-sheet': { steps: [openSettings, importFixture('linkedin'), pressButton(/^No status/)] },
    'import-refused': { steps: [openSettings, importFixture('windows-1252')] },
};
