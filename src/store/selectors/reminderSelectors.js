import { findStaleApplications, groupRemindersByPeriod } from '../../domain/followUps';
import {
    excludeOrphans,
    getAlertProblem,
    getDisplayState,
    getPendingReminders,
    sortForDisplay,
} from '../../domain/reminders';
import { selectNow } from '../slices/clockSlice';
import { selectNotificationStatus } from '../slices/notificationsSlice';
import { selectIsLoaded } from '../slices/storageSlice';
import { createSelector } from './createSelector';
import { selectApplicationsById, selectReminders, selectSortedApplications } from './documentSelectors';

const selectLinkedReminders = createSelector([selectReminders, selectApplicationsById], excludeOrphans);

export const selectPendingReminders = createSelector([selectLinkedReminders, selectNow], getPendingReminders);
export const selectRemindersByPeriod = createSelector(
    [selectLinkedReminders, selectNow],
    groupRemindersByPeriod,
);
export const selectHasReminderToday = state => selectRemindersByPeriod(state).today.length > 0;

/** Empty while the reminders are not loaded, because any application might have a pending one. */
export const selectStaleApplications = createSelector(
    [selectSortedApplications, selectLinkedReminders, selectNow, state => selectIsLoaded(state, 'reminders')],
    (applications, reminders, now, isLoaded) =>
        isLoaded ? findStaleApplications(applications, reminders, now) : [],
);

// Later entries overwrite earlier ones, so the reversed order leaves each application's earliest reminder.
const selectNextReminders = createSelector(
    [selectPendingReminders],
    reminders => new Map(reminders.map(reminder => [reminder.applicationId, reminder]).reverse()),
);

export const selectNextReminder = (state, applicationId) => selectNextReminders(state).get(applicationId);

export function selectDisplayState(state, reminder) {
    return getDisplayState(reminder, selectNotificationStatus(state), selectNow(state));
}

/** Returns one application's `{ reminder, displayState }` entries, in display order. */
export const selectReminderEntries = createSelector(
    [selectReminders, selectNotificationStatus, selectNow, (_, applicationId) => applicationId],
    (reminders, notificationStatus, now, applicationId) =>
        sortForDisplay(
            reminders
                .filter(reminder => reminder.applicationId === applicationId)
                .map(reminder => ({
                    reminder,
                    displayState: getDisplayState(reminder, notificationStatus, now),
                })),
        ),
);

/**
 * Returns the first problem of the pending reminders (see `getAlertProblem`), else 'inexact_alarms' when
 * they may arrive late, else null. Without `applicationId` it covers all applications.
 */
export function selectAlertProblem(state, applicationId) {
    const notificationStatus = selectNotificationStatus(state);
    const problems = selectPendingReminders(state)
        .filter(reminder => applicationId === undefined || reminder.applicationId === applicationId)
        .map(reminder => getAlertProblem(reminder, notificationStatus, selectNow(state)));
    const mayArriveLate = problems.length > 0 && !notificationStatus.canScheduleExactAlarms;
    return problems.find(Boolean) ?? (mayArriveLate ? 'inexact_alarms' : null);
}
