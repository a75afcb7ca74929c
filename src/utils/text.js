const VISIBLE_CHARACTER_PATTERN = /[^\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;
const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;
const LEADING_PUNCTUATION_PATTERN = /^[!-/:-@[-`{-~\u2000-\u206F]+/;

// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel signs. Other combining marks
// (Japanese voicing, Indic and Thai vowels) distinguish words, so they are kept.
const ACCENT_PATTERN = /[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|\u0670|\u0640/g;

// Characters that Unicode decomposition leaves unchanged.
const BASE_CHARACTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ', '’': "'" };
const BASE_CHARACTER_PATTERN = new RegExp(`[${Object.keys(BASE_CHARACTERS).join('')}]`, 'g');

/** True when `text` holds only whitespace and zero-width characters. */
export function isBlank(text) {
    return !VISIBLE_CHARACTER_PATTERN.test(text);
}

export function normalizeLineEndings(text) {
    return text.replace(/\r\n?/g, '\n');
}

export function collapseWhitespace(text) {
    return text.replace(/\s+/g, ' ').trim();
}

/** Cuts `text` to at most `maxLength` UTF-16 code units, never inside a surrogate pair. */
export function truncateText(text, maxLength) {
    if (text.length <= maxLength) {
        return text;
    }
    const splitsSurrogatePair = text.codePointAt(maxLength - 1) > 0xffff;
    return text.slice(0, splitsSurrogatePair ? maxLength - 1 : maxLength);
}

/** Removes case and accents, for comparisons. */
export function foldText(text) {
    // Hermes calls into the operating system for `normalize`, which is slow over thousands of records.
    if (!NON_ASCII_PATTERN.test(text)) {
        return text.toLowerCase();
    }
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENT_PATTERN, '')
        .replace(BASE_CHARACTER_PATTERN, character => BASE_CHARACTERS[character])
        .normalize('NFC');
}

/** Returns the same key for names that differ only in case, accents or spacing. */
export function getComparisonKey(name) {
    return foldText(name).replace(/[\s\u200B]+/g, '');
}

export function formatNumber(integer) {
    return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** `formatCount(2, 'link')` returns "2 links". */
export function formatCount(count, noun) {
    return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** `formatList(['a', 'b', 'c'])` returns "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items) {
    if (items.length < 2) {
        return items.join('');
    }
    return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Keeps a short phrase, such as a date, on one line. */
export function preventLineBreaks(phrase) {
    return phrase.replace(/ /g, '\u00A0');
}

/** Joins `parts` with " · ". A left-to-right mark keeps them in order around right-to-left text. */
export function joinWithDots(parts) {
    return parts.map(part => (RIGHT_TO_LEFT_PATTERN.test(part) ? `\u200E${part}\u200E` : part)).join(' · ');
}

function hasLetterCase(character) {
    return character.toLowerCase() !== character.toUpperCase();
}

/** Returns the first character of each of the first two words, ignoring leading punctuation. */
export function getInitials(name) {
    const words = name
        .split(/\s+/)
        .map(word => word.replace(LEADING_PUNCTUATION_PATTERN, ''))
        .filter(Boolean);
    const [first = name.charAt(0), second = ''] = words.slice(0, 2).map(word => [...word][0].toUpperCase());
    // Scripts without letter case, and emoji, do not form initials.
    return hasLetterCase(first) && hasLetterCase(second) ? first + second : first;
}
