import { screen } from '@testing-library/react-native';
import { buildApplication, buildReminder } from '../../support/builders';
import { advanceTime, renderApp } from '../../support/renderApp';
import {
    fillField,
    getButton,
    getRow,
    getRowTitles,
    longPressElement,
    performAction,
    pressAndroidBack,
    pressButton,
    pressElement,
    pressRadio,
    pressTab,
    testOnAndroid,
} from '../../support/userActions';

const analyst = buildApplication({ title: 'Analyst' });
const applications = [
    analyst,
    buildApplication({ title: 'Designer' }),
    buildApplication({ title: 'Engineer', status: 'interview' }),
    buildApplication({ title: 'Writer', archivedReason: 'manual' }),
];
const reminders = [buildReminder(analyst), buildReminder(analyst)];
const ACTIVE_TITLES = ['Analyst', 'Designer', 'Engineer'];

async function selectAllRows() {
    await pressButton('Select');
    await pressButton('Select all');
}

describe.each(['full', 'compact'])('a %s row', listMode => {
    const renderList = lastSegment =>
        renderApp({ applications, reminders, preferences: { listMode, lastSegment } });

    test('is archived with a toast that counts the cancelled reminders', async () => {
        await renderList();

        await performAction(getRow('Analyst'), 'Archive');

        expect(screen.getByText('Archived. 2 reminders cancelled')).toBeOnTheScreen();
    });

    test('is unarchived with a toast', async () => {
        await renderList('archived');

        await performAction(getRow('Writer'), 'Unarchive');

        expect(screen.getByText('Moved to Active')).toBeOnTheScreen();
    });

    test('stays when its deletion is not confirmed', async () => {
        await renderList();

        await performAction(getRow('Analyst'), 'Delete');
        await pressButton('Cancel');

        expect(getRowTitles()).toEqual(ACTIVE_TITLES);
    });

    test('changes status through the status sheet', async () => {
        await renderList();

        await performAction(getRow('Analyst'), 'Change status');
        await pressRadio('Offer');

        expect(getRow('Analyst')).toHaveAccessibleName(/, Offer,/);
    });

    test('starts a selection from its accessibility action', async () => {
        await renderList();

        await performAction(getRow('Analyst'), 'Select');

        expect(getRow('Analyst')).toBeSelected();
    });
});

test('the Undo toast goes away on its own', async () => {
    await renderApp({ applications });
    await performAction(getRow('Analyst'), 'Archive');

    await advanceTime(10_000);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

describe('selection', () => {
    test('starts with a long press, and taps extend it', async () => {
        await renderApp({ applications });

        await longPressElement(getRow('Analyst'));
        await pressElement(getRow('Designer'));

        expect(screen.getByText('2 selected')).toBeOnTheScreen();
    });

    test('has its actions disabled while it is empty', async () => {
        await renderApp({ applications });

        await pressButton('Select');

        expect(getButton('Delete')).toBeDisabled();
    });

    test('of all rows takes only those that match the filter', async () => {
        await renderApp({ applications, preferences: { lastStatusFilter: 'applied' } });

        await selectAllRows();

        expect(screen.getByText('2 selected')).toBeOnTheScreen();
    });

    test('is archived and restored by one Undo', async () => {
        await renderApp({ applications });
        await selectAllRows();
        await pressButton('Archive');
        expect(getRowTitles()).toEqual([]);

        await pressButton('Undo');

        expect(getRowTitles()).toEqual(ACTIVE_TITLES);
    });

    test('is unarchived from the Archived segment', async () => {
        await renderApp({ applications, preferences: { lastSegment: 'archived' } });
        await selectAllRows();

        await pressButton('Unarchive');

        expect(screen.getByText('Active (4)')).toBeOnTheScreen();
    });

    test('takes one status', async () => {
        await renderApp({ applications });
        await selectAllRows();

        await pressButton('Status');
        await pressRadio('Offer');

        expect(getButton('Offer, 3')).toBeOnTheScreen();
    });

    test.each([
        ['search', () => fillField('Search', 'engineer'), ['Analyst', 'Designer', 'Writer']],
        ['filter', () => pressButton('Interview, 1'), ['Analyst', 'Designer', 'Writer']],
        ['segment', () => pressTab(/^Archived \(/).then(() => pressElement(getRow('Writer'))), ACTIVE_TITLES],
    ])('does not delete the records that the %s hides', async (_, hideRecords, expectedTitles) => {
        const device = await renderApp({ applications });
        await selectAllRows();
        await hideRecords();

        await pressButton('Delete');
        await pressButton('Delete');

        expect((await device.readStored('applications')).map(({ title }) => title)).toEqual(expectedTitles);
    });

    test('stays, with its rows and reminders, after a failed write', async () => {
        const device = await renderApp({ applications, reminders });
        await selectAllRows();
        device.backend.failNextWrite();

        await pressButton('Archive');

        expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
        expect(screen.getByText('3 selected')).toBeOnTheScreen();
        expect(device.getPendingIds()).toHaveLength(2);
    });

    testOnAndroid('ends with Android Back', async () => {
        await renderApp({ applications });
        await selectAllRows();

        await pressAndroidBack();

        expect(getButton('Select')).toBeOnTheScreen();
    });
});
