import fc from 'fast-check';
import { URL_IN_TEXT_PATTERN, getDisplayHost, isSameUrl, normalizeUrl } from '../../src/utils/urls';
import { createTextArbitrary, getRunParameters } from '../support/arbitraries';

test.each([
    ['example-portfolio.dev', 'https://example-portfolio.dev'],
    ['  HTTP://Example.com/Path ', 'http://Example.com/Path'],
    ['localhost:3000', 'https://localhost:3000'],
    ['example.com:8080/a?b=c#d', 'https://example.com:8080/a?b=c#d'],
    ['https://medium.com/@name', 'https://medium.com/@name'],
    ['müller.example/stellen', 'https://müller.example/stellen'],
])('normalizes %p to %p', (input, expectedUrl) => {
    expect(normalizeUrl(input)).toBe(expectedUrl);
});

test.each([
    '',
    'not a url',
    'intranet',
    'https://',
    'https://.com',
    'a..b',
    'javascript:alert(1)',
    'JavaScript://example.com',
    'mailto:jobs@example.com',
    'file:///etc/hosts',
    'ftp://example.com',
    'jobs@example.com',
    'https://user:secret@example.com',
    'example.com/a b',
    'exam\u200Bple.com',
])('rejects %p', input => {
    expect(normalizeUrl(input)).toBeNull();
});

test('any input gives null or an http URL that normalizes to itself', () => {
    const fragments = [
        'http',
        'HTTPS',
        'javascript',
        ':',
        '//',
        '/',
        '.',
        '@',
        'a.b',
        '80',
        ' ',
        '\n',
        '\\',
        '?',
        'é',
    ];
    fc.assert(
        fc.property(
            fc.oneof(createTextArbitrary(fragments, 6), fc.string({ unit: 'binary' }), fc.webUrl()),
            input => {
                const url = normalizeUrl(input);
                return url === null || (/^https?:\/\/\S+$/.test(url) && normalizeUrl(url) === url);
            },
        ),
        getRunParameters(2000),
    );
});

test('URLs that differ in host case and a trailing slash are the same', () => {
    expect(isSameUrl('https://GitHub.com/example/', 'https://github.com/example')).toBe(true);
});

test('URLs that differ in path case are not the same', () => {
    expect(isSameUrl('https://example.com/A', 'https://example.com/a')).toBe(false);
});

test('the display host has no "www" and no path', () => {
    expect(getDisplayHost('https://www.medium.com/@name')).toBe('medium.com');
});

test.each([
    ['Read https://example.com/blog.', 'https://example.com/blog'],
    ['(see https://example.com/a)', 'https://example.com/a'],
    ['https://example.com/wiki/Go_(language)!', 'https://example.com/wiki/Go_(language)'],
    ['https://example.com/#!/jobs;id=7 today', 'https://example.com/#!/jobs;id=7'],
    ['见 https://example.com/职位。谢谢', 'https://example.com/职位'],
    ['at www.example.com, maybe', 'www.example.com'],
])('finds the URL in %p', (text, expectedUrl) => {
    expect(text.match(URL_IN_TEXT_PATTERN)[0]).toBe(expectedUrl);
});
