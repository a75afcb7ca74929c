import { computeInsights } from '../../src/domain/insights';
import { buildApplication } from '../support/builders';

const TODAY = '2027-01-09';

function buildWithHistory(dateApplied, initialStatus, ...changes) {
    const statusHistory = [[initialStatus, `${dateApplied}T12:00`], ...changes].map(([status, time]) => ({
        status,
        changedAt: `${time}:00.000Z`,
    }));
    return buildApplication({ dateApplied, status: statusHistory.at(-1).status, statusHistory });
}

// Waits in Los Angeles: 2, 10, 4 and 20 days. Each reply falls one day later in Auckland.
const APPLICATIONS = [
    buildWithHistory('2027-01-04', 'applied'),
    buildWithHistory('2027-01-03', 'applied'),
    buildWithHistory(
        '2026-12-29',
        'applied',
        ['interview', '2027-01-01T03:00'],
        ['declined', '2027-01-06T20:00'],
    ),
    buildWithHistory('2026-12-28', 'applied', ['declined', '2027-01-07T20:00']),
    buildWithHistory('2026-12-27', 'interview', ['offer', '2027-01-08T20:00']),
    buildWithHistory(
        '2026-11-16',
        'applied',
        ['interview', '2026-11-20T20:00'],
        ['applied', '2026-11-21T20:00'],
    ),
    buildWithHistory('2026-11-15', 'applied', ['declined', '2026-12-05T20:00']),
];

describe.each([
    ['America/Los_Angeles', 7],
    ['Pacific/Auckland', 8],
])('in %s', (timeZone, expectedWaitDays) => {
    beforeEach(() => setTimeZone(timeZone));

    test('five of seven applications heard back', () => {
        expect(computeInsights(APPLICATIONS, TODAY)).toMatchObject({ totalCount: 7, heardBackPercent: 71 });
    });

    test('the typical wait is the median of the local waits', () => {
        expect(computeInsights(APPLICATIONS, TODAY).medianWaitDays).toBe(expectedWaitDays);
    });

    test('weeks run from Monday, across the year boundary', () => {
        expect(computeInsights(APPLICATIONS, TODAY).weeks).toEqual([
            { startDate: '2026-11-16', count: 1 },
            { startDate: '2026-11-23', count: 0 },
            { startDate: '2026-11-30', count: 0 },
            { startDate: '2026-12-07', count: 0 },
            { startDate: '2026-12-14', count: 0 },
            { startDate: '2026-12-21', count: 1 },
            { startDate: '2026-12-28', count: 3 },
            { startDate: '2027-01-04', count: 1 },
        ]);
    });

    test('stages count every application that ever reached them', () => {
        expect(computeInsights(APPLICATIONS, TODAY).stages).toEqual([
            { status: 'applied', count: 7, percent: 100 },
            { status: 'interview', count: 3, percent: 43 },
            { status: 'offer', count: 1, percent: 14 },
            { status: 'declined', count: 3, percent: 43 },
        ]);
    });
});

test('an offer with no recorded interview has reached the interview stage', () => {
    expect(computeInsights([buildWithHistory(TODAY, 'offer')], TODAY).stages[1]).toMatchObject({
        status: 'interview',
        count: 1,
    });
});

test('a reply before the date applied is a wait of zero days', () => {
    expect(
        computeInsights([buildWithHistory('2027-01-10', 'applied', ['declined', '2027-01-09T12:00'])], TODAY)
            .medianWaitDays,
    ).toBe(0);
});

test('figures without data are null', () => {
    expect(computeInsights([], TODAY)).toMatchObject({ heardBackPercent: null, medianWaitDays: null });
});
