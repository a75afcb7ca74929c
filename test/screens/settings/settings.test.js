import { screen } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { buildApplication, buildCvLink, buildReminder } from '../../support/builders';
import { renderApp, setAppState } from '../../support/renderApp';
import { fillField, getButton, pressButton, testOnAndroid, testOnIos } from '../../support/userActions';

async function renderSettings(deviceOptions) {
    const device = await renderApp(deviceOptions);
    await pressButton('Settings');
    return device;
}

test("the app's name and version are shown", async () => {
    await renderSettings();

    expect(screen.getByText(`Offerbound ${version}`)).toBeOnTheScreen();
});

test('the privacy line is shown', async () => {
    await renderSettings();

    expect(screen.getByText('Everything stays on this phone. No account, no tracking.')).toBeOnTheScreen();
});

describe('notifications', () => {
    test('"Not set" prompts for permission', async () => {
        await renderSettings({ permission: 'undetermined' });

        await pressButton(/Not set/);

        expect(getButton(/Notifications/)).toHaveTextContent(/Allowed/);
    });

    test('a decided permission opens the system settings', async () => {
        const { system } = await renderSettings({ permission: 'denied' });

        await pressButton(/Notifications/);

        expect(system.getOpenedSettings()).toEqual(['notifications']);
    });

    test('system settings that cannot be opened are reported', async () => {
        const { scheduler } = await renderSettings();
        jest.spyOn(scheduler, 'openSettings').mockRejectedValue(new Error('No activity'));

        await pressButton(/Notifications/);

        expect(screen.getByText("Couldn't open your phone's settings")).toBeOnTheScreen();
    });

    test('the status is refreshed on foreground', async () => {
        const { system } = await renderSettings();

        system.setPermission('denied');
        await setAppState('active');

        expect(getButton(/Notifications/)).toHaveTextContent(/Off/);
    });

    testOnAndroid('exact alarms open their system setting', async () => {
        const { system } = await renderSettings();

        await pressButton(/Exact alarms/);

        expect(system.getOpenedSettings()).toEqual(['alarms']);
    });

    testOnIos('exact alarms are not mentioned', async () => {
        await renderSettings();

        expect(screen.queryByText('Exact alarms')).not.toBeOnTheScreen();
    });
});

describe('Delete all data', () => {
    const application = buildApplication();
    const reminders = [buildReminder(application), buildReminder(application)];

    async function renderDeleteDialog() {
        const device = await renderSettings({
            applications: [application],
            reminders,
            cvLinks: [buildCvLink(), { id: 'invalid' }],
            preferences: { lastSegment: 'archived' },
        });
        await pressButton('Delete all data');
        return device;
    }

    async function confirmDelete() {
        await fillField('Type DELETE to confirm', 'delete');
        await pressButton('Delete all');
    }

    test('counts what will go', async () => {
        await renderDeleteDialog();

        expect(screen.getByText(/1 application, 2 reminders and 1 link/)).toBeOnTheScreen();
    });

    test('is disabled until the word is typed', async () => {
        await renderDeleteDialog();

        await fillField('Type DELETE to confirm', 'DELET');

        expect(getButton('Delete all')).toBeDisabled();
    });

    test('leaves no stored row, notification or temporary file', async () => {
        const { rows, system, files } = await renderDeleteDialog();
        system.fireNotification(reminders[0].id);

        await confirmDelete();

        expect([
            ...rows.keys(),
            ...system.getPendingNotifications(),
            ...system.getDisplayedNotifications(),
        ]).toEqual([]);
        expect(files.hasTemporaryFiles).toBe(false);
    });

    test('returns to the first-launch screen', async () => {
        await renderDeleteDialog();

        await confirmDelete();

        expect(screen.getByText('No applications yet')).toBeOnTheScreen();
        expect(screen.queryByText(/damaged/)).not.toBeOnTheScreen();
    });

    test('reports notifications that it could not remove', async () => {
        const { scheduler } = await renderDeleteDialog();
        jest.spyOn(scheduler, 'cancelAllNotifications').mockRejectedValue(new Error('Unavailable'));

        await confirmDelete();

        expect(screen.getByText(/some notifications or temporary files remain/)).toBeOnTheScreen();
    });

    test('reports a failure', async () => {
        const { backend } = await renderDeleteDialog();
        backend.failNextWrite();

        await confirmDelete();

        expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    });
});
