const { failNextWrite, getRow, restartWithRecords } = require('../support/app');
const { loadLongText } = require('../support/longText');
const { fillField, foregroundApp, openFirstApplication, openTab, pressButton } = require('./sceneSteps');

function loadEveryReminderState(page) {
    return restartWithRecords(page, 'reminders', ([pending, past]) => [
        pending,
        past,
        { ...past, id: 'missed', state: 'unscheduled', message: 'Send the take-home task' },
        { ...pending, id: 'cancelled', state: 'cancelled', message: 'Ask for feedback' },
    ]);
}

function fireFirstNotification(page) {
    return page.evaluate(() =>
        window.preview.system.fireNotification(window.preview.system.getPendingNotifications()[0].id),
    );
}

const scrollToDetails = page => page.getByText('Updated').scrollIntoViewIfNeeded();
const failScheduling = page => page.evaluate(() => window.preview.system.setSchedulingFailing(true));
const denyExactAlarms = page => page.evaluate(() => window.preview.system.setExactAlarmsAllowed(false));

module.exports = {
    detail: { steps: [openFirstApplication] },
    'detail-reminder-states': { steps: [loadEveryReminderState, openFirstApplication, scrollToDetails] },
    'detail-notifications-denied': { parameters: { permission: 'denied' }, steps: [openFirstApplication] },
    'detail-scheduling-failed': { steps: [failScheduling, foregroundApp, openFirstApplication] },
    'detail-archived': {
        steps: [
            openTab('Archived'),
            page => getRow(page, 'Cloud Engineer').getByText('Cloud Engineer').tap(),
        ],
    },
    'detail-long-text': { steps: [loadLongText, openFirstApplication] },
    'detail-undo-toast': {
        steps: [openFirstApplication, page => page.getByRole('radio', { name: 'Declined' }).tap()],
    },
    'detail-delete-dialog': { steps: [openFirstApplication, pressButton('Delete')] },
    'form-new': { steps: [pressButton('Add application')] },
    'form-invalid': {
        parameters: { data: 'empty' },
        steps: [pressButton('Add application'), fillField('Company', 'Northwind'), pressButton('Save')],
    },
    'form-suggestions': {
        steps: [
            pressButton('Add application'),
            fillField('Company', 'Northwind'),
            fillField('Job title', 'Back'),
        ],
    },
    'form-write-failed': {
        steps: [
            openFirstApplication,
            pressButton('Edit'),
            fillField('Job title', 'Senior Backend Developer'),
            failNextWrite,
            pressButton('Save'),
        ],
    },
    'form-discard-dialog': {
        steps: [pressButton('Add application'), fillField('Job title', 'Designer'), pressButton('Cancel')],
    },
    'reminder-new': { steps: [openFirstApplication, pressButton('Add reminder')] },
    'reminder-invalid': {
        steps: [openFirstApplication, pressButton(/Confirm the time slot/), pressButton('Save')],
    },
    'reminder-delete-dialog': {
        steps: [openFirstApplication, pressButton(/Prepare for/), pressButton('Delete reminder')],
    },
    'reminder-notification': { steps: [pressButton('Follow-ups'), fireFirstNotification] },
    'follow-ups': { steps: [pressButton('Follow-ups')] },
    'follow-ups-empty': { parameters: { data: 'empty' }, steps: [pressButton('Follow-ups')] },
    'follow-ups-permission-not-set': {
        parameters: { permission: 'undetermined' },
        steps: [pressButton('Follow-ups')],
    },
    'follow-ups-inexact-alarms': { steps: [denyExactAlarms, foregroundApp, pressButton('Follow-ups')] },
    'follow-ups-archive-dialog': {
        steps: [
            page => restartWithRecords(page, 'reminders', () => []),
            pressButton('Follow-ups'),
            pressButton(/Archive all/),
        ],
    },
    insights: { steps: [pressButton('Insights')] },
    ...Object.fromEntries(
        ['empty', 1, 30, 3000].map(data => [
            `insights-${data}`,
            { parameters: { data }, steps: [pressButton('Insights')] },
        ]),
    ),
};
