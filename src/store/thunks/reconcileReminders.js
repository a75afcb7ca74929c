import {
    applyReconciliation,
    createNotification,
    planReconciliation,
} from '../../domain/reminderReconciliation';
import { documentsReconciled } from '../actions';
import { selectLoadedDocument } from '../selectors/documentSelectors';
import { selectPendingReminders } from '../selectors/reminderSelectors';
import { clockTicked } from '../slices/clockSlice';
import { notificationStatusChanged } from '../slices/notificationsSlice';

/** Makes the planned calls, and returns the ids of the pending reminders that the system now holds. */
async function executePlan(scheduler, { targetIds, idsToCancel, remindersToSchedule }) {
    // An id that fails to cancel stays listed, so the next reconciliation cancels it again.
    await Promise.allSettled(idsToCancel.map(id => scheduler.cancel(id)));
    const results = await Promise.allSettled(
        remindersToSchedule.map(reminder => scheduler.schedule(createNotification(reminder))),
    );
    const failedIds = remindersToSchedule
        .filter((_, index) => results[index].status === 'rejected')
        .map(reminder => reminder.id);
    return targetIds.filter(id => !failedIds.includes(id));
}

function runReconciliation(mode) {
    return async (dispatch, getState, { repository, scheduler }) => {
        const permission = await scheduler.getPermission();
        const canScheduleExactAlarms = await scheduler.canScheduleExactAlarms();
        dispatch(notificationStatusChanged({ permission, canScheduleExactAlarms }));

        const applications = selectLoadedDocument(getState(), 'applications');
        const reminders = selectLoadedDocument(getState(), 'reminders');
        const systemIds = await scheduler.getScheduledIds();
        const { maxScheduledCount } = scheduler;
        const now = new Date().toISOString();
        const plan = planReconciliation({
            applications,
            reminders,
            systemIds,
            permission,
            maxScheduledCount,
            mode,
            now,
        });

        const documents = {
            reminders: applyReconciliation(reminders, await executePlan(scheduler, plan), now),
        };
        if (documents.reminders !== reminders) {
            await repository.writeDocuments(documents);
            dispatch(documentsReconciled({ documents }));
        }
    };
}

/**
 * Makes the system's notifications match the stored reminders. See `planReconciliation` for `mode`.
 * It never rejects: whatever step fails, the reminders left unscheduled are reported with "Try again".
 */
export function reconcileReminders(mode) {
    return (dispatch, getState, { scheduler, writeQueue }) =>
        writeQueue.enqueue(async () => {
            await Promise.allSettled([dispatch(runReconciliation(mode))]);
            dispatch(clockTicked());
            const failedReminderIds = selectPendingReminders(getState())
                .slice(0, scheduler.maxScheduledCount)
                .filter(reminder => reminder.state === 'unscheduled')
                .map(reminder => reminder.id);
            dispatch(notificationStatusChanged({ failedReminderIds }));
        });
}
