import { act, screen } from '@testing-library/react-native';
import { buildApplication, buildReminder } from '../../support/builders';
import { launchApp, renderApp, restartApp, waitUntilIdle } from '../../support/renderApp';
import {
    fillNewApplication,
    getRow,
    getRowTitles,
    performAction,
    pressButton,
    pressTab,
} from '../../support/userActions';

const application = buildApplication();
const reminder = buildReminder(application);

async function renderWithNotification() {
    const device = await renderApp({ applications: [application], reminders: [reminder] });
    device.system.fireNotification(reminder.id);
    return device;
}

async function tapNotification(device) {
    act(() => device.system.tapNotification(reminder.id));
    await waitUntilIdle();
}

async function launchFromNotification(device) {
    screen.unmount();
    device.system.tapNotification(reminder.id);
    await launchApp(device);
}

function queryDetailHeading() {
    return screen.queryByRole('heading', { name: application.title });
}

test.each([
    ['the CV tab', () => pressTab('CV')],
    ['Settings', () => pressButton('Settings')],
])('a tap from %s opens the detail above the list', async (_, openScreen) => {
    const device = await renderWithNotification();
    await openScreen();

    await tapNotification(device);
    expect(queryDetailHeading()).toBeOnTheScreen();
    await pressButton('Back');

    expect(getRowTitles()).toEqual([application.title]);
});

test('a tap that starts the app opens the detail', async () => {
    await launchFromNotification(await renderWithNotification());

    expect(queryDetailHeading()).toBeOnTheScreen();
});

test('a tap is not handled again on the next launch', async () => {
    const device = await renderWithNotification();
    await launchFromNotification(device);

    await restartApp(device);

    expect(queryDetailHeading()).not.toBeOnTheScreen();
});

test('a tap for a deleted application shows the list and says so', async () => {
    const device = await renderWithNotification();
    await performAction(getRow(application.title), 'Delete');
    await pressButton('Delete');
    await pressButton('Settings');

    await tapNotification(device);

    expect(screen.getByText('No applications yet')).toBeOnTheScreen();
    expect(screen.getByText('Application no longer exists')).toBeOnTheScreen();
});

test('a tap after a failed read does not claim that the application is gone', async () => {
    const device = await renderWithNotification();
    device.backend.failNextRead('applications');

    await launchFromNotification(device);

    expect(screen.queryByText('Application no longer exists')).not.toBeOnTheScreen();
});

test('with a changed form open, the detail opens after the discard confirmation', async () => {
    const device = await renderWithNotification();
    await fillNewApplication('Designer', '');

    await tapNotification(device);
    await pressButton('Discard');

    expect(queryDetailHeading()).toBeOnTheScreen();
});
