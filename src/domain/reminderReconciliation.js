import { indexById, updateRecords } from '../utils/collections';
import { excludeOrphans, getPendingReminders, isDue, isPending, setReminderState } from './reminders';

export function createNotification({ id, applicationId, fireAt, message }) {
    return { fireAt, title: 'Follow-up reminder', body: message, data: { applicationId, reminderId: id } };
}

/**
 * Plans the scheduler calls that make the system's notifications (`systemIds`) match `reminders`.
 *
 * `mode` says how far `systemIds` can be trusted:
 * - 'incremental': a listed notification is correct.
 * - 'reschedule': a force-stop or a time zone change may have broken it, so it is scheduled again.
 * - 'replace': it belongs to data that a restore has replaced, so it is cancelled first.
 */
export function planReconciliation({
    applications,
    reminders,
    systemIds,
    permission,
    maxScheduledCount,
    mode,
    now,
}) {
    const linkedReminders = excludeOrphans(reminders, indexById(applications));
    const targetReminders =
        permission === 'granted' ? getPendingReminders(linkedReminders, now).slice(0, maxScheduledCount) : [];

    // An inexact alarm can still deliver a reminder after its time, so that notification is retained.
    const lateReminders = linkedReminders.filter(
        reminder => reminder.state === 'fired' || isDue(reminder, now),
    );
    const currentReminders = targetReminders.filter(reminder => reminder.state === 'scheduled');
    const retainedById = indexById(mode === 'replace' ? [] : [...lateReminders, ...currentReminders]);
    const trustedIds = new Set(mode === 'incremental' ? systemIds.filter(id => retainedById.has(id)) : []);

    return {
        targetIds: targetReminders.map(reminder => reminder.id),
        idsToCancel: systemIds.filter(id => !retainedById.has(id)),
        remindersToSchedule: targetReminders.filter(reminder => !trustedIds.has(reminder.id)),
    };
}

/** Records that the system holds exactly `scheduledIds`. Returns `reminders` itself when that is stored already. */
export function applyReconciliation(reminders, scheduledIds, now) {
    const scheduledIdSet = new Set(scheduledIds);
    return updateRecords(reminders, reminder => {
        if (isPending(reminder, now)) {
            return setReminderState(reminder, scheduledIdSet.has(reminder.id) ? 'scheduled' : 'unscheduled');
        }
        return isDue(reminder, now) ? setReminderState(reminder, 'fired') : reminder;
    });
}
