import { addDays } from 'date-fns/addDays';
import { compareStrings } from '../utils/collections';
import { parseCalendarDate } from '../utils/dates';
import { truncateText } from '../utils/text';
import { MAX_LENGTHS } from './constants';

const PRESET_HOUR = 9;
const DISPLAY_ORDER = { pending: 0, unscheduled: 0, past: 1, missed: 2, cancelled: 3 };

export function getDefaultMessage({ title, company }) {
    return truncateText(`Follow up: ${title} at ${company}`, MAX_LENGTHS.message);
}

function createLocalTimestamp(date, hour, minute) {
    return new Date(date.getFullYear(), date.getMonth(), date.getDate(), hour, minute).toISOString();
}

/** Returns 09:00 local time, `dayCount` days after `today`. */
export function getPresetFireAt(today, dayCount) {
    return createLocalTimestamp(addDays(parseCalendarDate(today), dayCount), PRESET_HOUR, 0);
}

/** Returns the timestamp on the local day of `date` at the local hour and minute of `time`. */
export function combineDateAndTime(date, time) {
    return createLocalTimestamp(date, time.getHours(), time.getMinutes());
}

/** A notification has its reminder's id, so that scheduling it again replaces it. */
export function setReminderState(reminder, state) {
    if (reminder.state === state) {
        return reminder;
    }
    return { ...reminder, state, notificationId: state === 'scheduled' ? reminder.id : null };
}

export function createReminder({ applicationId, fireAt, message }, id, createdAt) {
    return { id, applicationId, fireAt, message, notificationId: null, state: 'unscheduled', createdAt };
}

export function editReminder(reminder, { fireAt, message }) {
    return setReminderState({ ...reminder, fireAt, message }, 'unscheduled');
}

export function isPending(reminder, now) {
    return reminder.fireAt > now && (reminder.state === 'scheduled' || reminder.state === 'unscheduled');
}

/** True for a scheduled reminder that reconciliation has yet to mark `fired`. */
export function isDue(reminder, now) {
    return reminder.state === 'scheduled' && reminder.fireAt <= now;
}

/** Drops reminders whose application is missing, which happens when a corrupt record is set aside. */
export function excludeOrphans(reminders, applicationsById) {
    return reminders.filter(reminder => applicationsById.has(reminder.applicationId));
}

/** Returns the pending reminders, earliest first. */
export function getPendingReminders(reminders, now) {
    return reminders
        .filter(reminder => isPending(reminder, now))
        .sort(
            (first, second) =>
                compareStrings(first.fireAt, second.fireAt) || compareStrings(first.id, second.id),
        );
}

/**
 * Explains why a pending reminder cannot alert: 'denied', 'undetermined' or 'scheduling_failed'.
 * Returns null otherwise, also for a reminder that waits for room under the system's limit.
 */
export function getAlertProblem(reminder, { permission, failedReminderIds }, now) {
    if (!isPending(reminder, now)) {
        return null;
    }
    if (permission === 'denied' || permission === 'undetermined') {
        return permission;
    }
    return failedReminderIds.includes(reminder.id) ? 'scheduling_failed' : null;
}

export function getDisplayState(reminder, notificationStatus, now) {
    if (isPending(reminder, now)) {
        return getAlertProblem(reminder, notificationStatus, now) ? 'unscheduled' : 'pending';
    }
    if (reminder.state === 'cancelled') {
        return 'cancelled';
    }
    return reminder.state === 'unscheduled' ? 'missed' : 'past';
}

/** Orders `{ reminder, displayState }` entries: pending (earliest first), then the rest (latest first). */
export function sortForDisplay(entries) {
    return [...entries].sort((first, second) => {
        const rank = DISPLAY_ORDER[first.displayState];
        const timeOrder = compareStrings(first.reminder.fireAt, second.reminder.fireAt);
        return rank - DISPLAY_ORDER[second.displayState] || (rank === 0 ? timeOrder : -timeOrder);
    });
}
