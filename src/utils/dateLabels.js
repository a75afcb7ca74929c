import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { countDaysBetween, parseCalendarDate } from './dates';
import { formatCount } from './text';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

// A formatter is slow to create on Android, and keeps the time zone of its creation. This one is given
// the local hour and minute as UTC, so it stays right when the phone changes zone.
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: 'short', timeZone: 'UTC' });

function getRelativeDayName(date, today) {
    return RELATIVE_DAY_NAMES[differenceInCalendarDays(date, parseCalendarDate(today))];
}

/** "8 Jan", or "8 Jan 2026" outside the year of `today`. */
export function formatShortDate(date, today) {
    const isCurrentYear = date.getFullYear() === parseCalendarDate(today).getFullYear();
    return isCurrentYear ? formatDayAndMonth(date) : formatFullDate(date);
}

export function formatDayAndMonth(date) {
    return format(date, 'd MMM');
}

export function formatFullDate(date) {
    return format(date, 'd MMM yyyy');
}

/** "2027-01" becomes "January 2027". */
export function formatMonth(month) {
    return format(parseCalendarDate(`${month}-01`), 'MMMM yyyy');
}

/** "Today" or "8 Jan". */
export function formatRelativeDate(date, today) {
    return getRelativeDayName(date, today) ?? formatShortDate(date, today);
}

function formatWeekdayDate(date, today) {
    return `${format(date, 'EEE')} ${formatShortDate(date, today)}`;
}

/** "Today, 9 Jan" or "Sat 16 Jan". */
export function formatFieldDate(date, today) {
    const dayName = getRelativeDayName(date, today);
    return dayName ? `${dayName}, ${formatDayAndMonth(date)}` : formatWeekdayDate(date, today);
}

/** "09:00" or "9:00 AM", following the phone's locale. */
export function formatTime(date) {
    return TIME_FORMAT.format(Date.UTC(2000, 0, 1, date.getHours(), date.getMinutes()));
}

/** "Tomorrow, 09:00" or "Tue 12 Jan, 10:30". */
export function formatTimestamp(timestamp, today) {
    const date = new Date(timestamp);
    return `${getRelativeDayName(date, today) ?? formatWeekdayDate(date, today)}, ${formatTime(date)}`;
}

/** "yesterday" or "31 days ago". */
export function formatDaysAgo(calendarDate, today) {
    const date = parseCalendarDate(calendarDate);
    const dayCount = countDaysBetween(calendarDate, today);
    if (dayCount > 1) {
        return `${formatCount(dayCount, 'day')} ago`;
    }
    return getRelativeDayName(date, today)?.toLowerCase() ?? `on ${formatShortDate(date, today)}`;
}
