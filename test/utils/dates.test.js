import { formatDaysAgo, formatFieldDate, formatShortDate, formatTimestamp } from '../../src/utils/dateLabels';
import {
    addCalendarDays,
    countDaysBetween,
    isCalendarDate,
    parseCalendarDate,
    toCalendarDate,
} from '../../src/utils/dates';

describe.each([
    { timeZone: 'America/Los_Angeles', beforeDst: '2027-03-13', afterDst: '2027-03-15' },
    { timeZone: 'Pacific/Auckland', beforeDst: '2027-04-03', afterDst: '2027-04-05' },
])('in $timeZone', ({ timeZone, beforeDst, afterDst }) => {
    beforeEach(() => setTimeZone(timeZone));

    test.each([0, 23])('hour %p of the last day of a month is on that day', hour => {
        expect(toCalendarDate(new Date(2027, 0, 31, hour, 30))).toBe('2027-01-31');
    });

    test('a calendar date is displayed as its own day', () => {
        expect(formatShortDate(parseCalendarDate('2027-02-01'), '2027-02-10')).toBe('1 Feb');
    });

    test('days are added across a DST change', () => {
        expect(addCalendarDays(beforeDst, 2)).toBe(afterDst);
    });

    test('days are counted across a DST change', () => {
        expect(countDaysBetween(beforeDst, afterDst)).toBe(2);
    });

    test('a time just after local midnight is tomorrow', () => {
        expect(formatTimestamp(new Date(2027, 1, 1, 0, 5).toISOString(), '2027-01-31')).toMatch(
            /^Tomorrow, /,
        );
    });
});

test.each([
    ['America/Los_Angeles', '2027-01-09'],
    ['Pacific/Auckland', '2027-01-10'],
])('noon UTC on 9 January in %s is on %s', (timeZone, expectedDate) => {
    setTimeZone(timeZone);

    expect(toCalendarDate('2027-01-09T12:00:00.000Z')).toBe(expectedDate);
});

test.each(['2027-02-29', '2027-13-01', '2027-1-9', '2027-01-09T00:00:00Z'])(
    '%p is not a calendar date',
    text => {
        expect(isCalendarDate(text)).toBe(false);
    },
);

test('a date in another year shows its year', () => {
    expect(formatShortDate(new Date(2026, 11, 9), '2027-01-09')).toBe('9 Dec 2026');
});

test.each([
    [9, 'Today, 9 Jan'],
    [16, 'Sat 16 Jan'],
])('a field shows day %p as %p', (day, expectedText) => {
    expect(formatFieldDate(new Date(2027, 0, day), '2027-01-09')).toBe(expectedText);
});

test.each([
    ['2027-01-08', 'yesterday'],
    ['2026-12-09', '31 days ago'],
    ['2027-01-12', 'on 12 Jan'],
])('%p is described as %p', (date, expectedText) => {
    expect(formatDaysAgo(date, '2027-01-09')).toBe(expectedText);
});

test.each([
    ['en-GB', /^16:05$/],
    ['en-US', /^4:05\sPM$/],
])('times follow the default locale %p', (locale, expectedPattern) => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(
        (locales = locale, options) => new DateTimeFormat(locales, options),
    );

    jest.isolateModules(() => {
        const { formatTime } = require('../../src/utils/dateLabels');
        expect(formatTime(new Date(2027, 0, 9, 16, 5))).toMatch(expectedPattern);
    });
});
