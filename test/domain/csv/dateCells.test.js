import fc from 'fast-check';
import {
    chooseCandidate,
    detectDateOrder,
    isAmbiguous,
    parseDateCandidates,
} from '../../../src/domain/csv/dateCells';
import { isCalendarDate } from '../../../src/utils/dates';
import { createTextArbitrary, getRunParameters } from '../../support/arbitraries';

test.each([
    '2026-09-14',
    '2026/9/14',
    '2026.09.14',
    '20260914',
    '2026年9月14日',
    '2026-09-14T23:59:00.000Z',
    '2026-09-14 00:05:00 +13:00',
    '14/09/2026',
    '14.9.26',
    '9-14-2026',
    '9/14/26, 11:39 PM',
    '14 Sep 2026',
    '14-SEPT-26',
    'Sep. 14, 2026',
    'Monday, September 14th, 2026 at 9am',
    '14th of September 2026',
    '46279',
])('reads %p as 14 September 2026', cell => {
    expect(chooseCandidate(parseDateCandidates(cell), null)).toBe('2026-09-14');
});

test.each(['8/82026', '31/02/2026', '13/13/2026', '14 Sep', 'Sep 2026', '1/2/3', 'last week', '14 Foo 2026'])(
    'cannot read %p',
    cell => {
        expect(chooseCandidate(parseDateCandidates(cell), 'dayFirst')).toBeNull();
    },
);

test.each([
    ['03/04/2026', true],
    ['04/04/2026', false],
    ['2026-03-04', false],
    ['3 Apr 26', false],
])('the ambiguity of %p is %p', (cell, expected) => {
    expect(isAmbiguous(parseDateCandidates(cell))).toBe(expected);
});

test.each([
    [['03/04/2026', '25/04/2026'], 'dayFirst'],
    [['03/04/2026', '04/25/2026'], 'monthFirst'],
    [['03/04/2026', '2026-04-25', '25 Apr 2026'], null],
    [['25/04/2026', '04/25/2026'], null],
])('the dates %p prove the order %p', (cells, expectedOrder) => {
    expect(detectDateOrder(cells.map(parseDateCandidates))).toBe(expectedOrder);
});

test('any cell gives calendar dates or null', () => {
    const fragments = ['2026', '31', '02', '1', '0', '/', '-', '.', ' ', 'Feb', 'may', 'T', ':', 'pm'];
    fc.assert(
        fc.property(fc.oneof(createTextArbitrary(fragments, 7), fc.string({ unit: 'binary' })), cell =>
            Object.values(parseDateCandidates(cell)).every(
                candidate => candidate === null || isCalendarDate(candidate),
            ),
        ),
        getRunParameters(3000),
    );
});
