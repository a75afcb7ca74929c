import { Linking, Platform } from 'react-native';
import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidNotificationSetting,
    AndroidStyle,
    AuthorizationStatus,
    TriggerType,
} from 'react-native-notify-kit';
import { createTapListener } from './notificationTaps';

const IS_ANDROID = Platform.OS === 'android';
// iOS keeps 64 pending notifications, and Android throws at 500 alarms.
const MAX_SCHEDULED_COUNT = IS_ANDROID ? 400 : 64;
// On Android, the library's unbounded thread pools start a thread for each concurrent call.
const MAX_CONCURRENT_CALL_COUNT = 8;

const CHANNEL = {
    id: 'reminders',
    name: 'Reminders',
    description: 'Follow-up reminders that you set on your applications',
    importance: AndroidImportance.HIGH,
    sound: 'default',
};

/** Wraps `callback` so that at most `maxCallCount` calls are pending. Errors become rejections. */
function limitConcurrency(callback, maxCallCount) {
    const queues = Array(maxCallCount).fill(Promise.resolve());
    return argument => {
        const result = queues.shift().then(() => callback(argument));
        queues.push(Promise.allSettled([result]));
        return result;
    };
}

function convertToHtml(text) {
    return text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
        .replaceAll('\n', '<br>');
}

// The library parses every text of an Android notification as HTML.
function buildAndroidContent(title, body) {
    return {
        title: convertToHtml(title),
        body: convertToHtml(body),
        android: {
            channelId: CHANNEL.id,
            smallIcon: 'ic_notification',
            pressAction: { id: 'default' },
            // The library rejects a big-text style with empty text.
            style: body ? { type: AndroidStyle.BIGTEXT, text: convertToHtml(body) } : undefined,
        },
    };
}

function buildIosContent(title, body) {
    return {
        title,
        body,
        ios: { sound: 'default', foregroundPresentationOptions: { banner: true, list: true, sound: true } },
    };
}

function createNotification({ fireAt, title, body, data }) {
    const content = IS_ANDROID ? buildAndroidContent(title, body) : buildIosContent(title, body);
    return notifee.createTriggerNotification(
        { ...content, id: data.reminderId, data: { ...data, fireAt } },
        {
            type: TriggerType.TIMESTAMP,
            timestamp: new Date(fireAt).getTime(),
            // The library falls back to an inexact alarm while exact alarms are not allowed.
            alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
    );
}

async function getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    // Android 13 and later report NOT_DETERMINED until the library's own prompt has been answered.
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return 'undetermined';
    }
    if (authorizationStatus === AuthorizationStatus.DENIED) {
        return 'denied';
    }
    return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
}

async function requestPermission() {
    try {
        await notifee.requestPermission();
    } catch {
        // The request can reject on Android. The system's status is authoritative in either case.
    }
    return getPermission();
}

async function prepareScheduling() {
    const permission = await getPermission();
    if (permission !== 'granted') {
        throw new Error(`Cannot schedule while permission is "${permission}"`);
    }
    await notifee.createChannel(CHANNEL);
}

async function canScheduleExactAlarms() {
    const settings = await notifee.getNotificationSettings();
    // The library reports ENABLED on iOS.
    return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

function openSettings() {
    // `openNotificationSettings` does nothing on iOS.
    return IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings();
}

/** Schedules local notifications. Create it once, as the entry point loads, so that no tap is lost. */
export function createNotificationScheduler() {
    const { onOpen } = createTapListener();
    const enqueueNotification = limitConcurrency(createNotification, MAX_CONCURRENT_CALL_COUNT);
    let pendingPreparation = null;

    async function schedule(notification) {
        // Concurrent calls share one permission check and one channel update.
        pendingPreparation ??= prepareScheduling().finally(() => {
            pendingPreparation = null;
        });
        await pendingPreparation;
        return enqueueNotification(notification);
    }

    return {
        maxScheduledCount: MAX_SCHEDULED_COUNT,
        getPermission,
        requestPermission,
        schedule,
        onOpen,
        openSettings,
        canScheduleExactAlarms,
        getScheduledIds: () => notifee.getTriggerNotificationIds(),
        cancel: limitConcurrency(id => notifee.cancelNotification(id), MAX_CONCURRENT_CALL_COUNT),
        cancelAllNotifications: () => notifee.cancelAllNotifications(),
        openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    };
}
