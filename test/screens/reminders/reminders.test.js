import { screen } from '@testing-library/react-native';
import { buildApplication, buildReminder } from '../../support/builders';
import { DAY_MS, MINUTE_MS } from '../../support/clock';
import { advanceTime, renderApp, setAppState } from '../../support/renderApp';
import { fillField, getTexts, openApplication, pickDateTime, pressButton } from '../../support/userActions';

const application = buildApplication();
const YESTERDAY = '2027-01-08T09:00:00.000Z';

async function renderDetail(reminderOverrides, deviceOptions) {
    const reminders = reminderOverrides.map(overrides => buildReminder(application, overrides));
    const device = await renderApp({ applications: [application], reminders, ...deviceOptions });
    await openApplication(application.title);
    return device;
}

async function addDefaultReminder() {
    await pressButton('Add reminder');
    await pressButton('Save');
}

describe('the reminder sheet', () => {
    test('asks for permission and schedules one week ahead in two taps', async () => {
        const { system } = await renderDetail([], { permission: 'undetermined' });

        await addDefaultReminder();

        expect(system.getPendingNotifications()).toMatchObject([{ fireAt: '2027-01-16T09:00:00.000Z' }]);
    });

    test.each([
        ['Tomorrow', '10'],
        ['3 days', '12'],
        ['2 weeks', '23'],
    ])('keeps the day of the preset %p when a time is chosen', async (preset, day) => {
        const { system } = await renderDetail([]);
        await pressButton('Add reminder');

        await pressButton(preset);
        await pickDateTime('Time', new Date(2027, 0, 9, 14, 30));
        await pressButton('Save');

        expect(system.getPendingNotifications()).toMatchObject([{ fireAt: `2027-01-${day}T14:30:00.000Z` }]);
    });

    test('rejects a time that has passed', async () => {
        await renderDetail([]);
        await pressButton('Add reminder');

        await pickDateTime('Date', new Date());
        await pressButton('Save');

        expect(screen.getByText('Choose a time at least one minute from now')).toBeOnTheScreen();
    });

    test('edits a reminder', async () => {
        const { system } = await renderDetail([{}]);

        await pressButton(/Chase the recruiter/);
        await fillField('Message', 'Send the portfolio');
        await pressButton('Save');

        expect(system.getPendingNotifications()).toMatchObject([{ body: 'Send the portfolio' }]);
    });

    test('deletes a reminder', async () => {
        await renderDetail([{}]);

        await pressButton(/Chase the recruiter/);
        await pressButton('Delete reminder');
        await pressButton('Delete');

        expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
    });

    test('accepts a reminder for an archived application', async () => {
        const device = await renderDetail([]);
        await pressButton('Archive');

        await addDefaultReminder();

        expect(device.getPendingIds()).toHaveLength(1);
    });
});

describe('reminder states', () => {
    test('are listed as pending, Past, Missed, Cancelled', async () => {
        await renderDetail([
            { state: 'cancelled' },
            { state: 'unscheduled', fireAt: YESTERDAY },
            { state: 'fired', fireAt: YESTERDAY },
            {},
        ]);

        expect(screen.getAllByTestId('reminder-row').map(row => getTexts(row)[2])).toEqual([
            undefined,
            'Past',
            'Missed',
            'Cancelled',
        ]);
    });

    test('become Past while the app stays open', async () => {
        const device = await renderDetail([{ fireAt: '2027-01-09T10:02:00.000Z' }]);

        await advanceTime(2 * MINUTE_MS);

        expect(screen.getByText('Past')).toBeOnTheScreen();
        expect(await device.readStored('reminders')).toMatchObject([{ state: 'fired' }]);
    });

    test('read "Today" after midnight passes while the app is open', async () => {
        await renderDetail([{}], { now: new Date(2027, 0, 11, 23, 59) });

        await advanceTime(MINUTE_MS);

        expect(screen.getByTestId('reminder-row')).toHaveTextContent(/Today, /);
    });

    test('read "Tomorrow" when the app returns two days later', async () => {
        await renderDetail([{}]);

        jest.setSystemTime(Date.now() + 2 * DAY_MS);
        await setAppState('active');

        expect(screen.getByTestId('reminder-row')).toHaveTextContent(/Tomorrow, /);
    });
});

describe('banners', () => {
    test('revoked permission offers the system settings', async () => {
        const { system } = await renderDetail([{}]);
        system.setPermission('denied');
        await setAppState('active');

        await pressButton('Open Settings');

        expect(system.getOpenedSettings()).toEqual(['notifications']);
    });

    test('permission granted later schedules an Unscheduled reminder on foreground', async () => {
        const device = await renderDetail([{}], { permission: 'denied' });
        expect(screen.getByText('Unscheduled')).toBeOnTheScreen();

        device.system.setPermission('granted');
        await setAppState('active');

        expect(screen.queryByText('Unscheduled')).not.toBeOnTheScreen();
        expect(device.getPendingIds()).toHaveLength(1);
    });

    test('an unanswered permission prompt can be opened again', async () => {
        const device = await renderDetail([{}], { permission: 'undetermined' });

        await pressButton('Allow notifications');

        expect(device.getPendingIds()).toHaveLength(1);
    });

    test('a scheduling error can be tried again', async () => {
        const device = await renderDetail([]);
        device.system.setSchedulingFailing(true);
        await addDefaultReminder();
        device.system.setSchedulingFailing(false);

        await pressButton('Try again');

        expect(device.getPendingIds()).toHaveLength(1);
    });

    test('inexact alarms offer their system setting', async () => {
        const { system } = await renderDetail([{}]);
        system.setExactAlarmsAllowed(false);
        await setAppState('active');

        await pressButton('Allow exact alarms');

        expect(system.getOpenedSettings()).toEqual(['alarms']);
    });
});
