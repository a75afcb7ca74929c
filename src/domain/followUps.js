import { compareStrings } from '../utils/collections';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../utils/dates';
import { getPendingReminders } from './reminders';

export const STALE_DAY_COUNT = 30;
export const RECENT_DAY_COUNT = 7;

/** Returns the timestamp of local midnight, `dayOffset` days from `now`. */
function getStartOfDay(now, dayOffset) {
    return parseCalendarDate(addCalendarDays(toCalendarDate(now), dayOffset)).toISOString();
}

export function groupRemindersByPeriod(reminders, now) {
    const startOfTomorrow = getStartOfDay(now, 1);
    const startOfRecentDays = getStartOfDay(now, -RECENT_DAY_COUNT);
    const pendingReminders = getPendingReminders(reminders, now);
    return {
        today: pendingReminders.filter(({ fireAt }) => fireAt < startOfTomorrow),
        upcoming: pendingReminders.filter(({ fireAt }) => fireAt >= startOfTomorrow),
        recent: reminders
            .filter(
                ({ fireAt, state }) => state !== 'cancelled' && fireAt >= startOfRecentDays && fireAt <= now,
            )
            .sort((first, second) => compareStrings(second.fireAt, first.fireAt)),
    };
}

/** Finds active applications that have been Applied for STALE_DAY_COUNT days with no pending reminder. */
export function findStaleApplications(applications, reminders, now) {
    const latestStaleDate = addCalendarDays(toCalendarDate(now), -STALE_DAY_COUNT);
    const idsWithReminder = new Set(
        getPendingReminders(reminders, now).map(reminder => reminder.applicationId),
    );
    return applications.filter(
        ({ id, archived, status, dateApplied }) =>
            !archived && status === 'applied' && dateApplied <= latestStaleDate && !idsWithReminder.has(id),
    );
}
