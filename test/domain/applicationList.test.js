import { createListItems, getEmptyStateName, searchApplications } from '../../src/domain/applicationList';
import { buildApplication } from '../support/builders';

describe('search', () => {
    const applications = [
        buildApplication({
            id: 'french',
            title: 'Développeur',
            company: 'Société Lumière',
            notes: 'Remote (C++)',
        }),
        buildApplication({ id: 'chinese', title: '后端工程师', company: '星河科技', notes: 'remote' }),
        buildApplication({ id: 'russian', title: 'Разработчик', company: 'Север' }),
    ];

    test.each([
        ['  ', ['french', 'chinese', 'russian']],
        ['REMOTE', ['french', 'chinese']],
        ['remote lumiere developp', ['french']],
        ['remote север', []],
        ['工程', ['chinese']],
        ['РАЗРАБ', ['russian']],
        ['(c++', ['french']],
    ])('%p matches %p', (query, expectedIds) => {
        expect(searchApplications(applications, query).map(({ id }) => id)).toEqual(expectedIds);
    });
});

test('list items group rows under a header per month', () => {
    const applications = ['2027-01-05', '2027-01-01', '2026-01-31'].map(dateApplied =>
        buildApplication({ dateApplied }),
    );

    expect(createListItems(applications)).toMatchObject([
        { type: 'header', month: '2027-01', rowCount: 2 },
        { type: 'row', isFirst: true, isLast: false },
        { type: 'row', isFirst: false, isLast: true },
        { type: 'header', month: '2026-01', rowCount: 1 },
        { type: 'row', isFirst: true, isLast: true },
    ]);
});

test.each([
    ['not_loaded', 'read_failed', 'archived', 0, 0, 'x'],
    ['no_archived', 'loaded', 'archived', 0, 0, 'x'],
    ['no_applications', 'loaded', 'active', 0, 0, 'x'],
    ['no_active', 'loaded', 'active', 0, 1, 'x'],
    ['no_search_match', 'loaded', 'active', 1, 1, 'x'],
    ['no_filter_match', 'loaded', 'active', 1, 1, ' '],
])(
    'the empty state %p wins over the later ones',
    (expectedName, loadStatus, segment, active, archived, query) => {
        expect(getEmptyStateName({ loadStatus, segment, segmentCounts: { active, archived }, query })).toBe(
            expectedName,
        );
    },
);
