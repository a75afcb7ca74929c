import { addCalendarDays, isCalendarDate } from '../../utils/dates';

const MONTH_NAMES =
    'january february march april may june july august september october november december'.split(' ');
const MAX_DATE_CELL_LENGTH = 100;

// A time and everything after it, such as a time zone. The date is taken as written.
const TIME_PATTERN = /(?:t|[\s,]+(?:at )?)\d{1,2}(?::\d{2}|\s?[ap]m\b).*$/;
const FILLER_PATTERN = /\b(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|of)\b/g;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/g;
const TOKEN_PATTERN = /\d+|[^\d\s,./'年月日–-]+/g;

// Spreadsheets count days from this date. The pattern covers 2009 to 2064.
const SERIAL_EPOCH = '1899-12-30';
const SERIAL_PATTERN = /^[45]\d{4}(?:[.,]\d+)?$/;

// Three short numbers, of which the first is a day or a recent year and cannot be a month.
const SHORT_DATE_PATTERN = /^(1[3-9]|2\d)[./-]\d{1,2}[./-](\d{1,2})(?!\d)/;
const MAX_PLAUSIBLE_YEAR_COUNT = 3;

function splitIntoTokens(cell) {
    const text = cell
        .toLowerCase()
        .replace(TIME_PATTERN, '')
        .replace(FILLER_PATTERN, '')
        .replace(ORDINAL_PATTERN, '$1')
        .replace(/^(20\d{2})(\d{2})(\d{2})$/, '$1-$2-$3');
    return text.match(TOKEN_PATTERN) ?? [];
}

function getMonthNumber(token) {
    return token.length < 3 ? 0 : MONTH_NAMES.findIndex(monthName => monthName.startsWith(token)) + 1;
}

function createCalendarDate(year, month, day) {
    const fullYear = year.length === 2 ? `20${year}` : year;
    const calendarDate = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isCalendarDate(calendarDate) ? calendarDate : null;
}

function parseUnambiguousDate([first, second, third]) {
    if (getMonthNumber(first) > 0) {
        return createCalendarDate(third, getMonthNumber(first), second);
    }
    if (first.length === 4) {
        return createCalendarDate(first, getMonthNumber(second) || second, third);
    }
    return createCalendarDate(third, getMonthNumber(second), first);
}

/** Reads `cell` in both date orders. A candidate is a calendar date, or null when it is not one. */
export function parseDateCandidates(cell) {
    if (SERIAL_PATTERN.test(cell)) {
        const calendarDate = addCalendarDays(SERIAL_EPOCH, parseInt(cell, 10));
        return { dayFirst: calendarDate, monthFirst: calendarDate };
    }
    const tokens = cell.length > MAX_DATE_CELL_LENGTH ? [] : splitIntoTokens(cell);
    if (tokens.length !== 3) {
        return { dayFirst: null, monthFirst: null };
    }
    const [first, second, third] = tokens;
    const calendarDate = parseUnambiguousDate(tokens);
    return {
        dayFirst: calendarDate ?? createCalendarDate(third, second, first),
        monthFirst: calendarDate ?? createCalendarDate(third, first, second),
    };
}

export function isDateCell(cell) {
    return chooseCandidate(parseDateCandidates(cell), null) !== null;
}

/** Makes a yy-mm-dd `cell` unambiguous. It would otherwise read as dd-mm-yy. */
export function addCentury(cell) {
    return SHORT_DATE_PATTERN.test(cell) ? `20${cell}` : cell;
}

/** True when the last number of a column's short dates takes too many values to be the year. */
export function isYearFirst(cells) {
    const matches = cells.map(cell => SHORT_DATE_PATTERN.exec(cell)).filter(Boolean);
    const firstNumbers = new Set(matches.map(match => match[1]));
    const lastNumbers = new Set(matches.map(match => match[2]));
    return lastNumbers.size > Math.max(firstNumbers.size, MAX_PLAUSIBLE_YEAR_COUNT);
}

/** Returns a cell to ask about when every short date could start with a recent year, or else null. */
export function findYearFirstAmbiguity(cells, today) {
    const shortDates = cells.filter(cell => /^\d\d?[./-]\d/.test(cell));
    const startsWithRecentYear = cell => {
        const yearCount = Number(today.slice(2, 4)) - parseInt(cell, 10);
        return yearCount >= 0 && yearCount < MAX_PLAUSIBLE_YEAR_COUNT;
    };
    if (!shortDates.every(startsWithRecentYear)) {
        return null;
    }
    const candidatesList = shortDates.map(cell => ({
        cell,
        dayFirst: parseDateCandidates(cell).dayFirst,
        yearFirst: parseDateCandidates(addCentury(cell)).dayFirst,
    }));
    return (
        candidatesList.find(({ dayFirst, yearFirst }) => dayFirst && yearFirst && dayFirst !== yearFirst) ??
        null
    );
}

export function isAmbiguous({ dayFirst, monthFirst }) {
    return dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
}

/** Returns the order that the file's dates prove, or null when they prove neither or both. */
export function detectDateOrder(candidatesList) {
    const provesDayFirst = candidatesList.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
    const provesMonthFirst = candidatesList.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
    if (provesDayFirst === provesMonthFirst) {
        return null;
    }
    return provesDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns the candidate in `dateOrder`, or else any valid one. */
export function chooseCandidate(candidates, dateOrder) {
    return candidates[dateOrder] ?? candidates.dayFirst ?? candidates.monthFirst;
}
