import { NativeModules } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

const AUTHORIZATION_STATUSES = { undetermined: -1, denied: 0, granted: 1 };

// The library caches its native module, so every test reuses this object.
const nativeModule = {};
NativeModules.NotifeeApiModule = nativeModule;

/**
 * Mocks the native half of react-native-notify-kit. The library's JavaScript, with its validators
 * and platform branches, still runs. `system` has the same methods as the fake scheduler's.
 */
export function mockNativeNotificationSystem({ permission = 'granted', promptAnswer = 'granted' } = {}) {
    const pendingNotifications = new Map();
    const displayedNotifications = new Map();
    const settings = { authorizationStatus: AUTHORIZATION_STATUSES[permission], android: { alarm: 1 } };
    const eventHandlers = {};

    async function cancelNotifications(ids) {
        ids.forEach(id => {
            pendingNotifications.delete(id);
            displayedNotifications.delete(id);
        });
    }

    Object.assign(nativeModule, {
        addListener: () => {},
        removeListeners: () => {},
        getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
        getNotificationSettings: jest.fn(async () => settings),
        getInitialNotification: jest.fn(async () => null),
        getTriggerNotificationIds: async () => [...pendingNotifications.keys()],
        isChannelBlocked: jest.fn(async () => false),
        createChannel: jest.fn(async () => {}),
        openAlarmPermissionSettings: jest.fn(async () => {}),
        openNotificationSettings: jest.fn(async () => {}),
        cancelNotification: id => cancelNotifications([id]),
        cancelAllNotificationsWithIds: jest.fn(cancelNotifications),
        cancelAllNotifications: () =>
            cancelNotifications([...pendingNotifications.keys(), ...displayedNotifications.keys()]),
        createTriggerNotification: jest.fn(async (notification, trigger) => {
            const fireAt = new Date(trigger.timestamp).toISOString();
            pendingNotifications.set(notification.id, { ...notification, trigger, fireAt });
        }),
        requestPermission: jest.fn(async () => {
            if (settings.authorizationStatus === AUTHORIZATION_STATUSES.undetermined) {
                settings.authorizationStatus = AUTHORIZATION_STATUSES[promptAnswer];
            }
            return settings;
        }),
    });
    jest.spyOn(notifee, 'onForegroundEvent').mockImplementation(handler => {
        eventHandlers.foreground = handler;
    });
    jest.spyOn(notifee, 'onBackgroundEvent').mockImplementation(handler => {
        eventHandlers.background = handler;
    });

    function emitEvent(notification, { appState = 'foreground', type = EventType.PRESS } = {}) {
        return eventHandlers[appState]({ type, detail: { notification } });
    }

    const system = {
        getPendingNotifications: () => [...pendingNotifications.values()],
        getDisplayedNotifications: () => [...displayedNotifications.values()],
        setPermission(nextPermission) {
            settings.authorizationStatus = AUTHORIZATION_STATUSES[nextPermission];
        },
        setExactAlarmsAllowed(isAllowed) {
            settings.android.alarm = isAllowed ? 1 : 0;
        },
        fireNotification(id) {
            displayedNotifications.set(id, pendingNotifications.get(id));
            pendingNotifications.delete(id);
        },
        tapNotification(id) {
            emitEvent(displayedNotifications.get(id));
            displayedNotifications.delete(id);
        },
    };

    return { nativeModule, system, emitEvent };
}
