import { getStatusKey, recognizeStatus } from '../../../src/domain/csv/statusWords';

const CELLS_BY_MAPPING = [
    ['applied', ['', 'N/A', 'APPLIED', 'Under review', 'Awaiting response', 'No response yet']],
    ['interview', ['Phone screen', 'SCREENING', '2nd interview', 'Final round', 'Interview accepted', 'OA']],
    ['offer', ['Accepted!', 'Offer 🎉', 'Hired', 'Negotiating']],
    [
        'declined',
        [
            'Rejection :(',
            'Not Selected',
            'not_accepted',
            'No offer',
            'Offer declined',
            'Rejected after interview',
            'Unsuccessful',
        ],
    ],
    ['archived', ['ghosted', 'No-Response', 'Withdrawn', 'Position closed', 'Not interested']],
    [
        'skipped',
        ['Saved', 'To apply', 'Not applied', 'not yet applied', "Didn't apply", 'Wishlist', 'Planned'],
    ],
    [null, ['on hold', 'Abgelehnt', '❌', 'Not interviewed']],
];

test.each([
    ["Wasn't offered", 'declined'],
    ["Won't be moving forward", 'declined'],
    ['Hired internally', 'declined'],
    ['Offered to another candidate', 'declined'],
    ['Rejected, no feedback yet', 'declined'],
    ['Interviewed, no offer yet', 'interview'],
    ["Haven't heard back yet", 'applied'],
    ['Not rejected', 'applied'],
    ['Assessment not submitted', 'interview'],
    ['Take-home to submit', 'interview'],
    ['Screened out', 'declined'],
    ['Not selected, no feedback yet', 'declined'],
    ['Hired (internal transfer)', 'offer'],
    ['Applied on site', 'applied'],
    ["Didn't hear back", 'archived'],
    ['Accepted another offer', 'archived'],
    ['To be submitted', 'skipped'],
    ["Haven't applied yet", 'skipped'],
    ["Didn't interview", null],
])('the phrase %p maps to %p despite its other keywords', (cell, expectedMapping) => {
    expect(recognizeStatus(getStatusKey(cell))).toBe(expectedMapping);
});

test('only the start of a long cell is matched', () => {
    expect(recognizeStatus(`${'text '.repeat(100)}rejected`)).toBeNull();
});

describe.each(CELLS_BY_MAPPING)('the mapping %p', (expectedMapping, cells) => {
    test.each(cells)('is recognised in %p', cell => {
        expect(recognizeStatus(getStatusKey(cell))).toBe(expectedMapping);
    });
});
