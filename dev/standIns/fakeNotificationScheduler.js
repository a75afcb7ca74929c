const IOS_MAX_SCHEDULED_COUNT = 64;

/**
 * An in-memory notification scheduler. `scheduler` is the service that the app receives, and
 * `system` plays the operating system and the user.
 */
export function createFakeNotificationScheduler({
    permission: initialPermission = 'undetermined',
    maxScheduledCount = IOS_MAX_SCHEDULED_COUNT,
    showPermissionPrompt = async () => 'granted',
    onChange = () => {},
} = {}) {
    const pendingNotifications = new Map();
    const displayedNotifications = new Map();
    const openedSettings = [];
    const bufferedTaps = [];
    let permission = initialPermission;
    let areExactAlarmsAllowed = true;
    let isSchedulingFailing = false;
    let openHandler = null;

    function setPermission(nextPermission) {
        permission = nextPermission;
        onChange();
    }

    function fireNotification(notificationId) {
        displayedNotifications.set(notificationId, pendingNotifications.get(notificationId));
        pendingNotifications.delete(notificationId);
        onChange();
    }

    async function recordOpenedSettings(settingsName) {
        openedSettings.push(settingsName);
        onChange();
    }

    const scheduler = {
        maxScheduledCount,
        getPermission: async () => permission,
        getScheduledIds: async () => [...pendingNotifications.keys()],
        canScheduleExactAlarms: async () => areExactAlarmsAllowed,
        openSettings: () => recordOpenedSettings('notifications'),
        openAlarmSettings: () => recordOpenedSettings('alarms'),

        async requestPermission() {
            if (permission === 'undetermined') {
                setPermission(await showPermissionPrompt());
            }
            return permission;
        },

        async schedule(notification) {
            if (permission !== 'granted') {
                throw new Error(`Cannot schedule while permission is "${permission}"`);
            }
            if (new Date(notification.fireAt) <= new Date()) {
                throw new Error(`fireAt ${notification.fireAt} is not in the future`);
            }
            if (isSchedulingFailing) {
                throw new Error('Simulated scheduling failure');
            }
            const id = notification.data.reminderId;
            pendingNotifications.set(id, { id, ...notification });
            onChange();
            return id;
        },

        async cancel(notificationId) {
            pendingNotifications.delete(notificationId);
            displayedNotifications.delete(notificationId);
            onChange();
        },

        async cancelAllNotifications() {
            pendingNotifications.clear();
            displayedNotifications.clear();
            onChange();
        },

        onOpen(handler) {
            openHandler = handler;
            bufferedTaps.splice(0).forEach(data => handler(data));
            return () => {
                openHandler = null;
            };
        },
    };

    const system = {
        setPermission,
        fireNotification,
        getPermission: () => permission,
        getPendingNotifications: () => [...pendingNotifications.values()],
        getDisplayedNotifications: () => [...displayedNotifications.values()],
        getOpenedSettings: () => [...openedSettings],

        setExactAlarmsAllowed(isAllowed) {
            areExactAlarmsAllowed = isAllowed;
        },

        setSchedulingFailing(isFailing) {
            isSchedulingFailing = isFailing;
        },

        fireDueNotifications() {
            [...pendingNotifications.values()]
                .filter(notification => new Date(notification.fireAt) <= new Date())
                .forEach(notification => fireNotification(notification.id));
        },

        /** A tap while the app is closed is delivered once the app calls `onOpen`. */
        tapNotification(notificationId) {
            const { data } = displayedNotifications.get(notificationId);
            displayedNotifications.delete(notificationId);
            onChange();
            if (openHandler) {
                openHandler(data);
            } else {
                bufferedTaps.push(data);
            }
        },
    };

    return { scheduler, system };
}
