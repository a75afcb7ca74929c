const { failNextWrite, getRow, restartWithRecords, restartWithStoredText } = require('../support/app');
const { loadLongText } = require('../support/longText');
const { dragBy, longPress } = require('../support/touch');
const { fillField, openTab, pressButton } = require('./sceneSteps');

const swipeRow = page => dragBy(getRow(page, 'Backend Developer at Northwind'), { x: -140 });

async function selectRows(page) {
    await longPress(getRow(page, 'Product Engineer'));
    await getRow(page, 'Platform Engineer').tap();
}

const searchFor = query => fillField('Search', query);
const openArchived = openTab('Archived');

module.exports = {
    'list-full': {},
    'list-compact': { steps: [pressButton('Compact view')] },
    'list-3000': { parameters: { data: 3000 } },
    'list-swiped': { steps: [swipeRow] },
    'list-compact-swiped': { steps: [pressButton('Compact view'), swipeRow] },
    'list-selection': { steps: [selectRows] },
    'list-compact-selection': { steps: [pressButton('Compact view'), selectRows] },
    'list-delete-dialog': { steps: [selectRows, pressButton('Delete')] },
    'list-archived': { steps: [openArchived] },
    'list-undo-toast': { steps: [swipeRow, pressButton('Archive')] },
    'list-write-failed': { steps: [swipeRow, failNextWrite, pressButton('Archive')] },
    'list-status-sheet': {
        steps: [page => getRow(page, 'Product Engineer').getByTestId('status-chip').tap()],
    },
    'list-search': { steps: [searchFor('northwind')] },
    'list-long-text': { steps: [loadLongText] },
    'list-compact-long-text': { steps: [loadLongText, pressButton('Compact view')] },
    'list-large-text': { parameters: { data: 3000, fontScale: 1.3 }, steps: [loadLongText] },
    'list-compact-large-text': {
        parameters: { fontScale: 1.3 },
        steps: [loadLongText, pressButton('Compact view')],
    },
    'empty-first-launch': { parameters: { data: 'empty' } },
    'empty-archived': { parameters: { data: 'empty' }, steps: [openArchived] },
    'empty-active': {
        steps: [
            page =>
                restartWithRecords(page, 'applications', records =>
                    records.filter(record => record.archived),
                ),
        ],
    },
    'empty-filter': { steps: [pressButton('Declined, 0')] },
    'empty-search': { steps: [searchFor('quillon')] },
    'storage-read-failed': { parameters: { failRead: 'applications' } },
    'storage-reminders-failed': { parameters: { failRead: 'reminders' } },
    'storage-corrupt': {
        steps: [page => restartWithStoredText(page, 'applications', '{"schemaVersion":1,"da')],
    },
    'storage-newer-version': {
        steps: [page => restartWithStoredText(page, 'applications', '{"schemaVersion":2}')],
    },
    'storage-newer-links': { steps: [page => restartWithStoredText(page, 'cvLinks', '{"schemaVersion":2}')] },
};
