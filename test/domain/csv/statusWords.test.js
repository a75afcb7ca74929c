import { getStatusKey, recognizeStatus } from '../../../src/domain/csv/statusWords';

const CELLS_BY_MAPPING = [
    ['applied', ['', 'N/A', 'APPLIED', 'Under review', 'Awaiting response', 'No response yet']],
    ['interview', ['Phone screen', 'SCREENING', '2nd interview', 'Final round', 'Interview accepted']],
    ['offer', ['Accepted!', 'Offer 🎉', 'Hired']],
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
    ['skipped', ['Saved', 'To apply', 'Not applied', 'not yet applied', "Didn't apply", 'Wishlist']],
    [null, ['on hold', 'Abgelehnt', '❌', 'Not interviewed']],
];

describe.each(CELLS_BY_MAPPING)('the mapping %p', (expectedMapping, cells) => {
    test.each(cells)('is recognised in %p', cell => {
        expect(recognizeStatus(getStatusKey(cell))).toBe(expectedMapping);
    });
});
