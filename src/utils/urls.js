// React Native's global URL accepts invalid input and misreads "@" in a path, so URLs are parsed here.

// A colon followed by a port number ("localhost:3000") does not end a scheme.
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const WEB_URL_PATTERN = /^(https?:\/\/)([^/?#:]+)(:\d{1,5})?([/?#].*)?$/;
const HOST_LABEL_PATTERN = /^[\w\u00A1-\uFFFF-]+$/;
// Matches whitespace, control characters, and zero-width and direction marks.
const INVISIBLE_CHARACTER_PATTERN = /[^!-~\u00A1-\uFFFF]|[\s\u200B-\u200F\u202A-\u202E]/;

/** Finds URLs in prose. Balanced parentheses belong to a URL; trailing punctuation does not. */
export const URL_IN_TEXT_PATTERN =
    /\b(?:https?:\/\/|www\.)(?:[^\s<>"()，。、（）]|\([^\s()]*\))*(?:[^\s<>"()，。、（）.,;:!?'’”\]]|\([^\s()]*\))/i;

function isValidHost(host) {
    const labels = host.split('.');
    const isDomainName = labels.length > 1 && labels.every(label => HOST_LABEL_PATTERN.test(label));
    return isDomainName || host.toLowerCase() === 'localhost';
}

function parseUrl(url) {
    const match = WEB_URL_PATTERN.exec(url);
    if (!match || INVISIBLE_CHARACTER_PATTERN.test(url)) {
        return null;
    }
    const [, scheme, host, port = '', path = ''] = match;
    return isValidHost(host) ? { scheme, host, port, path } : null;
}

/** Returns `input` as an http or https URL, or null when it cannot be one. */
export function normalizeUrl(input) {
    const text = input.trim();
    const url = SCHEME_PATTERN.test(text)
        ? text.replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
        : `https://${text}`;
    return parseUrl(url) ? url : null;
}

export function getDisplayHost(url) {
    return parseUrl(url)?.host.replace(/^www\./i, '') ?? url;
}

function getCanonicalUrl(url) {
    const parts = parseUrl(url);
    if (!parts) {
        return url;
    }
    return parts.scheme + parts.host.toLowerCase() + parts.port + parts.path.replace(/\/(?=$|[?#])/, '');
}

/** Compares two URLs, ignoring host case and a trailing slash. */
export function isSameUrl(firstUrl, secondUrl) {
    return getCanonicalUrl(firstUrl) === getCanonicalUrl(secondUrl);
}
