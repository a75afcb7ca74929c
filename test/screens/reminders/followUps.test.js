import { screen } from '@testing-library/react-native';
import { buildApplication, buildReminder } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { getButton, getTexts, pressButton } from '../../support/userActions';

const application = buildApplication();
const staleApplications = ['Analyst', 'Designer'].map(title =>
    buildApplication({ title, dateApplied: '2026-12-01' }),
);
const todayReminder = buildReminder(application, {
    message: 'Call today',
    fireAt: '2027-01-09T16:00:00.000Z',
});
const upcomingReminder = buildReminder(application);
const pastReminder = buildReminder(application, { state: 'fired', fireAt: '2027-01-07T09:00:00.000Z' });

async function renderFollowUps(documents) {
    await renderApp(documents);
    await pressButton('Follow-ups');
}

test.each([
    ['has a dot for a reminder today', todayReminder, 'A reminder is due today'],
    ['has no dot for a later one', upcomingReminder, undefined],
])('the bell %s', async (_, reminder, expectedValue) => {
    await renderApp({ applications: [application], reminders: [reminder] });

    expect(getButton('Follow-ups').props.accessibilityValue.text).toBe(expectedValue);
});

test('the sections are in order', async () => {
    await renderFollowUps({
        applications: [application, staleApplications[0]],
        reminders: [pastReminder, upcomingReminder, todayReminder],
    });

    expect(screen.getAllByRole('heading').flatMap(getTexts)).toEqual([
        'Follow-ups',
        'Today',
        'Upcoming',
        'Past 7 days',
        'No news for 30 days',
    ]);
});

test('a row opens its application', async () => {
    await renderFollowUps({ applications: [application], reminders: [todayReminder] });

    await pressButton(/Call today/);

    expect(screen.getByRole('heading', { name: application.title })).toBeOnTheScreen();
});

test('a reminder without its application is not shown', async () => {
    await renderFollowUps({ reminders: [todayReminder] });

    expect(screen.getByText('Nothing to follow up')).toBeOnTheScreen();
});

test('adding a reminder takes an application out of "No news"', async () => {
    await renderFollowUps({ applications: staleApplications });

    await pressButton('Add reminder for Analyst at Northwind');
    await pressButton('Save');

    expect(getButton('Archive all 1')).toBeOnTheScreen();
});

test('one application is archived from its row', async () => {
    await renderFollowUps({ applications: staleApplications });

    await pressButton('Archive Analyst at Northwind');

    expect(screen.queryByText('Analyst')).not.toBeOnTheScreen();
});

test('"Archive all" asks once and offers one Undo', async () => {
    await renderFollowUps({ applications: staleApplications });
    await pressButton('Archive all 2');
    await pressButton('Archive');
    expect(screen.getByText('2 archived')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getButton('Archive all 2')).toBeOnTheScreen();
});
