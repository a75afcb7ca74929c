import { screen, within } from '@testing-library/react-native';
import { buildApplication, buildReminder } from '../../support/builders';
import { renderApp, restartApp } from '../../support/renderApp';
import {
    addApplication,
    chooseOption,
    fillField,
    fillNewApplication,
    getButton,
    getRow,
    getRowTitles,
    getTexts,
    openApplication,
    pressButton,
    pressTab,
} from '../../support/userActions';

const developer = buildApplication({ notes: 'Remote\n\n\nwithin Europe' });
const designer = buildApplication({
    title: 'Designer',
    company: 'Société Lumière',
    status: 'interview',
    dateApplied: '2026-12-30',
});
const archivedAnalyst = buildApplication({
    title: 'Analyst',
    status: 'declined',
    archivedReason: 'auto_declined',
});
const applications = [developer, designer, archivedAnalyst];

describe('rows', () => {
    test('a full row shows the fields, collapsed notes and the next reminder', async () => {
        const reminders = [
            buildReminder(developer),
            buildReminder(developer, { fireAt: new Date(2027, 0, 10, 9).toISOString() }),
        ];
        await renderApp({ applications, reminders });

        expect(getTexts(getRow(developer.title))).toEqual([
            'Backend Developer',
            'Applied',
            'Northwind',
            '· 5 Jan',
            'Remote within Europe',
            expect.stringMatching(/^Tomorrow, 0?9:00/),
        ]);
    });

    test('an archived row says why, and leaves out the parts it does not have', async () => {
        await renderApp({ applications, preferences: { lastSegment: 'archived' } });

        expect(getTexts(getRow('Analyst'))).toEqual([
            'Analyst',
            'Declined',
            'Northwind',
            '· 5 Jan',
            'Archived when declined',
        ]);
    });

    test('the bell is crossed out when the reminder cannot alert', async () => {
        await renderApp({ applications, reminders: [buildReminder(developer)], permission: 'denied' });

        expect(within(getRow(developer.title)).UNSAFE_queryAllByProps({ name: 'bell-off' })).not.toEqual([]);
    });

    test.each(['full', 'compact'])('%s rows are grouped under month headers', async listMode => {
        await renderApp({ applications, preferences: { listMode } });

        expect(screen.getAllByRole('heading').flatMap(getTexts)).toEqual([
            'Applications',
            'January 2027',
            'December 2026',
        ]);
    });

    test('one tap switches to compact rows', async () => {
        await renderApp({ applications });

        await pressButton('Compact view');

        expect(getTexts(getRow(developer.title))).toEqual(['Backend Developer', '·', 'Northwind', 'Applied']);
    });

    test('editing one of 3,000 applications renders only its row', async () => {
        await renderApp({
            applications: Array.from({ length: 3000 }, (_, index) =>
                buildApplication({ title: `Job ${index}` }),
            ),
        });
        // A host element gets a new props object each time that its row renders.
        const getRowProps = () =>
            screen.getAllByTestId('application-row', { includeHiddenElements: true }).map(row => row.props);
        await openApplication('Job 2');
        const initialRowProps = getRowProps();

        await pressButton('Edit');
        await fillField('Notes', 'Edited');
        await pressButton('Save');

        const renderedLabels = getRowProps()
            .filter(props => !initialRowProps.includes(props))
            .map(props => props.accessibilityLabel);
        expect(renderedLabels).toEqual([expect.stringMatching(/^Job 2 at/)]);
    });
});

test('the segment and the filter persist across a restart', async () => {
    const device = await renderApp({ applications });
    await pressTab(/^Archived \(/);
    await pressButton('Declined, 1');

    await restartApp(device);

    expect(getButton('Declined, 1')).toBeSelected();
});

describe('search', () => {
    test('matches as the user types, ignoring accents', async () => {
        await renderApp({ applications });

        await fillField('Search', 'societe');

        expect(getRowTitles()).toEqual(['Designer']);
    });

    test('leaves the counts unchanged', async () => {
        await renderApp({ applications });

        await fillField('Search', 'societe');

        expect(getButton('All, 2')).toBeOnTheScreen();
    });

    test('leads to the matches in the other segment', async () => {
        await renderApp({ applications });
        await fillField('Search', 'north');

        await pressButton('1 more in Archived');

        expect(getRowTitles()).toEqual(['Analyst']);
    });

    test('combines with the filter, and has its own empty state', async () => {
        await renderApp({ applications, preferences: { lastStatusFilter: 'interview' } });

        await fillField('Search', 'north');

        expect(screen.getByText('No matches in Active')).toBeOnTheScreen();
    });
});

describe('empty states', () => {
    test('an empty Archived segment says "Nothing archived"', async () => {
        await renderApp({ preferences: { lastSegment: 'archived' } });

        expect(screen.getByText('Nothing archived')).toBeOnTheScreen();
    });

    test('an empty Active segment links to Archived', async () => {
        await renderApp({ applications: [archivedAnalyst] });
        expect(screen.getByText('No active applications')).toBeOnTheScreen();

        await pressButton('View Archived');

        expect(getRowTitles()).toEqual(['Analyst']);
    });

    test('a filter without matches can be cleared', async () => {
        await renderApp({ applications, preferences: { lastStatusFilter: 'offer' } });
        expect(screen.getByText('No applications with status Offer')).toBeOnTheScreen();

        await pressButton('Clear filter');

        expect(getRowTitles()).toHaveLength(2);
    });
});

describe('a new application', () => {
    test('is shown despite the segment, filter and search that would hide it', async () => {
        await renderApp({
            applications,
            preferences: { lastSegment: 'archived', lastStatusFilter: 'declined' },
        });
        await fillField('Search', 'analyst');

        await addApplication('Zookeeper', 'City Zoo');

        expect(getRowTitles()).toContain('Zookeeper');
    });

    test('keeps a filter and search that match it', async () => {
        await renderApp({ applications, preferences: { lastStatusFilter: 'applied' } });
        await fillField('Search', 'zoo');

        await addApplication('Zookeeper', 'City Zoo');

        expect(getButton('Applied, 2')).toBeSelected();
        expect(getRowTitles()).toEqual(['Zookeeper']);
    });

    test('that is declined is shown under Archived, with a toast', async () => {
        await renderApp();
        await fillNewApplication('Zookeeper', 'City Zoo');
        await chooseOption('Status', 'Declined');

        await pressButton('Save');

        expect(getRowTitles()).toEqual(['Zookeeper']);
        expect(screen.getByText('Added to Archived')).toBeOnTheScreen();
    });
});
