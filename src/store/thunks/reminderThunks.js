import uuid from 'react-native-uuid';
import { APPLICATION_MISSING_MESSAGE } from '../../config/labels';
import { createReminder, editReminder, isDue } from '../../domain/reminders';
import { findById, removeRecords, updateRecords } from '../../utils/collections';
import { selectReminders } from '../selectors/documentSelectors';
import { clockTicked, selectNow } from '../slices/clockSlice';
import { toastShown } from '../slices/toastSlice';
import { commitWrite } from './commitWrite';
import { reconcileReminders } from './reconcileReminders';

/** The prompt can stay open indefinitely, so it runs outside the write queue. */
export function requestPermissionIfUndetermined() {
    return async (dispatch, _, { scheduler }) => {
        try {
            if ((await scheduler.getPermission()) !== 'undetermined') {
                return;
            }
            await scheduler.requestPermission();
        } catch {
            dispatch(toastShown({ message: "Couldn't ask for notification permission", isError: true }));
        }
        await dispatch(reconcileReminders('incremental'));
    };
}

export function addReminder(applicationId, fields) {
    return commitWrite(({ readDocument, now }) => {
        if (!findById(readDocument('applications'), applicationId)) {
            return { actions: [toastShown({ message: APPLICATION_MISSING_MESSAGE })] };
        }
        const reminder = createReminder({ ...fields, applicationId }, uuid.v4(), now);
        return {
            documents: { reminders: [...readDocument('reminders'), reminder] },
            actions: [requestPermissionIfUndetermined()],
        };
    });
}

export function saveReminderEdit(reminderId, fields) {
    return commitWrite(({ readDocument }) => ({
        documents: {
            reminders: updateRecords(readDocument('reminders'), reminder =>
                reminder.id === reminderId ? editReminder(reminder, fields) : reminder,
            ),
        },
        actions: [requestPermissionIfUndetermined()],
    }));
}

export function deleteReminder(reminderId) {
    return commitWrite(({ readDocument }) => ({
        documents: { reminders: removeRecords(readDocument('reminders'), ({ id }) => id === reminderId) },
        actions: [toastShown({ message: 'Reminder deleted' })],
    }));
}

/** Advances the store's clock, and marks the reminders that fell due. */
export function tickClock() {
    return async (dispatch, getState) => {
        dispatch(clockTicked());
        const state = getState();
        if (selectReminders(state).some(reminder => isDue(reminder, selectNow(state)))) {
            await dispatch(reconcileReminders('incremental'));
        }
    };
}

/** `page` is 'notifications' or 'alarms'. */
export function openSystemSettings(page) {
    return async (dispatch, _, { scheduler }) => {
        try {
            await (page === 'alarms' ? scheduler.openAlarmSettings() : scheduler.openSettings());
        } catch {
            dispatch(toastShown({ message: "Couldn't open your phone's settings", isError: true }));
        }
    };
}
