import { setImmediate as flushPromises } from 'node:timers/promises';
import { Linking } from 'react-native';
import { AlarmType, AndroidImportance, AndroidStyle, AuthorizationStatus } from 'react-native-notify-kit';
import { createNotificationScheduler } from '../../src/services/notificationScheduler.service';
import { buildNotification } from './support/buildNotification';
import { describeOnPlatform } from './support/describeOnPlatform';
import { mockNativeNotificationSystem } from './support/nativeNotificationSystem';

let nativeModule;
let system;
let scheduler;

beforeEach(() => {
    ({ nativeModule, system } = mockNativeNotificationSystem());
    scheduler = createNotificationScheduler();
});

async function scheduleNotification(overrides) {
    await scheduler.schedule(buildNotification(overrides));
    return system.getPendingNotifications()[0];
}

function scheduleConcurrently(notificationCount) {
    return Promise.allSettled(
        Array.from({ length: notificationCount }, (_, index) =>
            scheduler.schedule(buildNotification({ reminderId: `reminder-${index}` })),
        ),
    );
}

test('treats provisional authorization as granted', async () => {
    nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus: AuthorizationStatus.PROVISIONAL,
    });

    expect(await scheduler.getPermission()).toBe('granted');
});

test('reads the status again when the permission request rejects', async () => {
    system.setPermission('undetermined');
    nativeModule.requestPermission.mockImplementation(async () => {
        system.setPermission('granted');
        throw new Error('Activity is not attached');
    });

    expect(await scheduler.requestPermission()).toBe('granted');
});

test('sets the trigger again for an id that the system still lists', async () => {
    await scheduleNotification();

    await scheduleNotification();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(2);
});

test('checks the permission once for 400 concurrent calls', async () => {
    await scheduleConcurrently(400);

    expect(nativeModule.getNotificationSettings).toHaveBeenCalledTimes(1);
});

test('keeps at most 8 native scheduling calls pending', async () => {
    nativeModule.createTriggerNotification.mockReturnValue(new Promise(() => {}));

    scheduleConcurrently(400);
    await flushPromises();

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(8);
});

test('schedules the other notifications when one call fails', async () => {
    nativeModule.createTriggerNotification.mockRejectedValueOnce(new Error('Database is locked'));

    await scheduleConcurrently(400);

    expect(await scheduler.getScheduledIds()).toHaveLength(399);
});

describeOnPlatform('ios', () => {
    test('allows 64 pending notifications', () => {
        expect(scheduler.maxScheduledCount).toBe(64);
    });

    test('always allows exact alarms', async () => {
        system.setExactAlarmsAllowed(false);

        expect(await scheduler.canScheduleExactAlarms()).toBe(true);
    });

    test('plays the default sound', async () => {
        const { ios } = await scheduleNotification();

        expect(ios.sound).toBe('default');
    });

    test('presents the notification while the app is in the foreground', async () => {
        const { ios } = await scheduleNotification();

        expect(ios.foregroundPresentationOptions).toMatchObject({ banner: true, list: true, sound: true });
    });

    test('leaves HTML characters unescaped', async () => {
        const content = { title: 'AT&T', body: 'Ask <Sam>\nabout R&D' };

        expect(await scheduleNotification(content)).toMatchObject(content);
    });

    test('opens the app settings through Linking', async () => {
        await scheduler.openSettings();

        expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
});

describeOnPlatform('android', () => {
    test('allows 400 pending notifications', () => {
        expect(scheduler.maxScheduledCount).toBe(400);
    });

    test('keeps at most 8 native cancellations pending', async () => {
        nativeModule.cancelAllNotificationsWithIds.mockReturnValue(new Promise(() => {}));

        for (let index = 0; index < 400; index++) {
            scheduler.cancel(`reminder-${index}`);
        }
        await flushPromises();

        expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledTimes(8);
    });

    test('treats a blocked channel as denied', async () => {
        nativeModule.isChannelBlocked.mockImplementation(async channelId => channelId === 'reminders');

        expect(await scheduler.getPermission()).toBe('denied');
    });

    test.each([true, false])('reports the exact alarm setting %s', async isAllowed => {
        system.setExactAlarmsAllowed(isAllowed);

        expect(await scheduler.canScheduleExactAlarms()).toBe(isAllowed);
    });

    test('opens the exact alarm setting', async () => {
        await scheduler.openAlarmSettings();

        expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
    });

    test('requests an exact alarm that fires in Doze mode', async () => {
        const { trigger } = await scheduleNotification();

        expect(trigger.alarmManager.type).toBe(AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE);
    });

    test('uses a high-importance channel with the default sound', async () => {
        const { android } = await scheduleNotification();

        expect(nativeModule.createChannel.mock.calls).toMatchObject([
            [{ id: android.channelId, importance: AndroidImportance.HIGH, sound: 'default' }],
        ]);
    });

    test('converts the title and body to HTML', async () => {
        const notification = await scheduleNotification({ title: 'AT&T', body: 'Ask <Sam>\nabout R&D' });

        expect(notification).toMatchObject({ title: 'AT&amp;T', body: 'Ask &lt;Sam&gt;<br>about R&amp;D' });
    });

    test('repeats the body in the big-text style', async () => {
        const { android } = await scheduleNotification({ body: 'R&D' });

        expect(android.style).toEqual({ type: AndroidStyle.BIGTEXT, text: 'R&amp;D' });
    });

    test('uses the monochrome small icon', async () => {
        const { android } = await scheduleNotification();

        expect(android.smallIcon).toBe('ic_notification');
    });

    test('launches the app on a tap', async () => {
        const { android } = await scheduleNotification();

        expect(android.pressAction).toEqual({ id: 'default', launchActivity: 'default' });
    });

    test('opens the notification settings of the app', async () => {
        await scheduler.openSettings();

        expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
    });
});
