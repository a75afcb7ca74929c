import { createValueIndex, findLatestApplication, getSuggestions } from '../../src/domain/suggestions';
import { buildApplication } from '../support/builders';

function indexTitles(titles) {
    return createValueIndex(
        titles.map(title => buildApplication({ title })),
        'title',
    );
}

test('an empty input gets the three most used values, ties going to the latest', () => {
    expect(getSuggestions(indexTitles(['A', 'B', 'C', 'C', 'D', 'D', 'D']), '')).toEqual(['D', 'C', 'A']);
});

test('spellings of one value count together, under the latest spelling', () => {
    expect(getSuggestions(indexTitles(['QA', 'Data Engineer', 'data  engineer']), '')).toEqual([
        'Data Engineer',
        'QA',
    ]);
});

test('values that start with the input come before values that contain it', () => {
    expect(
        getSuggestions(indexTitles(['Senior Backend', 'Senior Backend', 'Backend', 'QA']), 'back'),
    ).toEqual(['Backend', 'Senior Backend']);
});

test.each([
    ['Müller & Söhne', ' muller&SOHNE'],
    ['星河科技', '星河 科技'],
    ['Север', 'СЕВЕР'],
])('the company %p is found by %p', (company, input) => {
    const applications = [buildApplication({ company }), buildApplication({ company })];

    expect(findLatestApplication(createValueIndex(applications, 'company'), input)).toBe(applications[0]);
});

test.each([
    ['Northwind', 'North'],
    ['星河科技', '月光科技'],
])('the company %p is not found by %p', (company, input) => {
    expect(
        findLatestApplication(createValueIndex([buildApplication({ company })], 'company'), input),
    ).toBeUndefined();
});
