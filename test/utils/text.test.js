import { foldText, formatCount, formatList, getInitials, truncateText } from '../../src/utils/text';

test('truncation does not split a surrogate pair', () => {
    expect(truncateText('ab🎉', 3)).toBe('ab');
});

test('truncation keeps a surrogate pair that ends at the limit', () => {
    expect(truncateText('a🎉b', 3)).toBe('a🎉');
});

test.each([
    ['Société', 'societe'],
    ['STRASSE', 'Straße'],
    ['Łódź', 'lodz'],
    ['İSTANBUL', 'istanbul'],
    ['ΟΔΟΣ', 'οδός'],
    ['Ёлка', 'елка'],
    ['مُهَنْدِس', 'مهندس'],
    ['ＡＢＣ', 'abc'],
])('%p and %p fold to the same text', (first, second) => {
    expect(foldText(first)).toBe(foldText(second));
});

test.each([
    ['か', 'が'],
    ['कम', 'काम'],
])('%p and %p stay different words', (first, second) => {
    expect(foldText(first)).not.toBe(foldText(second));
});

test.each([
    ['Northwind', 'N'],
    ['lumen health group', 'LH'],
    ['Müller & Söhne', 'MS'],
    ['星河 科技', '星'],
    ['🦊 Foxglove', '🦊'],
    ['???', '?'],
])('the initials of %p are %p', (name, expectedInitials) => {
    expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
    [1, '1 day'],
    [7.5, '7.5 days'],
    [3000, '3,000 days'],
])('formats the count %p as %p', (count, expectedText) => {
    expect(formatCount(count, 'day')).toBe(expectedText);
});

test('joins a list with commas and "and"', () => {
    expect(formatList(['a', 'b', 'c'])).toBe('a, b and c');
});
