import { replaceRecords, updateRecords } from '../utils/collections';
import { isPending, setReminderState } from './reminders';

/**
 * Applies `updateApplication` to each of `applicationIds`, and cancels the pending reminders of the
 * applications that it archives. `readReminders` is called only in that case, so that other changes
 * work while reminders are unreadable.
 *
 * Returns the next `documents`, the `changes` made, and a `snapshot` for `revertChange`.
 */
export function applyChange({ applications, readReminders, applicationIds, updateApplication, now }) {
    const targetIds = new Set(applicationIds);
    const changes = [];
    const nextApplications = updateRecords(applications, previous => {
        const next = targetIds.has(previous.id) ? updateApplication(previous, now) : previous;
        if (next !== previous) {
            changes.push({ previous, next });
        }
        return next;
    });
    const documents = { applications: nextApplications };
    const snapshot = { applications: changes.map(change => change.previous), reminders: [] };

    const archivedIds = new Set(changes.filter(isArchiving).map(change => change.next.id));
    if (archivedIds.size > 0) {
        const reminders = readReminders();
        snapshot.reminders = reminders.filter(
            reminder => archivedIds.has(reminder.applicationId) && isPending(reminder, now),
        );
        documents.reminders = replaceReminderStates(reminders, snapshot.reminders, 'cancelled');
    }
    return { documents, changes, snapshot };
}

/** Returns the documents that undo a change. Reconciliation schedules the restored reminders again. */
export function revertChange({ applications, readReminders, snapshot }) {
    const documents = { applications: replaceRecords(applications, snapshot.applications) };
    if (snapshot.reminders.length > 0) {
        documents.reminders = replaceReminderStates(readReminders(), snapshot.reminders, 'unscheduled');
    }
    return documents;
}

export function isArchiving({ previous, next }) {
    return !previous.archived && next.archived;
}

export function isUnarchiving({ previous, next }) {
    return previous.archived && !next.archived;
}

function replaceReminderStates(reminders, targetReminders, state) {
    return replaceRecords(
        reminders,
        targetReminders.map(reminder => setReminderState(reminder, state)),
    );
}
