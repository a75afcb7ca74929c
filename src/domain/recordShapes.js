import { isCalendarDate, isTimestamp } from '../utils/dates';
import { ARCHIVE_REASONS, CV_LINK_TYPES, REMINDER_STATES, STATUSES } from './constants';

// These check shape only, so that a stored record never becomes invalid as the clock or an input rule
// changes. They are plain predicates because they run on every record at launch.

function isString(value) {
    return typeof value === 'string';
}

function isNonEmptyString(value) {
    return isString(value) && value !== '';
}

function isHistoryEntry(entry) {
    return STATUSES.includes(entry?.status) && isTimestamp(entry.changedAt);
}

export function isApplication(record) {
    return (
        isNonEmptyString(record?.id) &&
        isNonEmptyString(record.title) &&
        isNonEmptyString(record.company) &&
        isCalendarDate(record.dateApplied) &&
        STATUSES.includes(record.status) &&
        isString(record.postingUrl) &&
        isString(record.notes) &&
        (record.archivedReason === null || ARCHIVE_REASONS.includes(record.archivedReason)) &&
        record.archived === (record.archivedReason !== null) &&
        Array.isArray(record.statusHistory) &&
        record.statusHistory.length > 0 &&
        record.statusHistory.every(isHistoryEntry) &&
        isTimestamp(record.createdAt) &&
        isTimestamp(record.updatedAt)
    );
}

export function isReminder(record) {
    return (
        isNonEmptyString(record?.id) &&
        isNonEmptyString(record.applicationId) &&
        isTimestamp(record.fireAt) &&
        isNonEmptyString(record.message) &&
        (record.notificationId === null || isString(record.notificationId)) &&
        REMINDER_STATES.includes(record.state) &&
        isTimestamp(record.createdAt)
    );
}

export function isCvLink(record) {
    return (
        isNonEmptyString(record?.id) &&
        CV_LINK_TYPES.includes(record.type) &&
        isNonEmptyString(record.label) &&
        isNonEmptyString(record.url) &&
        Number.isInteger(record.position) &&
        isTimestamp(record.createdAt)
    );
}
