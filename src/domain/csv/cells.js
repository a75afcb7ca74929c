import { foldText } from '../../utils/text';

/**
 * Matches text that a spreadsheet would run as a formula, which the export prefixes with an apostrophe.
 * Text that has such a prefix already matches too, so that removing one apostrophe is exact.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const PLACEHOLDER_PATTERN = /^(?:|#?n\/?a|null|none|nan|nil|[-–—?]+)$/i;
// ASCII punctuation, typographic punctuation, symbols and emoji.
const PUNCTUATION_PATTERN = /(?:[\s!-/:-@[-`{-~\u2000-\u2BFF\uD800-\uDFFF]|\uFE0F)+/g;

/** Trims `cell` and removes the apostrophe that protects a formula. */
export function cleanCell(cell) {
    const text = cell.trim();
    return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** True for an empty cell and for the usual spellings of "no value". */
export function isPlaceholder(cell) {
    return PLACEHOLDER_PATTERN.test(cell);
}

/** Reduces `cell` to lowercase words separated by single spaces. */
export function normalizeWords(cell) {
    return foldText(cell).replace(/'/g, '').replace(PUNCTUATION_PATTERN, ' ').trim();
}
