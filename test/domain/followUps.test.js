import { findStaleApplications, groupRemindersByPeriod } from '../../src/domain/followUps';
import { buildApplication, buildReminder } from '../support/builders';

const NOW = '2027-01-09T10:00:00.000Z';
const THIRTY_DAYS_AGO = '2026-12-10';

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'reminders are grouped by local day in %s',
    timeZone => {
        setTimeZone(timeZone);
        const buildReminderAt = (id, day, hour, state) =>
            buildReminder({ id: 'a' }, { id, state, fireAt: new Date(2027, 0, day, hour).toISOString() });
        const reminders = [
            buildReminderAt('too-old', 1, 23, 'fired'),
            buildReminderAt('missed', 2, 0, 'unscheduled'),
            buildReminderAt('cancelled', 8, 9, 'cancelled'),
            buildReminderAt('this-morning', 9, 8, 'fired'),
            buildReminderAt('tonight', 9, 23, 'scheduled'),
            buildReminderAt('midnight', 10, 0, 'scheduled'),
        ];

        expect(groupRemindersByPeriod(reminders, new Date(2027, 0, 9, 10).toISOString())).toMatchObject({
            today: [{ id: 'tonight' }],
            upcoming: [{ id: 'midnight' }],
            recent: [{ id: 'this-morning' }, { id: 'missed' }],
        });
    },
);

test('an application is stale after 30 days with only a cancelled reminder', () => {
    const application = buildApplication({ dateApplied: THIRTY_DAYS_AGO });

    expect(
        findStaleApplications([application], [buildReminder(application, { state: 'cancelled' })], NOW),
    ).toEqual([application]);
});

test.each([{ dateApplied: '2026-12-11' }, { status: 'interview' }, { archivedReason: 'manual' }])(
    'an application with %p is not stale',
    overrides => {
        expect(
            findStaleApplications(
                [buildApplication({ dateApplied: THIRTY_DAYS_AGO, ...overrides })],
                [],
                NOW,
            ),
        ).toEqual([]);
    },
);

test('an application with a pending reminder is not stale', () => {
    const application = buildApplication({ dateApplied: THIRTY_DAYS_AGO });

    expect(findStaleApplications([application], [buildReminder(application)], NOW)).toEqual([]);
});
