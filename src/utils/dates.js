import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

// A calendar date is a local "yyyy-MM-dd" string and a timestamp is a UTC ISO string.
// Both sort chronologically as text.

const CALENDAR_DATE_PATTERN = /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;
const TIMESTAMP_PATTERN =
    /^[1-9]\d{3}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?Z$/;
const MIN_DAYS_IN_MONTH = 28;

export function toCalendarDate(date) {
    return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` would return UTC midnight. */
export function parseCalendarDate(calendarDate) {
    const [year, month, day] = calendarDate.split('-');
    return new Date(Number(year), Number(month) - 1, Number(day));
}

export function isCalendarDate(text) {
    if (typeof text !== 'string' || !CALENDAR_DATE_PATTERN.test(text)) {
        return false;
    }
    const day = Number(text.slice(-2));
    return day <= MIN_DAYS_IN_MONTH || parseCalendarDate(text).getDate() === day;
}

export function isTimestamp(text) {
    return typeof text === 'string' && TIMESTAMP_PATTERN.test(text);
}

export function addCalendarDays(calendarDate, dayCount) {
    return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

export function countDaysBetween(earlierCalendarDate, laterCalendarDate) {
    return differenceInCalendarDays(
        parseCalendarDate(laterCalendarDate),
        parseCalendarDate(earlierCalendarDate),
    );
}
