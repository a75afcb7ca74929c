import {
    combineDateAndTime,
    getDefaultMessage,
    getDisplayState,
    getPresetFireAt,
} from '../../src/domain/reminders';
import { buildApplication, buildReminder } from '../support/builders';

const NOW = '2027-01-09T10:00:00.000Z';
const FUTURE = '2027-01-10T10:00:00.000Z';

test('the default message names the title and the company', () => {
    expect(getDefaultMessage({ title: 'QA', company: 'Orchard' })).toBe('Follow up: QA at Orchard');
});

test('a long default message is cut before a surrogate pair', () => {
    const title = 'a'.repeat(120);

    expect(getDefaultMessage({ title, company: '🎉'.repeat(60) })).toBe(
        `Follow up: ${title} at ${'🎉'.repeat(32)}`,
    );
});

test.each([
    ['America/Los_Angeles', '2027-03-10', '2027-03-17T16:00:00.000Z'],
    ['Pacific/Auckland', '2027-03-31', '2027-04-06T21:00:00.000Z'],
])('a preset is at 09:00 local time across a DST change in %s', (timeZone, today, expectedFireAt) => {
    setTimeZone(timeZone);

    expect(getPresetFireAt(today, 7)).toBe(expectedFireAt);
});

test('choosing a time keeps the date and drops the seconds', () => {
    expect(combineDateAndTime(new Date(2027, 0, 16, 9), new Date(2027, 0, 9, 14, 30, 45))).toBe(
        '2027-01-16T14:30:00.000Z',
    );
});

test.each([
    ['scheduled', FUTURE, 'granted', [], 'pending'],
    ['unscheduled', FUTURE, 'granted', [], 'pending'],
    ['unscheduled', FUTURE, 'granted', ['id'], 'unscheduled'],
    ['unscheduled', FUTURE, 'denied', [], 'unscheduled'],
    ['unscheduled', NOW, 'granted', [], 'missed'],
    ['scheduled', NOW, 'granted', [], 'past'],
    ['fired', NOW, 'denied', [], 'past'],
    ['cancelled', FUTURE, 'granted', [], 'cancelled'],
])(
    'state %p at %p with permission %p and failed ids %p displays as %p',
    (state, fireAt, permission, failedReminderIds, expectedState) => {
        const reminder = buildReminder(buildApplication(), { id: 'id', state, fireAt });

        expect(getDisplayState(reminder, { permission, failedReminderIds }, NOW)).toBe(expectedState);
    },
);
