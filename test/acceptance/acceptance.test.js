import { act, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildApplication, buildReminder } from '../support/builders';
import { MINUTE_MS } from '../support/clock';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/renderApp';
import {
    addApplication,
    chooseOption,
    fillField,
    getButton,
    getRow,
    getRowTitles,
    getTexts,
    openApplication,
    performAction,
    pickDateTime,
    pressButton,
    pressElement,
    pressRadio,
    pressTab,
} from '../support/userActions';

const TITLE = 'Backend Developer';

function getSegmentLabels() {
    return screen.getAllByText(/\(\d+\)$/).flatMap(text => text.children);
}

test('1. First launch', async () => {
    await renderApp();

    expect(screen.getByText('No applications yet')).toBeOnTheScreen();
    expect(getSegmentLabels()).toEqual(['Active (0)', 'Archived (0)']);
});

test('2. Create an application', async () => {
    await renderApp();

    await addApplication(TITLE, 'Northwind');

    expect(getRowTitles()).toEqual([TITLE]);
    expect(getSegmentLabels()).toEqual(['Active (1)', 'Archived (0)']);
    expect(getButton('Applied, 1')).toBeOnTheScreen();
});

test('3. Title validation', async () => {
    const device = await renderApp();

    await addApplication('   ', 'Northwind');

    expect(screen.getByText('Enter a job title')).toBeOnTheScreen();
    expect(await device.readStored('applications')).toEqual([]);
});

test('4. Auto-archive on decline', async () => {
    await renderApp({ applications: [buildApplication({ status: 'interview' })] });

    await openApplication(TITLE);
    await pressButton('Edit');
    await chooseOption('Status', 'Declined');
    await pressButton('Save');
    await pressButton('Back');
    await pressTab(/^Archived \(/);

    expect(getSegmentLabels()).toEqual(['Active (0)', 'Archived (1)']);
    expect(getRowTitles()).toEqual([TITLE]);
});

test('5. Un-decline', async () => {
    const device = await renderApp({
        applications: [buildApplication({ status: 'declined', archivedReason: 'auto_declined' })],
    });

    await pressTab(/^Archived \(/);
    await openApplication(TITLE);
    await pressRadio('Offer');
    await pressButton('Back');

    expect(getSegmentLabels()).toEqual(['Active (1)', 'Archived (0)']);
    expect(await device.readStored('applications')).toMatchObject([
        { status: 'offer', archivedReason: null },
    ]);
});

test('6. Manual archive', async () => {
    const application = buildApplication();
    const device = await renderApp({ applications: [application], reminders: [buildReminder(application)] });

    await performAction(getRow(TITLE), 'Archive');
    await pressTab('Archived (1)');
    await openApplication(TITLE);

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(device.getPendingIds()).toEqual([]);
});

test('7. Status filter', async () => {
    await renderApp({
        applications: [
            buildApplication(),
            buildApplication(),
            buildApplication({ title: 'Designer', status: 'interview' }),
        ],
    });

    await pressButton('Interview, 1');

    expect(getRowTitles()).toEqual(['Designer']);
    expect(getButton('Interview, 1')).toBeSelected();
    expect(getButton('Applied, 2')).not.toBeSelected();
});

test('8. Display mode', async () => {
    const titles = ['Analyst', 'Designer', 'Engineer'];
    const device = await renderApp({
        applications: titles.map(title => buildApplication({ title, notes: 'Remote' })),
    });

    await pressButton('Settings');
    await pressRadio('Compact');
    await restartApp(device);

    titles.forEach(title => {
        expect(getTexts(getRow(title))).toEqual([title, '·', 'Northwind', 'Applied']);
        expect(within(getRow(title)).getByText(title)).toHaveProp('numberOfLines', 1);
    });
});

test('9. Reminder fires', async () => {
    const { system } = await renderApp({ applications: [buildApplication()] });
    await openApplication(TITLE);
    await pressButton('Add reminder');
    await pickDateTime('Date', new Date());
    await pickDateTime('Time', new Date(Date.now() + 2 * MINUTE_MS));
    await pressButton('Save');
    await pressButton('Back');

    await setAppState('background');
    await advanceTime(2 * MINUTE_MS);
    system.fireDueNotifications();
    const [notification] = system.getDisplayedNotifications();
    act(() => system.tapNotification(notification.id));
    await setAppState('active');

    expect(notification.body).toBe('Follow up: Backend Developer at Northwind');
    expect(screen.getByRole('heading', { name: TITLE })).toBeOnTheScreen();
});

test('10. Permission denied', async () => {
    const device = await renderApp({ applications: [buildApplication()], permission: 'denied' });

    await openApplication(TITLE);
    await pressButton('Add reminder');
    await pressButton('Save');

    expect(await device.readStored('reminders')).toMatchObject([{ state: 'unscheduled' }]);
    expect(getButton('Open Settings')).toBeOnTheScreen();
});

test('11. CV link', async () => {
    const device = await renderApp();

    await pressTab('CV');
    await pressButton('Add link');
    await chooseOption('Type', 'Portfolio');
    await fillField('URL', 'example-portfolio.dev');
    await pressButton('Save');
    await pressElement(screen.getByRole('link'));

    expect(await device.readStored('cvLinks')).toMatchObject([
        { type: 'portfolio', url: 'https://example-portfolio.dev' },
    ]);
    expect(Linking.openURL).toHaveBeenCalledWith('https://example-portfolio.dev');
});

test('12. Offline', async () => {
    const failRequest = jest.fn(() => {
        throw new Error('Network request failed');
    });
    Object.assign(global, { fetch: failRequest, XMLHttpRequest: failRequest, WebSocket: failRequest });
    await renderApp();

    await addApplication(TITLE, 'Northwind');
    await openApplication(TITLE);
    await pressButton('Edit');
    await fillField('Job title', 'Designer');
    await pressButton('Save');
    await pressButton('Back');
    await performAction(getRow('Designer'), 'Delete');
    await pressButton('Delete');

    expect(screen.getByText('No applications yet')).toBeOnTheScreen();
    expect(failRequest).not.toHaveBeenCalled();
});
