import { createSlice } from '@reduxjs/toolkit';

export const notificationsSlice = createSlice({
    name: 'notifications',
    // `permission` is null until the system has been asked.
    initialState: { permission: null, canScheduleExactAlarms: true, failedReminderIds: [] },
    reducers: {
        notificationStatusChanged: (notifications, { payload: changes }) => {
            Object.assign(notifications, changes);
        },
    },
    selectors: {
        selectNotificationStatus: notifications => notifications,
    },
});

export const { notificationStatusChanged } = notificationsSlice.actions;
export const { selectNotificationStatus } = notificationsSlice.selectors;
